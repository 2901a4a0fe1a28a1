// Expands the schedules into the temporary table `expected_trips`: the trips
// that the timetable defines from yesterday to the end of the horizon.

import { MAX_DELAY_MINUTES } from '@vaivem/shared';
import { sql } from 'kysely';
import type { ServiceContext } from '../context';
import { getOperatorNow } from '../operator/operatorTime';
import { listServiceDays } from './serviceDays';

export interface GenerationScope {
  lineIds: readonly string[];
  /** Undefined covers the whole horizon. */
  serviceDate: string | undefined;
}

/** The table exists while `work` runs. `context` must be a transaction. */
export async function runWithExpectedTrips<Result>(
  context: ServiceContext,
  { lineIds, serviceDate }: GenerationScope,
  work: () => Promise<Result>
): Promise<Result> {
  const { db } = context;
  const today = getOperatorNow(context).startOf('day');
  // A delay can carry one of yesterday's trips into today.
  const earliestDeparture = today.minus({ minutes: MAX_DELAY_MINUTES });
  const days = listServiceDays(context).filter(
    ({ date }) => !serviceDate || date === serviceDate
  );
  await sql`
    create temporary table expected_trips as
    select schedules.id as schedule_id, days.date as service_date,
      line_id, direction, stop_pattern_id, scheduled_departure,
      days.date < ${today.toISODate()}
        and scheduled_departure + make_interval(mins => duration_minutes)
          < ${today.toJSDate()} as ends_before_today
    from schedules
    join calendars on calendars.id = calendar_id
    join stop_patterns on stop_patterns.id = stop_pattern_id
    join json_to_recordset(${JSON.stringify(days)})
      as days (date date, weekday integer, origin timestamptz)
      on days.date <> all(removed_dates) and (
        days.date = any(added_dates) or (
          days.weekday = any(weekdays)
          and days.date >= coalesce(start_date, '-infinity')
          and days.date <= coalesce(end_date, 'infinity')
        )
      )
    cross join lateral (
      select origin + make_interval(secs => departure_seconds)
    ) as departure (scheduled_departure)
    where line_id = any(${lineIds})
      and archived_at is null
      and scheduled_departure >= ${earliestDeparture.toJSDate()}
      and not exists (
        select from days_without_service as closed
        where closed.service_date = days.date
          and (closed.line_id is null or closed.line_id = schedules.line_id)
      )
  `.execute(db);
  // Keeps a join linear when the planner underestimates the trips that match.
  await sql`create index on expected_trips (schedule_id, service_date)`.execute(
    db
  );
  // Autovacuum never collects statistics on a temporary table.
  await sql`analyze expected_trips`.execute(db);

  const result = await work();
  await sql`drop table expected_trips`.execute(db);
  return result;
}
