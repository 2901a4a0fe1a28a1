// Passes a value from the workbench to the app the way a phone's system passes
// an intent: at once when the app is running, otherwise at its next launch.

import type { Unsubscribe } from '../../../packages/mobile/src/ports/subscription';

interface IntentChannel {
  /** Must be called from another window than the app's. */
  sendIntent(value: string): void;
  /** Removes and returns the pending value. */
  takeIntent(): string | null;
  subscribe(listener: (value: string) => void): Unsubscribe;
}

export function createIntentChannel(storageKey: string): IntentChannel {
  function takeIntent(): string | null {
    const value = localStorage.getItem(storageKey);
    localStorage.removeItem(storageKey);
    return value;
  }

  return {
    sendIntent: value => localStorage.setItem(storageKey, value),
    takeIntent,
    subscribe(listener) {
      function handleStorageChange(event: StorageEvent): void {
        if (event.key !== storageKey) return;
        const value = takeIntent();
        if (value !== null) listener(value);
      }
      window.addEventListener('storage', handleStorageChange);
      return () => window.removeEventListener('storage', handleStorageChange);
    },
  };
}
