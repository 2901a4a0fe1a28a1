// Reads an incident's replies, and merges them with its state changes.

import type {
  Incident,
  IncidentDetail,
  IncidentReply,
  IncidentTimelineEntry,
  IncidentTrip,
} from '@vaivem/shared';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema';

/** Oldest first. */
export function selectReplies(
  db: Database
): SelectQueryBuilder<Tables, 'incidentReplies', IncidentReply> {
  return db
    .selectFrom('incidentReplies')
    .select(['id', 'incidentId', 'authorRole', 'body', 'createdAt'])
    .orderBy('incidentVersion');
}

// Entries committed after `incident` was read are left out, so the timeline
// always matches the incident's state and version.
async function readTimeline(
  db: Database,
  incident: Incident
): Promise<IncidentTimelineEntry[]> {
  const stateChanges = await db
    .selectFrom('incidentStateChanges')
    .select(['state', 'authorRole', 'createdAt', 'incidentVersion'])
    .where('incidentId', '=', incident.id)
    .execute();
  const replies = await selectReplies(db)
    .select('incidentVersion')
    .where('incidentId', '=', incident.id)
    .execute();
  return [
    ...stateChanges.map(row => ({ kind: 'state_change' as const, ...row })),
    ...replies.map(row => ({ kind: 'reply' as const, ...row })),
  ]
    .filter(row => row.incidentVersion <= incident.version)
    .sort((left, right) => left.incidentVersion - right.incidentVersion)
    .map(({ incidentVersion, ...entry }) => entry);
}

async function findIncidentTrip(
  db: Database,
  { tripId }: Incident
): Promise<IncidentTrip | null> {
  if (tripId === null) return null;
  const trip = await db
    .selectFrom('trips')
    .select(['id', 'lineId', 'direction', 'scheduledDeparture'])
    .where('id', '=', tripId)
    .executeTakeFirst();
  return trip ?? null;
}

export async function loadIncidentDetail<Row extends Incident>(
  db: Database,
  incident: Row
): Promise<Row & IncidentDetail> {
  return {
    ...incident,
    trip: await findIncidentTrip(db, incident),
    timeline: await readTimeline(db, incident),
  };
}
