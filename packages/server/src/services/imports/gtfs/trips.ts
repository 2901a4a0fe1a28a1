// Joins a feed's trips with their times and calendars. A broken trip is
// skipped and reported; it does not fail the feed.

import type { Direction } from '@vaivem/shared';
import { groupBy } from '../../collections';
import { PayloadTooLargeError } from '../../errors';
import type {
  CalendarInput,
  StopInput,
  StopPatternInput,
} from '../../timetable/timetableInput';
import { readRowsById, type Feed, type FeedRow } from './feedTables';
import { cleanFeedText } from './feedText';
import {
  expandFrequencies,
  parseTripTimes,
  UnusableTripError,
} from './tripTimes';

export interface FeedTrip {
  id: string;
  routeId: string;
  headsign: string;
  /** Null when the feed gives none. */
  direction: Direction | null;
  calendar: CalendarInput;
  pattern: StopPatternInput;
  /** Seconds after the start of the service day, in order. */
  departures: number[];
  repairs: string[];
}

export interface TripNote {
  tripId: string;
  reason: string;
}

/** What the ids in trips.txt and stop_times.txt refer to. */
interface TripReferences {
  routeIds: Set<string>;
  stopById: Map<string, StopInput>;
  calendarById: Map<string, CalendarInput>;
}

const MAX_DEPARTURE_COUNT = 100_000;

function parseDirection(directionId: string): Direction | null {
  if (directionId === '') return null;
  if (Number(directionId) === 0) return 'outbound';
  if (Number(directionId) === 1) return 'return';
  throw new UnusableTripError(
    `direction_id is "${directionId}" instead of 0 or 1`
  );
}

export async function readTrips(
  feed: Feed,
  { routeIds, stopById, calendarById }: TripReferences
): Promise<{ trips: FeedTrip[]; skippedTrips: TripNote[] }> {
  const rowById = await readRowsById(feed, 'trips.txt', 'trip_id');
  const stopTimesByTripId = groupBy(
    await feed.readTable('stop_times.txt'),
    row => row.trip_id
  );
  const frequenciesByTripId = groupBy(
    await feed.readTable('frequencies.txt'),
    row => row.trip_id
  );
  const patternByKey = new Map<string, StopPatternInput>();

  function internPattern(pattern: StopPatternInput): StopPatternInput {
    const key = JSON.stringify([
      pattern.stops.map(stop => stop.sourceId),
      pattern.offsetMinutes,
    ]);
    const sharedPattern = patternByKey.get(key) ?? pattern;
    patternByKey.set(key, sharedPattern);
    return sharedPattern;
  }

  function parseTrip(row: FeedRow<'trips.txt'>): FeedTrip {
    if (!routeIds.has(row.route_id)) {
      throw new UnusableTripError(
        `route_id "${row.route_id}" is not in routes.txt`
      );
    }
    const calendar = calendarById.get(row.service_id);
    if (!calendar) {
      throw new UnusableTripError(
        `service_id "${row.service_id}" has no calendar`
      );
    }
    const times = parseTripTimes(
      stopTimesByTripId.get(row.trip_id) ?? [],
      stopById
    );
    const frequencies = frequenciesByTripId.get(row.trip_id);
    return {
      id: row.trip_id,
      routeId: row.route_id,
      headsign: cleanFeedText(row.trip_headsign),
      direction: parseDirection(row.direction_id),
      calendar,
      pattern: internPattern(times.pattern),
      departures: frequencies
        ? expandFrequencies(frequencies)
        : [times.departureSeconds],
      repairs: times.repairs,
    };
  }

  const trips: FeedTrip[] = [];
  const skippedTrips = [...stopTimesByTripId.keys()]
    .filter(tripId => !rowById.has(tripId))
    .map(tripId => ({ tripId, reason: 'it is not in trips.txt' }));
  let departureCount = 0;
  for (const [tripId, row] of rowById) {
    try {
      const trip = parseTrip(row);
      trips.push(trip);
      departureCount += trip.departures.length;
    } catch (error) {
      if (!(error instanceof UnusableTripError)) throw error;
      skippedTrips.push({ tripId, reason: error.message });
    }
    if (departureCount > MAX_DEPARTURE_COUNT) {
      throw new PayloadTooLargeError(
        `The feed has more than the limit of ${MAX_DEPARTURE_COUNT} departures.`
      );
    }
  }
  return { trips, skippedTrips };
}
