// Brings the application's tables and the job queue's up to date.

import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type pg from 'pg';
import { migrations } from '../../migrations';
import { createDatabase } from './connection';

export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const db = createDatabase(pool);
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });

  // Both migrators race on creating their own tables when instances start
  // together, so a transaction holds one lock around them.
  await db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(
      transaction
    );
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
