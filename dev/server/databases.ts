// Creates and drops databases on the PostgreSQL server used for development.

import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getClientConfig } from '../../packages/server/src/database/connection';
import { readDevEnvironment } from './environment';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readDevEnvironment().DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the server's `postgres` maintenance database. */
export async function runMaintenanceStatement(
  statement: string
): Promise<void> {
  const client = new pg.Client(getClientConfig(getDatabaseUrl('postgres')));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `vaivem_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      runMaintenanceStatement(`drop database if exists ${name} with (force)`),
  };
}
