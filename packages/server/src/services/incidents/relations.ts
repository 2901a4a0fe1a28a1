// Completes incident rows with their trips and timelines, in three queries
// however many rows there are.

import type {
  Incident,
  IncidentReply,
  IncidentTimelineEntry,
  IncidentTrip,
} from '@vaivem/shared';
import type { SelectQueryBuilder } from 'kysely';
import { matchAny } from '../../database/expressions';
import type { Database, Tables } from '../../database/schema';
import { groupBy } from '../collections';

type Relations = Pick<Incident, 'trip' | 'timeline'>;
export type IncidentRow = Omit<Incident, keyof Relations>;

interface TimelineRow {
  incidentId: string;
  incidentVersion: number;
  entry: IncidentTimelineEntry;
}

/** Oldest first. */
export function selectReplies(
  db: Database
): SelectQueryBuilder<Tables, 'incidentReplies', IncidentReply> {
  return db
    .selectFrom('incidentReplies')
    .select(['id', 'incidentId', 'authorRole', 'body', 'createdAt'])
    .orderBy('incidentVersion');
}

async function readTimelineRows(
  db: Database,
  incidentIds: string[]
): Promise<TimelineRow[]> {
  const stateChanges = await db
    .selectFrom('incidentStateChanges')
    .selectAll()
    .where('incidentId', '=', matchAny(incidentIds))
    .execute();
  const replies = await selectReplies(db)
    .select('incidentVersion')
    .where('incidentId', '=', matchAny(incidentIds))
    .execute();
  return [
    ...stateChanges.map(({ incidentId, incidentVersion, ...change }) => ({
      incidentId,
      incidentVersion,
      entry: { kind: 'state_change' as const, ...change },
    })),
    ...replies.map(({ incidentVersion, ...reply }) => ({
      incidentId: reply.incidentId,
      incidentVersion,
      entry: { kind: 'reply' as const, ...reply },
    })),
  ].sort((left, right) => left.incidentVersion - right.incidentVersion);
}

function readTrips(db: Database, tripIds: string[]): Promise<IncidentTrip[]> {
  return db
    .selectFrom('trips')
    .select(['id', 'lineId', 'direction', 'scheduledDeparture'])
    .where('id', '=', matchAny(tripIds))
    .execute();
}

// Entries committed after `row` was read are left out, so the timeline always
// matches the row's state and version.
function buildTimeline(
  row: IncidentRow,
  timelineRows: TimelineRow[]
): IncidentTimelineEntry[] {
  return timelineRows
    .filter(({ incidentVersion }) => incidentVersion <= row.version)
    .map(({ entry }) => entry);
}

export async function attachRelations<Row extends IncidentRow>(
  db: Database,
  rows: Row[]
): Promise<(Row & Relations)[]> {
  if (rows.length === 0) return [];
  const timelineRows = await readTimelineRows(
    db,
    rows.map(row => row.id)
  );
  const trips = await readTrips(
    db,
    rows.flatMap(row => row.tripId ?? [])
  );
  const timelineRowsById = groupBy(timelineRows, row => row.incidentId);
  return rows.map(row => ({
    ...row,
    trip: trips.find(trip => trip.id === row.tripId) ?? null,
    timeline: buildTimeline(row, timelineRowsById.get(row.id) ?? []),
  }));
}
