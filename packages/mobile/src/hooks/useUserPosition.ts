// The passenger's position, watched only after they ask for it and allow it.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import type { Coordinate } from '../ports/location';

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
  const isRequestPending = useRef(false);

  const settleRequest = useEffectEvent((result: Coordinate | null) => {
    if (!isRequestPending.current) return;
    isRequestPending.current = false;
    if (result) onFound(result);
    else onFailure('unavailable');
  });

  useEffect(() => {
    if (!isGranted || !isForeground) return;
    return location.watchPosition(
      newPosition => {
        setPosition(newPosition);
        settleRequest(newPosition);
      },
      () => settleRequest(null)
    );
  }, [isForeground, isGranted, location]);

  async function requestPosition(): Promise<void> {
    const permission = await location.requestPermission();
    setIsGranted(permission === 'granted');
    if (permission === 'denied') onFailure('denied');
    else if (position) onFound(position);
    else isRequestPending.current = true;
  }

  return { position: isGranted ? position : null, requestPosition };
}
