// Dates on which one line, or every line, does not run. They are stored apart
// from the calendars, so an import cannot undo them.

import type { DayWithoutService } from '@vaivem/shared';
import { sql, type RawBuilder } from 'kysely';
import { publishChange } from '../changes';
import type { ServiceContext } from '../context';
import { InvalidInputError, NotFoundError } from '../errors';
import { getLineByCode } from '../lines/lines';
import { runWithLock } from '../locks';
import { getOperatorDate } from '../operator/operatorTime';
import {
  IS_ON_DAY_WITHOUT_SERVICE,
  matchUnstartedTrips,
} from '../trips/tripQueries';
import { generateTrips } from './tripGeneration';

interface DayChange extends DayWithoutService {
  /** The number of trips that were removed or restored. */
  tripCount: number;
}

async function findLineId(
  context: ServiceContext,
  lineCode: string | null
): Promise<string | null> {
  return lineCode === null ? null : (await getLineByCode(context, lineCode)).id;
}

/** Trip generation leaves these alone, so that staff can add a holiday trip. */
function matchSingleTrips(
  { clock }: ServiceContext,
  date: string,
  lineId: string | null
): RawBuilder<boolean> {
  return sql<boolean>`
    schedule_id is null and service_date = ${date} and not is_removed
    and line_id = coalesce(${lineId}, line_id) and ${matchUnstartedTrips(clock)}
  `;
}

/** From today on. */
export function listDaysWithoutService(
  context: ServiceContext
): Promise<DayWithoutService[]> {
  return context.db
    .selectFrom('daysWithoutService')
    .leftJoin('lines', 'lines.id', 'lineId')
    .select(['serviceDate as date', 'code as lineCode'])
    .where('serviceDate', '>=', getOperatorDate(context))
    .where('archivedAt', 'is', null)
    .orderBy('serviceDate')
    .orderBy('code')
    .execute();
}

export async function addDayWithoutService(
  context: ServiceContext,
  { date, lineCode }: DayWithoutService
): Promise<DayChange> {
  const today = getOperatorDate(context);
  if (date < today) {
    throw InvalidInputError.fromFields({
      date: `Must not be before today, ${today}.`,
    });
  }

  return runWithLock(context, 'timetable', async transaction => {
    const { db } = transaction;
    const lineId = await findLineId(transaction, lineCode);
    const insertedRow = await db
      .insertInto('daysWithoutService')
      .values({ serviceDate: date, lineId })
      .onConflict(conflict => conflict.doNothing())
      .returning('serviceDate')
      .executeTakeFirst();
    if (!insertedRow) return { date, lineCode, tripCount: 0 };

    const singleTrips = await db
      .updateTable('trips')
      .set({ cancelledBy: 'timetable', version: sql`version + 1` })
      .where(matchSingleTrips(transaction, date, lineId))
      .where('cancelledBy', 'is', null)
      .returning('id')
      .execute();
    const ids = singleTrips.map(trip => trip.id);
    await publishChange(db, { kind: 'trip', ids });
    const counts = await generateTrips(transaction, {
      lineIds: lineId ? [lineId] : undefined,
      serviceDate: date,
    });
    return { date, lineCode, tripCount: ids.length + counts.removedCount };
  });
}

export function removeDayWithoutService(
  context: ServiceContext,
  { date, lineCode }: DayWithoutService
): Promise<DayChange> {
  return runWithLock(context, 'timetable', async transaction => {
    const { db } = transaction;
    const lineId = await findLineId(transaction, lineCode);
    const scope = lineCode === null ? 'all lines' : `line ${lineCode} alone`;
    await db
      .deleteFrom('daysWithoutService')
      .where('serviceDate', '=', date)
      .where('lineId', 'is not distinct from', lineId)
      .returning('serviceDate')
      .executeTakeFirstOrThrow(
        () =>
          new NotFoundError(
            `${date} was not declared a day without service for ${scope}.`
          )
      );

    const singleTrips = await db
      .updateTable('trips')
      .set({ cancelledBy: null, version: sql`version + 1` })
      .where(matchSingleTrips(transaction, date, lineId))
      .where('cancelledBy', '=', 'timetable')
      .where(sql<boolean>`not ${IS_ON_DAY_WITHOUT_SERVICE}`)
      .returning('id')
      .execute();
    const ids = singleTrips.map(trip => trip.id);
    await publishChange(db, { kind: 'trip', ids });
    const counts = await generateTrips(transaction, {
      lineIds: lineId ? [lineId] : undefined,
      serviceDate: date,
    });
    return { date, lineCode, tripCount: ids.length + counts.addedCount };
  });
}
