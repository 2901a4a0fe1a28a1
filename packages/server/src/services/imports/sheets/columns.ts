// Finds the header row of a sheet and maps its cells to known columns.

import { normalizeText } from '@vaivem/shared';
import { findMaximum } from '../../collections';
import { HEADER_SEARCH_ROW_COUNT } from '../files/csv';

export interface SheetLayout<Column extends string> {
  /** Accepted header names; messages and templates use the first. */
  headerNames: Record<Column, [string, ...string[]]>;
  requiredColumns: NoInfer<Column>[];
}

export interface SheetHeader<Column extends string> {
  rowIndex: number;
  cells: string[];
  /** Parallel to `cells`; undefined for an unknown column. */
  columns: (Column | undefined)[];
}

const UNIT_SUFFIX = /\([^()]*\)$|R\$$/;
const PREPOSITION = / d[aeo] /g;

/** Ignores case, accents, spacing, "de" and a unit: "Valor (R$)" is `valor`. */
function normalizeHeader(text: string): string {
  return normalizeText(text.replace(UNIT_SUFFIX, ''))
    .replace(PREPOSITION, ' ')
    .replaceAll(' ', '');
}

export function createColumnMatcher<Column extends string>({
  headerNames,
}: SheetLayout<Column>): (cell: string) => Column | undefined {
  const columnByName = new Map<string, Column>();
  for (const column in headerNames) {
    for (const name of headerNames[column]) {
      columnByName.set(normalizeHeader(name), column);
    }
  }
  return cell => columnByName.get(normalizeHeader(cell));
}

/** The row near the top that names the most columns, and at least two. */
export function findHeader<Column extends string>(
  rows: string[][],
  layout: SheetLayout<Column>
): SheetHeader<Column> | undefined {
  const matchColumn = createColumnMatcher(layout);
  const countColumns = (header: SheetHeader<Column>): number =>
    new Set(header.columns.filter(Boolean)).size;
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => ({
      rowIndex,
      cells,
      columns: cells.map(matchColumn),
    }))
    .filter(header => countColumns(header) >= 2);
  return findMaximum(candidates, countColumns);
}

export function listMissingColumns<Column extends string>(
  header: SheetHeader<Column> | undefined,
  layout: SheetLayout<Column>
): Column[] {
  return layout.requiredColumns.filter(
    column => !header?.columns.includes(column)
  );
}

/** Such as `"line" (or "linha"), "stop" (or "ponto")`. */
export function describeColumns<Column extends string>(
  columns: Column[],
  { headerNames }: SheetLayout<Column>
): string {
  return columns
    .map(column => {
      const [name, alternative] = headerNames[column];
      return alternative ? `"${name}" (or "${alternative}")` : `"${name}"`;
    })
    .join(', ');
}
