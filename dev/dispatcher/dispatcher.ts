// A stand-in for the operator's dispatcher. It moves the sample's trips along
// through the staff routes, as a back office would.

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@vaivem/shared';
import type { ServiceContext } from '../../packages/server/src/services/context';
import { listDueEdits, type TripEdit } from './dueEdits';

const DISPATCH_INTERVAL_MS = 5 * SECOND_MS;

interface DispatcherOptions {
  context: ServiceContext;
  apiUrl: string;
  /** The staff key named `DISPATCHER_KEY_NAME`. */
  staffKey: string;
}

interface Dispatcher {
  stop(): Promise<void>;
}

async function sendTripEdit(
  { apiUrl, staffKey }: DispatcherOptions,
  { tripId, request }: TripEdit
): Promise<void> {
  const response = await fetch(`${apiUrl}/staff/trips/${tripId}`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${staffKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(request),
  });
  const responseBody = await response.text();
  // A 409 means that staff edited the trip in the meantime; their edit stands.
  if (response.ok || response.status === 409) return;
  throw new Error(`HTTP ${response.status} ${responseBody}`);
}

export async function dispatchTrips(options: DispatcherOptions): Promise<void> {
  for (const edit of await listDueEdits(options.context)) {
    await sendTripEdit(options, edit);
  }
}

/** Of consecutive failures, `onError` gets only the first. */
export function startDispatcher(
  options: DispatcherOptions,
  onError: (error: unknown) => void
): Dispatcher {
  const controller = new AbortController();

  async function runLoop({ signal }: AbortController): Promise<void> {
    let isFailing = false;
    while (!signal.aborted) {
      try {
        await dispatchTrips(options);
        isFailing = false;
      } catch (error) {
        if (!isFailing) onError(error);
        isFailing = true;
      }
      // Rejects only on abort, which ends the loop.
      await sleep(DISPATCH_INTERVAL_MS, null, { signal }).catch(() => {});
    }
  }

  const loop = runLoop(controller);
  return {
    stop() {
      controller.abort();
      return loop;
    },
  };
}
