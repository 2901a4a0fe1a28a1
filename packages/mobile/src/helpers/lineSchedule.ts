// A line's running and upcoming trips in one direction, with their stops.

import {
  getEstimatedTime,
  isStopPassed,
  lineTripPageSchema,
  resolvePatternStops,
  tripSchema,
  type Stop,
  type Trip,
} from '@vaivem/shared';
import { z } from 'zod';

export const lineScheduleSchema = z.object({
  trips: z.array(tripSchema),
  /** The stop patterns of each fetched page. */
  pages: z.array(lineTripPageSchema.pick({ stopPatterns: true, stops: true })),
});
export type LineSchedule = z.infer<typeof lineScheduleSchema>;

/** One trip's call at one stop. */
export interface StopVisit {
  trip: Trip;
  /** All stops of the trip. */
  stops: Stop[];
  stop: Stop;
  estimatedTime: number;
}

export function findTripStops(
  schedule: LineSchedule,
  trip: Trip
): Stop[] | undefined {
  for (const page of schedule.pages) {
    const stops = resolvePatternStops(page, trip.stopPatternId);
    if (stops) return stops;
  }
  return undefined;
}

/** By estimated time. A trip for which `findStop` finds none is left out. */
export function listStopVisits(
  schedules: readonly LineSchedule[],
  findStop: (stops: Stop[]) => Stop | undefined
): StopVisit[] {
  const stopsByPatternId = new Map<string, Stop[]>();
  const visits: StopVisit[] = [];

  for (const schedule of schedules) {
    for (const trip of schedule.trips) {
      const stops =
        stopsByPatternId.get(trip.stopPatternId) ??
        findTripStops(schedule, trip) ??
        [];
      stopsByPatternId.set(trip.stopPatternId, stops);
      const stop = findStop(stops);
      if (stop) {
        visits.push({
          trip,
          stops,
          stop,
          estimatedTime: getEstimatedTime(trip, stop.offsetMinutes),
        });
      }
    }
  }
  return visits.sort((left, right) => left.estimatedTime - right.estimatedTime);
}

export function isUpcoming(
  { trip, stop, estimatedTime }: StopVisit,
  now: number
): boolean {
  return estimatedTime >= now && !isStopPassed(trip, stop.sequence);
}

export function isBoardable(visit: StopVisit, now: number): boolean {
  return isUpcoming(visit, now) && visit.trip.status !== 'cancelled';
}
