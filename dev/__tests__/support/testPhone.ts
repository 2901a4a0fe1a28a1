// Runs the app's real stores and services on in-memory storage that outlives
// the app's process.

import { randomUUID } from 'node:crypto';
import type { Capabilities } from '../../../packages/mobile/src/ports/capabilities';
import { createAppServices } from '../../../packages/mobile/src/stores/appServices';
import { getOutbox } from '../../../packages/mobile/src/stores/outbox';
import { SessionManager } from '../../../packages/mobile/src/stores/sessionManager';
import type { TestPassenger } from '../../../packages/server/test/testServer';

export class TestPhone {
  readonly storedEntries = new Map<string, string>();
  readonly reportedErrors: unknown[] = [];
  isStorageFull = false;
  token: string | null = null;
  private process!: { manager: SessionManager; isKilled: boolean };

  constructor(private readonly apiUrl: string) {}

  get session() {
    return this.process.manager.state.getState().session;
  }

  get outbox() {
    return getOutbox(this.session!);
  }

  async startApp() {
    const process = { isKilled: false };
    const app = await createAppServices(this.createCapabilities(process));
    this.process = Object.assign(process, { manager: new SessionManager(app) });
    await this.process.manager.restoreSession();
  }

  /** Signing out stops the timers; a killed process can erase nothing. */
  async killApp() {
    this.process.isKilled = true;
    await this.process.manager.signOut();
  }

  async restartApp() {
    await this.killApp();
    await this.startApp();
  }

  async signIn({ token, api }: TestPassenger) {
    const { body: user } = await api.get('/me');
    await this.process.manager.signIn({ token, user });
  }

  signOut() {
    return this.process.manager.signOut();
  }

  private createCapabilities(process: { isKilled: boolean }) {
    const writeToken = async (token: string | null) => {
      if (!process.isKilled) this.token = token;
    };
    return {
      apiUrl: this.apiUrl,
      storage: {
        getAllKeys: async () => [...this.storedEntries.keys()],
        getItem: async key => this.storedEntries.get(key) ?? null,
        setItem: async (key, value) => {
          if (this.isStorageFull) throw new Error('The disk is full.');
          if (!process.isKilled) this.storedEntries.set(key, value);
        },
        removeItem: async key => {
          if (!process.isKilled) this.storedEntries.delete(key);
        },
      },
      secureStore: {
        readToken: async () => this.token,
        writeToken,
        deleteToken: () => writeToken(null),
      },
      device: { generateUuid: () => randomUUID() },
      crashReporter: { captureError: error => this.reportedErrors.push(error) },
    } as Capabilities;
  }
}
