// Creates, migrates and seeds the development database. A marker table tells it
// from a database that holds someone's real data.

import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { systemClock } from '../../packages/server/src/adapters/systemClock';
import {
  SettingsError,
  type BaseSettings,
} from '../../packages/server/src/config/settings';
import {
  createDatabase,
  createPool,
  getClientConfig,
} from '../../packages/server/src/database/connection';
import { migrateDatabase } from '../../packages/server/src/database/migrate';
import type { Database } from '../../packages/server/src/database/schema';
import {
  runInTransaction,
  type ServiceContext,
} from '../../packages/server/src/services/context';
import { createStaffKey } from '../../packages/server/src/services/staff/staffKeys';
import { DISPATCHER_KEY_NAME } from '../dispatcher/dueEdits';
import { seedSample } from '../sample/seedSample';
import { runMaintenanceStatement } from './databases';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const MARKER_SCHEMA = 'vaivem_dev_tooling';
/** Its one row commits with the sample, so no row means no sample. */
const MARKER_TABLE = sql.id(MARKER_SCHEMA, 'secrets');

/** Random per database and stored in it, so that sessions survive a restart. */
interface DevSecrets {
  sessionSecret: string;
  dispatcherKey: string;
  workbenchKey: string;
}

async function createDatabaseIfMissing(
  pool: pg.Pool,
  databaseName: string
): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    await runMaintenanceStatement(
      `create database ${pg.escapeIdentifier(databaseName)}`
    );
  }
}

/** Precedes the migrations, so that an interrupted first start can resume. */
async function markDatabase(db: Database, databaseName: string): Promise<void> {
  const { rows } = await sql<{ schemaName: string }>`
    select distinct schemaname as schema_name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(db);
  if (rows.some(row => row.schemaName === MARKER_SCHEMA)) return;
  if (rows.length > 0) {
    throw new SettingsError(
      `The database "${databaseName}" has tables that npm run dev did not create, so it was left unchanged. Set DATABASE_URL to a new or empty database.`
    );
  }
  await sql`
    create schema ${sql.id(MARKER_SCHEMA)}
    create table ${MARKER_TABLE} (secrets jsonb not null)
  `.execute(db);
}

function seedOnce(context: ServiceContext): Promise<DevSecrets> {
  return runInTransaction(context, async transaction => {
    const { db } = transaction;
    await sql`lock table ${MARKER_TABLE}`.execute(db);
    const { rows } = await sql<{ secrets: DevSecrets }>`
      select secrets from ${MARKER_TABLE}
    `.execute(db);
    if (rows[0]) return rows[0].secrets;

    await seedSample(transaction);
    const secrets = {
      sessionSecret: randomBytes(32).toString('hex'),
      dispatcherKey: await createStaffKey(transaction, DISPATCHER_KEY_NAME),
      workbenchKey: await createStaffKey(transaction, 'dev-workbench'),
    };
    await sql`
      insert into ${MARKER_TABLE} values (${JSON.stringify(secrets)})
    `.execute(db);
    return secrets;
  });
}

export async function prepareDevDatabase(
  { databaseUrl, operator }: BaseSettings,
  previewOrigin: string
): Promise<DevSecrets> {
  const databaseName = getClientConfig(databaseUrl).database;
  if (!databaseName) {
    throw new SettingsError(
      'DATABASE_URL must name a database, as in postgres://localhost:5432/vaivem_dev.'
    );
  }

  const pool = createPool(databaseUrl);
  const db = createDatabase(pool);
  try {
    await createDatabaseIfMissing(pool, databaseName);
    await markDatabase(db, databaseName);
    await migrateDatabase(pool);
    return await seedOnce({
      db,
      operator,
      clock: systemClock,
      plainHttpSlipOrigins: [previewOrigin],
    });
  } finally {
    await pool.end();
  }
}
