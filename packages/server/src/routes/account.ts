// The signed-in passenger's account.

import { updateUserRequestSchema, userSchema } from '@vaivem/shared';
import { getUser, updateUser } from '../services/account/users';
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
];
