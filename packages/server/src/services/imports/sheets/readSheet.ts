// Reads the data rows of a CSV file or an xlsx workbook.

import { InvalidInputError, PayloadTooLargeError } from '../../errors';
import { formatColumnLetters } from '../files/cellAddress';
import { parseCsv } from '../files/csv';
import { MEGABYTE, translateReadError } from '../files/importFile';
import { parseWorkbook, type Worksheet } from '../files/workbook';
import {
  createColumnMatcher,
  describeColumns,
  findHeader,
  listMissingColumns,
  type SheetHeader,
  type SheetLayout,
} from './columns';
import { splitDataRows } from './dataRows';
import { SheetProblems, type SheetRow } from './sheetProblems';

interface Sheet<Column extends string> {
  rows: SheetRow<Column>[];
  problems: SheetProblems<Column>;
  warnings: string[];
}

export const MAX_SHEET_BYTES = 10 * MEGABYTE;
const MAX_UNPACKED_BYTES = 50 * MEGABYTE;
const MAX_ROW_COUNT = 100_000;

const ZIP_SIGNATURE = '504b0304';
// The container of .xls files and of password-protected workbooks.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** The format is told by the content, whatever the file's extension. */
async function readWorksheets<Column extends string>(
  bytes: Buffer,
  layout: SheetLayout<Column>
): Promise<Worksheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new InvalidInputError(
      'The file is an .xls or a password-protected workbook. Save it as .xlsx without a password, or as CSV.'
    );
  }
  if (signature === ZIP_SIGNATURE) {
    return translateReadError(
      'The file is not a readable .xlsx workbook.',
      () => parseWorkbook(bytes, MAX_UNPACKED_BYTES)
    );
  }
  const matchColumn = createColumnMatcher(layout);
  return translateReadError('The file is not valid CSV.', () => [
    {
      name: '',
      rows: parseCsv(bytes, cell => matchColumn(cell) !== undefined),
    },
  ]);
}

function checkHeader<Column extends string>(
  header: SheetHeader<Column>,
  layout: SheetLayout<Column>,
  location: string
): void {
  const causes = header.columns.flatMap((column, index) => {
    const firstIndex = header.columns.indexOf(column);
    if (!column || firstIndex === index) return [];
    return `Columns ${formatColumnLetters(firstIndex)} and ${formatColumnLetters(index)} both mean ${describeColumns([column], layout)}; rename or delete one.`;
  });
  const missingColumns = listMissingColumns(header, layout);
  if (missingColumns.length > 0) {
    causes.push(`Missing columns: ${describeColumns(missingColumns, layout)}.`);
  }
  if (causes.length > 0) {
    throw new InvalidInputError(
      `The header in ${location} cannot be used. ${causes.join(' ')}`
    );
  }
}

/** An unquoted separator inside a value shifts the cells after it. */
function checkRowLength<Column extends string>(
  row: SheetRow<Column>,
  problems: SheetProblems<Column>
): void {
  const lastIndex = row.cells.findLastIndex(Boolean);
  if (lastIndex < row.header.cells.length) return;
  problems.addProblem(
    row,
    lastIndex,
    `"${row.cells[lastIndex]}" is past the last column of the header. Name the column, or put quotes around a value that contains the separator.`
  );
}

/** Joins the rows of every worksheet that has most of the required columns. */
export async function readSheet<Column extends string>(
  bytes: Buffer,
  layout: SheetLayout<Column>
): Promise<Sheet<Column>> {
  const worksheets = (await readWorksheets(bytes, layout)).filter(
    worksheet => worksheet.rows.length > 0
  );
  const rows: SheetRow<Column>[] = [];
  const warnings: string[] = [];
  let hasHeader = false;

  for (const worksheet of worksheets) {
    const header = findHeader(worksheet.rows, layout);
    const isUnrelated =
      worksheets.length > 1 &&
      listMissingColumns(header, layout).length >=
        layout.requiredColumns.length / 2;
    if (!header || isUnrelated) {
      warnings.push(
        `Sheet "${worksheet.name}" was ignored: it does not have the required columns.`
      );
      continue;
    }

    const prefix = worksheets.length > 1 ? `sheet "${worksheet.name}", ` : '';
    checkHeader(header, layout, `${prefix}row ${header.rowIndex + 1}`);
    hasHeader = true;
    const { dataRows, footnotes } = splitDataRows(worksheet.rows, header);
    for (const { rowNumber, cells } of dataRows) {
      const location = `${prefix}row ${rowNumber}`;
      rows.push({ index: rows.length, location, header, cells });
    }
    for (const { rowNumber, cells } of footnotes) {
      warnings.push(`Ignored ${prefix}row ${rowNumber}: "${cells[0]}".`);
    }
  }

  if (!hasHeader) {
    throw new InvalidInputError(
      `The file has no header row with the columns ${describeColumns(layout.requiredColumns, layout)}.`
    );
  }
  if (rows.length === 0) {
    throw new InvalidInputError('The sheet has a header but no rows below it.');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new PayloadTooLargeError(
      `The sheet has more than the limit of ${MAX_ROW_COUNT} rows.`
    );
  }

  const problems = new SheetProblems<Column>();
  for (const row of rows) checkRowLength(row, problems);
  return { rows, problems, warnings };
}

/** One warning that names the unknown columns for which `isUsed` is false. */
export function describeIgnoredColumns<Column extends string>(
  rows: SheetRow<Column>[],
  isUsed: (header: SheetHeader<Column>, index: number) => boolean = () => false
): string[] {
  const names = [...new Set(rows.map(row => row.header))].flatMap(header =>
    header.cells
      .filter(
        (name, index) =>
          name && !header.columns[index] && !isUsed(header, index)
      )
      .map(name => `"${name}"`)
  );
  return names.length > 0
    ? [`Ignored columns: ${[...new Set(names)].join(', ')}.`]
    : [];
}
