// A passenger's view of their own incidents, and the seen mark of replies.

import type { Incident, IncidentPage } from '@vaivem/shared';
import { publishChange } from '../changes';
import { runInTransaction, type ServiceContext } from '../context';
import {
  getPassengerActor,
  readIncident,
  readIncidentPage,
  selectIncidents,
} from './incidentQueries';

export async function listIncidents(
  { db }: ServiceContext,
  userId: string,
  cursor: string | undefined
): Promise<IncidentPage> {
  const selection = selectIncidents(db, getPassengerActor(userId));
  const page = await readIncidentPage(db, selection, cursor);
  const counts = await selection
    .clearSelect()
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('state', '<>', 'closed')
        .as('openCount'),
      fn.count<number>('unseenReplyVersion').as('unseenCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...page, ...counts };
}

export function getIncident(
  { db }: ServiceContext,
  userId: string,
  id: string
): Promise<Incident> {
  return readIncident(db, selectIncidents(db, getPassengerActor(userId)), id);
}

/** Marks the operator's replies up to `version` as seen, on every device. */
export function markIncidentSeen(
  context: ServiceContext,
  userId: string,
  { id, version }: Pick<Incident, 'id' | 'version'>
): Promise<Incident> {
  return runInTransaction(context, async transaction => {
    const { db } = transaction;
    const { numUpdatedRows } = await db
      .updateTable('incidents')
      .set(eb => ({ unseenReplyVersion: null, version: eb('version', '+', 1) }))
      .where('id', '=', id)
      .where('userId', '=', userId)
      .where('unseenReplyVersion', '<=', version)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) {
      await publishChange(db, { kind: 'incident', ids: [id] });
    }
    return getIncident(transaction, userId, id);
  });
}
