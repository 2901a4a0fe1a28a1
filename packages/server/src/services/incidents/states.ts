// An incident's state machine. It only moves forward, so closed is final.

import type {
  AuthorRole,
  IncidentState,
  UpdateIncidentRequest,
} from '@vaivem/shared';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { ConflictError } from '../errors';
import { lockIncident, type IncidentActor } from './incidentQueries';

const NEXT_STATES: Record<IncidentState, IncidentState[]> = {
  open: ['in_review', 'answered', 'closed'],
  in_review: ['answered', 'closed'],
  answered: ['closed'],
  closed: [],
};

interface StateChange {
  incidentId: string;
  state: IncidentState;
  authorRole: AuthorRole;
}

export function canTransition(from: IncidentState, to: IncidentState): boolean {
  return NEXT_STATES[from].includes(to);
}

/** The caller has locked the incident's row and checked `canTransition`. */
export async function storeStateChange(
  { db, clock }: ServiceContext,
  change: StateChange
): Promise<void> {
  const { version } = await db
    .updateTable('incidents')
    .set(eb => ({ state: change.state, version: eb('version', '+', 1) }))
    .where('id', '=', change.incidentId)
    .returning('version')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('incidentStateChanges')
    .values({
      ...change,
      incidentVersion: version,
      createdAt: getTimestamp(clock),
    })
    .execute();
  await publishChange(db, { kind: 'incident', ids: [change.incidentId] });
}

/** Idempotent: setting the current state changes nothing. */
export function setIncidentState(
  context: ServiceContext,
  actor: IncidentActor,
  incidentId: string,
  state: UpdateIncidentRequest['state']
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const incident = await lockIncident(transaction.db, actor, incidentId);
    if (incident.state === state) return;
    if (!canTransition(incident.state, state)) {
      throw new ConflictError(
        `An incident cannot change from ${incident.state} to ${state}.`,
        { code: 'invalid_transition' }
      );
    }
    await storeStateChange(transaction, {
      incidentId,
      state,
      authorRole: actor.role,
    });
  });
}
