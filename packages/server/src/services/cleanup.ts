// Deletes rows whose retention period has ended.

import { DAY_MS } from '@vaivem/shared';
import { sql } from 'kysely';
import { getTimestamp, type ServiceContext } from './context';

const AUDIT_RETENTION_MS = 365 * DAY_MS;

export async function deleteExpiredRows({
  db,
  clock,
}: ServiceContext): Promise<void> {
  const now = getTimestamp(clock);
  await db.deleteFrom('emailCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('rateLimits')
    .where('expire', '<', Date.parse(now))
    .execute();
  await db
    .deleteFrom('auditEntries')
    .where('createdAt', '<', getTimestamp(clock, -AUDIT_RETENTION_MS))
    .execute();
  // The queue itself keeps a job forever after its last attempt has failed.
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and locked_at is null
    ))
  `.execute(db);
}
