// Reads a zipped GTFS feed into the timetable that `importTimetable` stores.

import { groupBy } from '../../collections';
import type { ServiceContext } from '../../context';
import { InvalidInputError } from '../../errors';
import { getOperatorDate } from '../../operator/operatorTime';
import type { LineInput } from '../../timetable/timetableInput';
import { checkFeedTimeZone, readCalendars } from './calendars';
import { assignDirections } from './directions';
import { openFeed, readRowsById } from './feedTables';
import { nameRoutes } from './feedText';
import { buildFeedLine } from './lines';
import { readStops } from './stops';
import { readTrips, type FeedTrip, type TripNote } from './trips';

interface FeedOptions {
  swapDirections?: boolean;
  onProgress?(message: string): void;
}

export interface FeedTimetable {
  lines: LineInput[];
  skippedTrips: TripNote[];
  repairedTrips: TripNote[];
  warnings: string[];
}

function findLastServiceDate(trips: FeedTrip[]): string | undefined {
  return [...new Set(trips.map(trip => trip.calendar))]
    .flatMap(({ endDate, addedDates }) =>
      endDate ? [endDate, ...addedDates] : addedDates
    )
    .sort()
    .at(-1);
}

/** Earliest first, so that the morning's stop order wins a tie for outbound. */
function compareTrips(left: FeedTrip, right: FeedTrip): number {
  return (
    (left.departures[0] ?? 0) - (right.departures[0] ?? 0) ||
    (left.id < right.id ? -1 : 1)
  );
}

export async function readGtfsFeed(
  context: Pick<ServiceContext, 'clock' | 'operator'>,
  bytes: Buffer,
  { swapDirections = false, onProgress = () => {} }: FeedOptions = {}
): Promise<FeedTimetable> {
  const feed = await openFeed(bytes, onProgress);
  await checkFeedTimeZone(context, feed);
  const routeById = await readRowsById(feed, 'routes.txt', 'route_id');
  const calendars = await readCalendars(feed);
  const stops = await readStops(feed);
  const { trips, skippedTrips } = await readTrips(feed, {
    routeIds: new Set(routeById.keys()),
    stopById: stops.stopById,
    calendarById: calendars.calendarById,
  });
  if (trips.length === 0) {
    const reasons = skippedTrips.map(
      ({ tripId, reason }) => `  Trip ${tripId}: ${reason}.`
    );
    throw new InvalidInputError(
      ['The feed has no usable trip.', ...reasons].join('\n')
    );
  }

  const tripsByRouteId = groupBy(
    trips.toSorted(compareTrips),
    trip => trip.routeId
  );
  const lines: LineInput[] = [];
  const emptyCodes: string[] = [];
  const undirectedCodes: string[] = [];
  for (const route of nameRoutes([...routeById.values()])) {
    const routeTrips = tripsByRouteId.get(route.routeId);
    if (!routeTrips) {
      emptyCodes.push(route.code);
      continue;
    }
    if (routeTrips.some(trip => !trip.direction)) {
      undirectedCodes.push(route.code);
    }
    lines.push(
      buildFeedLine(route, assignDirections(routeTrips, swapDirections))
    );
  }

  const warnings = [...calendars.warnings, ...stops.warnings];
  if (emptyCodes.length > 0) {
    warnings.push(
      `Routes without a usable trip were left out: ${emptyCodes.join(', ')}.`
    );
  }
  if (undirectedCodes.length > 0) {
    warnings.push(
      `The feed gives no direction for trips of these lines: ${undirectedCodes.join(', ')}. Trips that run against a line's commonest stop order are ${swapDirections ? 'outbound' : 'the return'}, and loops are outbound.`
    );
  }
  const lastServiceDate = findLastServiceDate(trips);
  if (lastServiceDate && lastServiceDate < getOperatorDate(context)) {
    warnings.push(
      `The feed's calendar ended on ${lastServiceDate}, so it puts no trip on the board.`
    );
  }

  const repairedTrips = trips.flatMap(trip =>
    trip.repairs.map(reason => ({ tripId: trip.id, reason }))
  );
  return { lines, skippedTrips, repairedTrips, warnings };
}
