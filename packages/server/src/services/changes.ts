// Tells every instance what a transaction changed. PostgreSQL delivers the
// notification on commit and drops it on rollback.

import type { AccountResource } from '@vaivem/shared';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

export const CHANGE_CHANNEL = 'vaivem_changes';

// NOTIFY accepts payloads under 8,000 bytes; an id takes 39.
const MAX_IDS_PER_NOTIFICATION = 150;

export type ChangedEntity =
  'trip' | 'line' | 'announcement' | 'incident' | 'incidentReply' | 'invoice';

export type Change =
  | { kind: ChangedEntity; ids: string[] }
  | { kind: 'sessionEnded'; ids: string[] }
  | { kind: 'account'; userId: string; resource: AccountResource }
  /** Lines, stops or trips changed in bulk; clients refetch. */
  | { kind: 'timetable' };

function splitChange(change: Change): Change[] {
  if (!('ids' in change)) return [change];
  const parts: Change[] = [];
  for (
    let start = 0;
    start < change.ids.length;
    start += MAX_IDS_PER_NOTIFICATION
  ) {
    parts.push({
      ...change,
      ids: change.ids.slice(start, start + MAX_IDS_PER_NOTIFICATION),
    });
  }
  return parts;
}

export async function publishChange(
  db: Database,
  change: Change
): Promise<void> {
  const payloads = splitChange(change).map(part => JSON.stringify(part));
  if (payloads.length === 0) return;
  await sql`
    select pg_notify(${CHANGE_CHANNEL}, payload)
    from unnest(${payloads}::text[]) as payload
  `.execute(db);
}
