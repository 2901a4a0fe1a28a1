import { describe, expect } from 'vitest';
import { createSamplePixCode } from '../../../../../dev/slips/samplePixCode';
import { test } from '../../../test/fixtures';
import {
  buildInvoiceInput,
  createTestInvoice,
  setTestInvoiceStatus,
} from '../../../test/invoiceFixtures';
import { runOps } from '../../../test/runOps';
import { createUniqueEmail } from '../../../test/testServer';
import { openAuthenticatedSocket } from '../../../test/testSocket';
import { upsertInvoices } from '../../services/invoices/invoiceWrites';

describe("a passenger's invoices", () => {
  test('are listed newest month first', async ({ server, passenger }) => {
    for (const month of ['2026-12', '2027-02', '2027-01']) {
      await createTestInvoice(server, { email: passenger.email, month });
    }
    await createTestInvoice(server);
    const { body } = await passenger.api.get('/invoices').expect(200);
    expect(body.items.map(invoice => invoice.month)).toEqual([
      '2027-02',
      '2027-01',
      '2026-12',
    ]);
  });

  test('attach when the address is verified later', async ({ server }) => {
    const { id, email, userId } = await createTestInvoice(server);
    expect(userId).toBeNull();
    const owner = await server.createPassenger({ email });
    const { body } = await owner.api.get(`/invoices/${id}`).expect(200);
    expect(body.userId).toBe(owner.id);
  });

  test('are a 404 for another passenger', async ({ server, passenger }) => {
    const { id } = await createTestInvoice(server, { email: passenger.email });
    const other = await server.createPassenger();
    await other.api.get(`/invoices/${id}`).expect(404);
  });

  test('cannot be marked paid by their owner', async ({
    server,
    passenger,
  }) => {
    const invoice = await createTestInvoice(server, { email: passenger.email });
    await passenger.api
      .patch(`/staff/invoices/${invoice.reference}`)
      .send({ status: 'paid' })
      .expect(401);
  });

  test.for([
    ['2027-01-11T23:59:59-03:00', 'open'],
    ['2027-01-12T00:00:00-03:00', 'overdue'],
  ])('due on 11 January are, at %s, %s', async ([now, status], { server }) => {
    server.clock.freezeAt(now);
    const invoice = await createTestInvoice(server, { dueDate: '2027-01-11' });
    expect(invoice.status).toBe(status);
  });

  test('send events to their owner alone', async ({ server, passenger }) => {
    const other = await server.createPassenger();
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await createTestInvoice(server, { email: other.email });
    const { id } = await createTestInvoice(server, { email: passenger.email });
    const firstEvent = await socket.waitForEvent('invoice.updated');
    expect(firstEvent).toEqual(
      (await passenger.api.get(`/invoices/${id}`)).body
    );
  });
});

