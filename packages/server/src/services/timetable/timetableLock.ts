// Serializes imports, line edits and trip generation across all instances.

import { sql } from 'kysely';
import { runInTransaction, type ServiceContext } from '../context';

/** Runs `work` in a transaction that holds the lock until it ends. */
export function runWithTimetableLock<Result>(
  context: ServiceContext,
  work: (transaction: ServiceContext) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await sql`
      select pg_advisory_xact_lock(hashtext('vaivem.timetable'))
    `.execute(transaction.db);
    return work(transaction);
  });
}
