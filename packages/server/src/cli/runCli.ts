// The operator's command line.

import { Command, CommanderError } from 'commander';
import { ServiceError } from '../services/errors';
import { describeStartupError } from '../startupErrors';
import { CommandRunner, type CliDependencies } from './commandRunner';
import { addAnnouncementCommands } from './commands/announcements';
import { addImportCommands } from './commands/imports';
import { addIncidentCommands } from './commands/incidents';
import { addInvoiceCommands } from './commands/invoices';
import { addKeyCommands } from './commands/keys';
import { addTimetableCommands } from './commands/timetable';

/** Resolves to the exit code. */
export async function runCli(
  args: readonly string[],
  dependencies: CliDependencies
): Promise<number> {
  const { stdout, stderr } = dependencies.terminal;
  const program = new Command('ops')
    .description(
      "Runs Vaivém's daily operations on the database at DATABASE_URL."
    )
    .option('--json', 'print the result as JSON')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: text => stdout.write(text),
      writeErr: text => stderr.write(text),
    })
    .showHelpAfterError('Add --help for usage and examples.')
    .exitOverride();
  const runner = new CommandRunner(
    dependencies,
    () => program.opts().json === true
  );

  addTimetableCommands(program, runner);
  addIncidentCommands(program, runner);
  addAnnouncementCommands(program, runner);
  addInvoiceCommands(program, runner);
  addImportCommands(program, runner);
  addKeyCommands(program, runner);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const message =
      error instanceof ServiceError
        ? error.message
        : describeStartupError(error);
    if (message === null) throw error;
    runner.printDiagnostic(`error: ${message}`);
    return 1;
  } finally {
    await runner.closeDatabase();
  }
}
