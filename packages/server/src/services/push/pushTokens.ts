// Stores each session's push token. Ending the session deletes it.

import type { PushTokenRequest } from '@vaivem/shared';
import { sql } from 'kysely';
import type { SessionClaims } from '../auth/sessionTokens';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';

/** A token identifies a phone, so it moves to the last session that sent it. */
export function savePushToken(
  context: ServiceContext,
  { sessionId, userId }: SessionClaims,
  { token, platform }: PushTokenRequest
): Promise<void> {
  return runInTransaction(context, async ({ db, clock }) => {
    const device = { token, platform, updatedAt: getTimestamp(clock) };
    await sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`.execute(
      db
    );
    await db.deleteFrom('pushTokens').where('token', '=', token).execute();
    await db
      .insertInto('pushTokens')
      .values({ sessionId, userId, ...device })
      .onConflict(conflict => conflict.column('sessionId').doUpdateSet(device))
      .execute();
  });
}
