// Splits a timetable sheet into blocks: runs of rows with the same line,
// direction and days, which list the stops in route order.

import { MAX_DISTRICT_LENGTH, type Direction } from '@vaivem/shared';
import type { StopInput } from '../../timetable/timetableInput';
import { parseDegrees } from '../sheets/numberCells';
import { getCell } from '../sheets/sheetProblems';
import {
  createKeywordParser,
  parseCode,
  parseOptionalText,
  parseRequiredText,
} from '../sheets/textCells';
import { parseWeekdays } from '../sheets/weekdays';
import type { TimetableProblems, TimetableRow } from './layout';

export interface StopRow {
  row: TimetableRow;
  stop: StopInput;
}

/** A field is undefined when its cell has a problem. */
interface BlockKey {
  code?: string;
  direction?: Direction;
  weekdays?: number[];
}

export interface Block extends BlockKey {
  firstRow: TimetableRow;
  stopRows: StopRow[];
}

const parseDirection = createKeywordParser<Direction>(
  { outbound: /^(?:outbound|ida)$/, return: /^(?:return|volta|retorno)$/ },
  'a direction: outbound (ida) or return (volta)'
);

function parsePosition(
  row: TimetableRow,
  problems: TimetableProblems
): Pick<StopInput, 'lat' | 'lng'> {
  const lat = problems.parseCell(row, 'lat', text => parseDegrees(text, 90));
  const lng = problems.parseCell(row, 'lng', text => parseDegrees(text, 180));
  if (lat && lng === null) {
    problems.addProblem(
      row,
      'lat',
      'The latitude has no longitude. Enter both or neither.'
    );
  }
  if (lng && lat === null) {
    problems.addProblem(
      row,
      'lng',
      'The longitude has no latitude. Enter both or neither.'
    );
  }
  // 0,0 is what a lookup formula gives for an unknown position.
  return lat || lng
    ? { lat: lat ?? null, lng: lng ?? null }
    : { lat: null, lng: null };
}

function parseStop(row: TimetableRow, problems: TimetableProblems): StopInput {
  return {
    sourceId: null,
    name: problems.parseCell(row, 'stop', parseRequiredText) ?? '',
    street: problems.parseCell(row, 'street', parseOptionalText) ?? '',
    district:
      problems.parseCell(row, 'district', text =>
        parseOptionalText(text, MAX_DISTRICT_LENGTH)
      ) || null,
    ...parsePosition(row, problems),
  };
}

/** An empty or merged cell repeats the value above it, within one line. */
function parseBlockKey(
  row: TimetableRow,
  previous: Block | undefined,
  problems: TimetableProblems
): BlockKey {
  const isRepeated = (
    block: Block,
    column: 'line' | 'direction' | 'days'
  ): boolean =>
    ['', getCell(block.firstRow, column)].includes(getCell(row, column));

  const code =
    previous && isRepeated(previous, 'line')
      ? previous.code
      : problems.parseCell(row, 'line', parseCode);
  const above =
    previous?.code?.toLowerCase() === code?.toLowerCase()
      ? previous
      : undefined;
  return {
    code,
    direction:
      above && isRepeated(above, 'direction')
        ? above.direction
        : problems.parseCell(row, 'direction', parseDirection),
    weekdays:
      above && isRepeated(above, 'days')
        ? above.weekdays
        : problems.parseCell(row, 'days', parseWeekdays),
  };
}

function serializeKey({ code, direction, weekdays }: BlockKey): string {
  return JSON.stringify([code?.toLowerCase(), direction, weekdays]);
}

export function hasValidKey<Key extends BlockKey>(
  key: Key
): key is Key & Required<BlockKey> {
  return Boolean(key.code && key.direction && key.weekdays);
}

export function splitBlocks(
  rows: TimetableRow[],
  problems: TimetableProblems
): Block[] {
  const blocks: Block[] = [];
  const blockByKey = new Map<string, Block>();
  for (const row of rows) {
    const stopRow = { row, stop: parseStop(row, problems) };
    const lastBlock = blocks.at(-1);
    const previous =
      lastBlock?.firstRow.header === row.header ? lastBlock : undefined;
    const key = parseBlockKey(row, previous, problems);
    if (previous && serializeKey(previous) === serializeKey(key)) {
      previous.stopRows.push(stopRow);
      continue;
    }

    const block = { ...key, firstRow: row, stopRows: [stopRow] };
    const earlierBlock = blockByKey.get(serializeKey(key));
    // A mistyped cell also splits a block, and is already reported.
    if (earlierBlock && hasValidKey(key) && hasValidKey(previous ?? key)) {
      problems.addProblem(
        row,
        'line',
        `Line ${key.code} already lists its ${key.direction} stops for these days from ${earlierBlock.firstRow.location}. Keep those rows together, and add a column for each further trip.`
      );
    }
    blocks.push(block);
    blockByKey.set(serializeKey(key), block);
  }
  return blocks;
}
