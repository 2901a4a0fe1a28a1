// Loads the phone's storage, restores the session, and feeds the app's
// visibility and connectivity to the services.

import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppRuntime } from '../../context/AppContext';
import type { Capabilities } from '../../ports/capabilities';
import type { Unsubscribe } from '../../ports/subscription';
import { createAppServices } from '../../stores/appServices';
import { SessionManager } from '../../stores/sessionManager';

async function startRuntime(capabilities: Capabilities): Promise<AppRuntime> {
  const services = await createAppServices(capabilities);
  const sessionManager = new SessionManager(services);
  await sessionManager.restoreSession();
  return { ...services, sessionManager };
}

function observeDevice({ capabilities, deviceStore }: AppRuntime): Unsubscribe {
  function setForeground(isForeground: boolean): void {
    // Pauses polling while the app is hidden.
    focusManager.setFocused(isForeground);
    if (isForeground !== deviceStore.getState().isForeground) {
      deviceStore.setState({ isForeground });
    }
  }

  setForeground(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', state =>
    setForeground(state !== 'background')
  );
  const unsubscribeFromConnectivity = capabilities.connectivity.subscribe(
    isConnected => {
      if (isConnected !== deviceStore.getState().isConnected) {
        deviceStore.setState({ isConnected });
      }
    }
  );

  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    setForeground(false);
  };
}

// Android can recreate the root view within one process. A second runtime
// would send the same queued reports from a second copy of the storage.
const runtimeByCapabilities = new WeakMap<Capabilities, Promise<AppRuntime>>();

/** Null until the storage has loaded. */
export function useAppRuntime(capabilities: Capabilities): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const pendingRuntime =
      runtimeByCapabilities.get(capabilities) ?? startRuntime(capabilities);
    runtimeByCapabilities.set(capabilities, pendingRuntime);
    void pendingRuntime.then(setRuntime);
  }, [capabilities]);

  useEffect(() => (runtime ? observeDevice(runtime) : undefined), [runtime]);

  return runtime;
}
