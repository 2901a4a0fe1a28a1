// `ops no-service`: holidays and other days on which buses do not run.

import type { DayWithoutService } from '@vaivem/shared';
import type { Command } from 'commander';
import {
  addDayWithoutService,
  listDaysWithoutService,
  removeDayWithoutService,
} from '../../../services/timetable/daysWithoutService';
import type { CommandRunner } from '../../commandRunner';
import { formatExamples, formatTable } from '../../terminal';
import { DATE_HELP, parseDate } from './arguments';
import { formatTripCount } from './tripText';

interface DayOptions {
  line?: string;
}

function formatScope({ lineCode }: DayWithoutService): string {
  return lineCode === null ? 'all lines' : `line ${lineCode}`;
}

function formatDayTable(days: DayWithoutService[]): string {
  if (days.length === 0) return 'No upcoming days without service.';
  return formatTable(
    ['Date', 'Applies to'],
    days.map(day => [day.date, formatScope(day)])
  );
}

export function addNoServiceCommands(
  program: Command,
  runner: CommandRunner
): void {
  const group = program
    .command('no-service')
    .description('declare, undo and list days without service');

  function addDayCommand(name: string): Command {
    return group
      .command(name)
      .argument('<date>', DATE_HELP)
      .option('--line <line>', 'the line code (default: all lines)');
  }

  async function parseDay(
    date: string,
    options: DayOptions
  ): Promise<DayWithoutService> {
    const context = await runner.getContext();
    return { date: parseDate(context, date), lineCode: options.line ?? null };
  }

  addDayCommand('add')
    .description('declare a day without service')
    .addHelpText(
      'after',
      formatExamples(
        'no-service add 2027-04-21',
        'no-service add tomorrow --line 07'
      )
    )
    .action(async (date: string, options: DayOptions) => {
      const day = await parseDay(date, options);
      const change = await runner.runWrite('no-service add', day, transaction =>
        addDayWithoutService(transaction, day)
      );
      runner.printResult(
        change,
        ({ tripCount }) =>
          `No service on ${day.date} for ${formatScope(day)}. Removed ${formatTripCount(tripCount)} already scheduled.`
      );
    });

  addDayCommand('remove')
    .description('undo a day without service')
    .addHelpText('after', formatExamples('no-service remove 2027-04-21'))
    .action(async (date: string, options: DayOptions) => {
      const day = await parseDay(date, options);
      const change = await runner.runWrite(
        'no-service remove',
        day,
        transaction => removeDayWithoutService(transaction, day)
      );
      runner.printResult(
        change,
        ({ tripCount }) =>
          `${day.date} is no longer a day without service for ${formatScope(day)}. Restored ${formatTripCount(tripCount)}.`
      );
    });

  group
    .command('list')
    .description('list the days without service, from today on')
    .addHelpText('after', formatExamples('no-service list'))
    .action(async () => {
      const days = await listDaysWithoutService(await runner.getContext());
      runner.printResult(days, formatDayTable);
    });
}
