// Tells the server where this session's notifications go.

import type { PushTokenRequest } from '@vaivem/shared';
import type { ApiClient } from './apiClient';

export function sendPushToken(
  api: ApiClient,
  body: PushTokenRequest
): Promise<void> {
  return api.send({ method: 'PUT', path: '/me/push-token', body });
}
