// Compares two versions of a line's timetable as database rows.

import { isDeepStrictEqual } from 'node:util';
import { buildSearchTerms, directionSchema } from '@vaivem/shared';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/schema';
import { listServedStops, type LineTimetable } from './lineTimetable';

type LineRow = Omit<
  Selectable<Tables['lines']>,
  'status' | 'statusNote' | 'version' | 'archivedAt'
>;
type StopRow = Omit<Selectable<Tables['stops']>, 'archivedAt'>;
type ScheduleRow = Omit<Selectable<Tables['schedules']>, 'archivedAt'>;

export interface RowDiff<Row> {
  added: Row[];
  updated: Row[];
  removed: Row[];
}

export interface TimetableDiff {
  previous: LineTimetable;
  next: LineTimetable;
  /** Null when the line's own row is unchanged. */
  line: LineRow | null;
  stops: RowDiff<StopRow>;
  schedules: RowDiff<ScheduleRow>;
}

function buildLineRow(line: LineTimetable): LineRow {
  const { id, code, name, destination, itinerarySummary } = line;
  const stops = [line.outbound, line.return].flatMap(listServedStops);
  return {
    id,
    code,
    name,
    destination,
    itinerarySummary,
    districts: [...new Set(stops.flatMap(stop => stop.district ?? []))],
    searchTerms: buildSearchTerms([
      code,
      name,
      destination,
      itinerarySummary,
      ...stops.flatMap(stop => [stop.name, stop.street, stop.district]),
    ]),
    outboundPatternId: line.outbound.defaultPattern?.id ?? null,
    returnPatternId: line.return.defaultPattern?.id ?? null,
  };
}

function buildStopRows(line: LineTimetable): StopRow[] {
  return directionSchema.options.flatMap(direction =>
    listServedStops(line[direction]).map(stop => ({
      ...stop,
      lineId: line.id,
      direction,
    }))
  );
}

function buildScheduleRows(line: LineTimetable): ScheduleRow[] {
  return directionSchema.options.flatMap(direction =>
    line[direction].schedules.map(schedule => ({
      id: schedule.id,
      lineId: line.id,
      direction,
      departureSeconds: schedule.departureSeconds,
      calendarId: schedule.calendar.id,
      stopPatternId: schedule.pattern.id,
    }))
  );
}

function diffRows<Row extends { id: string }>(
  previousRows: Row[],
  nextRows: Row[]
): RowDiff<Row> {
  const previousById = new Map(previousRows.map(row => [row.id, row]));
  const nextIds = new Set(nextRows.map(row => row.id));
  return {
    added: nextRows.filter(row => !previousById.has(row.id)),
    updated: nextRows.filter(
      row =>
        previousById.has(row.id) &&
        !isDeepStrictEqual(row, previousById.get(row.id))
    ),
    removed: previousRows.filter(row => !nextIds.has(row.id)),
  };
}

export function diffTimetables(
  previous: LineTimetable,
  next: LineTimetable
): TimetableDiff {
  const lineRow = buildLineRow(next);
  const isLineUnchanged =
    previous.isArchived === next.isArchived &&
    isDeepStrictEqual(buildLineRow(previous), lineRow);
  return {
    previous,
    next,
    line: isLineUnchanged ? null : lineRow,
    stops: diffRows(buildStopRows(previous), buildStopRows(next)),
    schedules: diffRows(buildScheduleRows(previous), buildScheduleRows(next)),
  };
}

function countRows({ added, updated, removed }: RowDiff<unknown>): number {
  return added.length + updated.length + removed.length;
}

export function hasChanges({ line, stops, schedules }: TimetableDiff): boolean {
  return line !== null || countRows(stops) > 0 || countRows(schedules) > 0;
}
