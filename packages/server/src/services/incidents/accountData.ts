// A passenger's incidents in the data export and in account deletion.

import type { Incident } from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import type { ServiceContext } from '../context';
import { getPassengerActor, selectIncidents } from './incidentQueries';
import { attachRelations } from './relations';

/** Every incident with its timeline, oldest first. */
export async function exportIncidents(
  { db }: ServiceContext,
  userId: string
): Promise<Incident[]> {
  const rows = await selectIncidents(db, getPassengerActor(userId))
    .orderBy('createdAt')
    .execute();
  return attachRelations(db, rows);
}

/**
 * Keeps type, severity, lines, times and states. The operator's replies are
 * deleted too, since they can name the passenger. The caller has locked the
 * user's row and deletes it afterwards.
 */
export async function anonymizeIncidents(
  { db }: ServiceContext,
  userId: string
): Promise<void> {
  const incidents = await db
    .updateTable('incidents')
    .set(eb => ({
      userId: null,
      description: '',
      tripId: null,
      unseenReplyVersion: null,
      version: eb('version', '+', 1),
    }))
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  await db
    .deleteFrom('incidentReplies')
    .where('incidentId', '=', matchAny(incidents.map(({ id }) => id)))
    .execute();
}
