import { UNAUTHORIZED_CLOSE_CODE } from '@vaivem/shared';
import { sql } from 'kysely';
import { afterEach, describe, expect, vi } from 'vitest';
import { createPassengerWithRecords } from '../../../test/accountFixtures';
import { test } from '../../../test/fixtures';
import { createUniqueEmail, type TestServer } from '../../../test/testServer';
import { openAuthenticatedSocket } from '../../../test/testSocket';
import { sendDataExport } from '../../services/account/dataExport';
import { deleteExpiredRows } from '../../services/cleanup';

afterEach(() => vi.restoreAllMocks());

/** Searches every row of every table, those of the job queue included. */
async function findTablesContaining({ context }: TestServer, values: string[]) {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `.execute(context.db);
  const patterns = values.map(value => `%${value}%`);

  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.table(name)} as record
      where record::text ilike any(${patterns}) limit 1
    `.execute(context.db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Requests an export while SMTP refuses it, and resolves to the queued job. */
async function queueFailingExport(server: TestServer, { id, api, email }) {
  vi.spyOn(server.context.mailer, 'send').mockRejectedValue(
    new Error(`450 Mailbox ${email} is busy`)
  );
  await api.post('/me/export').expect(204);
  return vi.waitUntil(async () => {
    const { rows } = await sql`
      select id, attempts, max_attempts from graphile_worker.jobs
      where key like ${`%${id}%`} and last_error is not null
        and locked_at is null
    `.execute(server.context.db);
    return rows[0];
  }, 10_000);
}

describe('data export', () => {
  test('the mail holds a JSON copy of every record', async ({ server }) => {
    const passenger = await createPassengerWithRecords(server);
    await passenger.api.post('/me/export').expect(204);

    await expect.poll(() => server.listMails(passenger.email)).toHaveLength(1);
    const [attachment] = server.listMails(passenger.email)[0].attachments;
    expect(JSON.parse(attachment.content.toString())).toMatchObject({
      profile: { email: passenger.email, boardingStop: { name: 'Paraíso' } },
      preferences: { emailDigest: true },
      favoriteLines: [{ lineCode: passenger.line.code }],
      sessions: [{ id: passenger.sessionId }],
      pushTokens: [{ platform: 'android' }],
      incidents: [{ description: passenger.incident.description }],
      announcementReads: [{ announcementId: passenger.announcement.id }],
      invoices: [{ id: passenger.invoice.id }],
    });
  });

  test("the mail follows the passenger's language", async ({
    server,
    passenger,
  }) => {
    await passenger.api.put('/me').send({ language: 'pt-BR' });
    await sendDataExport(server.context, passenger.id);
    expect(server.listMails(passenger.email)[0].subject).toBe(
      'Uma cópia dos seus dados do Vaivém'
    );
  });

  test('a refused mail stays queued for a retry', async ({
    server,
    passenger,
  }) => {
    const job = await queueFailingExport(server, passenger);
    expect(job.attempts).toBeLessThan(job.maxAttempts);
  });

  test.for([
    { attempts: 24, expectedJobCount: 1 },
    { attempts: 25, expectedJobCount: 0 },
  ])(
    'after $attempts of 25 attempts, cleanup leaves $expectedJobCount jobs',
    async ({ attempts, expectedJobCount }, { server, passenger }) => {
      const { db } = server.context;
      const { id } = await queueFailingExport(server, passenger);
      await sql`
        select graphile_worker.reschedule_jobs(
          ${[id]}, run_at => '2999-01-01', attempts => ${attempts})
      `.execute(db);

      await deleteExpiredRows(server.context);

      const { rows } = await sql`
        select from graphile_worker.jobs where id = ${id}
      `.execute(db);
      expect(rows).toHaveLength(expectedJobCount);
    }
  );

  test('the fourth request in an hour is refused', async ({ passenger }) => {
    for (const expectedStatus of [204, 204, 204, 429]) {
      await passenger.api.post('/me/export').expect(expectedStatus);
    }
  });

  test('a deleted account gets no mail', async ({ server, passenger }) => {
    await passenger.api.delete('/me').expect(204);
    await sendDataExport(server.context, passenger.id);
    expect(server.listMails(passenger.email)).toEqual([]);
  });
});

describe('deletion', () => {
  test('no table, job or log line keeps a trace of the passenger', async ({
    server,
  }) => {
    const passenger = await createPassengerWithRecords(server);
    const { personalValues } = passenger;
    await queueFailingExport(server, passenger);
    expect(await findTablesContaining(server, personalValues)).toEqual(
      expect.arrayContaining([
        'graphile_worker._private_jobs',
        'public.incident_replies',
        'public.incidents',
        'public.invoices',
        'public.users',
      ])
    );

    await passenger.api.delete('/me').expect(204);

    expect(await findTablesContaining(server, personalValues)).toEqual([]);
    const log = server.logLines.join('');
    expect(personalValues.filter(value => log.includes(value))).toEqual([]);
  });

  test('the operator keeps the anonymous incident and invoice', async ({
    server,
  }) => {
    const { api, line, incident, invoice } =
      await createPassengerWithRecords(server);
    await api.delete('/me').expect(204);

    const incidentResponse = await server.staff.get(
      `/staff/incidents/${incident.id}`
    );
    expect(incidentResponse.body).toMatchObject({
      userId: null,
      description: '',
      type: 'delay',
      severity: 'high',
      lineIds: [line.id],
      state: 'answered',
    });
    const invoiceResponse = await server.staff.get(
      `/staff/invoices/${invoice.reference}`
    );
    expect(invoiceResponse.body).toMatchObject({ email: null, status: 'open' });
  });

  test('writes that race with it neither fail with a 500 nor survive', async ({
    server,
  }) => {
    const { api, line, personalValues } =
      await createPassengerWithRecords(server);
    const description = personalValues.join(' ');
    const responses = await Promise.all([
      api.delete('/me'),
      api.delete('/me'),
      api.post('/me/export'),
      api.put('/me').send({ addressNumber: '1' }),
      api.put('/me/preferences').send({ pushDelay: true }),
      api.post('/incidents').send({
        type: 'delay',
        severity: 'low',
        description,
        lineIds: [line.id],
      }),
    ]);

    expect(responses.filter(response => response.serverError)).toEqual([]);
    await expect
      .poll(() => findTablesContaining(server, personalValues))
      .toEqual([]);
  });

  test('it closes the sockets', async ({ server, passenger }) => {
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await passenger.api.delete('/me').expect(204);
    expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('it voids a pending sign-in code', async ({ server, passenger }) => {
    const { api, email } = passenger;
    await server.anonymous.post('/auth/email').send({ email });
    await api.delete('/me').expect(204);
    await server.anonymous
      .post('/auth/email/verify')
      .send({ email, code: server.getLatestCode(email) })
      .expect(400);
  });

  test('signing up again gives an empty account', async ({ server }) => {
    const passenger = await createPassengerWithRecords(server);
    await passenger.api.delete('/me').expect(204);

    const { api } = await server.createPassenger({ email: passenger.email });
    for (const path of ['/favorites', '/incidents', '/invoices']) {
      expect((await api.get(path)).body.items, path).toEqual([]);
    }
  });
});

describe('web pages', () => {
  function postForm(server: TestServer, path: string, values: object) {
    return server.anonymous.post(path).type('form').send(values);
  }

  test.for([
    ['/privacy', 'pt-PT,pt;q=0.9,en;q=0.8', 'Política de privacidade'],
    ['/privacy', 'pt-BR', 'Política de privacidade'],
    ['/privacy', 'de', 'Privacy policy'],
    ['/privacy?language=en', 'pt-BR', 'Privacy policy'],
    ['/delete-account?language=pt-BR', 'en', 'Excluir sua conta Vaivém'],
  ])(
    '%s with Accept-Language %s is titled %j',
    async ([path, acceptLanguage, expectedTitle], { server }) => {
      const { text } = await server.anonymous
        .get(path)
        .set('accept-language', acceptLanguage);
      expect(text).toContain(`<h1>${expectedTitle}</h1>`);
    }
  );

  test('a sign-in code does not delete the account', async ({
    server,
    passenger,
  }) => {
    const { api, email } = passenger;
    await server.anonymous.post('/auth/email').send({ email });
    const code = server.getLatestCode(email);
    await postForm(server, '/confirm-deletion', { email, code }).expect(
      400,
      /That code is wrong or has expired/
    );
    await api.get('/me').expect(200);
  });

  test('the form does not reveal whether an account exists', async ({
    server,
    passenger,
  }) => {
    const [knownPage, unknownPage] = await Promise.all(
      [passenger.email, createUniqueEmail()].map(async email => {
        const { text } = await postForm(server, '/delete-account', { email });
        return text.replaceAll(email, '');
      })
    );
    expect(knownPage).toBe(unknownPage);
  });

  test('a confirmed address without an account is told so', async ({
    server,
  }) => {
    const email = createUniqueEmail();
    await postForm(server, '/delete-account', { email });
    const code = server.getLatestCode(email);
    await postForm(server, '/confirm-deletion', { email, code }).expect(
      /There is nothing to delete/
    );
  });

  test('a malformed address is echoed escaped', async ({ server }) => {
    await postForm(server, '/delete-account', { email: '"><b>' }).expect(
      400,
      /value="&quot;&gt;&lt;b&gt;"/
    );
  });

  test('an SMTP failure is shown on the form', async ({ server }) => {
    vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('421'));
    await postForm(server, '/delete-account', {
      email: createUniqueEmail(),
    }).expect(503, /The e-mail could not be sent/);
  });
});
