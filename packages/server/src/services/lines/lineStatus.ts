// Sets a line's status, and cancels or restores its trips with it.

import type { Line, UpdateLineStatusRequest } from '@vaivem/shared';
import { sql } from 'kysely';
import { publishChange } from '../changes';
import type { ServiceContext } from '../context';
import { InvalidInputError } from '../errors';
import { runWithLock } from '../locks';
import { getOperatorDate } from '../operator/operatorTime';
import { getLastGeneratedDate } from '../timetable/serviceDays';
import {
  IS_ON_DAY_WITHOUT_SERVICE,
  matchUnstartedTrips,
} from '../trips/tripQueries';
import { getLine, getLineByCode } from './lines';

export interface LineStatusResult {
  line: Line;
  cancelledTripCount: number;
  restoredTripCount: number;
}

async function cancelLineTrips(
  context: ServiceContext,
  lineId: string,
  lastDate: string
): Promise<string[]> {
  const today = getOperatorDate(context);
  const lastGeneratedDate = getLastGeneratedDate(context);
  if (lastDate < today || lastDate > lastGeneratedDate) {
    throw InvalidInputError.fromFields({
      cancelTripsThrough: `Must be from ${today} to ${lastGeneratedDate}, the last date with trips.`,
    });
  }
  const cancellation = context.db
    .updateTable('trips')
    .set({ cancelledBy: 'line_status' })
    .where('lineId', '=', lineId)
    .where('serviceDate', '<=', lastDate)
    .where(matchUnstartedTrips(context.clock));
  // Otherwise, undoing a day without service would restore these trips.
  await cancellation.where('cancelledBy', '=', 'timetable').execute();
  const trips = await cancellation
    .set({ version: sql`version + 1` })
    .where('cancelledBy', 'is', null)
    .returning('id')
    .execute();
  return trips.map(trip => trip.id);
}

async function restoreLineTrips(
  { db, clock }: ServiceContext,
  lineId: string
): Promise<string[]> {
  const trips = await db
    .updateTable('trips')
    .set({
      // A trip that the timetable has dropped in the meantime stays cancelled.
      cancelledBy: sql`
        case when is_removed or ${IS_ON_DAY_WITHOUT_SERVICE}
        then 'timetable' end
      `,
      version: sql`version + 1`,
    })
    .where('lineId', '=', lineId)
    .where('cancelledBy', '=', 'line_status')
    .where(matchUnstartedTrips(clock))
    .returning(['id', 'cancelledBy'])
    .execute();
  return trips.filter(trip => trip.cancelledBy === null).map(trip => trip.id);
}

/** A `statusNote` that is left out is kept only if `status` is unchanged. */
export async function updateLineStatus(
  context: ServiceContext,
  code: string,
  { status, statusNote, cancelTripsThrough }: UpdateLineStatusRequest
): Promise<LineStatusResult> {
  if (status === 'normal' && cancelTripsThrough) {
    throw InvalidInputError.fromFields({
      status: 'Must not be normal when cancelling trips.',
    });
  }

  return runWithLock(context, 'timetable', async transaction => {
    const { db } = transaction;
    const line = await getLineByCode(transaction, code);
    const keepsNote = statusNote === undefined && status === line.status;
    await db
      .updateTable('lines')
      .set({
        status,
        statusNote: keepsNote ? line.statusNote : statusNote || null,
        version: line.version + 1,
      })
      .where('id', '=', line.id)
      .execute();

    const cancelledIds = cancelTripsThrough
      ? await cancelLineTrips(transaction, line.id, cancelTripsThrough)
      : [];
    const restoredIds =
      status === 'normal' ? await restoreLineTrips(transaction, line.id) : [];
    await publishChange(db, { kind: 'line', ids: [line.id] });
    await publishChange(db, {
      kind: 'trip',
      ids: [...cancelledIds, ...restoredIds],
    });
    return {
      line: await getLine(transaction, line.id),
      cancelledTripCount: cancelledIds.length,
      restoredTripCount: restoredIds.length,
    };
  });
}
