// The release entry point of the command line.

import { systemClock } from './adapters/systemClock';
import { runCli } from './cli/runCli';
import { readBaseSettings } from './config/settings';

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

process.exitCode = await runCli(process.argv.slice(2), {
  readSettings: readBaseSettings,
  clock: systemClock,
  terminal: process,
  plainHttpSlipOrigins: [],
});
