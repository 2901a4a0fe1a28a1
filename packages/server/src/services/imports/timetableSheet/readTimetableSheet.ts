// Reads an operator's timetable sheet into the timetable that
// `importTimetable` stores.

import { groupBy } from '../../collections';
import type { LineInput } from '../../timetable/timetableInput';
import { describeIgnoredColumns, readSheet } from '../sheets/readSheet';
import { describeLostZeros, removeLeadingZeros } from '../sheets/textCells';
import { hasValidKey, splitBlocks } from './blocks';
import {
  findTripColumns,
  TIMETABLE_LAYOUT,
  type TimetableProblems,
} from './layout';
import { buildSheetLine, isServed, type TripBlock } from './lines';
import { checkBlockShape, parseTrips } from './trips';

interface SheetTimetable {
  lines: LineInput[];
  warnings: string[];
}

/** Keeps `7` from becoming a second line beside the stored `07`. */
function checkLeadingZeros(
  blocks: TripBlock[],
  storedCodes: string[],
  problems: TimetableProblems
): void {
  const sheetCodes = new Set(blocks.map(block => block.code));
  const absentCodes = groupBy(
    storedCodes.filter(code => !sheetCodes.has(code)),
    removeLeadingZeros
  );
  for (const [code, [{ firstRow }]] of groupBy(blocks, block => block.code)) {
    const storedCode = absentCodes.get(removeLeadingZeros(code))?.[0];
    if (storedCode && !storedCodes.includes(code)) {
      problems.addProblem(
        firstRow,
        'line',
        describeLostZeros(code, storedCode)
      );
    }
  }
}

function describeUnservedStops(block: TripBlock): string[] {
  return block.stopRows
    .filter(stopRow => !isServed(block, stopRow))
    .map(
      ({ row, stop }) =>
        `No trip has a time at "${stop.name}" (${row.location}), so that row was left out.`
    );
}

/** `storedCodes` are the codes of the lines that are in service. */
export async function readTimetableSheet(
  bytes: Buffer,
  storedCodes: string[]
): Promise<SheetTimetable> {
  const { rows, problems, warnings } = await readSheet(bytes, TIMETABLE_LAYOUT);
  const tripColumnsByHeader = findTripColumns(rows, problems);
  const allBlocks = splitBlocks(rows, problems);

  const blocks = allBlocks.flatMap((block, index) => {
    const tripColumns = tripColumnsByHeader.get(block.firstRow.header) ?? [];
    const trips = parseTrips(block, tripColumns, problems);
    // A mistyped line, direction or days cell cuts its neighbours short.
    if (allBlocks.slice(Math.max(0, index - 1), index + 2).every(hasValidKey)) {
      checkBlockShape(block, tripColumns, problems);
    }
    return hasValidKey(block) ? { ...block, trips } : [];
  });
  checkLeadingZeros(blocks, storedCodes, problems);
  const lines = [
    ...groupBy(blocks, block => block.code.toLowerCase()).values(),
  ].map(lineBlocks => buildSheetLine(lineBlocks, problems));
  problems.assertNoProblems();

  return {
    lines,
    warnings: [
      ...warnings,
      ...describeIgnoredColumns(rows, (header, index) =>
        Boolean(tripColumnsByHeader.get(header)?.includes(index))
      ),
      ...blocks.flatMap(describeUnservedStops),
    ],
  };
}
