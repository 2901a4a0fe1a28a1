// Which trips the board lists, and in what order.

import type { Trip } from '../schemas/trips';
import { compareLineCodes } from './text';
import { HOUR_MS, MINUTE_MS } from './time';
import { getEstimatedTime } from './trips';

export const BOARD_LOOKBACK_MS = 10 * MINUTE_MS;
export const BOARD_LOOKAHEAD_MS = 12 * HOUR_MS;

interface Interval {
  start: number;
  end: number;
}

/** The instants, both ends included, during which the board lists `trip`. */
export function getBoardInterval(trip: Trip): Interval {
  if (trip.status === 'cancelled') {
    const scheduledTime = Date.parse(trip.scheduledDeparture);
    return { start: scheduledTime - BOARD_LOOKAHEAD_MS, end: scheduledTime };
  }
  const estimatedTime = getEstimatedTime(trip);
  return {
    start: estimatedTime - BOARD_LOOKAHEAD_MS,
    end: estimatedTime + BOARD_LOOKBACK_MS,
  };
}

export function isOnBoard(trip: Trip, now: number): boolean {
  const { start, end } = getBoardInterval(trip);
  return start <= now && now <= end;
}

export function compareDepartures(left: Trip, right: Trip): number {
  return (
    getEstimatedTime(left) - getEstimatedTime(right) ||
    compareLineCodes(left.lineCode, right.lineCode) ||
    left.id.localeCompare(right.id)
  );
}

export function selectBoardTrips(trips: readonly Trip[], now: number): Trip[] {
  return trips.filter(trip => isOnBoard(trip, now)).sort(compareDepartures);
}
