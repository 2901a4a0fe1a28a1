// Records who made each staff write.

import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';

export interface AuditedAction {
  /** `key:<name>` for a route, `ops:<OS user>` for the command line. */
  actor: string;
  action: string;
  /** Outlives account deletion, so it must hold no passenger's data. */
  details: Record<string, unknown>;
}

/** Commits `work` and its audit entry together, or neither. */
export function runAudited<Context extends ServiceContext, Result>(
  context: Context,
  { actor, action, details }: AuditedAction,
  work: (context: Context) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    const result = await work(transaction);
    await transaction.db
      .insertInto('auditEntries')
      .values({
        actor,
        action,
        details: JSON.stringify(details),
        createdAt: getTimestamp(context.clock),
      })
      .execute();
    return result;
  });
}
