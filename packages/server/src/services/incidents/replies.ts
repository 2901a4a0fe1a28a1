// The replies that a passenger and the operator exchange on an incident.

import { randomUUID } from 'node:crypto';
import type { CreateIncidentReplyRequest, IncidentReply } from '@vaivem/shared';
import { lockUser } from '../account/users';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { ConflictError } from '../errors';
import { lockIncident, type IncidentActor } from './incidentQueries';
import { getIncident } from './incidents';
import { enforceReplyLimit } from './limits';
import { selectReplies, type IncidentRow } from './relations';
import { canTransition, storeStateChange } from './states';

export async function listReplies(
  context: ServiceContext,
  userId: string,
  incidentId: string
): Promise<IncidentReply[]> {
  const { timeline } = await getIncident(context, userId, incidentId);
  return timeline.filter(entry => entry.kind === 'reply');
}

function assertAcceptsReplies({ state, userId }: IncidentRow): void {
  if (state === 'closed') {
    throw new ConflictError('The incident is closed and accepts no replies.', {
      code: 'incident_closed',
    });
  }
  if (userId === null) {
    throw new ConflictError(
      "The passenger's account is deleted, so the incident accepts no replies.",
      { code: 'incident_anonymized' }
    );
  }
}

async function insertReply(
  context: ServiceContext,
  incident: IncidentRow,
  reply: IncidentReply
): Promise<void> {
  const { db } = context;
  const { id, incidentId, authorRole } = reply;
  const isOperatorReply = authorRole === 'operator';
  const version = incident.version + 1;

  await db
    .insertInto('incidentReplies')
    .values({ ...reply, incidentVersion: version })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ConflictError(`The reply id ${id} is already in use.`)
    );
  await db
    .updateTable('incidents')
    .set(
      isOperatorReply ? { version, unseenReplyVersion: version } : { version }
    )
    .where('id', '=', incidentId)
    .execute();
  await publishChange(db, { kind: 'incidentReply', ids: [id] });
  await publishChange(db, { kind: 'incident', ids: [incidentId] });

  if (isOperatorReply && canTransition(incident.state, 'answered')) {
    await storeStateChange(context, {
      incidentId,
      state: 'answered',
      authorRole,
    });
  }
}

/** A replay returns the stored reply, even after the incident is closed. */
export function createReply(
  context: ServiceContext,
  actor: IncidentActor,
  incidentId: string,
  { id = randomUUID(), body }: CreateIncidentReplyRequest
): Promise<IncidentReply> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    // The same lock order as account deletion: passenger, then incident.
    if (actor.role === 'passenger') await lockUser(transaction, actor.userId);
    const incident = await lockIncident(db, actor, incidentId);

    const identity = { id, incidentId, authorRole: actor.role };
    const storedReply = await selectReplies(db)
      .where(eb => eb.and(identity))
      .executeTakeFirst();
    if (storedReply) return storedReply;

    assertAcceptsReplies(incident);
    if (actor.role === 'passenger') {
      await enforceReplyLimit(transaction, actor.userId);
    }
    const reply = { ...identity, body, createdAt: getTimestamp(clock) };
    await insertReply(transaction, incident, reply);
    return reply;
  });
}
