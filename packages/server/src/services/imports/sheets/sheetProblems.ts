// Collects the problems of a sheet, so that one run reports all of them with
// their row, column and cause.

import { InvalidInputError } from '../../errors';
import { formatColumnLetters } from '../files/cellAddress';
import { cleanText } from '../lineText';
import type { SheetHeader } from './columns';

export interface SheetRow<Column extends string> {
  /** The position among the rows of all worksheets. */
  index: number;
  /** Such as `row 5` or `sheet "Ida", row 5`. */
  location: string;
  header: SheetHeader<Column>;
  cells: string[];
}

/** Thrown by a cell's parser. The message is the cause. */
export class CellError extends Error {}

function getColumnIndex<Column extends string>(
  row: SheetRow<Column>,
  column: Column | number
): number {
  return typeof column === 'number'
    ? column
    : row.header.columns.indexOf(column);
}

/** `column` is a known column or an index. An absent cell is empty. */
export function getCell<Column extends string>(
  row: SheetRow<Column>,
  column: Column | number
): string {
  return row.cells[getColumnIndex(row, column)] ?? '';
}

export class SheetProblems<Column extends string> {
  private readonly problemByCell = new Map<
    string,
    { rowIndex: number; columnIndex: number; text: string }
  >();

  /** Keeps only the first problem of each cell. */
  addProblem(
    row: SheetRow<Column>,
    column: Column | number,
    cause: string
  ): void {
    const columnIndex = getColumnIndex(row, column);
    const name = cleanText(row.header.cells[columnIndex] ?? '');
    const cell = `${row.location}, column ${formatColumnLetters(columnIndex)}`;
    if (this.problemByCell.has(cell)) return;
    this.problemByCell.set(cell, {
      rowIndex: row.index,
      columnIndex,
      text: name ? `${cell} (${name}): ${cause}` : `${cell}: ${cause}`,
    });
  }

  /** Returns undefined and records the problem when `parse` rejects the cell. */
  parseCell<Value>(
    row: SheetRow<Column>,
    column: Column | number,
    parse: (text: string) => Value
  ): Value | undefined {
    try {
      return parse(getCell(row, column));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addProblem(row, column, error.message);
      return undefined;
    }
  }

  hasProblems(): boolean {
    return this.problemByCell.size > 0;
  }

  assertNoProblems(): void {
    if (!this.hasProblems()) return;
    const lines = [...this.problemByCell.values()]
      .sort(
        (left, right) =>
          left.rowIndex - right.rowIndex || left.columnIndex - right.columnIndex
      )
      .map(problem => `  ${problem.text}`);
    throw new InvalidInputError(
      ['Nothing was imported. Correct these cells:', ...lines].join('\n')
    );
  }
}
