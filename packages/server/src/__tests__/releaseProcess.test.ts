import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../test/fixtures';
import { openAuthenticatedSocket } from '../../test/testSocket';
import { createTestLine } from '../../test/timetableFixtures';

function spawnEntryPoint(args, environment) {
  const [name, ...commandArgs] = args;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `packages/server/src/${name}.ts`, ...commandArgs],
    { env: environment }
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function startReleaseServer({ context: { settings } }) {
  const { child, exitCode } = spawnEntryPoint(['server'], {
    DATABASE_URL: settings.databaseUrl,
    SESSION_SECRET: settings.sessionSecret,
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: settings.mailFrom,
    PUBLIC_URL: settings.publicUrl,
    PORT: '0',
  });
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return { child, exitCode, url: JSON.parse(firstLogLine).url };
}

/** Runs `work` while writes to `tableNames` block in the middle of their transaction. */
async function runWithLockedTables({ context: { db } }, tableNames, work) {
  async function waitForBlockedWrites(expectedTableCount) {
    const query = sql`select distinct relation from pg_locks where not granted and relation = any(${tableNames}::regclass[])`;
    await expect
      .poll(async () => (await query.execute(db)).rows.length, {
        timeout: 25_000,
      })
      .toBe(expectedTableCount);
  }

  await db.transaction().execute(async transaction => {
    await sql`lock table ${sql.join(tableNames.map(name => sql.table(name)))} in share mode`.execute(
      transaction
    );
    await work(() => waitForBlockedWrites(tableNames.length));
  });
}

test('a bad setting stops the start and is named', async () => {
  const { child, exitCode } = spawnEntryPoint(['server'], { PORT: 'eighty' });

  expect(await text(child.stderr)).toMatch(
    /^Invalid settings: DATABASE_URL is required;.*PORT must be an integer.*\n$/
  );
  expect(await exitCode).toBe(1);
});

test('ops ends quietly when the reader closes its output', async () => {
  const { child, exitCode } = spawnEntryPoint(['ops', '--help'], {});
  child.stdout.destroy();
  expect([await text(child.stderr), await exitCode]).toEqual(['', 0]);
});

test('SIGTERM lets a request in progress finish', async ({
  server,
  passenger,
}) => {
  const { child, exitCode, url } = await startReleaseServer(server);
  const client = await openAuthenticatedSocket(url, passenger.token);
  let status;

  await runWithLockedTables(server, ['users'], async waitForBlockedWrites => {
    status = supertest(url)
      .put('/me')
      .auth(passenger.token, { type: 'bearer' })
      .send({ name: 'Ana' })
      .then(response => response.status);
    await waitForBlockedWrites();
    child.kill('SIGTERM');
    await client.closeCode;
  });

  expect([await status, await client.closeCode, await exitCode]).toEqual([
    200, 1012, 0,
  ]);
});

test('SIGKILL keeps each acknowledged write once and no part of the others', async ({
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  const { child, exitCode, url } = await startReleaseServer(server);
  const sendWrites = id => [
    supertest(url)
      .post('/incidents')
      .auth(passenger.token, { type: 'bearer' })
      .send({
        id,
        type: 'delay',
        severity: 'low',
        description: 'The bus was late.',
        lineIds: [line.id],
      })
      .expect(201),
    supertest(url)
      .post('/staff/announcements')
      .auth(server.staffKey, { type: 'bearer' })
      .send({
        id,
        category: 'general',
        title: 'Notice',
        body: 'Text',
        lineIds: [],
      })
      .expect(201),
  ];
  const acknowledgedId = randomUUID();
  await Promise.all(sendWrites(acknowledgedId));

  await runWithLockedTables(
    server,
    ['incident_state_changes', 'audit_entries'],
    async waitForBlockedWrites => {
      const interruptedWrites = Promise.allSettled(sendWrites(randomUUID()));
      await waitForBlockedWrites();
      child.kill('SIGKILL');
      await Promise.all([exitCode, interruptedWrites]);
    }
  );

  for (const path of ['/incidents', '/announcements']) {
    const { body } = await passenger.api.get(path);
    expect(body.items.map(({ id }) => id)).toEqual([acknowledgedId]);
  }
});

test('an import that is killed before its commit changes nothing', async ({
  server,
}) => {
  const { body: initialLines } = await server.staff.get('/staff/lines');

  await runWithLockedTables(
    server,
    ['audit_entries'],
    async waitForBlockedWrites => {
      const { child, exitCode } = spawnEntryPoint(
        ['ops', 'import', 'timetable', 'templates/timetable.csv'],
        { DATABASE_URL: server.databaseUrl }
      );
      await waitForBlockedWrites();
      child.kill('SIGKILL');
      await exitCode;
    }
  );

  const storedLines = await server.context.db
    .selectFrom('lines')
    .select('id')
    .execute();
  expect(storedLines).toHaveLength(initialLines.items.length);
});
