// Selects the devices that an announcement is pushed to and splits them into
// batches, so that every instance can share the sending.

import { PUSH_PREFERENCE_BY_CATEGORY, type Announcement } from '@vaivem/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../database/schema';
import { CONCERNS_PASSENGER } from '../announcements/audience';
import {
  getTimestamp,
  runInTransaction,
  type ServerContext,
  type ServiceContext,
} from '../context';
import { enqueueJobs } from '../jobQueue';

export const SEND_PUSH_JOB = 'send_push_batch';

const BATCH_SIZE = 500;

export type PushDevice = Pick<
  Tables['pushTokens'],
  'sessionId' | 'token' | 'platform'
>;

export function selectAudience(
  { db, clock }: ServiceContext,
  { id, category }: Pick<Announcement, 'id' | 'category'>
): SelectQueryBuilder<Tables, 'pushTokens', PushDevice> {
  return db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .innerJoin('preferences', 'preferences.userId', 'users.id')
    .innerJoin('announcements', join => join.on('announcements.id', '=', id))
    .where('sessions.expiresAt', '>', getTimestamp(clock))
    .where(PUSH_PREFERENCE_BY_CATEGORY[category], '=', true)
    .where(CONCERNS_PASSENGER)
    .select([
      'pushTokens.sessionId',
      'pushTokens.token',
      'pushTokens.platform',
    ]);
}

/** Takes effect once per announcement, however often it runs. */
export async function enqueuePushBatches(
  context: ServerContext,
  announcementId: string
): Promise<void> {
  if (!context.pushSender) return;

  await runInTransaction(context, async transaction => {
    const { db } = transaction;
    const announcement = await db
      .updateTable('announcements')
      .set({ isPushEnqueued: true })
      .where('id', '=', announcementId)
      .where('isPushEnqueued', '=', false)
      .returning(['id', 'category'])
      .executeTakeFirst();
    if (!announcement) return;

    const { numAffectedRows: deviceCount } = await sql`
      insert into pending_pushes (announcement_id, batch_index, session_id)
      select ${announcementId}, (row_number() over () - 1) / ${BATCH_SIZE}, session_id
      from ${selectAudience(transaction, announcement)} as audience
    `.execute(db);
    const batchCount = Math.ceil(Number(deviceCount) / BATCH_SIZE);
    await enqueueJobs(
      db,
      Array.from({ length: batchCount }, (_, batchIndex) => ({
        name: SEND_PUSH_JOB,
        payload: { announcementId, batchIndex },
      }))
    );
  });
}
