// Reports whether the phone has a network connection, through netinfo.

import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/capabilities';

export function createConnectivity(apiUrl: string): Connectivity {
  // The default reachability probe goes to a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });

  return {
    // An unknown state and a failed probe both count as connected, so neither
    // keeps the app from trying its own requests.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
