// Tells the data rows below a header from empty rows, repeated headers, totals
// and footnotes.

import type { SheetHeader } from './columns';

interface NumberedRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

const TOTAL_LABEL = /^(?:(?:sub)?tota(?:ls?|is)|soma)(?: geral)?:?$/i;
const NUMERIC_CELL = /^[-\d\s.,R$]+$/;

function isTotalsRow(cells: string[]): boolean {
  const labels = cells.filter(cell => cell && !NUMERIC_CELL.test(cell));
  return TOTAL_LABEL.test(labels.join(' '));
}

function isRepeatedHeader(
  cells: string[],
  header: SheetHeader<string>
): boolean {
  return header.columns.every(
    (column, index) => !column || cells[index] === header.cells[index]
  );
}

/** A sentence alone in the first column. */
function isFootnote([firstCell = '', ...otherCells]: string[]): boolean {
  return firstCell.includes(' ') && !otherCells.some(Boolean);
}

/** Only rows after the last data row can be footnotes. */
export function splitDataRows(
  worksheetRows: string[][],
  header: SheetHeader<string>
): { dataRows: NumberedRow[]; footnotes: NumberedRow[] } {
  const rows = worksheetRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(
      ({ cells }) =>
        cells.some(Boolean) &&
        !isRepeatedHeader(cells, header) &&
        !isTotalsRow(cells)
    );
  const dataRowCount = rows.findLastIndex(row => !isFootnote(row.cells)) + 1;
  return {
    dataRows: rows.slice(0, dataRowCount),
    footnotes: rows.slice(dataRowCount),
  };
}
