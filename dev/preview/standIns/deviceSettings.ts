// The system settings of the workbench's device. The workbench writes them and
// the framed app follows; the app in a window of its own ignores them.

import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'system:device-settings';

export interface DeviceSettings {
  isOnline: boolean;
  /** `browser` leaves both permission and position to the Geolocation API. */
  location: 'browser' | 'simulated' | 'denied';
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isOnline: true,
  location: 'browser',
};

export const isFramed = window.frameElement !== null;

// A tab shares its sessionStorage with its same-origin frames.
export const deviceSettingsStore = createStore<DeviceSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => sessionStorage),
  })
);

window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void deviceSettingsStore.persist.rehydrate();
});

export function getDeviceSettings(): DeviceSettings {
  return isFramed ? deviceSettingsStore.getState() : DEFAULT_SETTINGS;
}
