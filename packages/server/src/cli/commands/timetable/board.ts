// `ops board`: the departures that passengers see.

import {
  compareDepartures,
  directionSchema,
  type Direction,
  type Trip,
} from '@vaivem/shared';
import type { Command } from 'commander';
import type { ServiceContext } from '../../../services/context';
import { getLineByCode } from '../../../services/lines/lines';
import { getBoard } from '../../../services/trips/board';
import type { CommandRunner } from '../../commandRunner';
import { formatExamples } from '../../terminal';
import { createDirectionOption } from './arguments';
import { formatTripTable } from './tripText';

interface BoardOptions {
  direction?: Direction;
  line?: string;
}

async function listBoardTrips(
  context: ServiceContext,
  options: BoardOptions
): Promise<Trip[]> {
  const directions = options.direction
    ? [options.direction]
    : directionSchema.options;
  const snapshots = await Promise.all(
    directions.map(direction => getBoard(context, direction))
  );
  const trips = snapshots
    .flatMap(({ board }) => board.items)
    .sort(compareDepartures);
  if (options.line === undefined) return trips;

  const line = await getLineByCode(context, options.line);
  return trips.filter(trip => trip.lineId === line.id);
}

export function addBoardCommand(program: Command, runner: CommandRunner): void {
  program
    .command('board')
    .description('show the departures of the next 12 hours')
    .addOption(createDirectionOption())
    .option('--line <line>', 'the line code')
    .addHelpText(
      'after',
      formatExamples('board', 'board --line 07 --direction return')
    )
    .action(async (options: BoardOptions) => {
      const context = await runner.getContext();
      runner.printResult(await listBoardTrips(context, options), trips =>
        trips.length === 0
          ? 'No departures in the next 12 hours.'
          : formatTripTable(context, trips)
      );
    });
}
