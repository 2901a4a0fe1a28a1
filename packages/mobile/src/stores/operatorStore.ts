// The operator's name and UTC offsets, which every time on screen depends on.

import { operatorSchema, type Operator } from '@vaivem/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/apiClient';
import type { StorageArea } from '../services/phoneStorage';
import { createPersistedStore } from './persistedStore';

// The server's defaults, used only until its first answer.
const DEFAULT_OPERATOR: Operator = {
  name: 'Vaivém',
  timeZone: 'America/Sao_Paulo',
  utcOffsets: [{ startsAt: '2019-02-17T02:00:00.000Z', offsetMinutes: -180 }],
};

export function createOperatorStore(storage: StorageArea): StoreApi<Operator> {
  return createPersistedStore(
    storage,
    'operator',
    operatorSchema,
    DEFAULT_OPERATOR
  );
}

/** Keeps the stored operator when the server is unreachable. */
export async function refreshOperator(
  api: ApiClient,
  store: StoreApi<Operator>
): Promise<void> {
  const operator = await api.get('/operator', operatorSchema).catch(() => null);
  // An equal value would still redraw every time on screen.
  if (
    operator &&
    JSON.stringify(operator) !== JSON.stringify(store.getState())
  ) {
    store.setState(operator);
  }
}
