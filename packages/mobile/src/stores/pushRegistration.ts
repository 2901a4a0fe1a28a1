// Tracks the notification permission and keeps the server's copy of the push
// token current. Only `requestPermission` can show the system's prompt.

import { createStore } from 'zustand/vanilla';
import type { PushPermission } from '../ports/push';
import { sendPushToken } from '../services/pushToken';
import type { PassengerSession } from './passengerSession';
import { startSyncTask } from './syncTask';

export interface PushState {
  /** `unavailable` in a build without a push vendor; undefined until known. */
  permission: PushPermission | 'unavailable' | undefined;
}

export class PushRegistration {
  readonly state = createStore<PushState>(() => ({ permission: undefined }));
  private readonly requestSync: () => Promise<void>;
  private isTokenCurrent = false;
  private sentToken: string | null = null;

  constructor(
    private readonly session: PassengerSession,
    private readonly platform: string
  ) {
    // The vendor can replace the token while the app is in the background.
    const unsubscribe = session.app.deviceStore.subscribe(
      ({ isForeground }) => {
        if (!isForeground) this.isTokenCurrent = false;
      }
    );
    session.signal.addEventListener('abort', unsubscribe);
    this.requestSync = startSyncTask(session, () => this.synchronizeToken());
  }

  /** Resolves to whether it was granted, without waiting for the server. */
  readonly requestPermission = async (): Promise<boolean> => {
    const { push, crashReporter } = this.session.app.capabilities;
    if (!push) return false;
    // A vendor that is unreachable fails after the prompt; the task retries.
    await push
      .register()
      .catch((error: unknown) => crashReporter.captureError(error));
    const permission = await push.permission();
    this.state.setState({ permission });
    void this.requestSync();
    return permission === 'granted';
  };

  private async synchronizeToken(): Promise<void> {
    const { push } = this.session.app.capabilities;
    const permission = push ? await push.permission() : 'unavailable';
    this.state.setState({ permission });
    if (!push || permission !== 'granted' || this.isTokenCurrent) return;

    const token = await push.register();
    if (token !== null && token !== this.sentToken) {
      await sendPushToken(this.session.api, { token, platform: this.platform });
    }
    this.sentToken = token;
    this.isTokenCurrent = true;
  }
}
