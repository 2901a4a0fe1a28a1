// The validated settings of the dev entry points.

import { z } from 'zod';
import {
  readBaseSettings,
  SettingsError,
  type BaseSettings,
} from '../../packages/server/src/config/settings';
import { readDevEnvironment } from './environment';

const DEFAULT_PREVIEW_PORT = 5173;
const portSchema = z.coerce.number().int().min(0).max(65535);

interface DevSettings extends BaseSettings {
  previewPort: number;
}

export function readDevSettings(): DevSettings {
  const environment = readDevEnvironment();
  const previewPort = portSchema.safeParse(
    environment.PREVIEW_PORT || DEFAULT_PREVIEW_PORT
  );
  if (!previewPort.success) {
    throw new SettingsError(
      'Invalid settings: PREVIEW_PORT must be an integer from 0 to 65535.'
    );
  }
  return { ...readBaseSettings(environment), previewPort: previewPort.data };
}

export function formatLocalOrigin(port: number | string): string {
  return `http://localhost:${port}`;
}
