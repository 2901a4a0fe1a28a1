// `ops trip list`, `show` and `add`.

import type { Direction } from '@vaivem/shared';
import type { Command } from 'commander';
import { getLineByCode } from '../../../services/lines/lines';
import { createTrip } from '../../../services/trips/tripEdits';
import { getTripDetail, searchTrips } from '../../../services/trips/trips';
import type { CommandRunner } from '../../commandRunner';
import { formatExamples } from '../../terminal';
import {
  addAnnouncementOptions,
  addDepartureArguments,
  addTripArguments,
  createDirectionOption,
  DATE_HELP,
  parseAnnouncement,
  parseDate,
  parseDeparture,
  type AnnouncementOptions,
} from './arguments';
import { findTrip, type TripOptions } from './tripLookup';
import {
  describeTripChange,
  formatTripDetail,
  formatTripTable,
} from './tripText';

interface ListOptions {
  date: string;
  direction?: Direction;
}

interface AddOptions extends AnnouncementOptions {
  date?: string;
  direction: Direction;
}

export function addTripCommands(group: Command, runner: CommandRunner): void {
  group
    .command('list')
    .description("list a line's trips of one day")
    .argument('<line>', 'the line code')
    .option('--date <date>', DATE_HELP, 'today')
    .addOption(createDirectionOption())
    .addHelpText(
      'after',
      formatExamples('trip list 07', 'trip list 07 --date tomorrow')
    )
    .action(async (lineCode: string, options: ListOptions) => {
      const context = await runner.getContext();
      const date = parseDate(context, options.date);
      const trips = await searchTrips(context, { ...options, lineCode, date });
      runner.printResult(trips, () =>
        trips.length === 0
          ? `Line ${lineCode} has no trips on ${date}.`
          : formatTripTable(context, trips)
      );
    });

  addTripArguments(group.command('show'))
    .description("show a trip's stops, estimates and progress")
    .addHelpText('after', formatExamples('trip show 07 06:30'))
    .action(async (lineCode: string, time: string, options: TripOptions) => {
      const context = await runner.getContext();
      const { id } = await findTrip(context, lineCode, time, options);
      runner.printResult(await getTripDetail(context, id), trip =>
        formatTripDetail(context, trip)
      );
    });

  const addCommand = addDepartureArguments(
    group.command('add'),
    createDirectionOption().makeOptionMandatory()
  );
  addAnnouncementOptions(addCommand)
    .description('add a single trip')
    .addHelpText(
      'after',
      formatExamples(
        'trip add 07 19:30 --direction return',
        'trip add 07 06:45 --direction outbound --date tomorrow --announce "Extra bus tomorrow."'
      )
    )
    .action(async (lineCode: string, time: string, options: AddOptions) => {
      const context = await runner.getContext();
      const line = await getLineByCode(context, lineCode);
      const departure = parseDeparture(context, time, options.date);
      const announcement = parseAnnouncement(options, line.code, time);
      const request = {
        lineId: line.id,
        direction: options.direction,
        scheduledDeparture: departure.toJSDate().toISOString(),
      };
      const trip = await runner.runWrite('trip add', request, transaction =>
        createTrip(transaction, { ...request, announcement })
      );
      runner.printResult(trip, () =>
        describeTripChange(context, trip, announcement)
      );
    });
}
