// A stand-in for the phone's location: the browser's Geolocation API, unless
// the workbench simulates a position or denies the permission.

import type { LocationProvider } from '../../../packages/mobile/src/ports/location';
import {
  deviceSettingsStore,
  getDeviceSettings,
  type DeviceSettings,
} from './deviceSettings';

/** Avenida Paulista at Rua Augusta, within reach of most sample lines. */
const SIMULATED_POSITION = { latitude: -23.5577, longitude: -46.6606 };

const PROVIDERS: Record<DeviceSettings['location'], LocationProvider> = {
  browser: {
    requestPermission: () =>
      new Promise(resolve => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          error =>
            resolve(
              error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'
            )
        );
      }),
    watchPosition(onPosition, onError) {
      const watchId = navigator.geolocation.watchPosition(
        ({ coords: { latitude, longitude } }) =>
          onPosition({ latitude, longitude }),
        onError
      );
      return () => navigator.geolocation.clearWatch(watchId);
    },
  },
  simulated: {
    requestPermission: async () => 'granted',
    watchPosition(onPosition) {
      onPosition(SIMULATED_POSITION);
      return () => {};
    },
  },
  denied: {
    requestPermission: async () => 'denied',
    watchPosition(_onPosition, onError) {
      onError();
      return () => {};
    },
  },
};

function getProvider(): LocationProvider {
  return PROVIDERS[getDeviceSettings().location];
}

export const locationProvider: LocationProvider = {
  requestPermission: () => getProvider().requestPermission(),
  watchPosition(onPosition, onError) {
    let stopWatching = getProvider().watchPosition(onPosition, onError);
    const unsubscribe = deviceSettingsStore.subscribe((settings, previous) => {
      if (settings.location === previous.location) return;
      stopWatching();
      stopWatching = getProvider().watchPosition(onPosition, onError);
    });
    return () => {
      stopWatching();
      unsubscribe();
    };
  },
};
