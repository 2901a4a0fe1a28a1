// A stand-in for the phone's location, on the browser's Geolocation API.

import type { LocationProvider } from '../../../packages/mobile/src/ports/location';

export const locationProvider: LocationProvider = {
  requestPermission: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error =>
          resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted')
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
};
