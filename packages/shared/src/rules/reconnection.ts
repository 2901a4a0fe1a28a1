// How long a client waits before it reopens its socket.

import { SECOND_MS } from './time';

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 10 * SECOND_MS;

/** Jitter spreads the phones' reconnections after a server restart. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}
