import { describe, expect } from 'vitest';
import { createSamplePixCode } from '../../../../../../dev/slips/samplePixCode';
import { test as baseTest } from '../../../../test/fixtures';
import {
  buildInvoiceInput,
  createTestInvoice,
  setTestInvoiceStatus,
} from '../../../../test/invoiceFixtures';
import type { TestServer } from '../../../../test/testServer';
import { openAuthenticatedSocket } from '../../../../test/testSocket';
import { detachInvoices, exportInvoices } from '../accountData';
import { importInvoices } from '../importInvoices';
import type { InvoiceImportRow } from '../importValidation';
import { listInvoicesByReference } from '../invoiceQueries';

const REPLACED_SLIP_URL = 'https://slips.example.com/replaced';

function buildRow(
  server: TestServer,
  overrides: Partial<InvoiceImportRow> = {}
): InvoiceImportRow {
  return {
    ...buildInvoiceInput(server),
    rowIndex: 2,
    location: 'row 2',
    status: 'open',
    ...overrides,
  };
}

function importRows(server: TestServer, ...rows: InvoiceImportRow[]) {
  return importInvoices(server.context, rows);
}

async function findStored(server: TestServer, row: InvoiceImportRow) {
  return (await listInvoicesByReference(server.context, [row.reference]))[0];
}

const test = baseTest.extend<{ row: InvoiceImportRow }>({
  row: async ({ server, passenger }, provide) => {
    await provide(buildRow(server, { email: passenger.email }));
  },
});

describe('a first import', () => {
  test('stores the row as written', async ({ server, row }) => {
    await importRows(server, row);
    const { rowIndex: _rowIndex, location: _location, ...expectedFields } = row;
    expect(await findStored(server, row)).toMatchObject(expectedFields);
  });

  test('stores a paid row as paid', async ({ server, row }) => {
    await importRows(server, { ...row, status: 'paid' });
    expect((await findStored(server, row)).status).toBe('paid');
  });

  test('normalizes the address', async ({ server, passenger, row }) => {
    await importRows(server, { ...row, email: ` ${row.email.toUpperCase()} ` });
    expect((await findStored(server, row)).userId).toBe(passenger.id);
  });

  test('keeps 07 and 7 apart', async ({ server }) => {
    const summary = await importRows(
      server,
      buildRow(server, { reference: '07' }),
      buildRow(server, { reference: '7' })
    );
    expect(summary.createdCount).toBe(2);
  });

  test("reaches the owner's socket", async ({ server, passenger, row }) => {
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await importRows(server, row);
    const invoice = await socket.waitForEvent('invoice.updated');
    expect(invoice.reference).toBe(row.reference);
  });

  test('handles 10,000 rows', async ({ server, row }) => {
    const rows = Array.from({ length: 10_000 }, (_value, index) => ({
      ...row,
      reference: `bulk-${index}`,
      email: `bulk-${index}@example.com`,
    }));
    const summary = await importInvoices(server.context, rows);
    expect(summary.createdCount).toBe(10_000);
  });

  test('creates a row once when run twice at once', async ({ server, row }) => {
    const summaries = await Promise.all([
      importRows(server, row),
      importRows(server, row),
    ]);
    const createdCounts = summaries.map(summary => summary.createdCount);
    expect(createdCounts.sort()).toEqual([0, 1]);
  });
});

describe('a dry run', () => {
  test('stores nothing', async ({ server, row }) => {
    await importInvoices(server.context, [row], { dryRun: true });
    expect(await findStored(server, row)).toBeUndefined();
  });

  test('reports what the import then does', async ({ server, row }) => {
    await importRows(server, row);
    const rows = [{ ...row, slipUrl: REPLACED_SLIP_URL }, buildRow(server)];
    const dryRunSummary = await importInvoices(server.context, rows, {
      dryRun: true,
    });
    expect(dryRunSummary).toMatchObject({ createdCount: 1, updatedCount: 1 });
    expect(await importRows(server, ...rows)).toEqual(dryRunSummary);
  });
});

