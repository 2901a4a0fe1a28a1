// Accepts a report exactly once, however often the app's outbox sends it.

import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  type CreateIncidentRequest,
  type Incident,
} from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import type { Database } from '../../database/schema';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { ConflictError, InvalidInputError } from '../errors';
import { getIncident } from './incidents';
import { enforceReportLimit, lockPassenger } from './limits';

// The app's estimate of the server's clock can be slightly ahead.
const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

function resolveOccurredAt(
  occurredAt: string | undefined,
  createdAt: string
): string {
  if (occurredAt === undefined) return createdAt;
  const skewMs = Date.parse(occurredAt) - Date.parse(createdAt);
  if (skewMs > CLOCK_SKEW_TOLERANCE_MS) {
    throw InvalidInputError.fromFields({
      occurredAt: 'Must not be in the future.',
    });
  }
  return skewMs > 0 ? createdAt : new Date(occurredAt).toISOString();
}

// An archived line is valid: the report may have been queued before that.
async function assertLinesExist(
  db: Database,
  lineIds: string[]
): Promise<void> {
  const lines = await db
    .selectFrom('lines')
    .select('id')
    .where('id', '=', matchAny(lineIds))
    .execute();
  if (lines.length < lineIds.length) {
    throw InvalidInputError.fromFields({
      lineIds: 'A selected line does not exist.',
    });
  }
}

// A trip deleted while the report was queued becomes null, as it would if it
// were deleted afterwards.
async function resolveTripId(
  db: Database,
  { tripId, lineIds }: CreateIncidentRequest
): Promise<string | null> {
  if (tripId === undefined) return null;
  const trip = await db
    .selectFrom('trips')
    .select('lineId')
    .where('id', '=', tripId)
    .forKeyShare()
    .executeTakeFirst();
  if (!trip) return null;
  if (!lineIds.includes(trip.lineId)) {
    throw InvalidInputError.fromFields({
      tripId: 'Must be a trip of a selected line.',
    });
  }
  return tripId;
}

async function insertIncident(
  context: ServiceContext,
  userId: string,
  request: CreateIncidentRequest & { id: string }
): Promise<void> {
  const { db, clock } = context;
  const { id, type, severity, description } = request;
  const createdAt = getTimestamp(clock);
  const occurredAt = resolveOccurredAt(request.occurredAt, createdAt);
  const lineIds = [...new Set(request.lineIds)];
  await assertLinesExist(db, lineIds);
  const tripId = await resolveTripId(db, request);
  await enforceReportLimit(context, userId);

  const { version } = await db
    .insertInto('incidents')
    .values({
      id,
      userId,
      type,
      severity,
      description,
      lineIds,
      tripId,
      occurredAt,
      state: 'open',
      createdAt,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('version')
    .executeTakeFirstOrThrow(
      () => new ConflictError(`The incident id ${id} is already in use.`)
    );
  await db
    .insertInto('incidentStateChanges')
    .values({
      incidentId: id,
      incidentVersion: version,
      state: 'open',
      authorRole: 'passenger',
      createdAt,
    })
    .execute();
  await publishChange(db, { kind: 'incident', ids: [id] });
}

export function createIncident(
  context: ServiceContext,
  userId: string,
  request: CreateIncidentRequest
): Promise<Incident> {
  const id = request.id ?? randomUUID();
  return runInTransaction(context, async transaction => {
    await lockPassenger(transaction.db, userId);
    const storedIncident = await transaction.db
      .selectFrom('incidents')
      .select('id')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!storedIncident) {
      await insertIncident(transaction, userId, { ...request, id });
    }
    return getIncident(transaction, userId, id);
  });
}
