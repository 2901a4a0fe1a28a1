// Runs work that needs the server, such as sending what was queued offline,
// whenever it has a chance to succeed.

import { SECOND_MS } from '@vaivem/shared';
import { ApiError, NetworkError } from '../services/apiErrors';
import type { PassengerSession } from './passengerSession';

const RUN_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Runs `task` at the start, on connection, on foreground and on a timer, never
 * concurrently, until the session ends. A failed request ends only that run.
 * Returns a function that requests a run and resolves when it has finished.
 */
export function startSyncTask(
  { app, socket, signal }: PassengerSession,
  task: () => Promise<void>
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    if (signal.aborted) return;
    try {
      await task();
    } catch (error) {
      const isRequestError =
        error instanceof ApiError || error instanceof NetworkError;
      if (!isRequestError) app.capabilities.crashReporter.captureError(error);
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runTask);
    isRunQueued = true;
    return lastRun;
  }

  const timer = setInterval(requestRun, RUN_INTERVAL_MS);
  const unsubscribeFromDevice = app.deviceStore.subscribe(
    ({ isForeground, isConnected }) => {
      if (isForeground && isConnected) void requestRun();
    }
  );
  socket.state.subscribe(({ status }) => {
    if (status === 'live') void requestRun();
  });
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    unsubscribeFromDevice();
  });

  void requestRun();
  return requestRun;
}
