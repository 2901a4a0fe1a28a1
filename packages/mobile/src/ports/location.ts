// The phone's position, which is drawn on the map and never sent anywhere.

import type { Unsubscribe } from './subscription';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface LocationProvider {
  /** Shows the system prompt unless the passenger has already answered it. */
  requestPermission(): Promise<'granted' | 'denied'>;
  watchPosition(
    onPosition: (position: Coordinate) => void,
    onError: () => void
  ): Unsubscribe;
}
