// The queries behind both the passenger's and the staff's view of incidents.

import type { Incident } from '@vaivem/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema';
import { NotFoundError } from '../errors';
import {
  buildPage,
  decodeCursor,
  instantSortKeySchema,
  type Page,
} from '../pagination';
import { attachRelations, type IncidentRow } from './relations';

const PAGE_SIZE = 30;

/** Who reads or writes. A passenger has access to their own incidents only. */
export type IncidentActor =
  { role: 'operator' } | { role: 'passenger'; userId: string };

export const OPERATOR_ACTOR: IncidentActor = { role: 'operator' };

export function getPassengerActor(userId: string): IncidentActor {
  return { role: 'passenger', userId };
}

export type IncidentSelection<Row = IncidentRow> = SelectQueryBuilder<
  Tables,
  'incidents',
  Row
>;

export function selectIncidents(
  db: Database,
  actor: IncidentActor
): IncidentSelection {
  const selection = db.selectFrom('incidents').select([
    'id',
    'userId',
    'type',
    'severity',
    'description',
    'lineIds',
    sql<string[]>`array(
        select code from lines
        where lines.id = any(incidents.line_ids)
        order by array_position(incidents.line_ids, lines.id)
      )`.as('lineCodes'),
    'tripId',
    'occurredAt',
    'state',
    sql<boolean>`unseen_reply_version is not null`.as('hasUnseenReply'),
    'createdAt',
    'version',
  ]);
  return actor.role === 'passenger'
    ? selection.where('userId', '=', actor.userId)
    : selection;
}

function createNotFoundError(id: string): NotFoundError {
  return new NotFoundError(`No incident has the id ${id}.`);
}

/** Locks the incident's row until the transaction ends. */
export function lockIncident(
  db: Database,
  actor: IncidentActor,
  id: string
): Promise<IncidentRow> {
  return selectIncidents(db, actor)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

export async function readIncident<Row extends IncidentRow>(
  db: Database,
  selection: IncidentSelection<Row>,
  id: string
): Promise<Row & Incident> {
  const rows = await selection.where('id', '=', id).execute();
  const [incident] = await attachRelations<Row>(db, rows);
  if (!incident) throw createNotFoundError(id);
  return incident;
}

/** Newest first. */
export async function readIncidentPage<Row extends IncidentRow>(
  db: Database,
  selection: IncidentSelection<Row>,
  cursor: string | undefined
): Promise<Page<Row & Incident>> {
  let query = selection
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, instantSortKeySchema);
    query = query.where(eb =>
      eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(createdAt, id))
    );
  }
  const page = buildPage<Row>(await query.execute(), PAGE_SIZE, row => [
    row.createdAt,
    row.id,
  ]);
  return { ...page, items: await attachRelations(db, page.items) };
}
