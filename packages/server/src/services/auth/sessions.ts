// Session rows. A token is valid only while its row exists.

import {
  DAY_MS,
  MINUTE_MS,
  type Session,
  type SignInMethod,
} from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServerContext,
  type ServiceContext,
} from '../context';
import { NotFoundError, UnauthorizedError } from '../errors';
import { signSessionToken, type SessionClaims } from './sessionTokens';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** `lastUsedAt` is written at most once per this interval. */
export const LAST_USE_PRECISION_MS = 5 * MINUTE_MS;

export interface NewSession {
  userId: string;
  method: SignInMethod;
  deviceName?: string;
}

/** Resolves to the new session's token. */
export async function createSession(
  context: ServerContext,
  { userId, method, deviceName }: NewSession
): Promise<string> {
  const now = getTimestamp(context.clock);
  const expiresAt = getTimestamp(context.clock, SESSION_LIFETIME_MS);
  const { id } = await context.db
    .insertInto('sessions')
    .values({
      userId,
      method,
      deviceName: deviceName || null,
      createdAt: now,
      lastUsedAt: now,
      expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await publishChange(context.db, {
    kind: 'account',
    userId,
    resource: 'sessions',
  });
  return signSessionToken(context, {
    userId,
    sessionId: id,
    expiresAt: Date.parse(expiresAt),
  });
}

/** Restarts the session's lifetime and resolves to a new token for it. */
export async function renewSession(
  context: ServerContext,
  session: SessionClaims
): Promise<string> {
  const expiresAt = getTimestamp(context.clock, SESSION_LIFETIME_MS);
  await context.db
    .updateTable('sessions')
    .set({ expiresAt, lastUsedAt: getTimestamp(context.clock) })
    .where('id', '=', session.sessionId)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new UnauthorizedError('The session has ended.')
    );
  return signSessionToken(context, {
    ...session,
    expiresAt: Date.parse(expiresAt),
  });
}

/** Resolves to those of `sessionIds` that are active, and updates their last use. */
export async function recordSessionUses(
  { db, clock }: ServiceContext,
  sessionIds: readonly string[]
): Promise<Set<string>> {
  const now = getTimestamp(clock);
  const activeSessions = db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', matchAny(sessionIds))
    .where('expiresAt', '>', now);
  // Skipping locked rows keeps overlapping batches from deadlocking.
  const outdatedSessions = activeSessions
    .where('lastUsedAt', '<=', getTimestamp(clock, -LAST_USE_PRECISION_MS))
    .forNoKeyUpdate()
    .skipLocked();

  const rows = await db
    .with('updated', query =>
      query
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('id', 'in', outdatedSessions)
    )
    .selectFrom(activeSessions.as('active'))
    .select('id')
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** The current session first, then the most recently used. */
export async function listSessions(
  { db, clock }: ServiceContext,
  userId: string,
  currentSessionId?: string
): Promise<Session[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'method', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', getTimestamp(clock))
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return rows
    .map(row => ({ ...row, isCurrent: row.id === currentSessionId }))
    .sort((left, right) => Number(right.isCurrent) - Number(left.isCurrent));
}

/** Ends one session, or all without `sessionId`. Resolves to the count ended. */
export function endSessions(
  context: ServiceContext,
  userId: string,
  sessionId?: string
): Promise<number> {
  return runInTransaction(context, async ({ db }) => {
    let query = db.deleteFrom('sessions').where('userId', '=', userId);
    if (sessionId) query = query.where('id', '=', sessionId);
    const ids = (await query.returning('id').execute()).map(({ id }) => id);

    await publishChange(db, { kind: 'sessionEnded', ids });
    await publishChange(db, { kind: 'account', userId, resource: 'sessions' });
    return ids.length;
  });
}

/** Throws `NotFoundError` unless the passenger owns the session. */
export async function endSession(
  context: ServiceContext,
  userId: string,
  sessionId: string
): Promise<void> {
  const endedCount = await endSessions(context, userId, sessionId);
  if (endedCount === 0) {
    throw new NotFoundError(`No session has the id ${sessionId}.`);
  }
}
