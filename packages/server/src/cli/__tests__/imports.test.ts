import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import { afterAll, describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import {
  buildFeed,
  buildStopTimes,
  buildWorkbook,
  createCorruptFileArbitrary,
  createEditedCsvArbitrary,
  FEED_TABLES,
  readTemplate,
  splitCsv,
} from '../../../test/importFixtures';
import { runOps } from '../../../test/runOps';
import type { TestPassenger, TestServer } from '../../../test/testServer';
import { ServiceError } from '../../services/errors';
import { importInvoiceSheet } from '../../services/imports/importInvoiceSheet';
import {
  importGtfsFeed,
  importTimetableSheet,
} from '../../services/imports/importTimetableFiles';

const MONDAY_AT_FIVE = '2027-01-11T05:00:00-03:00';
const timetable = readTemplate('timetable.csv').toString().trim();
const invoices = readTemplate('invoices.csv').toString().trim();
const directory = await mkdtemp(join(tmpdir(), 'vaivem-imports-'));

afterAll(() => rm(directory, { recursive: true }));

test.beforeEach(async ({ server }) => {
  server.clock.setTime(MONDAY_AT_FIVE);
  await sql`truncate lines, imported_lines, invoices, imported_invoice_rows cascade`.execute(
    server.context.db
  );
});

async function runImport(
  server: TestServer,
  kind: string,
  content: string | Buffer,
  ...flags: string[]
) {
  const path = join(directory, 'input');
  await writeFile(path, content);
  return runOps(server, 'import', kind, path, ...flags);
}

function listTrips({ context }: TestServer) {
  return context.db
    .selectFrom('trips')
    .selectAll()
    .where('archivedAt', 'is', null)
    .orderBy('scheduledDeparture')
    .execute();
}

function listInvoices({ context }: TestServer) {
  return context.db
    .selectFrom('invoices')
    .selectAll()
    .orderBy('reference')
    .execute();
}

async function fetchBoard({ api }: TestPassenger) {
  return (await api.get('/board?direction=outbound')).body.items;
}

describe('import gtfs', () => {
  test('puts the trips on the board', async ({ server }) => {
    await runImport(server, 'gtfs', buildFeed());
    const passenger = await server.createPassenger();
    await expect
      .poll(() => fetchBoard(passenger))
      .toMatchObject([
        {
          lineCode: '07',
          destination: 'Alphaville',
          scheduledDeparture: '2027-01-11T09:00:00.000Z',
        },
      ]);
  });

  test('importing again changes no id and no live status', async ({
    server,
  }) => {
    await runImport(server, 'gtfs', buildFeed());
    const [trip] = await listTrips(server);
    await server.staff
      .patch(`/staff/trips/${trip!.id}`)
      .send({ delayMinutes: 7 })
      .expect(200);
    const expectedTrips = await listTrips(server);
    await runImport(server, 'gtfs', buildFeed());
    expect(await listTrips(server)).toEqual(expectedTrips);
  });

  test('--swap-directions on a second import leaves no running outbound trip', async ({
    server,
  }) => {
    await runImport(server, 'gtfs', buildFeed());
    await runImport(server, 'gtfs', buildFeed(), '--swap-directions');
    const runningTrips = (await listTrips(server)).filter(
      trip => !trip.cancelledBy
    );
    expect(new Set(runningTrips.map(trip => trip.direction))).toEqual(
      new Set(['return'])
    );
  });

  test('the summary names each skipped trip and why', async ({ server }) => {
    const feed = buildFeed({
      'trips.txt': `${FEED_TABLES['trips.txt']}\nT2,R1,WEEK,0`,
      'stop_times.txt': buildStopTimes({
        T1: 'A 06:00:00, C 06:40:00',
        T2: 'A, C 07:40:00',
      }),
    });
    const { stdout } = await runImport(server, 'gtfs', feed);
    expect(stdout).toContain(
      'Skipped 1 trip (the first stop has no time): T2.'
    );
  });

  test('--replace archives the lines that the feed does not list', async ({
    server,
  }) => {
    await runImport(server, 'timetable', timetable);
    const { stdout } = await runImport(
      server,
      'gtfs',
      buildFeed(),
      '--replace',
      '--json'
    );
    expect(JSON.parse(stdout).lines).toContainEqual(
      expect.objectContaining({ code: '12A', outcome: 'archived' })
    );
  });
});

describe('import timetable', () => {
  const editedTimetable = timetable.replace('05:50', '05:45');

  test('a sheet with one line leaves the other alone', async ({ server }) => {
    await runImport(server, 'timetable', timetable);
    const expectedTrips = await listTrips(server);
    await runImport(server, 'timetable', timetable.replace(/\n12A.*/g, ''));
    expect(await listTrips(server)).toEqual(expectedTrips);
  });

  test('an old sheet imported again undoes nothing', async ({ server }) => {
    await runImport(server, 'timetable', timetable);
    await runImport(server, 'timetable', editedTimetable);
    const expectedTrips = await listTrips(server);
    await runImport(server, 'timetable', timetable);
    expect(await listTrips(server)).toEqual(expectedTrips);
  });

  test('--force goes back to an old sheet', async ({ server }) => {
    await runImport(server, 'timetable', timetable);
    await runImport(server, 'timetable', editedTimetable);
    const { stdout } = await runImport(
      server,
      'timetable',
      timetable,
      '--force'
    );
    expect(stdout).toContain('Lines: 1 updated, 1 unchanged.');
  });
});

describe('import invoices', () => {
  const [header, ...rows] = splitCsv(invoices) as [string[], ...string[][]];
  const portuguese = [
    'Mensalidades, 2027',
    '',
    'Referência;E-mail;Mês;Valor (R$);Vencimento;Código Pix;Boleto;Situação',
    ...rows.map(
      ([reference, email, month, amount, dueDate, pixCode, slipUrl, status]) =>
        [
          reference,
          email!.toUpperCase(),
          month!.split('-').reverse().join('/'),
          Number(amount).toLocaleString('pt-BR', {
            style: 'currency',
            currency: 'BRL',
          }),
          dueDate!.split('-').reverse().join('/'),
          pixCode,
          slipUrl,
          status === 'paid' ? 'Pago' : 'Em aberto',
        ].join(';')
    ),
    'Total;;;R$ 2.982,05;;;;',
  ].join('\r\n');

  test('stores references as text and amounts as exact cents', async ({
    server,
  }) => {
    await runImport(server, 'invoices', invoices);
    expect((await listInvoices(server))[2]).toMatchObject({
      reference: '000103',
      month: '2027-02',
      amountCents: 102410,
      dueDate: '2027-02-15',
    });
  });

  test.for([
    {
      name: 'CSV from Excel in Portuguese',
      content: iconv.encode(portuguese, 'win1252'),
    },
    { name: 'the xlsx template', content: readTemplate('invoices.xlsx') },
  ])('$name reads like the CSV template', async ({ content }, { server }) => {
    expect(
      await runImport(server, 'invoices', content, '--dry-run', '--json')
    ).toEqual(
      await runImport(server, 'invoices', invoices, '--dry-run', '--json')
    );
  });

  test('errors of format and of invoice rules are reported together', async ({
    server,
  }) => {
    const content = invoices
      .replace(',1024.10,', ',1.024,')
      .replace('passenger2@', 'passenger2')
      .replace('F38D', 'F38E');
    const { stderr } = await runImport(server, 'invoices', content);
    expect(stderr.match(/row \d+, column [^:]+/g)).toEqual([
      'row 4, column B (email)',
      'row 4, column D (amount)',
      'row 5, column F (pix code)',
    ]);
  });

  test('one bad cell stores no invoice', async ({ server }) => {
    await runImport(
      server,
      'invoices',
      invoices.replace(',paid', ',cancelado')
    );
    expect(await listInvoices(server)).toEqual([]);
  });

  test('a reference that has lost its zeros does not bill the month twice', async ({
    server,
  }) => {
    await runImport(server, 'invoices', invoices);
    const { stderr } = await runImport(
      server,
      'invoices',
      invoices.replace('\n000101', '\n101')
    );
    expect(stderr).toContain(
      '"101" differs from the existing "000101" only in leading zeros'
    );
  });

  test('a reference repeated on another worksheet names both rows', async ({
    server,
  }) => {
    const workbook = await buildWorkbook({
      Jan: [header, rows[0]!],
      Fev: [header, rows[1]!, rows[0]!],
    });
    const { stderr } = await runImport(server, 'invoices', workbook);
    expect(stderr).toMatch(/sheet "Fev", row 3, column A .*sheet "Jan", row 2/);
  });

  test('--dry-run prints the new value of an update', async ({ server }) => {
    await runImport(server, 'invoices', invoices);
    const { stdout } = await runImport(
      server,
      'invoices',
      invoices.replace('2027-02-15', '2027-02-20'),
      '--dry-run'
    );
    expect(stdout).toContain('Update 000103: due 2027-02-20\n');
  });
});

describe.each([
  {
    kind: 'gtfs',
    content: buildFeed(),
    limitMegabytes: 50,
    importFile: importGtfsFeed,
    fileArbitraries: [
      createCorruptFileArbitrary(buildFeed()),
      ...Object.entries(FEED_TABLES).map(([name, text]) =>
        createEditedCsvArbitrary(text).map(table =>
          buildFeed({ [name]: table })
        )
      ),
    ],
  },
  {
    kind: 'timetable',
    content: timetable,
    limitMegabytes: 10,
    importFile: importTimetableSheet,
    fileArbitraries: [
      createCorruptFileArbitrary(readTemplate('timetable.xlsx')),
      createEditedCsvArbitrary(timetable),
    ],
  },
  {
    kind: 'invoices',
    content: invoices,
    limitMegabytes: 10,
    importFile: importInvoiceSheet,
    fileArbitraries: [
      createCorruptFileArbitrary(readTemplate('invoices.xlsx')),
      createEditedCsvArbitrary(invoices),
    ],
  },
])(
  'every importer: $kind',
  ({ kind, content, limitMegabytes, importFile, fileArbitraries }) => {
    test('--dry-run reports additions and stores nothing', async ({
      server,
    }) => {
      const { stdout } = await runImport(server, kind, content, '--dry-run');
      expect(stdout).toMatch(/\d+ added/);
      expect([
        ...(await listTrips(server)),
        ...(await listInvoices(server)),
      ]).toEqual([]);
    });

    test('a missing file fails with one line', async ({ server }) => {
      expect(
        await runOps(server, 'import', kind, join(directory, 'missing'))
      ).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^error: .*no such file.*\n$/),
      });
    });

    test('a file past the size limit is refused', async ({ server }) => {
      const { stderr } = await runImport(
        server,
        kind,
        Buffer.alloc(limitMegabytes * 2 ** 20 + 1)
      );
      expect(stderr).toBe(
        `error: The file is larger than the limit of ${limitMegabytes} MB.\n`
      );
    });

    test('generated input is imported or refused with a message', async ({
      server,
    }) => {
      const property = fc.asyncProperty(
        fc.oneof(...fileArbitraries),
        async bytes => {
          await importFile(server.context, bytes, { dryRun: true }).catch(
            (error: unknown) => {
              if (!(error instanceof ServiceError)) throw error;
            }
          );
        }
      );
      await fc.assert(property, { seed: 1, numRuns: 100 });
    });
  }
);
