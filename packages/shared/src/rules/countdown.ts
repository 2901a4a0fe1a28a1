// Turns a trip and `now` into one display state. Views only draw the result.

import type { Stop } from '../schemas/lines';
import type { Trip } from '../schemas/trips';
import { MINUTE_MS } from './time';
import { getEstimatedTime, isStopPassed } from './trips';

const BOARDING_THRESHOLD_MS = 2 * MINUTE_MS;

type StopTiming = Pick<Stop, 'sequence' | 'offsetMinutes'>;
const TRIP_START: StopTiming = { sequence: 1, offsetMinutes: 0 };

export type Countdown =
  | { kind: 'upcoming'; minutes: number }
  | { kind: 'boarding' }
  /** `isConfirmed` is false while only the clock says that the bus has left. */
  | { kind: 'departed'; isConfirmed: boolean }
  | { kind: 'cancelled' };

export function getCountdown(
  trip: Trip,
  now: number,
  stop: StopTiming = TRIP_START
): Countdown {
  if (trip.status === 'cancelled') return { kind: 'cancelled' };
  if (isStopPassed(trip, stop.sequence)) {
    return { kind: 'departed', isConfirmed: true };
  }

  const remainingMs = getEstimatedTime(trip, stop.offsetMinutes) - now;
  if (remainingMs < 0) return { kind: 'departed', isConfirmed: false };
  if (remainingMs <= BOARDING_THRESHOLD_MS) return { kind: 'boarding' };
  return { kind: 'upcoming', minutes: Math.ceil(remainingMs / MINUTE_MS) };
}
