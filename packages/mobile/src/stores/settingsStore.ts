// The appearance and language chosen on this phone.

import { languageSchema } from '@vaivem/shared';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { StorageArea } from '../services/phoneStorage';
import { createPersistedStore } from './persistedStore';

const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...languageSchema.options]),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(storage: StorageArea): StoreApi<Settings> {
  return createPersistedStore(storage, 'settings', settingsSchema, {
    appearance: 'system',
    language: 'system',
  });
}
