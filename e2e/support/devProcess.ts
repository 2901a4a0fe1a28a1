// Runs the entry point of `npm run dev` as a child process, on free ports.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';

const OUTPUT_TIMEOUT_MS = 90_000;

export function spawnDevProcess(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: {
      ...process.env,
      USER: undefined,
      // Playwright sets it, and Node warns when NO_COLOR is set too.
      FORCE_COLOR: undefined,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      PREVIEW_PORT: '0',
    },
  });
  const exitEvent = once(child, 'exit');
  let output = '';
  let errorOutput = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (errorOutput += chunk));

  return {
    getErrorOutput: () => errorOutput,
    /** Resolves to the first group of `pattern`. */
    async waitForOutput(pattern: RegExp) {
      await expect
        .poll(() => output + errorOutput, { timeout: OUTPUT_TIMEOUT_MS })
        .toMatch(pattern);
      return output.match(pattern)![1]!;
    },
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals) {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
