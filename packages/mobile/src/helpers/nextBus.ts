// Decides what the "Your next bus" card shows.

import {
  isStopPassed,
  STOP_GRACE_PERIOD_MS,
  type LineStatus,
} from '@vaivem/shared';
import { isBoardable, type StopVisit } from './lineSchedule';

export type NextBus =
  | { kind: 'suspended' }
  | { kind: 'none' }
  | { kind: 'cancelled'; visit: StopVisit }
  /** `followingVisit` is set once the estimate has passed. */
  | { kind: 'expected'; visit: StopVisit; followingVisit?: StopVisit };

/** `visits` are the calls at the passenger's stop, by estimated time. */
export function selectNextBus(
  visits: readonly StopVisit[],
  lineStatus: LineStatus,
  now: number
): NextBus {
  if (lineStatus === 'suspended') return { kind: 'suspended' };

  const visit = visits.find(
    ({ trip, stop, estimatedTime }) =>
      now <= estimatedTime + STOP_GRACE_PERIOD_MS &&
      !isStopPassed(trip, stop.sequence)
  );
  if (!visit) return { kind: 'none' };
  if (visit.trip.status === 'cancelled') return { kind: 'cancelled', visit };
  if (now <= visit.estimatedTime) return { kind: 'expected', visit };
  return {
    kind: 'expected',
    visit,
    followingVisit: visits.find(candidate => isBoardable(candidate, now)),
  };
}
