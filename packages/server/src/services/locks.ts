// Advisory locks, which serialize work across all instances. Unlike row locks,
// they also cover rows that do not exist yet.

import { sql } from 'kysely';
import { runInTransaction, type ServiceContext } from './context';

/** `timetable` covers imports, line edits and trip generation. */
export type LockName =
  'announcements' | 'invoices' | 'timetable' | `push_token:${string}`;

/** Runs `work` in a transaction that holds the lock until it ends. */
export function runWithLock<Result>(
  context: ServiceContext,
  lockName: LockName,
  work: (transaction: ServiceContext) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await sql`
      select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))
    `.execute(transaction.db);
    return work(transaction);
  });
}

const lastTaskByLockName = new Map<LockName, Promise<unknown>>();

/**
 * Runs this process's tasks for `lockName` one at a time. A task that waits in
 * PostgreSQL holds a connection, so a burst of them during a long import would
 * exhaust the pool.
 */
export function queueForLock<Result>(
  lockName: LockName,
  task: () => Promise<Result>
): Promise<Result> {
  const previousTask = lastTaskByLockName.get(lockName) ?? Promise.resolve();
  const result = previousTask.then(task, task);
  lastTaskByLockName.set(lockName, result);
  return result;
}
