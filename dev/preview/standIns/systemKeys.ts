// The localStorage keys in which the push and link stand-ins keep the state of
// the phone's system. Every window of the preview's origin shares them.

export const SYSTEM_KEYS = {
  pushPermission: 'system:push-permission',
  pushToken: 'system:push-token',
  notificationTap: 'system:notification-tap',
  deepLink: 'system:deep-link',
};
