// Accepts a report exactly once, however often the app's outbox sends it.

import { randomUUID } from 'node:crypto';
import type { CreateIncidentRequest, Incident, User } from '@vaivem/shared';
import { lockUser } from '../account/users';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { ConflictError } from '../errors';
import { getIncident } from './incidents';
import { enforceReportLimit } from './limits';
import { validateReport } from './reportValidation';

async function insertIncident(
  context: ServiceContext,
  { id: userId, language }: Pick<User, 'id' | 'language'>,
  request: CreateIncidentRequest & { id: string }
): Promise<void> {
  const { db, clock } = context;
  const { id, type, severity, description } = request;
  const createdAt = getTimestamp(clock);
  const validatedFields = await validateReport(db, request, {
    createdAt,
    language,
  });
  await enforceReportLimit(context, userId);

  const { version } = await db
    .insertInto('incidents')
    .values({
      id,
      userId,
      type,
      severity,
      description,
      ...validatedFields,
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
    const passenger = await lockUser(transaction, userId);
    const storedIncident = await transaction.db
      .selectFrom('incidents')
      .select('id')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!storedIncident) {
      await insertIncident(transaction, passenger, { ...request, id });
    }
    return getIncident(transaction, userId, id);
  });
}
