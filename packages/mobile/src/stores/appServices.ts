// The services and stores that exist whether or not a passenger is signed in.

import type { Operator } from '@vaivem/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Capabilities } from '../ports/capabilities';
import { ApiClient } from '../services/apiClient';
import { loadPhoneStorage, type StorageArea } from '../services/phoneStorage';
import { ServerClock } from '../services/serverClock';
import { createOperatorStore } from './operatorStore';
import { createSettingsStore, type Settings } from './settingsStore';

interface DeviceState {
  isForeground: boolean;
  isConnected: boolean;
}

export interface AppServices {
  capabilities: Capabilities;
  storage: StorageArea;
  clock: ServerClock;
  /** Sends no token; a session has its own client. */
  publicApi: ApiClient;
  deviceStore: StoreApi<DeviceState>;
  operatorStore: StoreApi<Operator>;
  settingsStore: StoreApi<Settings>;
}

export async function createAppServices(
  capabilities: Capabilities
): Promise<AppServices> {
  const storage = await loadPhoneStorage(capabilities.storage);
  const clock = new ServerClock(storage);
  return {
    capabilities,
    storage,
    clock,
    publicApi: new ApiClient(capabilities.apiUrl, clock),
    deviceStore: createStore<DeviceState>(() => ({
      isForeground: true,
      isConnected: true,
    })),
    operatorStore: createOperatorStore(storage),
    settingsStore: createSettingsStore(storage),
  };
}
