// The settings that development and tests read, from the environment and .env.

import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/vaivem_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

export interface DevEnvironment extends NodeJS.ProcessEnv {
  DATABASE_URL: string;
}

export function readDevEnvironment(): DevEnvironment {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return {
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  };
}
