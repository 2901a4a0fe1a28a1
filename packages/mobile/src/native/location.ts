// Foreground location through @react-native-community/geolocation.

import Geolocation from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '@vaivem/shared';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider } from '../ports/location';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 10,
  interval: 5 * SECOND_MS,
  maximumAge: MINUTE_MS,
};

export function createLocationProvider(): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  let activeWatchCount = 0;

  Geolocation.setRNConfiguration({
    // On Android the library would prompt again after an approximate grant.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  return {
    async requestPermission() {
      if (isAndroid) return requestAndroidPermission();
      // On iOS, getCurrentPosition stops a running watch.
      return activeWatchCount > 0 ? 'granted' : requestIosPermission();
    },

    watchPosition(onPosition, onError) {
      const watchId = Geolocation.watchPosition(
        ({ coords: { latitude, longitude } }) =>
          onPosition({ latitude, longitude }),
        onError,
        WATCH_OPTIONS
      );
      activeWatchCount += 1;
      return () => {
        activeWatchCount -= 1;
        Geolocation.clearWatch(watchId);
      };
    },
  };
}

/** Android 12 and later can grant the approximate location alone. */
async function requestAndroidPermission(): Promise<'granted' | 'denied'> {
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

/**
 * The library's requestAuthorization calls back only when the status changes,
 * so a second call never settles. A position request also prompts, and always
 * settles.
 */
function requestIosPermission(): Promise<'granted' | 'denied'> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      () => resolve('granted'),
      error =>
        resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: MINUTE_MS }
    );
  });
}
