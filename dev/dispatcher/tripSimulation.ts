// Where a simulated bus is at a given instant. The result depends only on the
// trip and the time, so a restarted dispatcher reaches the same one.

import { createHash } from 'node:crypto';
import {
  getEstimatedTime,
  MINUTE_MS,
  type LineStatus,
  type Trip,
  type UpdateTripRequest,
} from '@vaivem/shared';

/** How long before the scheduled departure a delay is reported. */
export const DELAY_NOTICE_MS = 25 * MINUTE_MS;
const BOARDING_DURATION_MS = 3 * MINUTE_MS;
const DELAY_PROBABILITY = 0.15;
const DELAY_MINUTES = { min: 3, max: 9 };

interface SimulatedTrip extends Pick<
  Trip,
  | 'lineCode'
  | 'direction'
  | 'scheduledDeparture'
  | 'delayMinutes'
  | 'progress'
  | 'lastStopSequence'
> {
  lineStatus: LineStatus;
  offsetMinutes: number[];
}

function chooseDelayMinutes(trip: SimulatedTrip): number {
  const digest = createHash('sha256')
    .update([trip.lineCode, trip.direction, trip.scheduledDeparture].join())
    .digest();
  const isDelayed =
    trip.lineStatus === 'delayed' ||
    digest.readUInt8(0) / 256 < DELAY_PROBABILITY;
  if (!isDelayed) return 0;
  const { min, max } = DELAY_MINUTES;
  return min + (digest.readUInt8(1) % (max - min + 1));
}

/** The edit that brings `trip` up to `now`, or null when it needs none. */
export function planTripEdit(
  trip: SimulatedTrip,
  now: number
): UpdateTripRequest | null {
  const hasStarted = trip.progress !== 'scheduled';
  if (!hasStarted && trip.lineStatus === 'suspended') return null;

  const delayMinutes = hasStarted
    ? trip.delayMinutes
    : chooseDelayMinutes(trip);
  const delayedTrip = { ...trip, delayMinutes };
  const passedStopCount = trip.offsetMinutes.filter(
    offset => getEstimatedTime(delayedTrip, offset) <= now
  ).length;
  if (passedStopCount > (trip.lastStopSequence ?? 0)) {
    return { delayMinutes, lastStopSequence: passedStopCount };
  }

  const boardingTime = getEstimatedTime(delayedTrip) - BOARDING_DURATION_MS;
  if (!hasStarted && now >= boardingTime) {
    return { delayMinutes, status: 'boarding' };
  }
  return delayMinutes === trip.delayMinutes ? null : { delayMinutes };
}
