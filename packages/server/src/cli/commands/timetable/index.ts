// The dispatcher's commands. They name trips by line code and time.

import type { Command } from 'commander';
import type { CommandRunner } from '../../commandRunner';
import { addBoardCommand } from './board';
import { addNoServiceCommands } from './daysWithoutService';
import { addLineCommands } from './lines';
import { addTripEditCommands } from './tripEdits';
import { addTripCommands } from './trips';

export function addTimetableCommands(
  program: Command,
  runner: CommandRunner
): void {
  addBoardCommand(program, runner);

  const tripGroup = program
    .command('trip')
    .description('list, add, delay, advance, cancel and restore trips');
  addTripCommands(tripGroup, runner);
  addTripEditCommands(tripGroup, runner);

  addLineCommands(program, runner);
  addNoServiceCommands(program, runner);
}