describe('PUT /staff/invoices/:reference', () => {
  test.for([
    ['pixCode', createSamplePixCode(68900).replace('Exemplo', 'Exempla')],
    ['pixCode', createSamplePixCode(68901)],
    ['slipUrl', 'http://slips.example.com/1'],
    ['slipUrl', 'https:slips.example.com/1'],
    ['slipUrl', 'https://user:secret@slips.example.com/1'],
    ['slipUrl', 'slip.pdf'],
    ['month', '2027-13'],
    ['amountCents', 689.5],
    ['dueDate', '11/01/2027'],
  ])('refuses the %s %s', async ([field, value], { server }) => {
    const { body } = await server.staff
      .put('/staff/invoices/refused')
      .send({ ...buildInvoiceInput(server), [field]: value })
      .expect(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test.for([
    ['email', 'other@example.com'],
    ['month', '2030-01'],
  ])('refuses to change the %s', async ([field, value], { server }) => {
    const input = buildInvoiceInput(server);
    await createTestInvoice(server, input);
    const { body } = await server.staff
      .put(`/staff/invoices/${input.reference}`)
      .send({ ...input, [field]: value })
      .expect(409);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('is idempotent', async ({ server }) => {
    const input = buildInvoiceInput(server, { reference: '2027/07 A' });
    const invoice = await createTestInvoice(server, input);
    expect(await createTestInvoice(server, input)).toEqual(invoice);
  });

  test('replaces the terms and keeps the id', async ({ server }) => {
    const { id, reference, email } = await createTestInvoice(server);
    expect(
      await createTestInvoice(server, { reference, email, amountCents: 70000 })
    ).toMatchObject({ id, pixCode: createSamplePixCode(70000), version: 2 });
  });

  test("escapes spaces and accents in a slip's URL", async ({ server }) => {
    const { slipUrl } = await createTestInvoice(server, {
      slipUrl: 'https://slips.example.com/março 1.pdf',
    });
    expect(slipUrl).toBe('https://slips.example.com/mar%C3%A7o%201.pdf');
  });

  test('leaves no address in the audit trail', async ({ server }) => {
    const { email, reference } = await createTestInvoice(server);
    const entries = JSON.stringify(
      await server.context.db.selectFrom('auditEntries').selectAll().execute()
    );
    expect(entries).toContain(reference);
    expect(entries).not.toContain(email);
  });
});

describe('PATCH /staff/invoices/:reference', () => {
  test('keeps the first payment time when repeated', async ({ server }) => {
    const invoice = await createTestInvoice(server);
    const paidInvoice = await setTestInvoiceStatus(server, invoice, 'paid');
    server.clock.advanceBy(60_000);
    expect(await setTestInvoiceStatus(server, invoice, 'paid')).toEqual(
      paidInvoice
    );
  });

  test('reverses a late payment to overdue', async ({ server }) => {
    const invoice = await createTestInvoice(server, { dueInDays: -3 });
    await setTestInvoiceStatus(server, invoice, 'paid');
    expect(await setTestInvoiceStatus(server, invoice, 'open')).toMatchObject({
      status: 'overdue',
      paidAt: null,
    });
  });

  test('answers 404 for an unknown reference', async ({ server }) => {
    await server.staff
      .patch('/staff/invoices/unknown')
      .send({ status: 'paid' })
      .expect(404);
  });
});

describe('GET /staff/invoices', () => {
  test.for(['open', 'overdue', 'paid'])(
    'filters by the status %s',
    async (status, { server }) => {
      server.clock.freezeAt('2027-01-11T23:00:00-03:00');
      const email = createUniqueEmail();
      await createTestInvoice(server, { email, dueInDays: 0 });
      await createTestInvoice(server, { email, dueInDays: -1 });
      const invoice = await createTestInvoice(server, { email });
      await setTestInvoiceStatus(server, invoice, 'paid');
      const { body } = await server.staff
        .get('/staff/invoices')
        .query({ email, status });
      expect(body.items.map(item => item.status)).toEqual([status]);
    }
  );

  test('pages without gaps or repeats', async ({ server }) => {
    const email = createUniqueEmail();
    const inputs = Array.from({ length: 250 }, (_value, index) =>
      buildInvoiceInput(server, { email, month: `2027-0${1 + (index % 7)}` })
    );
    await upsertInvoices(server.context, inputs);
    const getPage = (cursor?: string) =>
      server.staff.get('/staff/invoices').query({ email, cursor });
    const { body: firstPage } = await getPage();
    const { body: lastPage } = await getPage(firstPage.nextCursor);
    expect(
      [...firstPage.items, ...lastPage.items].map(item => item.reference).sort()
    ).toEqual(inputs.map(input => input.reference).sort());
  });
});

describe('ops invoice', () => {
  test('list prints a table row per invoice', async ({ server }) => {
    const { email } = await createTestInvoice(server, { amountCents: 102410 });
    const { stdout } = await runOps(
      server,
      'invoice',
      'list',
      '--email',
      email
    );
    expect(stdout).toMatch(
      /\(no account yet\) \| 2027-01 \| R\$ 1\.024,10 \|.*\| open/
    );
  });

  test('paid marks every given reference', async ({ server }) => {
    const first = await createTestInvoice(server);
    const second = await createTestInvoice(server);
    const args = ['paid', first.reference, second.reference, '--json'];
    const { stdout } = await runOps(server, 'invoice', ...args);
    expect(JSON.parse(stdout).map(item => item.status)).toEqual([
      'paid',
      'paid',
    ]);
  });

  test('paid marks none when a reference is unknown', async ({ server }) => {
    const { reference } = await createTestInvoice(server);
    expect(await runOps(server, 'invoice', 'paid', reference, '404')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'error: No invoice has the reference "404".\n',
    });
    const { body } = await server.staff.get(`/staff/invoices/${reference}`);
    expect(body.status).toBe('open');
  });

  test('reopen reverses a payment', async ({ server }) => {
    const invoice = await createTestInvoice(server);
    await setTestInvoiceStatus(server, invoice, 'paid');
    const args = ['reopen', invoice.reference, '--json'];
    const { stdout } = await runOps(server, 'invoice', ...args);
    expect(JSON.parse(stdout)[0].status).toBe('open');
  });
});
