// The report and the replies that the passenger has typed but not submitted.
// Every change is saved, because the system can kill the app at any moment.

import { idSchema } from '@vaivem/shared';
import { z } from 'zod';
import { storedReportValuesSchema } from '../helpers/incidentReport';
import type { PassengerSession } from './passengerSession';
import { createPersistedStore } from './persistedStore';
import { scopeToSession } from './sessionScope';

export const getReportDraftStore = scopeToSession(({ unsentStorage }) =>
  createPersistedStore(
    unsentStorage,
    'reportDraft',
    z.object({ values: storedReportValuesSchema.nullable() }),
    { values: null }
  )
);

/** Keyed by incident id. A draft's `id` is its idempotency key. */
export const getReplyDraftStore = scopeToSession(({ unsentStorage }) =>
  createPersistedStore(
    unsentStorage,
    'replyDrafts',
    z.record(z.string(), z.object({ id: idSchema, body: z.string() })),
    {}
  )
);

/** A changed text gets a new id: the server may already hold the earlier one. */
export function saveReplyDraft(
  session: PassengerSession,
  incidentId: string,
  body: string
): void {
  const id = session.app.capabilities.device.generateUuid();
  getReplyDraftStore(session).setState(
    ({ [incidentId]: _previousDraft, ...otherDrafts }) =>
      body === ''
        ? otherDrafts
        : { ...otherDrafts, [incidentId]: { id, body } },
    true
  );
}
