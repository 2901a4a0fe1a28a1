// Reads single trips, a line's upcoming trips and a line's trips of one day.

import {
  MAX_DELAY_MINUTES,
  MAX_OFFSET_MINUTES,
  MINUTE_MS,
  STOP_GRACE_PERIOD_MS,
  directionSchema,
  type Direction,
  type LineTripPage,
  type Trip,
  type TripDetail,
  type TripSearchQuery,
} from '@vaivem/shared';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { matchAny } from '../../database/expressions';
import { getTimestamp, type ServiceContext } from '../context';
import { NotFoundError } from '../errors';
import { getLine, getLineByCode } from '../lines/lines';
import { listPatternStops, loadStopPatterns } from '../lines/stops';
import { getOperatorDate } from '../operator/operatorTime';
import { buildPage, decodeCursor, instantSortKeySchema } from '../pagination';
import { fetchTrips, selectAllTrips, selectTrips } from './tripQueries';

const PAGE_SIZE = 200;
const MAX_TRIP_SPAN_MS = (MAX_DELAY_MINUTES + MAX_OFFSET_MINUTES) * MINUTE_MS;

/** An archived trip stays readable, as cancelled, for an app that cached it. */
export async function getTrip(
  { db }: ServiceContext,
  tripId: string
): Promise<Trip> {
  const [trip] = await fetchTrips(
    selectAllTrips(db).where('trips.id', '=', tripId)
  );
  if (!trip) throw new NotFoundError(`No trip has the id ${tripId}.`);
  return trip;
}

export async function getTripDetail(
  context: ServiceContext,
  tripId: string
): Promise<TripDetail> {
  const trip = await getTrip(context, tripId);
  return {
    ...trip,
    stops: await listPatternStops(context, trip.stopPatternId),
  };
}

export function listTripsByIds(
  { db }: ServiceContext,
  tripIds: readonly string[]
): Promise<Trip[]> {
  return fetchTrips(selectTrips(db).where('trips.id', '=', matchAny(tripIds)));
}

export async function listUpcomingTrips(
  context: ServiceContext,
  lineId: string,
  { direction, cursor }: { direction: Direction; cursor?: string }
): Promise<LineTripPage> {
  const { db, clock } = context;
  const line = await getLine(context, lineId);

  let query = selectTrips(db)
    .where('trips.lineId', '=', line.id)
    .where('trips.direction', '=', direction)
    .where(
      sql`estimated_departure + make_interval(mins => duration_minutes)`,
      '>=',
      getTimestamp(clock, -STOP_GRACE_PERIOD_MS)
    )
    // Implied by the condition above; it bounds the index scan.
    .where(
      'scheduledDeparture',
      '>=',
      getTimestamp(clock, -STOP_GRACE_PERIOD_MS - MAX_TRIP_SPAN_MS)
    )
    .orderBy('scheduledDeparture')
    .orderBy('trips.id')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const [departure, id] = decodeCursor(cursor, instantSortKeySchema);
    query = query.where(
      sql<boolean>`(scheduled_departure, trips.id) > (${departure}, ${id})`
    );
  }

  const page = buildPage(await fetchTrips(query), PAGE_SIZE, trip => [
    trip.scheduledDeparture,
    trip.id,
  ]);
  const patternIds = page.items.map(trip => trip.stopPatternId);
  return { ...page, ...(await loadStopPatterns(context, patternIds)) };
}

export async function searchTrips(
  context: ServiceContext,
  { lineCode, date = getOperatorDate(context), direction }: TripSearchQuery
): Promise<Trip[]> {
  const line = await getLineByCode(context, lineCode);
  const day = DateTime.fromISO(date, { zone: context.operator.timeZone });
  return fetchTrips(
    selectTrips(context.db)
      .where('trips.lineId', '=', line.id)
      .where(
        'trips.direction',
        'in',
        direction ? [direction] : directionSchema.options
      )
      .where('scheduledDeparture', '>=', day.toJSDate().toISOString())
      .where(
        'scheduledDeparture',
        '<=',
        day.endOf('day').toJSDate().toISOString()
      )
      .orderBy('scheduledDeparture')
      .orderBy('trips.direction')
      .orderBy('trips.id')
  );
}
