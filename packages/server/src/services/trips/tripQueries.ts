// The query and conditions that every read of trips is built from.

import {
  deriveTripStatus,
  MAX_DELAY_MINUTES,
  MINUTE_MS,
  type Trip,
} from '@vaivem/shared';
import {
  sql,
  type AliasedRawBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import type { Database, Tables } from '../../database/schema';
import type { Clock } from '../../ports';
import { getTimestamp } from '../context';

interface TripRow extends Omit<Trip, 'status'> {
  isCancelled: boolean;
}

export type TripQuery = SelectQueryBuilder<
  Tables,
  'trips' | 'lines' | 'stopPatterns' | 'stops',
  TripRow
>;

/** Formats in PostgreSQL: the driver's date parser dominates a large board. */
function selectInstant<Column extends keyof Tables['trips']>(
  column: Column
): AliasedRawBuilder<string, Column> {
  return sql<string>`to_char(
    ${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
  )`.as(column);
}

/** Includes archived trips. */
export function selectAllTrips(db: Database): TripQuery {
  return db
    .selectFrom('trips')
    .innerJoin('lines', 'lines.id', 'trips.lineId')
    .innerJoin('stopPatterns', 'stopPatterns.id', 'trips.stopPatternId')
    .innerJoin('stops', 'stops.id', 'stopPatterns.lastStopId')
    .select([
      'trips.id',
      'trips.lineId',
      'lines.code as lineCode',
      'trips.direction',
      sql<string>`
        case trips.direction when 'outbound' then lines.destination
        else stops.name end
      `.as('destination'),
      selectInstant('scheduledDeparture'),
      selectInstant('estimatedDeparture'),
      'trips.delayMinutes',
      'trips.progress',
      'trips.lastStopSequence',
      'trips.stopPatternId',
      'trips.version',
      sql<boolean>`trips.cancelled_by is not null`.as('isCancelled'),
    ]);
}

export function selectTrips(db: Database): TripQuery {
  return selectAllTrips(db).where('trips.archivedAt', 'is', null);
}

export async function fetchTrips(query: TripQuery): Promise<Trip[]> {
  const rows = await query.execute();
  return rows.map(row => ({
    id: row.id,
    lineId: row.lineId,
    lineCode: row.lineCode,
    direction: row.direction,
    destination: row.destination,
    scheduledDeparture: row.scheduledDeparture,
    estimatedDeparture: row.estimatedDeparture,
    delayMinutes: row.delayMinutes,
    status: deriveTripStatus(row),
    progress: row.progress,
    lastStopSequence: row.lastStopSequence,
    stopPatternId: row.stopPatternId,
    version: row.version,
  }));
}

/**
 * The only trips that a bulk change may alter. A trip past its estimate can be
 * on the road although staff have not said so.
 */
export function matchUnstartedTrips(clock: Clock): RawBuilder<boolean> {
  const indexLowerBound = getTimestamp(clock, -MAX_DELAY_MINUTES * MINUTE_MS);
  return sql<boolean>`(
    trips.progress = 'scheduled'
    and trips.estimated_departure >= ${getTimestamp(clock)}
    and trips.scheduled_departure >= ${indexLowerBound}
  )`;
}

/** A condition on `trips`. */
export const IS_ON_DAY_WITHOUT_SERVICE = sql<boolean>`exists (
  select from days_without_service as closed
  where closed.service_date = trips.service_date
    and (closed.line_id is null or closed.line_id = trips.line_id)
)`;
