// Rate limits stored in PostgreSQL, so that they hold across instances.

import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './errors';
import { computeHmac } from './hmac';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Uses its own pooled connection: call it outside a transaction. */
export class RateLimiter {
  constructor(
    private readonly pool: pg.Pool,
    private readonly secret: string
  ) {}

  /** Throws `RateLimitError` when `subject` has exceeded `limit`. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.createStore(limit).consume(this.getKey(limit, subject));
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new RateLimitError(error.msBeforeNext)
        : error;
    }
  }

  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.createStore(limit).reward(this.getKey(limit, subject));
  }

  private getKey(limit: RateLimit, subject: string): string {
    return computeHmac(this.secret, [limit.name, subject]);
  }

  private createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }
}
