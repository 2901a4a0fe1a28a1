import type { Command } from 'commander';
import type { CommandRunner } from '../commandRunner';

export function addImportCommands(
  _program: Command,
  _runner: CommandRunner
): void {}
