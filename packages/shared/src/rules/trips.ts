// A trip's status, its estimated times and its position along the stops.

import type { Stop } from '../schemas/lines';
import type {
  LineTripPage,
  Trip,
  TripProgress,
  TripStatus,
} from '../schemas/trips';
import { MINUTE_MS } from './time';

/** How long a trip stays relevant to a stop after its estimate there. */
export const STOP_GRACE_PERIOD_MS = 30 * MINUTE_MS;

interface StoredTripState {
  progress: TripProgress;
  delayMinutes: number;
  isCancelled: boolean;
}

export function deriveTripStatus(state: StoredTripState): TripStatus {
  if (state.isCancelled) return 'cancelled';
  if (state.progress === 'completed') return 'completed';
  return state.delayMinutes > 0 ? 'delayed' : state.progress;
}

export function getEstimatedTime(
  trip: Pick<Trip, 'scheduledDeparture' | 'delayMinutes'>,
  offsetMinutes: number = 0
): number {
  return (
    Date.parse(trip.scheduledDeparture) +
    (offsetMinutes + trip.delayMinutes) * MINUTE_MS
  );
}

export function isStopPassed(
  trip: Pick<Trip, 'progress' | 'lastStopSequence'>,
  sequence: number
): boolean {
  return (
    trip.progress === 'completed' || sequence <= (trip.lastStopSequence ?? 0)
  );
}

/** `previous` is also a passed stop. */
export type StopProgress = 'passed' | 'previous' | 'next' | 'upcoming';

export function getStopProgress(
  trip: Pick<Trip, 'status' | 'progress' | 'lastStopSequence'>,
  sequence: number
): StopProgress {
  if (sequence === trip.lastStopSequence) return 'previous';
  if (isStopPassed(trip, sequence)) return 'passed';
  if (trip.status === 'cancelled') return 'upcoming';
  return sequence === (trip.lastStopSequence ?? 0) + 1 ? 'next' : 'upcoming';
}

/** The stops of a pattern, or null when `page` does not hold that pattern. */
export function resolvePatternStops(
  page: Pick<LineTripPage, 'stopPatterns' | 'stops'>,
  stopPatternId: string
): Stop[] | null {
  const pattern = page.stopPatterns.find(({ id }) => id === stopPatternId);
  if (!pattern) return null;
  return pattern.stopIndexes.flatMap((stopIndex, index) => {
    const location = page.stops[stopIndex];
    const offsetMinutes = pattern.offsetMinutes[index];
    if (!location || offsetMinutes === undefined) return [];
    return { ...location, sequence: index + 1, offsetMinutes };
  });
}
