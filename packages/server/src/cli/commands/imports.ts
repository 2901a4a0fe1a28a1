// `ops import`: timetables from GTFS feeds or sheets, and invoices from sheets.

import { hash } from 'node:crypto';
import type { Command } from 'commander';
import type { ServiceContext } from '../../services/context';
import { readImportFile } from '../../services/imports/files/importFile';
import { MAX_FEED_BYTES } from '../../services/imports/gtfs/feedTables';
import { importInvoiceSheet } from '../../services/imports/importInvoiceSheet';
import {
  importGtfsFeed,
  importTimetableSheet,
} from '../../services/imports/importTimetableFiles';
import { MAX_SHEET_BYTES } from '../../services/imports/sheets/readSheet';
import type { CommandRunner } from '../commandRunner';
import { formatExamples } from '../terminal';
import {
  formatFeedReport,
  formatInvoiceReport,
  formatTimetableReport,
} from './importsOutput';

interface ImportFlags {
  dryRun?: boolean;
  replace?: boolean;
  force?: boolean;
  swapDirections?: boolean;
}

interface Importer<Report> {
  maxBytes: number;
  importFile(
    context: ServiceContext,
    bytes: Buffer,
    options: ImportFlags & { onProgress(message: string): void }
  ): Promise<Report>;
  formatReport(report: Report, flags: ImportFlags): string;
}

const DRY_RUN_DESCRIPTION = 'print what would change, and change nothing';
const REPLACE_DESCRIPTION =
  'treat the file as the whole timetable: archive the lines that it does not list';

function createImportAction<Report>(
  runner: CommandRunner,
  { maxBytes, importFile, formatReport }: Importer<Report>
): (path: string, flags: ImportFlags, command: Command) => Promise<void> {
  return async (path, flags, command) => {
    const bytes = await readImportFile(path, maxBytes);
    const runImport = (context: ServiceContext): Promise<Report> =>
      importFile(context, bytes, {
        ...flags,
        onProgress: message => runner.printDiagnostic(`${message}...`),
      });

    if (flags.dryRun) {
      const report = await runImport(await runner.getContext());
      runner.printResult(
        report,
        () => `${formatReport(report, flags)}\nDry run: nothing was changed.`
      );
      return;
    }
    // The audit trail gets a digest, since a file name can name a passenger.
    const sha256 = hash('sha256', bytes);
    const report = await runner.runWrite(
      `import ${command.name()}`,
      { sha256, ...flags },
      runImport
    );
    runner.printResult(report, () => formatReport(report, flags));
  };
}

export function addImportCommands(
  program: Command,
  runner: CommandRunner
): void {
  const group = program
    .command('import')
    .description('import timetables and invoices, all or nothing');

  group
    .command('timetable <file>')
    .description('import lines, stops and trips from a CSV or xlsx sheet')
    .option('--dry-run', DRY_RUN_DESCRIPTION)
    .option('--replace', REPLACE_DESCRIPTION)
    .option(
      '--force',
      'apply a line that was imported before, although it has changed since'
    )
    .addHelpText(
      'after',
      formatExamples(
        'import timetable templates/timetable.csv --dry-run',
        'import timetable horarios.xlsx'
      )
    )
    .action(
      createImportAction(runner, {
        maxBytes: MAX_SHEET_BYTES,
        importFile: importTimetableSheet,
        formatReport: formatTimetableReport,
      })
    );

  group
    .command('gtfs <file>')
    .description('import lines, stops and trips from a zipped GTFS feed')
    .option('--dry-run', DRY_RUN_DESCRIPTION)
    .option('--replace', REPLACE_DESCRIPTION)
    .option(
      '--swap-directions',
      'read direction_id 1 as outbound and 0 as return'
    )
    .addHelpText(
      'after',
      formatExamples(
        'import gtfs feed.zip --dry-run',
        'import gtfs feed.zip --swap-directions --replace'
      )
    )
    .action(
      createImportAction(runner, {
        maxBytes: MAX_FEED_BYTES,
        importFile: importGtfsFeed,
        formatReport: formatFeedReport,
      })
    );

  group
    .command('invoices <file>')
    .description('issue and update invoices from a CSV or xlsx sheet')
    .option('--dry-run', DRY_RUN_DESCRIPTION)
    .addHelpText(
      'after',
      formatExamples(
        'import invoices templates/invoices.csv --dry-run',
        'import invoices mensalidades.xlsx'
      )
    )
    .action(
      createImportAction(runner, {
        maxBytes: MAX_SHEET_BYTES,
        importFile: importInvoiceSheet,
        formatReport: formatInvoiceReport,
      })
    );
}
