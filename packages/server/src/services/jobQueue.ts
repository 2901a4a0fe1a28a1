// Enqueues background jobs in the caller's transaction.

import { sql } from 'kysely';
import type { Database } from '../database/schema';

export interface JobRequest {
  /** The name under which `jobs/` defines the job. */
  name: string;
  /** Ids only: the queue must hold no personal data. */
  payload: object;
  /** A pending job with the same key is replaced. */
  key?: string;
  /** Retries back off exponentially; the default of 25 spans about 3 days. */
  maxAttempts?: number;
  /** Lower numbers run first; the default is 0. */
  priority?: number;
}

export async function enqueueJobs(
  db: Database,
  jobs: readonly JobRequest[]
): Promise<void> {
  const specs = jobs.map(job => ({
    identifier: job.name,
    payload: job.payload,
    job_key: job.key,
    max_attempts: job.maxAttempts,
    priority: job.priority,
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(
        null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))
  `.execute(db);
}

/** The key of a job that concerns one passenger, which deletion removes. */
export function getUserJobKey(userId: string, jobName: string): string {
  return `user:${userId}:${jobName}`;
}

export async function removeUserJobs(
  db: Database,
  userId: string
): Promise<void> {
  await sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where starts_with(key, ${getUserJobKey(userId, '')})
  `.execute(db);
}

/** The queue itself would keep a killed instance's jobs locked for 4 hours. */
export async function releaseAbandonedJobs(db: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '10 minutes'
    ))
  `.execute(db);
}
