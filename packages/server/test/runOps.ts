// Runs an `ops` command on a test server's database and clock.

import { runCli } from '../src/cli/runCli';
import type { TestServer } from './testServer';

export async function runOps({ context }: TestServer, ...args: string[]) {
  let stdout = '';
  let stderr = '';
  const exitCode = await runCli(args, {
    readSettings: () => context.settings,
    clock: context.clock,
    plainHttpSlipOrigins: context.plainHttpSlipOrigins,
    terminal: {
      stdout: { write: text => (stdout += text) },
      stderr: { write: text => (stderr += text) },
    },
  });
  return { exitCode, stdout, stderr };
}