describe('a sheet with problems', () => {
  test('reports each with its row and field', async ({ server, row }) => {
    await importRows(server, row);
    const error = await importRows(
      server,
      { ...row, email: 'other@example.com', month: '2027-02', slipUrl: 'x' },
      buildRow(server, {
        rowIndex: 3,
        email: 'not an address',
        pixCode: createSamplePixCode(100),
        slipUrl: 'http://slips.example.com/1',
      }),
      buildRow(server, { rowIndex: 4, amountCents: 0, dueDate: '2027-02-30' }),
      { ...row, rowIndex: 5 }
    ).catch(error => error);

    expect(
      error.problems.map(({ rowIndex, field }) => `${rowIndex} ${field}`)
    ).toEqual([
      '2 slipUrl',
      '2 email',
      '2 month',
      '3 email',
      '3 slipUrl',
      '3 pixCode',
      '4 amountCents',
      '4 dueDate',
      '5 reference',
    ]);
  });

  test('stores none of its valid rows', async ({ server, row }) => {
    await expect(
      importRows(server, row, buildRow(server, { rowIndex: 3, month: '13' }))
    ).rejects.toThrow('Row index 3, month: Must be a month as YYYY-MM.');
    expect(await findStored(server, row)).toBeUndefined();
  });
});

describe('a later import', () => {
  test('of the same row changes nothing', async ({ server, row }) => {
    await importRows(server, row);
    const summary = await importRows(server, row);
    expect(summary).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
    expect((await findStored(server, row)).version).toBe(1);
  });

  test('applies new terms and a payment', async ({ server, row }) => {
    await importRows(server, row);
    const changes = { slipUrl: REPLACED_SLIP_URL, status: 'paid' } as const;
    const { outcomes } = await importRows(server, { ...row, ...changes });
    expect(outcomes[0].changedFields).toEqual(['slipUrl', 'status']);
    expect(await findStored(server, row)).toMatchObject(changes);
  });

  test('keeps the invoices that it omits', async ({ server, row }) => {
    await importRows(server, row);
    await importRows(server, buildRow(server));
    expect((await findStored(server, row)).status).toBe('open');
  });

  test('of an old sheet does not undo a newer one', async ({ server, row }) => {
    await importRows(server, row);
    await importRows(server, { ...row, slipUrl: REPLACED_SLIP_URL });
    const { outcomes } = await importRows(server, row);
    expect(outcomes[0].ignoredFields).toEqual(['slipUrl']);
    expect((await findStored(server, row)).slipUrl).toBe(REPLACED_SLIP_URL);
  });

  test('of an old sheet does not undo a staff edit', async ({
    server,
    row,
  }) => {
    await importRows(server, row);
    await createTestInvoice(server, { ...row, slipUrl: REPLACED_SLIP_URL });
    await importRows(server, row);
    expect((await findStored(server, row)).slipUrl).toBe(REPLACED_SLIP_URL);
  });

  test('that only marks a row paid keeps a staff edit', async ({
    server,
    row,
  }) => {
    await importRows(server, row);
    await createTestInvoice(server, { ...row, slipUrl: REPLACED_SLIP_URL });
    await importRows(server, { ...row, status: 'paid' });
    expect(await findStored(server, row)).toMatchObject({
      slipUrl: REPLACED_SLIP_URL,
      status: 'paid',
    });
  });

  test('does not repeat a reversed payment', async ({ server, row }) => {
    await importRows(server, { ...row, status: 'paid' });
    await setTestInvoiceStatus(server, row, 'open');
    await importRows(server, { ...row, status: 'paid' });
    expect((await findStored(server, row)).status).toBe('open');
  });

  test('does not reopen a paid invoice', async ({ server, row }) => {
    await importRows(server, { ...row, status: 'paid' });
    await importRows(server, { ...row, slipUrl: REPLACED_SLIP_URL });
    expect((await findStored(server, row)).status).toBe('paid');
  });

  test('does not reattach a detached invoice', async ({
    server,
    passenger,
    row,
  }) => {
    await importRows(server, row);
    await detachInvoices(server.context, passenger.id);
    await importRows(server, { ...row, slipUrl: REPLACED_SLIP_URL });
    expect(await findStored(server, row)).toMatchObject({
      email: null,
      userId: null,
      slipUrl: REPLACED_SLIP_URL,
    });
  });
});

describe('account data', () => {
  test("the export holds only the passenger's invoices", async ({
    server,
    passenger,
    row,
  }) => {
    await importRows(server, row, buildRow(server));
    const invoices = await exportInvoices(server.context, passenger.id);
    expect(invoices.map(invoice => invoice.reference)).toEqual([row.reference]);
  });

  test("detaching keeps other passengers' addresses", async ({
    server,
    passenger,
  }) => {
    const otherRow = buildRow(server);
    await importRows(server, otherRow);
    await detachInvoices(server.context, passenger.id);
    expect((await findStored(server, otherRow)).email).toBe(otherRow.email);
  });
});
