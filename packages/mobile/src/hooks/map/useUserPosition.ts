// The passenger's position, watched only after they ask for it and allow it.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import type { Coordinate } from '../../ports/location';

interface PositionListeners {
  onFound: (position: Coordinate) => void;
  onFailure: (reason: 'denied' | 'unavailable') => void;
}

interface UserPosition {
  position: Coordinate | null;
  /** Leads to one call of one listener. */
  requestPosition: () => Promise<void>;
}

export function useUserPosition({
  onFound,
  onFailure,
}: PositionListeners): UserPosition {
  const {
    capabilities: { location },
    deviceStore,
  } = useApp();
  const isForeground = useStore(deviceStore, device => device.isForeground);
  const [isGranted, setIsGranted] = useState(false);
  const [position, setPosition] = useState<Coordinate | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const isRequestPending = useRef(false);

  const settleRequest = useEffectEvent((result: Coordinate | null) => {
    if (!isRequestPending.current) return;
    isRequestPending.current = false;
    if (result) onFound(result);
    else onFailure('unavailable');
  });

  // A watch that failed, as with location switched off, never reports again,
  // so each attempt starts a new one.
  useEffect(() => {
    if (!isGranted || !isForeground) return;
    return location.watchPosition(
      newPosition => {
        setPosition(newPosition);
        settleRequest(newPosition);
      },
      () => settleRequest(null)
    );
  }, [attemptCount, isForeground, isGranted, location]);

  async function requestPosition(): Promise<void> {
    const permission = await location.requestPermission();
    setIsGranted(permission === 'granted');
    if (permission === 'denied') return onFailure('denied');
    if (position) return onFound(position);
    isRequestPending.current = true;
    setAttemptCount(count => count + 1);
  }

  return { position: isGranted ? position : null, requestPosition };
}
