// A stand-in for netinfo, on the browser's online state.

import type { Connectivity } from '../../../packages/mobile/src/ports/capabilities';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};
