// A zustand store whose state is validated on load and saved on every change.

import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageArea } from '../services/phoneStorage';

export function createPersistedStore<State extends object>(
  storage: StorageArea,
  key: string,
  schema: z.ZodType<State>,
  defaultState: NoInfer<State>
): StoreApi<State> {
  const store = createStore<State>(
    () => storage.readValue(key, schema) ?? defaultState
  );
  store.subscribe(state => void storage.writeValue(key, state));
  return store;
}
