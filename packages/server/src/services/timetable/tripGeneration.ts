// Makes the stored trips agree with the timetable. It is idempotent, leaves
// started trips alone, and never changes a delay, progress or cancellation that
// staff have set.

import { BOARD_LOOKAHEAD_MS } from '@vaivem/shared';
import { sql, type RawBuilder } from 'kysely';
import { publishChange } from '../changes';
import { getTimestamp, type ServiceContext } from '../context';
import { listLines } from '../lines/lines';
import { runWithLock } from '../locks';
import { matchUnstartedTrips } from '../trips/tripQueries';
import { runWithExpectedTrips, type GenerationScope } from './expectedTrips';

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

export interface TripCounts extends ChangeCounts {
  /** How many of the removed trips stay listed, as cancelled. */
  cancelledCount: number;
}

interface GenerationOptions {
  /**
   * For a run that follows no timetable change. A trip that an earlier change
   * skipped as started counts as unstarted again once staff delay it.
   */
  keepsEditedTrips?: boolean;
}

const IS_SAME_TRIP = sql`(
  expected.schedule_id = trips.schedule_id
  and expected.service_date = trips.service_date
)`;

const DEFAULT_PATTERN_ID = sql`(
  case trips.direction when 'outbound' then lines.outbound_pattern_id
  else lines.return_pattern_id end
)`;

function matchScope({
  lineIds,
  serviceDate,
}: GenerationScope): RawBuilder<boolean> {
  const isOnDate = serviceDate
    ? sql`trips.service_date = ${serviceDate}`
    : sql`true`;
  return sql`(trips.line_id = any(${lineIds}) and ${isOnDate})`;
}

/**
 * When one schedule replaces another at the same time, as when a feed renumbers
 * its trips, the stored trip moves to the new schedule and so keeps its id.
 */
async function reassignTrips(
  { db }: ServiceContext,
  scope: GenerationScope
): Promise<void> {
  await sql`
    with unmatched as (
      select trips.id as trip_id, trips.is_removed,
        expected.schedule_id, expected.service_date,
        coalesce(trips.line_id, expected.line_id) as line_id,
        coalesce(trips.direction, expected.direction) as direction,
        coalesce(trips.scheduled_departure, expected.scheduled_departure)
          as departure,
        coalesce(trips.stop_pattern_id, expected.stop_pattern_id) as pattern_id
      from expected_trips as expected
      full join (
        select * from trips
        where ${matchScope(scope)} and schedule_id is not null
          and scheduled_departure
            > (select min(service_date) - 1 from expected_trips)
      ) as trips on ${IS_SAME_TRIP}
      where trips.id is null or expected.schedule_id is null
    ), pairs as (
      select
        unnest(array_agg(trip_id order by is_removed, pattern_id, trip_id)
          filter (where trip_id is not null)) as trip_id,
        unnest(array_agg(schedule_id order by pattern_id, schedule_id)
          filter (where trip_id is null)) as schedule_id,
        unnest(array_agg(service_date order by pattern_id, schedule_id)
          filter (where trip_id is null)) as service_date
      from unmatched
      group by line_id, direction, departure
    )
    update trips
    set schedule_id = pairs.schedule_id, service_date = pairs.service_date
    from pairs
    where trips.id = pairs.trip_id and pairs.schedule_id is not null
  `.execute(db);
}

async function restoreReaddedTrips({
  db,
  clock,
}: ServiceContext): Promise<number> {
  const { numAffectedRows } = await sql`
    update trips
    set is_removed = false, archived_at = null, version = version + 1,
      cancelled_by = nullif(cancelled_by, 'timetable')
    from expected_trips as expected
    where ${IS_SAME_TRIP} and is_removed
      and greatest(expected.scheduled_departure, estimated_departure)
        >= ${getTimestamp(clock)}
  `.execute(db);
  return Number(numAffectedRows);
}

/** An edited trip keeps its departure, which its delay is relative to. */
async function updateScheduledTrips(
  { db }: ServiceContext,
  isAlterable: RawBuilder<boolean>
): Promise<number> {
  const { numAffectedRows } = await sql`
    update trips
    set scheduled_departure = expected.scheduled_departure,
      stop_pattern_id = expected.stop_pattern_id, version = version + 1
    from expected_trips as expected
    where ${IS_SAME_TRIP} and ${isAlterable}
      and case when trips.scheduled_departure = expected.scheduled_departure
        then trips.stop_pattern_id <> expected.stop_pattern_id
        else not is_edited end
  `.execute(db);
  return Number(numAffectedRows);
}

