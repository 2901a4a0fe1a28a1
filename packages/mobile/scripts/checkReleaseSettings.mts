// Fails a release build whose settings are invalid. Gradle and Xcode run it on
// the file that react-native-config compiles in: ENVFILE, or else .env.

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseReleaseSettings } from '../src/config/buildSettings';

const settingsPath = path.resolve(
  import.meta.dirname,
  '..',
  process.env.ENVFILE || '.env'
);
const settingsText = existsSync(settingsPath)
  ? readFileSync(settingsPath, 'utf8')
  : '';

try {
  parseReleaseSettings({ ...parseEnv(settingsText) });
} catch (error) {
  if (!(error instanceof Error)) throw error;
  // Xcode lists the lines that start with "error:" as build errors.
  console.error(`error: ${error.message} Edit ${settingsPath}.`);
  process.exitCode = 1;
}
