// A real server for tests, with its own database, SMTP catcher and free port.

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import supertest from 'supertest';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { createLogger } from '../src/adapters/logger';
import { createSmtpMailer } from '../src/adapters/smtpMailer';
import { readServerSettings } from '../src/config/settings';
import type { Database } from '../src/database/schema';
import { findOrCreateUserId, updateUser } from '../src/services/account/users';
import { createSession } from '../src/services/auth/sessions';
import { publishChange } from '../src/services/changes';
import type { ServerDependencies } from '../src/services/context';
import { createStaffKey } from '../src/services/staff/staffKeys';
import { startServer } from '../src/startServer';
import { TestClock } from './testClock';

const DEADLOCK_SQLSTATE = '40P01';

interface TestServerOptions {
  /** Overrides settings. With DATABASE_URL, the server joins that database. */
  environment?: Record<string, string>;
  dependencies?: Partial<ServerDependencies>;
  clock?: TestClock;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestPassenger = Awaited<ReturnType<TestServer['createPassenger']>>;

export function createUniqueEmail() {
  return `passenger-${randomUUID()}@example.com`;
}

async function truncateTables(db: Database) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(staff_keys|kysely_)'
  `.execute(db);
  const tableNames = rows.map(({ tablename }) => sql.table(tablename));
  try {
    await sql`truncate ${sql.join(tableNames)}`.execute(db);
  } catch (error) {
    // A job or a late request can lock the same tables in another order.
    if (error.code !== DEADLOCK_SQLSTATE) throw error;
    await truncateTables(db);
  }
}

export async function startTestServer({
  environment = {},
  dependencies,
  clock = new TestClock(),
}: TestServerOptions = {}) {
  const database = environment.DATABASE_URL
    ? null
    : await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher();
  const settings = readServerSettings({
    DATABASE_URL: database?.url,
    SESSION_SECRET: 'session-secret-that-only-tests-use',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Vaivém <no-reply@example.com>',
    PUBLIC_URL: 'https://api.example.com',
    PORT: '0',
    ...environment,
  });
  const logLines: string[] = [];
  const server = await startServer({
    settings,
    clock,
    logger: createLogger('debug', { write: line => logLines.push(line) }),
    mailer: createSmtpMailer(settings),
    googleVerifier: null,
    pushSender: null,
    plainHttpSlipOrigins: [],
    ...dependencies,
  });
  const { context } = server.instance;
  const staffKey = await createStaffKey(context, `test-${randomUUID()}`);

  function createClient(token: string) {
    return supertest.agent(server.url).auth(token, { type: 'bearer' });
  }

  function listMails(recipient: string) {
    return mailCatcher.mails.filter(mail => mail.recipient === recipient);
  }

  return {
    url: server.url,
    databaseUrl: settings.databaseUrl,
    instance: server.instance,
    context,
    clock,
    logLines,
    staffKey,
    anonymous: supertest.agent(server.url),
    staff: createClient(staffKey),
    createClient,
    listMails,

    getLatestCode(recipient: string) {
      return listMails(recipient).at(-1)!.subject!.match(/\d{6}/)![0];
    },

    /** A passenger with a complete profile. A known `email` adds a session. */
    async createPassenger({
      email = createUniqueEmail(),
      name = 'Marina Alves',
      phone = '+5511900000142',
      deviceName = 'Test phone',
    } = {}) {
      const id = await findOrCreateUserId(context, email, 'en');
      await updateUser(context, id, { name, phone });
      const token = await createSession(context, {
        userId: id,
        method: 'email',
        deviceName,
      });
      return { id, email, token, api: createClient(token) };
    },

    /** Empties every table but the staff keys and the migration history. */
    async deleteAllData() {
      await truncateTables(context.db);
      await publishChange(context.db, { kind: 'timetable' });
      await server.instance.changeFeed.flush();
    },

    async stop() {
      await server.stop();
      await mailCatcher.stop();
      await database?.drop();
    },
  };
}
