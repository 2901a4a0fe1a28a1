// A passenger's view of their own incidents, and the seen mark of replies.

import type {
  Incident,
  IncidentDetail,
  IncidentPage,
  IncidentQuery,
} from '@vaivem/shared';
import { publishChange } from '../changes';
import { runInTransaction, type ServiceContext } from '../context';
import {
  getPassengerActor,
  readIncident,
  readIncidentPage,
  selectIncidents,
} from './incidentQueries';
import { loadIncidentDetail } from './timeline';

export async function listIncidents(
  { db }: ServiceContext,
  userId: string,
  { filter, cursor }: IncidentQuery
): Promise<IncidentPage> {
  const selection = selectIncidents(db, getPassengerActor(userId));
  const page = await readIncidentPage(
    filter === 'open' ? selection.where('state', '<>', 'closed') : selection,
    cursor
  );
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

export async function getIncident(
  { db }: ServiceContext,
  userId: string,
  id: string
): Promise<IncidentDetail> {
  const selection = selectIncidents(db, getPassengerActor(userId));
  return loadIncidentDetail(db, await readIncident(selection, id));
}

/** Marks the operator's replies up to `version` as seen, on every device. */
export function markIncidentSeen(
  context: ServiceContext,
  userId: string,
  { id, version }: Pick<Incident, 'id' | 'version'>
): Promise<Incident> {
  return runInTransaction(context, async ({ db }) => {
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
    return readIncident(selectIncidents(db, getPassengerActor(userId)), id);
  });
}
