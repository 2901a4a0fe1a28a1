// Opens connections to PostgreSQL.

import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import type { Database, Tables } from './schema';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (
    text: string
  ) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString()
  );
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  return {
    ...config,
    // pg falls back to $USER, which containers often lack; psql asks the OS.
    user: config.user || userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  };
}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    ...getClientConfig(databaseUrl),
    application_name: 'vaivem',
    max: POOL_SIZE,
  });
  // An unhandled 'error' event ends the process. The pool discards the broken
  // client, and a query in progress rejects on its own.
  const ignoreConnectionError = (): void => {};
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
