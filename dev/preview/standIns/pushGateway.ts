// A stand-in for the system's notifications: the app's `PushGateway`, and the
// permission, messages and taps that the workbench shows.

import type {
  PushGateway,
  PushMessage,
  PushPermission,
} from '../../../packages/mobile/src/ports/push';
import type { Unsubscribe } from '../../../packages/mobile/src/ports/subscription';
import { createIntentChannel } from './intentChannel';
import { SYSTEM_KEYS } from './systemKeys';

const tapChannel = createIntentChannel(SYSTEM_KEYS.notificationTap);

function getDeviceToken(): string {
  const token =
    localStorage.getItem(SYSTEM_KEYS.pushToken) ?? crypto.randomUUID();
  localStorage.setItem(SYSTEM_KEYS.pushToken, token);
  return token;
}

export function getPushPermission(): PushPermission {
  const permission = localStorage.getItem(SYSTEM_KEYS.pushPermission);
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined';
}

export function setPushPermission(permission: PushPermission): void {
  localStorage.setItem(SYSTEM_KEYS.pushPermission, permission);
}

/** Reports this browser's notifications, while the permission is granted. */
export function subscribeToNotifications(
  listener: (message: PushMessage) => void
): Unsubscribe {
  const source = new EventSource(`/dev-api/push/${getDeviceToken()}`);
  source.addEventListener('message', (event: MessageEvent<string>) => {
    if (getPushPermission() !== 'granted') return;
    listener(JSON.parse(event.data) as PushMessage);
  });
  return () => source.close();
}

/** Takes the announcement id. A stopped app gets the tap when it next starts. */
export const tapNotification = tapChannel.sendIntent;

export const pushGateway: PushGateway = {
  async register() {
    if (getPushPermission() === 'denied') return null;
    setPushPermission('granted');
    return getDeviceToken();
  },
  permission: async () => getPushPermission(),
  onMessage: listener =>
    subscribeToNotifications(message => {
      if (document.visibilityState === 'visible') listener(message);
    }),
  onOpen(listener) {
    const launchAnnouncementId = tapChannel.takeIntent();
    if (launchAnnouncementId !== null) listener(launchAnnouncementId);
    return tapChannel.subscribe(listener);
  },
};
