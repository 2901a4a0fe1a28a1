// The one session check, for HTTP and sockets. Results are cached until the
// change feed reports that the session ended.

import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import {
  LAST_USE_PRECISION_MS,
  recordSessionUses,
} from '../services/auth/sessions';
import {
  verifySessionToken,
  type SessionClaims,
} from '../services/auth/sessionTokens';
import type { ServerContext } from '../services/context';
import type { ChangeFeed } from './changeFeed';

const MAX_CACHED_SESSION_COUNT = 50_000;

export class SessionVerifier {
  private readonly claimsByToken = new LRUCache<string, SessionClaims>({
    max: MAX_CACHED_SESSION_COUNT,
  });
  /** When each session was last found in the database. */
  private readonly checkTimeBySessionId = new LRUCache<string, number>({
    max: MAX_CACHED_SESSION_COUNT,
  });
  /** The checks of one event loop turn share a query, as after a restart. */
  private readonly activeSessionLoader = new DataLoader<string, boolean>(
    async sessionIds => {
      const activeIds = await recordSessionUses(this.context, sessionIds);
      return sessionIds.map(id => activeIds.has(id));
    },
    { cache: false, batchScheduleFn: setImmediate }
  );
  private invalidationCount = 0;

  constructor(
    private readonly context: ServerContext,
    private readonly changeFeed: ChangeFeed
  ) {
    changeFeed.on('disconnected', () => this.invalidateAllSessions());
    changeFeed.on('reconnected', () => this.invalidateAllSessions());
    changeFeed.on('change', change => {
      if (change.kind === 'sessionEnded') this.invalidateSessions(change.ids);
    });
  }

  /** Resolves to null for an invalid token; rejects when the database is down. */
  async verifyToken(token: string): Promise<SessionClaims | null> {
    const now = this.context.clock.now().getTime();
    const claims =
      this.claimsByToken.get(token) ?? (await this.decodeToken(token));
    if (!claims || claims.expiresAt <= now) return null;

    const checkTime =
      this.checkTimeBySessionId.get(claims.sessionId) ?? -Infinity;
    if (now - checkTime < LAST_USE_PRECISION_MS) return claims;
    return (await this.checkSessionRow(claims.sessionId, now)) ? claims : null;
  }

  private async decodeToken(token: string): Promise<SessionClaims | null> {
    const claims = await verifySessionToken(this.context, token);
    if (claims) this.claimsByToken.set(token, claims);
    return claims;
  }

  private async checkSessionRow(
    sessionId: string,
    now: number
  ): Promise<boolean> {
    const initialInvalidationCount = this.invalidationCount;
    if (!(await this.activeSessionLoader.load(sessionId))) return false;
    // The session may have ended after the row was read.
    if (this.invalidationCount !== initialInvalidationCount) {
      return this.checkSessionRow(sessionId, now);
    }
    if (this.changeFeed.isConnected) {
      this.checkTimeBySessionId.set(sessionId, now);
    }
    return true;
  }

  private invalidateSessions(sessionIds: string[]): void {
    this.invalidationCount += 1;
    for (const id of sessionIds) this.checkTimeBySessionId.delete(id);
  }

  private invalidateAllSessions(): void {
    this.invalidationCount += 1;
    this.checkTimeBySessionId.clear();
  }
}
