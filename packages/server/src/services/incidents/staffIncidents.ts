// The staff's view of all incidents, with each passenger's contact details.

import type { StaffIncident, StaffIncidentQuery } from '@vaivem/shared';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/schema';
import type { ServiceContext } from '../context';
import { InvalidInputError, NotFoundError } from '../errors';
import type { Page } from '../pagination';
import {
  OPERATOR_ACTOR,
  readIncident,
  readIncidentPage,
  selectIncidents,
  type IncidentSelection,
} from './incidentQueries';

const IS_AWAITING_REPLY = sql<boolean>`(
  state <> 'closed' and user_id is not null and (
    select author_role from incident_replies
    where incident_id = incidents.id
    order by incident_version desc
    limit 1
  ) is distinct from 'operator'
)`;

function selectStaffIncidents(
  db: Database
): IncidentSelection<Omit<StaffIncident, 'trip' | 'timeline'>> {
  return selectIncidents(db, OPERATOR_ACTOR).select(eb => [
    IS_AWAITING_REPLY.as('isAwaitingReply'),
    jsonObjectFrom(
      eb
        .selectFrom('users')
        .select(['name', 'email', 'phone'])
        .whereRef('users.id', '=', 'incidents.userId')
    ).as('passenger'),
  ]);
}

export function listStaffIncidents(
  { db }: ServiceContext,
  { filter, state, severity, lineId, cursor }: StaffIncidentQuery
): Promise<Page<StaffIncident>> {
  let selection = selectStaffIncidents(db);
  if (filter === 'open') selection = selection.where('state', '<>', 'closed');
  if (filter === 'awaiting_reply') {
    selection = selection.where(IS_AWAITING_REPLY);
  }
  if (state) selection = selection.where('state', '=', state);
  if (severity) selection = selection.where('severity', '=', severity);
  if (lineId) {
    selection = selection.where(sql<boolean>`${lineId} = any(line_ids)`);
  }
  return readIncidentPage(db, selection, cursor);
}

export function getStaffIncident(
  { db }: ServiceContext,
  id: string
): Promise<StaffIncident> {
  return readIncident(db, selectStaffIncidents(db), id);
}

/** Resolves the first characters of an id, as `ops incident list` prints. */
export async function resolveIncidentId(
  { db }: ServiceContext,
  idPrefix: string
): Promise<string> {
  const [match, otherMatch] = await db
    .selectFrom('incidents')
    .select('id')
    .where(sql<boolean>`starts_with(id::text, ${idPrefix.toLowerCase()})`)
    .limit(2)
    .execute();
  if (!match) {
    throw new NotFoundError(`No incident id starts with "${idPrefix}".`);
  }
  if (otherMatch) {
    throw new InvalidInputError(
      `Several incident ids start with "${idPrefix}". Give more characters.`
    );
  }
  return match.id;
}
