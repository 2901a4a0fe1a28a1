// The entry point of `npm run dev:ops`: the command line on the dev database.

import { systemClock } from '../packages/server/src/adapters/systemClock';
import { runCli } from '../packages/server/src/cli/runCli';
import { prepareDevDatabase } from './server/devDatabase';
import { formatLocalOrigin, readDevSettings } from './server/devSettings';
import { runEntryPoint } from './server/entryPoint';

function isHelpRequest(args: string[]): boolean {
  const [command = 'help'] = args;
  return command === 'help' || args.includes('--help') || args.includes('-h');
}

await runEntryPoint(async () => {
  const args = process.argv.slice(2);
  const settings = readDevSettings();
  const previewOrigin = formatLocalOrigin(settings.previewPort);
  if (!isHelpRequest(args)) await prepareDevDatabase(settings, previewOrigin);

  process.exitCode = await runCli(args, {
    readSettings: () => settings,
    clock: systemClock,
    terminal: process,
    plainHttpSlipOrigins: [previewOrigin],
  });
});
