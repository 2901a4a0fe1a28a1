// The dependencies that every service function takes as its first argument.

import type { Logger } from 'pino';
import type { OperatorSettings, ServerSettings } from '../config/settings';
import type { Database } from '../database/schema';
import type { Clock, GoogleVerifier, Mailer, PushSender } from '../ports';
import type { RateLimiter } from './rateLimiter';

/** Available to routes, jobs and the command line. */
export interface ServiceContext {
  db: Database;
  clock: Clock;
  operator: OperatorSettings;
  /** Origins whose slips are accepted without HTTPS. Empty in a release. */
  plainHttpSlipOrigins: readonly string[];
}

/** What an entry point passes to `startServer`. */
export interface ServerDependencies extends Pick<
  ServiceContext,
  'clock' | 'plainHttpSlipOrigins'
> {
  settings: ServerSettings;
  logger: Logger;
  mailer: Mailer;
  googleVerifier: GoogleVerifier | null;
  pushSender: PushSender | null;
}

/** Available to routes and jobs. */
export interface ServerContext extends ServiceContext, ServerDependencies {
  rateLimiter: RateLimiter;
}

/** Runs `work` in a transaction, or in the one that `context` already has. */
export function runInTransaction<Context extends ServiceContext, Result>(
  context: Context,
  work: (context: Context) => Promise<Result>
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute(db => work({ ...context, db }));
}

/** The clock's time plus `offsetMs`, in ISO 8601. */
export function getTimestamp(clock: Clock, offsetMs: number = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}
