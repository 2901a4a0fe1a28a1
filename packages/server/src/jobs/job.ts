// The declaration of a background job.

import type { ServerContext } from '../services/context';

export interface Job {
  name: string;
  /** A cron expression in UTC. Each occurrence is enqueued on one instance. */
  schedule?: string;
  /** A rejection is retried, so `run` must be safe to repeat. */
  run(context: ServerContext, payload: unknown): Promise<void>;
}
