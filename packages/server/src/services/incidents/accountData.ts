// A passenger's incidents in the data export and in account deletion.

import type { Incident } from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import { runInTransaction, type ServiceContext } from '../context';
import { getPassengerActor, selectIncidents } from './incidentQueries';
import { lockPassenger } from './limits';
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
 * deleted too, since they can name the passenger. Call it in the transaction
 * that deletes the user's row, before that statement.
 */
export function anonymizeIncidents(
  context: ServiceContext,
  userId: string
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await lockPassenger(db, userId);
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
  });
}
