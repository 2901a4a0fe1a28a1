// The progress of an action that the passenger waits for. Unlike a TanStack
// mutation it needs no session, so the sign-in screens can use it.

import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while the previous run is pending, so a double tap runs once. */
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
  /** Why the last run failed, or null. */
  error: unknown;
  clearError(): void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    await action(...args).catch(setError);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: runAction, isPending, error, clearError: () => setError(null) };
}
