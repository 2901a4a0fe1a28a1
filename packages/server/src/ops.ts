// The release entry point of the command line.

import { systemClock } from './adapters/systemClock';
import { runCli } from './cli/runCli';
import { readBaseSettings } from './config/settings';

process.exitCode = await runCli(process.argv.slice(2), {
  readSettings: readBaseSettings,
  clock: systemClock,
  terminal: process,
  plainHttpSlipOrigins: [],
});
