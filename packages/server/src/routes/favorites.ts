// The passenger's starred lines.

import {
  favoriteLineSchema,
  favoriteListSchema,
  idSchema,
} from '@vaivem/shared';
import { z } from 'zod';
import {
  addFavorite,
  listFavorites,
  removeFavorite,
} from '../services/account/favorites';
import { definePassengerRoute, type Route } from './defineRoute';

const lineIdParamsSchema = z.object({ lineId: idSchema });

export const favoriteRoutes: Route[] = [
  definePassengerRoute({
    method: 'get',
    path: '/favorites',
    summary: 'List the starred lines',
    response: favoriteListSchema,
    handle: async ({ context, session }) => ({
      items: await listFavorites(context, session.userId),
    }),
  }),
  definePassengerRoute({
    method: 'put',
    path: '/favorites/:lineId',
    summary: 'Star a line',
    params: lineIdParamsSchema,
    response: favoriteLineSchema,
    handle: ({ context, session, params }) =>
      addFavorite(context, session.userId, params.lineId),
  }),
  definePassengerRoute({
    method: 'delete',
    path: '/favorites/:lineId',
    summary: "Remove a line's star",
    params: lineIdParamsSchema,
    handle: ({ context, session, params }) =>
      removeFavorite(context, session.userId, params.lineId),
  }),
];