/** Single trips follow their line's default stop list. */
async function updateSingleTrips(
  { db }: ServiceContext,
  scope: GenerationScope,
  isAlterable: RawBuilder<boolean>
): Promise<number> {
  const { numAffectedRows } = await sql`
    update trips
    set stop_pattern_id = ${DEFAULT_PATTERN_ID}, version = trips.version + 1
    from lines
    where lines.id = line_id and ${matchScope(scope)}
      and schedule_id is null and ${isAlterable}
      and stop_pattern_id <> ${DEFAULT_PATTERN_ID}
  `.execute(db);
  return Number(numAffectedRows);
}

/**
 * Cancels the trips that the timetable no longer has, and archives those of
 * them that have not reached the board. A removed trip that staff have restored
 * keeps running, unless its line is archived.
 */
async function removeObsoleteTrips(
  { db, clock }: ServiceContext,
  scope: GenerationScope,
  isAlterable: RawBuilder<boolean>
): Promise<{ id: string; isListed: boolean }[]> {
  const { rows } = await sql<{ id: string; isListed: boolean }>`
    update trips
    set is_removed = true, version = trips.version + 1,
      cancelled_by = coalesce(cancelled_by, 'timetable'),
      archived_at = case
        when scheduled_departure > ${getTimestamp(clock, BOARD_LOOKAHEAD_MS)}
        then ${getTimestamp(clock)}::timestamptz end
    from lines
    where lines.id = line_id and ${matchScope(scope)}
      and (not is_removed or (lines.archived_at is not null and cancelled_by is null))
      and ${isAlterable}
      and (schedule_id is not null or ${DEFAULT_PATTERN_ID} is null)
      and not exists (
        select from expected_trips as expected where ${IS_SAME_TRIP}
      )
    returning trips.id, trips.archived_at is null as is_listed
  `.execute(db);
  return rows;
}

/**
 * A departure in the past is added only on a line's first import of that day.
 * Later it would stand beside the trip that really ran at the old time.
 */
async function insertMissingTrips({
  db,
  clock,
}: ServiceContext): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into trips (schedule_id, service_date, line_id, direction,
      stop_pattern_id, scheduled_departure)
    select schedule_id, service_date, line_id, direction,
      stop_pattern_id, scheduled_departure
    from expected_trips as expected
    where not ends_before_today
      and not exists (select from trips where ${IS_SAME_TRIP})
      and (
        scheduled_departure >= ${getTimestamp(clock)}
        or not exists (
          select from trips
          where line_id = expected.line_id and direction = expected.direction
            and schedule_id is not null and service_date = expected.service_date
            and scheduled_departure > expected.service_date - 1
        )
      )
    order by scheduled_departure
  `.execute(db);
  return Number(numAffectedRows);
}

async function reconcileTrips(
  context: ServiceContext,
  scope: GenerationScope,
  { keepsEditedTrips }: GenerationOptions
): Promise<TripCounts> {
  const isUnstarted = matchUnstartedTrips(context.clock);
  const isAlterable = keepsEditedTrips
    ? sql<boolean>`${isUnstarted} and not is_edited`
    : isUnstarted;

  await reassignTrips(context, scope);
  const restoredCount = await restoreReaddedTrips(context);
  const updatedCount =
    (await updateScheduledTrips(context, isAlterable)) +
    (await updateSingleTrips(context, scope, isAlterable));
  const removedTrips = await removeObsoleteTrips(context, scope, isAlterable);
  const addedCount = restoredCount + (await insertMissingTrips(context));

  const cancelledIds = removedTrips
    .filter(trip => trip.isListed)
    .map(trip => trip.id);
  await publishChange(context.db, { kind: 'trip', ids: cancelledIds });
  if (addedCount + updatedCount + removedTrips.length > 0) {
    await publishChange(context.db, { kind: 'timetable' });
  }
  return {
    addedCount,
    updatedCount,
    removedCount: removedTrips.length,
    cancelledCount: cancelledIds.length,
  };
}

/** Covers every line and service date unless some are given. */
export function generateTrips(
  context: ServiceContext,
  {
    lineIds,
    serviceDate,
    ...options
  }: Partial<GenerationScope> & GenerationOptions = {}
): Promise<TripCounts> {
  return runWithLock(context, 'timetable', async transaction => {
    // Compiling these statements takes longer than running them.
    await sql`set local jit = off`.execute(transaction.db);
    const scope = {
      lineIds: lineIds ?? (await listLines(transaction)).map(line => line.id),
      serviceDate,
    };
    return runWithExpectedTrips(transaction, scope, () =>
      reconcileTrips(transaction, scope, options)
    );
  });
}

/** The periodic run, which adds the days that have entered the horizon. */
export async function extendTripHorizon(
  context: ServiceContext
): Promise<void> {
  await generateTrips(context, { keepsEditedTrips: true });
}
