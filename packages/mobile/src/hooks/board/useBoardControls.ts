// The board's direction and filter. After a long absence the direction becomes
// that of the passenger's next ride.

import { HOUR_MS, MINUTE_MS } from '@vaivem/shared';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import { useClock } from '../../context/ClockContext';
import { isUpcoming } from '../../helpers/lineSchedule';
import { getBoardStore, type BoardControls } from '../../stores/boardStore';
import { useOwnStop, useStopVisits } from '../lines/useOwnStop';

const LONG_ABSENCE_MS = 3 * HOUR_MS;

export function useBoardControls(): [
  BoardControls,
  (changes: Partial<BoardControls>) => void,
] {
  const store = getBoardStore(useSession());
  const direction = useStore(store, state => state.direction);
  const filter = useStore(store, state => state.filter);
  return [{ direction, filter }, store.setState];
}

export function useAutomaticDirection(): void {
  const store = getBoardStore(useSession());
  const outboundVisits = useStopVisits(useOwnStop('outbound')) ?? [];
  const returnVisits = useStopVisits(useOwnStop('return')) ?? [];
  const currentMinute = useClock(now => now - (now % MINUTE_MS));

  const recordActivity = useEffectEvent((now: number) => {
    if (now - store.getState().lastActiveAt >= LONG_ABSENCE_MS) {
      const [nextRide] = [...outboundVisits, ...returnVisits]
        .filter(visit => isUpcoming(visit, now))
        .sort((left, right) => left.estimatedTime - right.estimatedTime);
      if (nextRide) store.setState({ direction: nextRide.trip.direction });
    }
    store.setState({ lastActiveAt: now });
  });
  useLayoutEffect(() => recordActivity(currentMinute), [currentMinute]);
}
