// Finds the trips that the simulated dispatcher controls, and their due edits.

import { HOUR_MS, type UpdateTripRequest } from '@vaivem/shared';
import { sql, type RawBuilder } from 'kysely';
import { matchAny } from '../../packages/server/src/database/expressions';
import {
  getTimestamp,
  type ServiceContext,
} from '../../packages/server/src/services/context';
import { createContentId } from '../../packages/server/src/services/timetable/lineTimetable';
import { SAMPLE_LINES } from '../sample/lines';
import { DELAY_NOTICE_MS, planTripEdit } from './tripSimulation';

export const DISPATCHER_KEY_NAME = 'simulated-dispatcher';
export const DISPATCHER_ACTOR = `key:${DISPATCHER_KEY_NAME}`;

// Longer than any sample trip stays listed after its departure.
const LOOKBACK_MS = 3 * HOUR_MS;

export interface TripEdit {
  tripId: string;
  request: UpdateTripRequest;
}

/** A departure that staff or an import add to a sample line has another id. */
async function listSampleScheduleIds({
  db,
}: ServiceContext): Promise<string[]> {
  const lines = await db.selectFrom('lines').select(['code', 'id']).execute();
  const lineIdByCode = new Map(lines.map(line => [line.code, line.id]));
  return SAMPLE_LINES.flatMap(({ code, schedules }) =>
    schedules.map(({ direction, key }) =>
      createContentId([lineIdByCode.get(code), direction, key])
    )
  );
}

/**
 * Matches a trip that is unedited, or whose current version the dispatcher
 * wrote. An audit entry commits with its edit, so this holds across restarts.
 */
function matchTripsWithoutManualEdit(since: string): RawBuilder<boolean> {
  return sql<boolean>`(
    not trips.is_edited
    or (trips.id::text, (trips.version - 1)::text) in (
      select details ->> 'id', details ->> 'version' from audit_entries
      where actor = ${DISPATCHER_ACTOR} and created_at >= ${since}
    )
  )`;
}

export async function listDueEdits(
  context: ServiceContext
): Promise<TripEdit[]> {
  const { db, clock } = context;
  const earliestEditTime = getTimestamp(clock, -LOOKBACK_MS - DELAY_NOTICE_MS);
  const trips = await db
    .selectFrom('trips')
    .innerJoin('lines', 'lines.id', 'trips.lineId')
    .innerJoin('stopPatterns', 'stopPatterns.id', 'trips.stopPatternId')
    .selectAll('trips')
    .select([
      'lines.code as lineCode',
      'lines.status as lineStatus',
      'stopPatterns.offsetMinutes',
    ])
    .where('scheduleId', '=', matchAny(await listSampleScheduleIds(context)))
    .where('scheduledDeparture', '>=', getTimestamp(clock, -LOOKBACK_MS))
    .where('scheduledDeparture', '<=', getTimestamp(clock, DELAY_NOTICE_MS))
    .where('progress', '!=', 'completed')
    .where('cancelledBy', 'is', null)
    .where(matchTripsWithoutManualEdit(earliestEditTime))
    .orderBy('scheduledDeparture', 'desc')
    .execute();

  return trips.flatMap(trip => {
    const changes = planTripEdit(trip, clock.now().getTime());
    if (!changes) return [];
    return { tripId: trip.id, request: { ...changes, version: trip.version } };
  });
}
