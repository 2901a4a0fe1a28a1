// `ops trip delay`, `advance`, `cancel` and `restore`.

import {
  tripProgressSchema,
  updateTripRequestSchema,
  type Trip,
  type TripProgress,
  type UpdateTripRequest,
} from '@vaivem/shared';
import { Option, type Command } from 'commander';
import { ConflictError } from '../../../services/errors';
import { updateTrip } from '../../../services/trips/tripEdits';
import { parseInput } from '../../../services/validation';
import type { CommandRunner } from '../../commandRunner';
import { formatExamples } from '../../terminal';
import {
  addAnnouncementOptions,
  addTripArguments,
  parseAnnouncement,
  parseWholeNumber,
  type AnnouncementOptions,
} from './arguments';
import { findTrip, type TripOptions } from './tripLookup';
import { describeTripChange } from './tripText';

type EditOptions = TripOptions & AnnouncementOptions;

interface AdvanceOptions extends EditOptions {
  to?: TripProgress;
  stop?: number;
}

interface EditArguments {
  lineCode: string;
  time: string;
  options: EditOptions;
}

function getAdvanceChanges(
  trip: Trip,
  { to, stop }: AdvanceOptions
): UpdateTripRequest {
  if (trip.status === 'cancelled') {
    throw new ConflictError('The trip is cancelled. Run "trip restore" first.');
  }
  if (to !== undefined || stop !== undefined) {
    return { status: to, lastStopSequence: stop };
  }
  if (trip.progress === 'completed') {
    throw new ConflictError(
      'The trip is completed. To correct that, add --to or --stop.'
    );
  }
  return trip.progress === 'scheduled'
    ? { status: 'boarding' }
    : { lastStopSequence: (trip.lastStopSequence ?? 0) + 1 };
}

async function runTripEdit(
  runner: CommandRunner,
  action: string,
  { lineCode, time, options }: EditArguments,
  getChanges: (trip: Trip) => UpdateTripRequest
): Promise<void> {
  const context = await runner.getContext();
  const trip = await findTrip(context, lineCode, time, options);
  const announcement = parseAnnouncement(options, trip.lineCode, time);
  const changes = parseInput(updateTripRequestSchema, getChanges(trip), 'trip');
  const request = { ...changes, announcement, version: trip.version };
  const updatedTrip = await runner.runWrite(
    action,
    { id: trip.id, ...changes },
    transaction => updateTrip(transaction, trip.id, request)
  );
  runner.printResult(updatedTrip, () =>
    describeTripChange(context, updatedTrip, announcement)
  );
}

export function addTripEditCommands(
  group: Command,
  runner: CommandRunner
): void {
  const addEditCommand = (name: string): Command =>
    addAnnouncementOptions(addTripArguments(group.command(name)));

  addEditCommand('delay')
    .description("set a trip's delay")
    .argument('<minutes>', 'the total delay; 0 clears it', parseWholeNumber)
    .addHelpText(
      'after',
      formatExamples(
        'trip delay 07 06:30 15',
        'trip delay 07 06:30 15 --announce "Heavy traffic on the Marginal."'
      )
    )
    .action(
      (lineCode: string, time: string, minutes: number, options: EditOptions) =>
        runTripEdit(runner, 'trip delay', { lineCode, time, options }, () => ({
          delayMinutes: minutes,
        }))
    );

  addEditCommand('advance')
    .description('move a trip one step on: boarding, then each stop in turn')
    .addOption(
      new Option('--to <progress>', 'skip ahead, or go back, to this').choices(
        tripProgressSchema.options
      )
    )
    .option('--stop <number>', 'the last stop passed', parseWholeNumber)
    .addHelpText(
      'after',
      formatExamples(
        'trip advance 07 06:30',
        'trip advance 07 06:30 --stop 3',
        'trip advance 07 06:30 --to completed'
      )
    )
    .action((lineCode: string, time: string, options: AdvanceOptions) =>
      runTripEdit(runner, 'trip advance', { lineCode, time, options }, trip =>
        getAdvanceChanges(trip, options)
      )
    );

  addEditCommand('cancel')
    .description('cancel a trip')
    .addHelpText(
      'after',
      formatExamples(
        'trip cancel 07 06:30 --date tomorrow',
        'trip cancel 07 06:30 --announce "The bus broke down. Take the 07:10."'
      )
    )
    .action((lineCode: string, time: string, options: EditOptions) =>
      runTripEdit(runner, 'trip cancel', { lineCode, time, options }, () => ({
        status: 'cancelled',
      }))
    );

  addEditCommand('restore')
    .description('undo a cancellation, keeping the delay and progress')
    .addHelpText('after', formatExamples('trip restore 07 06:30'))
    .action((lineCode: string, time: string, options: EditOptions) =>
      runTripEdit(
        runner,
        'trip restore',
        { lineCode, time, options },
        trip => ({
          status: trip.progress,
        })
      )
    );
}
