// A stand-in for the system's notifications: the app's `PushGateway`, and the
// permission, messages and taps that the workbench shows.

import type {
  PushGateway,
  PushMessage,
  PushPermission,
} from '../../../packages/mobile/src/ports/push';
import type { Unsubscribe } from '../../../packages/mobile/src/ports/subscription';
import { createIntentChannel } from './intentChannel';

const PERMISSION_KEY = 'system:push-permission';
const TOKEN_KEY = 'system:push-token';

const tapChannel = createIntentChannel('system:notification-tap');

function getDeviceToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

export function getPushPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined';
}

export function setPushPermission(permission: PushPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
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
  onMessage: subscribeToNotifications,
  onOpen(listener) {
    const launchAnnouncementId = tapChannel.takeIntent();
    if (launchAnnouncementId !== null) listener(launchAnnouncementId);
    return tapChannel.subscribe(listener);
  },
};
