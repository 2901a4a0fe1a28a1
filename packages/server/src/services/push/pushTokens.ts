// Stores each session's push token. Ending the session deletes it.

import type { PushTokenRequest } from '@vaivem/shared';
import { lockUser } from '../account/users';
import type { SessionClaims } from '../auth/sessionTokens';
import { getTimestamp, type ServiceContext } from '../context';
import { UnauthorizedError } from '../errors';
import { runWithLock } from '../locks';

/** A token identifies a phone, so it moves to the last session that sent it. */
export function savePushToken(
  context: ServiceContext,
  { sessionId, userId }: SessionClaims,
  { token, platform }: PushTokenRequest
): Promise<void> {
  return runWithLock(context, `push_token:${token}`, async transaction => {
    const { db, clock } = transaction;
    // The lock order of sign-out and deletion: user, session, then token.
    await lockUser(transaction, userId);
    await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(
        () => new UnauthorizedError('The session has ended.')
      );

    const device = { token, platform, updatedAt: getTimestamp(clock) };
    await db.deleteFrom('pushTokens').where('token', '=', token).execute();
    await db
      .insertInto('pushTokens')
      .values({ sessionId, userId, ...device })
      .onConflict(conflict => conflict.column('sessionId').doUpdateSet(device))
      .execute();
  });
}
