// Stores the differences between versions of line timetables, in bulk, and
// brings their trips up to date. The caller holds the timetable lock.

import { sql } from 'kysely';
import { insertMissingRows, upsertRows } from '../bulkWrites';
import { publishChange } from '../changes';
import { getTimestamp, type ServiceContext } from '../context';
import { listPatterns } from './lineTimetable';
import { hasChanges, type RowDiff, type TimetableDiff } from './timetableDiff';
import { generateTrips, type TripCounts } from './tripGeneration';

function listRowsToWrite<Row>(
  { added, updated, removed }: RowDiff<Row>,
  archivedAt: string
): (Row & { archivedAt: string | null })[] {
  return [
    ...[...added, ...updated].map(row => ({ ...row, archivedAt: null })),
    ...removed.map(row => ({ ...row, archivedAt })),
  ];
}

async function writeRows(
  { db, clock }: ServiceContext,
  diffs: TimetableDiff[]
): Promise<void> {
  const now = getTimestamp(clock);
  const directions = diffs.flatMap(({ next }) => [next.outbound, next.return]);
  const calendars = directions
    .flatMap(direction => direction.schedules)
    .map(schedule => schedule.calendar);
  const lines = diffs.flatMap(({ line, previous, next }) => {
    if (!line) return [];
    const archivedAt = next.isArchived ? now : null;
    return { ...line, version: previous.version + 1, archivedAt };
  });
  const stops = diffs.flatMap(diff => listRowsToWrite(diff.stops, now));
  const schedules = diffs.flatMap(diff => listRowsToWrite(diff.schedules, now));

  await insertMissingRows(db, 'stopPatterns', directions.flatMap(listPatterns));
  await insertMissingRows(db, 'calendars', [...new Set(calendars)]);
  await upsertRows(db, 'lines', lines);
  await upsertRows(db, 'stops', stops);
  await upsertRows(db, 'schedules', schedules);
}

function listRenamedReturnStops({
  previous,
  stops,
}: TimetableDiff): { id: string; lineId: string }[] {
  return stops.updated.filter(stop =>
    previous.return.stops.some(
      ({ id, name }) => id === stop.id && name !== stop.name
    )
  );
}

/** A trip's destination is read from its line or its last stop. */
async function incrementRenamedTripVersions(
  { db }: ServiceContext,
  diffs: TimetableDiff[]
): Promise<void> {
  const lineIds = diffs
    .filter(({ previous, next }) => previous.destination !== next.destination)
    .map(({ next }) => next.id);
  await sql`
    update trips set version = version + 1
    where line_id = any(${lineIds}) and direction = 'outbound'
  `.execute(db);

  const stops = diffs.flatMap(listRenamedReturnStops);
  await sql`
    update trips set version = version + 1
    from stop_patterns
    where line_id = any(${stops.map(stop => stop.lineId)})
      and direction = 'return'
      and stop_patterns.id = stop_pattern_id
      and last_stop_id = any(${stops.map(stop => stop.id)})
  `.execute(db);
}

export async function saveTimetables(
  context: ServiceContext,
  diffs: TimetableDiff[]
): Promise<TripCounts> {
  const changedDiffs = diffs.filter(hasChanges);
  if (changedDiffs.length > 0) {
    await writeRows(context, changedDiffs);
    await incrementRenamedTripVersions(context, changedDiffs);
    await publishChange(context.db, { kind: 'timetable' });
  }
  const lineIds = diffs.map(({ next }) => next.id);
  return generateTrips(context, {
    lineIds,
    keepsEditedTrips: changedDiffs.length === 0,
  });
}
