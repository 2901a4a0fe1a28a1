// Reports whether the phone has a network connection, through netinfo.

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/capabilities';

export function createConnectivity(apiUrl: string): Connectivity {
  // The default reachability probe goes to a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });

  return {
    subscribe(listener) {
      let previousState: NetInfoState | undefined;
      return NetInfo.addEventListener(state => {
        const shouldNotify = !previousState || hasChanged(previousState, state);
        previousState = state;
        if (shouldNotify) listener(isConnected(state));
      });
    },
  };
}

/**
 * An unknown state and a failed probe both count as connected: the app pauses
 * its requests while offline, and only a request proves the API unreachable.
 */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** A probe that recovers counts as a reconnection, so queued work retries. */
function hasChanged(previous: NetInfoState, current: NetInfoState): boolean {
  const hasProbeRecovered =
    previous.isInternetReachable === false &&
    current.isInternetReachable === true;
  return hasProbeRecovered || isConnected(previous) !== isConnected(current);
}
