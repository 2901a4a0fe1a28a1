// `ops incident`: list, show, review, answer and close passengers' reports.

import {
  createIncidentReplyRequestSchema,
  staffIncidentQuerySchema,
  type StaffIncident,
} from '@vaivem/shared';
import type { Command } from 'commander';
import { z } from 'zod';
import type { ServiceContext } from '../../services/context';
import { OPERATOR_ACTOR } from '../../services/incidents/incidentQueries';
import { createReply } from '../../services/incidents/replies';
import {
  getStaffIncident,
  listStaffIncidents,
  resolveIncidentId,
} from '../../services/incidents/staffIncidents';
import { setIncidentState } from '../../services/incidents/states';
import { getLineByCode } from '../../services/lines/lines';
import { parseInput } from '../../services/validation';
import type { CommandRunner } from '../commandRunner';
import { formatShortId } from '../formats';
import { formatExamples } from '../terminal';
import { formatIncidentDetail, formatIncidentPage } from './incidentText';

const idPrefixSchema = z
  .string()
  .regex(
    /^[\da-f-]{4,36}$/i,
    'Must be at least 4 characters of an incident id.'
  );

interface ListOptions {
  filter?: string;
  state?: string;
  severity?: string;
  line?: string;
  cursor?: string;
}

async function printIncidents(
  runner: CommandRunner,
  { line: lineCode, ...options }: ListOptions
): Promise<void> {
  const context = await runner.getContext();
  const line = lineCode ? await getLineByCode(context, lineCode) : undefined;
  const query = parseInput(
    staffIncidentQuerySchema,
    { filter: options.state ? 'all' : 'open', ...options, lineId: line?.id },
    'options'
  );
  runner.printResult(await listStaffIncidents(context, query), page =>
    formatIncidentPage(context, page)
  );
}

async function resolveIdArgument(
  runner: CommandRunner,
  idArgument: string
): Promise<string> {
  const idPrefix = parseInput(idPrefixSchema, idArgument, 'id');
  return resolveIncidentId(await runner.getContext(), idPrefix);
}

function formatOutcome({ id, state }: StaffIncident): string {
  return `Incident ${formatShortId(id)} is ${state}.`;
}

async function changeIncident(
  runner: CommandRunner,
  action: string,
  idArgument: string,
  applyChange: (context: ServiceContext, id: string) => Promise<unknown>
): Promise<void> {
  const id = await resolveIdArgument(runner, idArgument);
  const incident = await runner.runWrite(action, { id }, async context => {
    await applyChange(context, id);
    return getStaffIncident(context, id);
  });
  runner.printResult(incident, formatOutcome);
}

export function addIncidentCommands(
  program: Command,
  runner: CommandRunner
): void {
  const group = program
    .command('incident')
    .description("list, review, answer and close passengers' reports");

  group
    .command('list')
    .description('list the incidents that are not closed, newest first')
    .option('--filter <filter>', 'open (default), awaiting_reply or all')
    .option('--state <state>', 'open, in_review, answered or closed')
    .option('--severity <severity>', 'low, medium or high')
    .option('--line <code>', 'only incidents that affect this line')
    .option('--cursor <cursor>', 'continue an earlier page')
    .addHelpText(
      'after',
      formatExamples(
        'incident list --filter awaiting_reply',
        'incident list --line 12 --severity high'
      )
    )
    .action((options: ListOptions) => printIncidents(runner, options));

  group
    .command('show <id>')
    .description('print an incident with its passenger and timeline')
    .addHelpText('after', formatExamples('incident show 3f9c21ab'))
    .action(async (idArgument: string) => {
      const id = await resolveIdArgument(runner, idArgument);
      const context = await runner.getContext();
      runner.printResult(await getStaffIncident(context, id), incident =>
        formatIncidentDetail(context, incident)
      );
    });

  group
    .command('review <id>')
    .description('show the passenger that the incident is in review')
    .addHelpText('after', formatExamples('incident review 3f9c21ab'))
    .action((idArgument: string) =>
      changeIncident(runner, 'incident review', idArgument, (context, id) =>
        setIncidentState(context, OPERATOR_ACTOR, id, 'in_review')
      )
    );

  group
    .command('reply <id> <body>')
    .description('reply to the passenger; the first reply sets answered')
    .addHelpText(
      'after',
      formatExamples('incident reply 3f9c21ab "That bus is in the workshop."')
    )
    .action((idArgument: string, body: string) => {
      const request = parseInput(
        createIncidentReplyRequestSchema,
        { body },
        'body'
      );
      return changeIncident(
        runner,
        'incident reply',
        idArgument,
        (context, id) => createReply(context, OPERATOR_ACTOR, id, request)
      );
    });

  group
    .command('close <id>')
    .description('close an incident; this is final')
    .addHelpText('after', formatExamples('incident close 3f9c21ab'))
    .action((idArgument: string) =>
      changeIncident(runner, 'incident close', idArgument, (context, id) =>
        setIncidentState(context, OPERATOR_ACTOR, id, 'closed')
      )
    );
}
