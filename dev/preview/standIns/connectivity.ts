// A stand-in for netinfo, on the browser's online state and the workbench's
// network switch.

import type { Connectivity } from '../../../packages/mobile/src/ports/capabilities';
import { DEVICE_API_PATH } from '../../workbenchContract';
import {
  deviceSettingsStore,
  getDeviceSettings,
  isFramed,
} from './deviceSettings';

export const apiUrl =
  window.location.origin + (isFramed ? DEVICE_API_PATH : '/api');

export const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void =>
      listener(navigator.onLine && getDeviceSettings().isOnline);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    const unsubscribe = deviceSettingsStore.subscribe((settings, previous) => {
      if (settings.isOnline !== previous.isOnline) notifyListener();
    });
    notifyListener();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};
