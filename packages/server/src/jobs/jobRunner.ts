// Runs queued and scheduled jobs. Every instance runs one; the queue gives each
// job to a single runner.

import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../services/context';
import { jobs } from '.';
import type { Job } from './job';

const CONCURRENT_JOB_COUNT = 4;

async function runJob(
  context: ServerContext,
  job: Job,
  payload: unknown
): Promise<void> {
  try {
    await job.run(context, payload);
  } catch (error) {
    context.logger.error({ error, job: job.name }, 'job failed');
    // The queue stores the message, and the original can name a recipient.
    throw new Error(`Job ${job.name} failed; see the server log.`, {
      cause: error,
    });
  }
}

export async function startJobRunner(
  context: ServerContext,
  pool: pg.Pool
): Promise<Runner> {
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new Logger(
      () => (_level, message) => context.logger.debug(message)
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        (payload: unknown) => runJob(context, job, payload),
      ])
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule } : []
      )
    ),
  });
  runner.promise.catch((error: unknown) =>
    context.logger.error({ error }, 'job runner stopped')
  );
  return runner;
}
