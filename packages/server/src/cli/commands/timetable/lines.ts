// `ops line`: lines, their services and their status.

import {
  directionSchema,
  lineStatusSchema,
  updateLineStatusRequestSchema,
  type Line,
  type LineDetail,
  type LineStatus,
} from '@vaivem/shared';
import { Argument, Option, type Command } from 'commander';
import { archiveLine } from '../../../services/lines/lineEdits';
import { getLineDetail, listLines } from '../../../services/lines/lines';
import {
  updateLineStatus,
  type LineStatusResult,
} from '../../../services/lines/lineStatus';
import { parseInput } from '../../../services/validation';
import type { CommandRunner } from '../../commandRunner';
import { formatExamples, formatTable } from '../../terminal';
import { parseDate } from './arguments';
import { formatTripCount } from './tripText';

interface StatusOptions {
  note?: string;
  cancelTrips?: string;
}

function describeLine({ code, name, status, statusNote }: Line): string {
  const summary = `Line ${code} (${name}) is ${status}`;
  return statusNote ? `${summary}: ${statusNote}` : `${summary}.`;
}

function formatLineTable(lines: Line[]): string {
  if (lines.length === 0) return 'No lines. Add them with "import timetable".';
  return formatTable(
    ['Code', 'Name', 'Destination', 'Status', 'Note'],
    lines.map(line => [
      line.code,
      line.name,
      line.destination,
      line.status,
      line.statusNote ?? '',
    ])
  );
}

function formatLineDetail(line: LineDetail): string {
  const stops = directionSchema.options.flatMap(
    direction => line.stops[direction]
  );
  const table = formatTable(
    ['Direction', 'Stop', 'Minutes', 'Name', 'District', 'Mapped'],
    stops.map(stop => [
      stop.direction,
      String(stop.sequence),
      `+${stop.offsetMinutes}`,
      stop.name,
      stop.district ?? '',
      stop.lat === null ? 'no' : 'yes',
    ])
  );
  return `${describeLine(line)}\n${table}`;
}

function describeStatusChange({
  line,
  cancelledTripCount,
  restoredTripCount,
}: LineStatusResult): string {
  const sentences = [describeLine(line)];
  if (cancelledTripCount > 0) {
    sentences.push(`Cancelled ${formatTripCount(cancelledTripCount)}.`);
  }
  if (restoredTripCount > 0) {
    sentences.push(`Restored ${formatTripCount(restoredTripCount)}.`);
  }
  return sentences.join('\n');
}

export function addLineCommands(program: Command, runner: CommandRunner): void {
  const group = program
    .command('line')
    .description('list, show and archive lines, and set their status');

  group
    .command('list')
    .description('list the lines with their status')
    .addHelpText('after', formatExamples('line list'))
    .action(async () => {
      const lines = await listLines(await runner.getContext());
      runner.printResult(lines, formatLineTable);
    });

  group
    .command('show')
    .description("show a line's stops")
    .argument('<line>', 'the line code')
    .addHelpText('after', formatExamples('line show 07'))
    .action(async (code: string) => {
      const line = await getLineDetail(await runner.getContext(), code);
      runner.printResult(line, formatLineDetail);
    });

  group
    .command('status')
    .summary("set a line's status")
    .description(
      'Sets the status. "normal" also restores the trips that --cancel-trips cancelled.'
    )
    .argument('<line>', 'the line code')
    .addArgument(
      new Argument('<status>', 'the new status').choices(
        lineStatusSchema.options
      )
    )
    .option('--note <text>', 'shown to passengers beside the status')
    .addOption(
      new Option(
        '--cancel-trips [last-date]',
        'also cancel the trips that have not started, through this date'
      ).preset('today')
    )
    .addHelpText(
      'after',
      formatExamples(
        'line status 07 altered --note "Skips Paraíso until Friday."',
        'line status 07 suspended --cancel-trips',
        'line status 07 suspended --cancel-trips tomorrow',
        'line status 07 normal'
      )
    )
    .action(
      async (
        code: string,
        status: LineStatus,
        { note, cancelTrips }: StatusOptions
      ) => {
        const context = await runner.getContext();
        const cancelTripsThrough =
          cancelTrips && parseDate(context, cancelTrips);
        const request = parseInput(
          updateLineStatusRequestSchema,
          { status, statusNote: note, cancelTripsThrough },
          'status'
        );
        const result = await runner.runWrite(
          'line status',
          { code, ...request },
          transaction => updateLineStatus(transaction, code, request)
        );
        runner.printResult(result, describeStatusChange);
      }
    );

  group
    .command('archive')
    .description('withdraw a line with its stops and future trips')
    .argument('<line>', 'the line code')
    .addHelpText('after', formatExamples('line archive 12A'))
    .action(async (code: string) => {
      await runner.runWrite('line archive', { code }, transaction =>
        archiveLine(transaction, code)
      );
      runner.printResult({ code }, () => `Archived line ${code}.`);
    });
}
