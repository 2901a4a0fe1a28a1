// Compares the trips stored for one service date with the expected ones.

import { MINUTE_MS } from '@vaivem/shared';
import { groupBy } from '../../packages/server/src/services/collections';
import type { ServiceContext } from '../../packages/server/src/services/context';
import type { FeedReport } from '../../packages/server/src/services/imports/importTimetableFiles';
import type { ExpectedFeed, ExpectedTrip } from './expectedTrips';

type StoredTrip = Omit<ExpectedTrip, 'tripId'>;

export interface Comparison {
  matchedCount: number;
  /** Trips whose published times run backwards, and that the import names. */
  repairedCount: number;
  skippedCount: number;
  failures: string[];
}

export async function loadStoredTrips(
  { db }: ServiceContext,
  serviceDate: string
): Promise<StoredTrip[]> {
  const stops = await db
    .selectFrom('stops')
    .select(['id', 'sourceId'])
    .execute();
  const sourceIdById = new Map(stops.map(stop => [stop.id, stop.sourceId]));
  const rows = await db
    .selectFrom('trips')
    .innerJoin('lines', 'lines.id', 'trips.lineId')
    .innerJoin('stopPatterns', 'stopPatterns.id', 'trips.stopPatternId')
    .select([
      'lines.code as route',
      'trips.direction',
      'scheduledDeparture as departure',
      'stopIds',
      'offsetMinutes',
    ])
    .where('serviceDate', '=', serviceDate)
    .where('trips.archivedAt', 'is', null)
    .execute();
  return rows.map(({ stopIds, offsetMinutes, ...trip }) => ({
    ...trip,
    stops: stopIds.map((id, index) => ({
      stopId: sourceIdById.get(id) ?? '',
      time: new Date(
        Date.parse(trip.departure) + (offsetMinutes[index] ?? 0) * MINUTE_MS
      ).toISOString(),
    })),
  }));
}

/** Ignores the suffix, such as " (2)", that makes a line's code unique. */
function getTripKey({
  route,
  direction,
  departure,
  stops,
}: StoredTrip): string {
  return JSON.stringify([
    route.replace(/ \(\d+\)$/, '').trim(),
    direction,
    Date.parse(departure),
    stops.map(stop => stop.stopId),
  ]);
}

function hasPublishedTimes(
  stored: StoredTrip,
  expected: ExpectedTrip
): boolean {
  return expected.stops.every(
    ({ time }, index) =>
      time === null ||
      Math.abs(Date.parse(time) - Date.parse(stored.stops[index]?.time ?? '')) <
        MINUTE_MS
  );
}

function hasBackwardTimes({ stops }: ExpectedTrip): boolean {
  const times = stops.flatMap(({ time }) => (time ? Date.parse(time) : []));
  return times.some((time, index) => time < (times[index - 1] ?? time));
}

export function compareTrips(
  feed: ExpectedFeed,
  storedTrips: StoredTrip[],
  report: FeedReport
): Comparison {
  const repairedIds = new Set(report.repairedTrips.map(note => note.tripId));
  const skippedIds = new Set(report.skippedTrips.map(note => note.tripId));
  const storedByKey = groupBy(storedTrips, getTripKey);
  const unmatchedTrips = new Set(storedTrips);
  const failures: string[] = [];
  let matchedCount = 0;
  let repairedCount = 0;

  for (const expected of feed.trips) {
    const label = `Trip ${expected.tripId} at ${expected.departure}`;
    const candidates = storedByKey
      .get(getTripKey(expected))
      ?.filter(trip => unmatchedTrips.has(trip));
    const exactMatch = candidates?.find(trip =>
      hasPublishedTimes(trip, expected)
    );
    const stored = exactMatch ?? candidates?.[0];
    if (!stored) {
      failures.push(`${label} is missing.`);
      continue;
    }
    unmatchedTrips.delete(stored);
    if (exactMatch) {
      matchedCount += 1;
    } else if (hasBackwardTimes(expected) && repairedIds.has(expected.tripId)) {
      repairedCount += 1;
    } else {
      failures.push(`${label} has a stop time that is a minute or more off.`);
    }
  }

  for (const { route, departure } of unmatchedTrips) {
    failures.push(`Line ${route} has an unexpected trip at ${departure}.`);
  }
  for (const { tripId } of feed.skipped) {
    if (!skippedIds.has(tripId)) {
      failures.push(`Trip ${tripId} is not named as skipped.`);
    }
  }
  return {
    matchedCount,
    repairedCount,
    skippedCount: skippedIds.size,
    failures,
  };
}
