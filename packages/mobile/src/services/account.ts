// The signed-in passenger's profile, preferences and sessions.

import {
  preferencesSchema,
  sessionListSchema,
  userSchema,
  type Preferences,
  type UpdatePreferencesRequest,
  type UpdateUserRequest,
  type User,
} from '@vaivem/shared';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiErrors';
import { defineResource } from './resource';

export const userResource = defineResource('/me', userSchema);
export const preferencesResource = defineResource(
  '/me/preferences',
  preferencesSchema
);
export const sessionsResource = defineResource(
  '/me/sessions',
  sessionListSchema
);

export function saveUser(
  api: ApiClient,
  body: UpdateUserRequest
): Promise<User> {
  return api.request({ method: 'PUT', path: '/me', body }, userSchema);
}

export function savePreferences(
  api: ApiClient,
  body: UpdatePreferencesRequest
): Promise<Preferences> {
  return api.request(
    { method: 'PUT', path: '/me/preferences', body },
    preferencesSchema
  );
}

/** A session that has already ended counts as success. */
export async function deleteSession(
  api: ApiClient,
  sessionId: string
): Promise<void> {
  try {
    await api.send({ method: 'DELETE', path: `/me/sessions/${sessionId}` });
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  }
}

export function deleteAllSessions(api: ApiClient): Promise<void> {
  return api.send({ method: 'DELETE', path: '/me/sessions' });
}

export function deleteUser(api: ApiClient): Promise<void> {
  return api.send({ method: 'DELETE', path: '/me' });
}

export function requestDataExport(api: ApiClient): Promise<void> {
  return api.send({ method: 'POST', path: '/me/export' });
}
