// Finds the GTFS tables in a zip archive and parses the columns that are used.

import { posix } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { InvalidInputError } from '../../errors';
import { parseCsv } from '../files/csv';
import { MEGABYTE, translateReadError } from '../files/importFile';
import { unpackZip } from '../files/zipArchive';

export const MAX_FEED_BYTES = 50 * MEGABYTE;
const MAX_UNPACKED_TABLE_BYTES = 50 * MEGABYTE;

export const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const TABLE_COLUMNS = {
  'agency.txt': { required: ['agency_timezone'], optional: [] },
  'routes.txt': {
    required: ['route_id'],
    optional: ['route_short_name', 'route_long_name'],
  },
  'stops.txt': {
    required: ['stop_id', 'stop_name'],
    optional: ['stop_desc', 'stop_lat', 'stop_lon'],
  },
  'trips.txt': {
    required: ['trip_id', 'route_id', 'service_id'],
    optional: ['trip_headsign', 'direction_id'],
  },
  'stop_times.txt': {
    required: ['trip_id', 'stop_id', 'stop_sequence'],
    optional: ['arrival_time', 'departure_time'],
  },
  'calendar.txt': {
    required: ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS],
    optional: [],
  },
  'calendar_dates.txt': {
    required: ['service_id', 'date', 'exception_type'],
    optional: [],
  },
  'frequencies.txt': {
    required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    optional: [],
  },
} as const;

type TableName = keyof typeof TABLE_COLUMNS;
type ColumnName<Name extends TableName> = (typeof TABLE_COLUMNS)[Name][
  'required' | 'optional'][number];

/** An absent optional column reads as empty strings. */
export type FeedRow<Name extends TableName> = Record<ColumnName<Name>, string>;

export interface Feed {
  /** An absent optional table has no rows. */
  readTable<Name extends TableName>(name: Name): Promise<FeedRow<Name>[]>;
}

const REQUIRED_TABLES: TableName[] = [
  'agency.txt',
  'routes.txt',
  'stops.txt',
  'trips.txt',
  'stop_times.txt',
];

function getTableName(path: string): string {
  return posix.basename(path).toLowerCase();
}

/** Keeps the tables of the one top-most directory that has any. */
function selectTables(contentByPath: Map<string, Buffer>): Map<string, Buffer> {
  const getDepth = (path: string): number => path.split('/').length;
  const entries = [...contentByPath].sort(
    ([left], [right]) => getDepth(left) - getDepth(right)
  );
  const topDepth = getDepth(entries[0]?.[0] ?? '');
  const topEntries = entries.filter(([path]) => getDepth(path) === topDepth);
  const directories = new Set(topEntries.map(([path]) => posix.dirname(path)));
  if (directories.size > 1) {
    throw new InvalidInputError(
      `The archive holds several feeds (${[...directories].join(', ')}). Zip each one on its own.`
    );
  }
  return new Map(
    topEntries.map(([path, content]) => [getTableName(path), content])
  );
}

function parseTable<Name extends TableName>(
  name: Name,
  content: Buffer
): FeedRow<Name>[] {
  const { required, optional } = TABLE_COLUMNS[name];
  const columns: string[] = [...required, ...optional];
  const isColumnName = (cell: string): boolean =>
    columns.includes(cell.toLowerCase());
  const rows = parseCsv(content, isColumnName).filter(cells =>
    cells.some(Boolean)
  );
  if (rows.length === 0) return [];

  const headerIndex = rows.findIndex(cells => cells.some(isColumnName));
  const headerNames = rows[headerIndex]?.map(cell => cell.toLowerCase()) ?? [];
  const missingColumns = required.filter(
    column => !headerNames.includes(column)
  );
  if (missingColumns.length > 0) {
    throw new InvalidInputError(
      `${name} has no column ${missingColumns.join(', ')}.`
    );
  }
  const columnIndexes = columns.map(
    column => [column, headerNames.indexOf(column)] as const
  );
  return rows.slice(headerIndex + 1).map(cells => {
    const row: Record<string, string> = {};
    for (const [column, index] of columnIndexes) {
      row[column] = cells[index] ?? '';
    }
    return row as FeedRow<Name>;
  });
}

export async function openFeed(
  bytes: Buffer,
  onProgress: (message: string) => void
): Promise<Feed> {
  const contentByName = selectTables(
    await translateReadError(
      'The file is not a GTFS feed: it is not a readable zip archive.',
      () =>
        unpackZip(bytes, {
          maxUnpackedBytes: MAX_UNPACKED_TABLE_BYTES,
          includesPath: path =>
            Object.hasOwn(TABLE_COLUMNS, getTableName(path)),
        })
    )
  );
  const missingTables = REQUIRED_TABLES.filter(
    name => !contentByName.has(name)
  );
  if (
    !contentByName.has('calendar.txt') &&
    !contentByName.has('calendar_dates.txt')
  ) {
    missingTables.push('calendar.txt');
  }
  if (missingTables.length > 0) {
    throw new InvalidInputError(
      `The file is not a GTFS feed: it has no ${missingTables.join(', ')}.`
    );
  }

  return {
    async readTable(name) {
      const content = contentByName.get(name);
      if (!content) return [];
      onProgress(`Reading ${name}`);
      return translateReadError(`${name} is not valid CSV.`, () =>
        parseTable(name, content)
      );
    },
  };
}

/** Indexes a table by its id column. Only identical rows may share an id. */
export async function readRowsById<Name extends TableName>(
  feed: Feed,
  name: Name,
  idColumn: ColumnName<Name>
): Promise<Map<string, FeedRow<Name>>> {
  const rowById = new Map<string, FeedRow<Name>>();
  for (const row of await feed.readTable(name)) {
    const id = row[idColumn];
    if (rowById.has(id) && !isDeepStrictEqual(rowById.get(id), row)) {
      throw new InvalidInputError(
        `${name} has two different rows with ${idColumn} "${id}".`
      );
    }
    rowById.set(id, row);
  }
  return rowById;
}
