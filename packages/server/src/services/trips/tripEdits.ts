// Staff writes to one trip.

import { isDeepStrictEqual } from 'node:util';
import type {
  AnnouncementCategory,
  CreateTripRequest,
  Trip,
  UpdateTripRequest,
} from '@vaivem/shared';
import { publishAnnouncement } from '../announcements/announcements';
import { publishChange } from '../changes';
import { runInTransaction, type ServiceContext } from '../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';
import { DEFAULT_PATTERN_COLUMNS, getLine } from '../lines/lines';
import { getOperatorDate } from '../operator/operatorTime';
import { getTrip } from './trips';
import { applyTripEdit } from './tripState';

async function announceTrip(
  context: ServiceContext,
  trip: Trip,
  category: AnnouncementCategory,
  content: UpdateTripRequest['announcement']
): Promise<void> {
  if (!content) return;
  await publishAnnouncement(context, {
    ...content,
    category,
    lineIds: [trip.lineId],
  });
}

/** Adds a single trip on the line's default stop list. */
export function createTrip(
  context: ServiceContext,
  { lineId, direction, scheduledDeparture, announcement }: CreateTripRequest
): Promise<Trip> {
  return runInTransaction(context, async transaction => {
    const { db } = transaction;
    const line = await getLine(transaction, lineId);
    // The row lock orders this insert with a concurrent edit of the stop list.
    const { stopPatternId } = await db
      .selectFrom('lines')
      .select(`${DEFAULT_PATTERN_COLUMNS[direction]} as stopPatternId`)
      .where('id', '=', lineId)
      .forShare()
      .executeTakeFirstOrThrow();
    if (stopPatternId === null) {
      throw InvalidInputError.fromFields({
        direction: `Line ${line.code} has no ${direction} stops.`,
      });
    }

    const { id } = await db
      .insertInto('trips')
      .values({
        lineId,
        direction,
        stopPatternId,
        scheduledDeparture,
        serviceDate: getOperatorDate(transaction, scheduledDeparture),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await publishChange(db, { kind: 'trip', ids: [id] });
    const trip = await getTrip(transaction, id);
    await announceTrip(transaction, trip, 'general', announcement);
    return trip;
  });
}

async function storeTripEdit(
  { db }: ServiceContext,
  tripId: string,
  request: UpdateTripRequest
): Promise<void> {
  const { version, stopPatternId, archivedAt, ...current } = await db
    .selectFrom('trips')
    .select([
      'progress',
      'lastStopSequence',
      'delayMinutes',
      'cancelledBy',
      'version',
      'stopPatternId',
      'archivedAt',
    ])
    .where('id', '=', tripId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new NotFoundError(`No trip has the id ${tripId}.`)
    );
  if (request.version !== undefined && request.version !== version) {
    throw new ConflictError(
      `The trip has changed: its version is ${version}, not ${request.version}.`,
      { code: 'stale_version' }
    );
  }

  const { stopIds } = await db
    .selectFrom('stopPatterns')
    .select('stopIds')
    .where('id', '=', stopPatternId)
    .executeTakeFirstOrThrow();
  const next = applyTripEdit(current, request, stopIds.length);
  if (isDeepStrictEqual(next, current)) return;

  await db
    .updateTable('trips')
    .set({
      ...next,
      isEdited: true,
      version: version + 1,
      archivedAt: next.cancelledBy === null ? null : archivedAt,
    })
    .where('id', '=', tripId)
    .execute();
  await publishChange(db, { kind: 'trip', ids: [tripId] });
}

export function updateTrip(
  context: ServiceContext,
  tripId: string,
  request: UpdateTripRequest
): Promise<Trip> {
  return runInTransaction(context, async transaction => {
    await storeTripEdit(transaction, tripId, request);
    const trip = await getTrip(transaction, tripId);
    await announceTrip(transaction, trip, 'delay', request.announcement);
    return trip;
  });
}
