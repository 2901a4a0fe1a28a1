// Builds the feeds and sheets that the import tests read.

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

export const FEED_TABLES = {
  'agency.txt': 'agency_name,agency_timezone\nViação,America/Sao_Paulo',
  'routes.txt':
    'route_id,route_short_name,route_long_name\nR1,07,Saúde - Alphaville',
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon
    A,Saúde,-23.60,-46.60
    B,Paraíso,-23.59,-46.60
    C,Alphaville,-23.56,-46.60`,
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    WEEK,1,1,1,1,1,0,0,20270101,20271231`,
  'trips.txt': 'trip_id,route_id,service_id,direction_id\nT1,R1,WEEK,0',
  'stop_times.txt': buildStopTimes({
    T1: 'A 06:00:00, B 06:10:00, C 06:40:00',
  }),
};

/** Each trip is written as `STOP TIME, STOP TIME`; a time can be left out. */
export function buildStopTimes(visitsByTripId: Record<string, string>) {
  const rows = Object.entries(visitsByTripId).flatMap(([tripId, visits]) =>
    visits.split(', ').map((visit, index) => {
      const [stopId, time = ''] = visit.split(' ');
      return [tripId, time, time, stopId, index + 1].join();
    })
  );
  return [
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
    ...rows,
  ].join('\n');
}

export type FeedFiles = Record<string, string | Buffer | null>;

/** A null content leaves the file out. */
export function buildZip(files: FeedFiles, directory = '') {
  const entries = Object.entries(files).flatMap(([name, content]) =>
    content === null ? [] : [[directory + name, Buffer.from(content)]]
  );
  return Buffer.from(
    zipSync(Object.fromEntries(entries), { level: 0, mtime: '2027-01-01' })
  );
}

export function buildFeed(overrides: FeedFiles = {}) {
  return buildZip({ ...FEED_TABLES, ...overrides });
}

export function readTemplate(fileName: string) {
  return readFileSync(
    new URL(`../../../templates/${fileName}`, import.meta.url)
  );
}

export function buildWorkbook(rowsBySheetName: Record<string, unknown[][]>) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** For CSV without quoted cells. */
export function splitCsv(text: string) {
  return text
    .trim()
    .split('\n')
    .map(line => line.split(','));
}

const cellArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789:/-.,he') }),
  fc.constantFrom(
    '',
    '"',
    '\0',
    '0',
    '-1',
    '1e999',
    '00:00',
    '47:59',
    '99991231',
    '__proto__',
    'x'.repeat(3000)
  )
);

/** `text` with up to three cells replaced by generated values or other cells. */
export function createEditedCsvArbitrary(text: string) {
  const value = fc.oneof(
    cellArbitrary,
    fc.constantFrom(...splitCsv(text).flat())
  );
  return fc
    .array(fc.tuple(fc.nat(), fc.nat(), value), { minLength: 1, maxLength: 3 })
    .map(edits => {
      const rows = splitCsv(text);
      for (const [rowSeed, columnSeed, cell] of edits) {
        const row = rows[rowSeed % rows.length]!;
        row[columnSeed % row.length] = cell;
      }
      return Buffer.from(rows.join('\n'));
    });
}

/** Arbitrary bytes, or `bytes` truncated or with one byte replaced. */
export function createCorruptFileArbitrary(bytes: Buffer) {
  const offset = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc.uint8Array().map(array => Buffer.from(array)),
    offset.map(length => bytes.subarray(0, length)),
    fc
      .tuple(offset, fc.nat(255))
      .map(([index, byte]) => Buffer.from(bytes).fill(byte, index, index + 1))
  );
}
