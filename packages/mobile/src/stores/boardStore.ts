// The board's direction and filter, remembered between launches.

import { directionSchema } from '@vaivem/shared';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';
import { scopeToSession } from './sessionScope';

const boardStateSchema = z.object({
  direction: directionSchema,
  filter: z.enum(['favorites', 'all']),
  /** When the app was last in the foreground, in epoch milliseconds. */
  lastActiveAt: z.number(),
});
export type BoardControls = Omit<
  z.infer<typeof boardStateSchema>,
  'lastActiveAt'
>;

export const getBoardStore = scopeToSession(({ app, storage }) =>
  createPersistedStore(storage, 'board', boardStateSchema, {
    direction: 'outbound',
    filter: 'all',
    lastActiveAt: app.clock.now(),
  })
);
