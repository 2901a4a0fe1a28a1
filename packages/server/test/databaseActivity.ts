// Reads what a test server's database is busy with.

import { sql } from 'kysely';
import type { TestServer } from './testServer';

/** Counts the jobs that are running or have yet to make their first attempt. */
export async function countActiveJobs({ context }: TestServer) {
  const { rows } = await sql`
    select from graphile_worker.jobs where attempts = 0 or locked_at is not null
  `.execute(context.db);
  return rows.length;
}

export async function countBlockedQueries({ context }: TestServer) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(context.db);
  return rows.length;
}
