// Reads lines and their default stop lists. Archived lines are left out.

import {
  compareLineCodes,
  type Direction,
  type Line,
  type LineDetail,
  type Stop,
} from '@vaivem/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/expressions';
import type { Database, Tables } from '../../database/schema';
import type { ServiceContext } from '../context';
import { NotFoundError } from '../errors';
import { listPatternStops } from './stops';

export const DEFAULT_PATTERN_COLUMNS = {
  outbound: 'outboundPatternId',
  return: 'returnPatternId',
} as const;

function selectLines(db: Database): SelectQueryBuilder<Tables, 'lines', Line> {
  return db
    .selectFrom('lines')
    .select([
      'id',
      'code',
      'name',
      'destination',
      'itinerarySummary',
      'status',
      'statusNote',
      'districts',
      'searchTerms',
      'version',
    ])
    .where('archivedAt', 'is', null);
}

export async function listLines({ db }: ServiceContext): Promise<Line[]> {
  const lines = await selectLines(db).execute();
  return lines.sort((left, right) => compareLineCodes(left.code, right.code));
}

export function listLinesByIds(
  { db }: ServiceContext,
  lineIds: readonly string[]
): Promise<Line[]> {
  return selectLines(db).where('id', '=', matchAny(lineIds)).execute();
}

export function getLine({ db }: ServiceContext, lineId: string): Promise<Line> {
  return selectLines(db)
    .where('id', '=', lineId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError(`No line has the id ${lineId}.`)
    );
}

/** Ignores letter case, but prefers an exact match. */
export function getLineByCode(
  { db }: ServiceContext,
  code: string
): Promise<Line> {
  return selectLines(db)
    .where(sql<boolean>`lower(code) = lower(${code})`)
    .orderBy(sql`code = ${code}`, 'desc')
    .executeTakeFirstOrThrow(
      () => new NotFoundError(`No line has the code "${code}".`)
    );
}

export async function listLineStops(
  context: ServiceContext,
  line: Line,
  direction: Direction
): Promise<Stop[]> {
  const { patternId } = await context.db
    .selectFrom('lines')
    .select(`${DEFAULT_PATTERN_COLUMNS[direction]} as patternId`)
    .where('id', '=', line.id)
    .executeTakeFirstOrThrow();
  return patternId === null ? [] : listPatternStops(context, patternId);
}

export async function getLineDetail(
  context: ServiceContext,
  code: string
): Promise<LineDetail> {
  const line = await getLineByCode(context, code);
  return {
    ...line,
    stops: {
      outbound: await listLineStops(context, line, 'outbound'),
      return: await listLineStops(context, line, 'return'),
    },
  };
}
