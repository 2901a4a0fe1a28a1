// `ops key`: the bearer keys of the staff routes.

import { createSingleLineSchema } from '@vaivem/shared';
import type { Command } from 'commander';
import {
  createStaffKey,
  listStaffKeys,
  revokeStaffKey,
} from '../../services/staff/staffKeys';
import { parseInput } from '../../services/validation';
import type { CommandRunner } from '../commandRunner';
import { formatInstant } from '../formats';
import { formatExamples, formatTable } from '../terminal';

const keyNameSchema = createSingleLineSchema({ max: 80 });

export function addKeyCommands(program: Command, runner: CommandRunner): void {
  const group = program
    .command('key')
    .description('create, list and revoke staff keys');

  group
    .command('create <name>')
    .description('create a key and print it; it cannot be shown again')
    .addHelpText('after', formatExamples('key create back-office'))
    .action(async (nameArgument: string) => {
      const name = parseInput(keyNameSchema, nameArgument, 'name');
      const key = await runner.runWrite('key create', { name }, context =>
        createStaffKey(context, name)
      );
      runner.printResult({ name, key }, () => key);
    });

  group
    .command('list')
    .description('list active and revoked keys')
    .addHelpText('after', formatExamples('key list'))
    .action(async () => {
      const context = await runner.getContext();
      runner.printResult(await listStaffKeys(context), keys =>
        formatTable(
          ['Name', 'Created', 'Revoked'],
          keys.map(key => [
            key.name,
            formatInstant(context, key.createdAt),
            key.revokedAt ? formatInstant(context, key.revokedAt) : '',
          ])
        )
      );
    });

  group
    .command('revoke <name>')
    .description('revoke a key at once')
    .addHelpText('after', formatExamples('key revoke back-office'))
    .action(async (name: string) => {
      const key = await runner.runWrite('key revoke', { name }, context =>
        revokeStaffKey(context, name)
      );
      runner.printResult(key, () => `Revoked the key "${name}".`);
    });
}
