// The signed-in passenger's account.

import {
  idParamsSchema,
  preferencesSchema,
  sessionListSchema,
  updatePreferencesRequestSchema,
  updateUserRequestSchema,
  userSchema,
} from '@vaivem/shared';
import { requestDataExport } from '../services/account/dataExport';
import { deleteAccount } from '../services/account/deletion';
import {
  getPreferences,
  updatePreferences,
} from '../services/account/preferences';
import { getUser, updateUser } from '../services/account/users';
import {
  endSession,
  endSessions,
  listSessions,
} from '../services/auth/sessions';
import { definePassengerRoute, type Route } from './defineRoute';

export const accountRoutes: Route[] = [
  definePassengerRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the profile',
    response: userSchema,
    handle: ({ context, session }) => getUser(context, session.userId),
  }),
  definePassengerRoute({
    method: 'put',
    path: '/me',
    summary: 'Update the profile; a field left out is unchanged',
    body: updateUserRequestSchema,
    response: userSchema,
    handle: ({ context, session, body }) =>
      updateUser(context, session.userId, body),
  }),
  definePassengerRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    handle: ({ context, session }) => deleteAccount(context, session.userId),
  }),
  definePassengerRoute({
    method: 'post',
    path: '/me/export',
    summary: "Queue an e-mail with a JSON copy of the passenger's data",
    handle: ({ context, session }) =>
      requestDataExport(context, session.userId),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/me/preferences',
    summary: 'Get the communication preferences',
    response: preferencesSchema,
    handle: ({ context, session }) => getPreferences(context, session.userId),
  }),
  definePassengerRoute({
    method: 'put',
    path: '/me/preferences',
    summary: 'Update the preferences; a field left out is unchanged',
    body: updatePreferencesRequestSchema,
    response: preferencesSchema,
    handle: ({ context, session, body }) =>
      updatePreferences(context, session.userId, body),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/me/sessions',
    summary: 'List the signed-in sessions',
    response: sessionListSchema,
    handle: async ({ context, session }) => ({
      items: await listSessions(context, session.userId, session.sessionId),
    }),
  }),
  definePassengerRoute({
    method: 'delete',
    path: '/me/sessions/:id',
    summary: 'End one session',
    params: idParamsSchema,
    handle: ({ context, session, params }) =>
      endSession(context, session.userId, params.id),
  }),
  definePassengerRoute({
    method: 'delete',
    path: '/me/sessions',
    summary: 'End every session, this one included',
    async handle({ context, session }) {
      await endSessions(context, session.userId);
    },
  }),
];
