// Starts, renews and ends the passenger's session, and erases what each ending
// must erase.

import { authResponseSchema, DAY_MS, type AuthResponse } from '@vaivem/shared';
import { createStore } from 'zustand/vanilla';
import { userResource } from '../services/account';
import type { StorageArea } from '../services/phoneStorage';
import {
  decodeSessionToken,
  type SessionToken,
} from '../services/sessionToken';
import type { AppServices } from './appServices';
import { refreshOperator } from './operatorStore';
import {
  startPassengerSession,
  type PassengerSession,
} from './passengerSession';
import { startSyncTask } from './syncTask';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;
const HAS_LAUNCHED_KEY = 'hasLaunched';

interface SessionState {
  session: PassengerSession | null;
  /** True after the server or the token's expiry ended the last session. */
  hasExpired: boolean;
}

/** Opens the owner's part of `area` and erases every other part. */
function claimArea(area: StorageArea, ownerId: string): StorageArea {
  void area.removeValues(
    area.listKeys().filter(key => !key.startsWith(ownerId))
  );
  return area.openArea(ownerId);
}

export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    session: null,
    hasExpired: false,
  }));
  private readonly sessionArea: StorageArea;
  private readonly unsentArea: StorageArea;
  private abortController?: AbortController;

  constructor(private readonly app: AppServices) {
    this.sessionArea = app.storage.openArea('session');
    this.unsentArea = app.storage.openArea('unsent');
  }

  async restoreSession(): Promise<void> {
    const token = await this.readStoredToken().catch(this.reportError);
    if (!token) return;
    if (token.expiresAt <= this.app.clock.now()) {
      await this.endSession({ hasExpired: true });
    } else this.state.setState({ session: this.startSession(token) });
  }

  async signIn({ token, user }: AuthResponse): Promise<void> {
    await this.storeToken(token);
    // The first board must already show times in the operator's zone.
    await refreshOperator(this.app.publicApi, this.app.operatorStore);
    const session = this.startSession(decodeSessionToken(token));
    session.cache.setData(userResource, user);
    this.state.setState({ session, hasExpired: false });
  }

  /** Ends the session on this phone and erases unsent reports and drafts. */
  async signOut(): Promise<void> {
    await this.endSession({ hasExpired: false });
    await this.unsentArea.removeValues(this.unsentArea.listKeys());
  }

  private startSession(initialToken: SessionToken): PassengerSession {
    let token = initialToken;
    const { userId, sessionId } = token;
    this.abortController?.abort();
    this.abortController = new AbortController();

    const session = startPassengerSession(
      this.app,
      {
        userId,
        sessionId,
        storage: claimArea(this.sessionArea, sessionId),
        unsentStorage: claimArea(this.unsentArea, userId),
      },
      {
        signal: this.abortController.signal,
        getToken: () => token.value,
        onTokenRejected: rejectedToken => {
          const isCurrentToken =
            rejectedToken === token.value && !session.signal.aborted;
          if (isCurrentToken) void this.endSession({ hasExpired: true });
        },
      }
    );

    startSyncTask(session, async () => {
      const now = this.app.clock.now();
      if (token.expiresAt <= now) return this.endSession({ hasExpired: true });
      if (now - token.issuedAt < TOKEN_RENEWAL_AGE_MS) return;

      const renewal = await session.api.request(
        { method: 'POST', path: '/auth/refresh' },
        authResponseSchema
      );
      token = decodeSessionToken(renewal.token);
      await this.storeToken(renewal.token);
    });
    return session;
  }

  private async endSession({
    hasExpired,
  }: Pick<SessionState, 'hasExpired'>): Promise<void> {
    this.abortController?.abort();
    this.state.setState({ session: null, hasExpired });
    await Promise.all([
      this.app.capabilities.secureStore.deleteToken().catch(this.reportError),
      this.sessionArea.removeValues(this.sessionArea.listKeys()),
    ]);
  }

  private async readStoredToken(): Promise<SessionToken | null> {
    const { storage, capabilities } = this.app;
    // The iOS keychain survives a reinstall. If the marker cannot be written,
    // every launch would look like the first, so the token is kept.
    const isFirstLaunch =
      !storage.listKeys().includes(HAS_LAUNCHED_KEY) &&
      (await storage.writeValue(HAS_LAUNCHED_KEY, true));
    if (isFirstLaunch) await capabilities.secureStore.deleteToken();

    const token = await capabilities.secureStore.readToken();
    return token === null ? null : decodeSessionToken(token);
  }

  /** When the keystore fails, the session lasts until the app closes. */
  private storeToken(token: string): Promise<void> {
    return this.app.capabilities.secureStore
      .writeToken(token)
      .catch(this.reportError);
  }

  private readonly reportError = (error: unknown): undefined => {
    this.app.capabilities.crashReporter.captureError(error);
  };
}
