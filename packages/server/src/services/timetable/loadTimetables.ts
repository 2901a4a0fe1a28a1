// Reads `LineTimetable`s, with a fixed number of queries for any number of lines.

import type { Direction } from '@vaivem/shared';
import { sql } from 'kysely';
import { matchAny } from '../../database/expressions';
import type { Database } from '../../database/schema';
import { groupBy, matchRecords, type KeySelector } from '../collections';
import type { ServiceContext } from '../context';
import { NotFoundError } from '../errors';
import { DEFAULT_PATTERN_COLUMNS } from '../lines/lines';
import { listPatternsByIds } from '../lines/stops';
import type {
  Calendar,
  DirectionTimetable,
  LineTimetable,
} from './lineTimetable';

const LINE_KEY_SELECTORS: KeySelector<{ code: string }>[] = [
  line => line.code,
  line => line.code.toLowerCase(),
];

/** For ids that a foreign key guarantees to be among `rows`. */
function createLookup<Row extends { id: string }>(
  rows: Row[]
): (id: string) => Row {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return id => {
    const row = rowsById.get(id);
    if (!row) throw new Error(`The row with id ${id} was not loaded.`);
    return row;
  };
}

function loadCalendars(db: Database, ids: string[]): Promise<Calendar[]> {
  return db
    .selectFrom('calendars')
    .select([
      'id',
      'weekdays',
      'startDate',
      'endDate',
      // The driver would parse `date[]` into Date objects in the local zone.
      sql<string[]>`to_json(added_dates)`.as('addedDates'),
      sql<string[]>`to_json(removed_dates)`.as('removedDates'),
    ])
    .where('id', '=', matchAny([...new Set(ids)]))
    .execute();
}

export async function loadTimetables(
  { db }: ServiceContext,
  lineIds: readonly string[]
): Promise<LineTimetable[]> {
  const lines = await db
    .selectFrom('lines')
    .selectAll()
    .where('id', '=', matchAny(lineIds))
    .execute();
  const stops = await db
    .selectFrom('stops')
    .selectAll()
    .where('lineId', '=', matchAny(lineIds))
    .execute();
  const schedules = await db
    .selectFrom('schedules')
    .selectAll()
    .where('lineId', '=', matchAny(lineIds))
    .where('archivedAt', 'is', null)
    .orderBy('departureSeconds')
    .orderBy('id')
    .execute();

  const patternIds = [
    ...lines.flatMap(line => [line.outboundPatternId, line.returnPatternId]),
    ...schedules.map(schedule => schedule.stopPatternId),
  ].filter(id => id !== null);
  const calendarIds = schedules.map(schedule => schedule.calendarId);
  const getPattern = createLookup(await listPatternsByIds(db, patternIds));
  const getCalendar = createLookup(await loadCalendars(db, calendarIds));
  const stopsByLineId = groupBy(stops, stop => stop.lineId);
  const schedulesByLineId = groupBy(schedules, schedule => schedule.lineId);

  function buildDirection(
    line: (typeof lines)[number],
    direction: Direction
  ): DirectionTimetable {
    const patternId = line[DEFAULT_PATTERN_COLUMNS[direction]];
    return {
      stops: (stopsByLineId.get(line.id) ?? [])
        .filter(stop => stop.direction === direction)
        .map(({ lineId, direction, archivedAt, ...stop }) => stop),
      defaultPattern: patternId === null ? null : getPattern(patternId),
      schedules: (schedulesByLineId.get(line.id) ?? [])
        .filter(schedule => schedule.direction === direction)
        .map(schedule => ({
          id: schedule.id,
          departureSeconds: schedule.departureSeconds,
          calendar: getCalendar(schedule.calendarId),
          pattern: getPattern(schedule.stopPatternId),
        })),
    };
  }

  return lines.map(line => ({
    id: line.id,
    code: line.code,
    name: line.name,
    destination: line.destination,
    itinerarySummary: line.itinerarySummary,
    version: line.version,
    isArchived: line.archivedAt !== null,
    outbound: buildDirection(line, 'outbound'),
    return: buildDirection(line, 'return'),
  }));
}

/** Includes archived lines. Ignores letter case, but prefers an exact match. */
export async function loadTimetablesByCode(
  context: ServiceContext,
  codes: readonly string[]
): Promise<Map<string, LineTimetable>> {
  const lines = await context.db
    .selectFrom('lines')
    .select('id')
    .where(
      sql<boolean>`lower(code) in (select lower(unnest(${codes}::text[])))`
    )
    .execute();
  const lineIds = lines.map(line => line.id);
  const matches = matchRecords(
    codes.map(code => ({ code })),
    await loadTimetables(context, lineIds),
    LINE_KEY_SELECTORS
  );
  return new Map([...matches].map(([{ code }, line]) => [code, line]));
}

export async function loadTimetable(
  context: ServiceContext,
  code: string
): Promise<LineTimetable> {
  const timetables = await loadTimetablesByCode(context, [code]);
  const timetable = timetables.get(code);
  if (!timetable || timetable.isArchived) {
    throw new NotFoundError(`No line has the code "${code}".`);
  }
  return timetable;
}
