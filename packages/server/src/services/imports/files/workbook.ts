// Reads the visible worksheets of an xlsx workbook as rows of text.

import { SECOND_MS } from '@vaivem/shared';
import { Duration } from 'luxon';
import readExcelFile from 'read-excel-file/node';
import { PayloadTooLargeError } from '../../errors';
import { formatColumnLetters } from './cellAddress';
import { readWorksheetDisplays, type CellDisplay } from './workbookDisplay';
import { unpackZip } from './zipArchive';

export interface Worksheet {
  name: string;
  rows: string[][];
}

const EXCEL_SIGNIFICANT_DIGITS = 15;
// Excel stores a time without a date as an offset from one of two epochs.
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
// read-excel-file allocates every cell up to the farthest one with a value.
const MAX_CELL_COUNT = 5_000_000;

/** Returns `YYYY-MM-DD`, or `HH:MM:SS` for a time without a date. */
function formatDateCell(value: Date): string {
  const instant = Math.round(value.getTime() / SECOND_MS) * SECOND_MS;
  if (value.getUTCFullYear() > 1904) {
    return new Date(instant).toISOString().slice(0, 10);
  }
  const epoch = instant >= EPOCH_1904_MS ? EPOCH_1904_MS : EPOCH_1900_MS;
  return Duration.fromMillis(instant - epoch).toFormat('hh:mm:ss');
}

function formatCell(value: unknown, display: CellDisplay = {}): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number') {
    const digits = String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
    // Excel has discarded the last digits of a longer integer.
    if (value >= 10 ** EXCEL_SIGNIFICANT_DIGITS) return value.toExponential();
    return value < 0 ? digits : digits.padStart(display.minDigits ?? 0, '0');
  }
  return display.error ?? String(value ?? '');
}

export async function parseWorkbook(
  bytes: Buffer,
  maxUnpackedBytes: number
): Promise<Worksheet[]> {
  const parts = await unpackZip(bytes, { maxUnpackedBytes });
  const displays = readWorksheetDisplays(parts);
  let cellCount = 0;
  for (const [index, { rowCount, columnCount }] of displays.entries()) {
    cellCount += rowCount * columnCount;
    if (cellCount > MAX_CELL_COUNT) {
      throw new PayloadTooLargeError(
        `The workbook spans more than the limit of ${MAX_CELL_COUNT} cells: worksheet ${index + 1} has values as far as row ${rowCount} and column ${formatColumnLetters(columnCount - 1)}.`
      );
    }
  }

  const sheets = await readExcelFile(bytes);
  return sheets.flatMap(({ sheet: name, data }, sheetIndex) => {
    const display = displays[sheetIndex];
    if (display?.isHidden) return [];
    const rows = data.map((row, rowIndex) =>
      row.map((value, columnIndex) => {
        const address = `${formatColumnLetters(columnIndex)}${rowIndex + 1}`;
        return formatCell(value, display?.cellByAddress.get(address));
      })
    );
    return { name, rows };
  });
}
