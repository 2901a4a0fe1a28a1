// Remembers that the push offer has been answered on this phone.

import { z } from 'zod';
import { createPersistedStore } from './persistedStore';
import { scopeToSession } from './sessionScope';

export const getPushOfferStore = scopeToSession(({ storage }) =>
  createPersistedStore(
    storage,
    'pushOffer',
    z.object({ isAnswered: z.boolean() }),
    { isAnswered: false }
  )
);
