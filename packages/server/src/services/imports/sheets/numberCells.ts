// Parsers of the cells that hold amounts and coordinates, with a decimal point
// or a decimal comma.

import { CellError } from './sheetProblems';
import { createFormatError, isBlank } from './textCells';

const CURRENCY = /^(?:R\$|BRL)|(?:R\$|BRL|reais)$/i;
const DECIMAL = /^[-+]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?$/i;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
// The decimal separator must differ from the thousands separator.
const GROUPED_AMOUNT =
  /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const CENT_TOLERANCE = 1e-4;

/** NaN for anything but a plain decimal number. */
function parseDecimal(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseAmountCents(cell: string): number {
  const text = cell.normalize('NFKC').replace(CURRENCY, '').trim();
  if (AMBIGUOUS_AMOUNT.test(text)) {
    throw new CellError(
      `"${cell}" is ambiguous: the separator can mark thousands or decimals. Write the cents too, as in 1.024,00.`
    );
  }
  const groupSeparator = GROUPED_AMOUNT.exec(text)?.[1];
  const cents =
    100 *
    parseDecimal(groupSeparator ? text.replaceAll(groupSeparator, '') : text);
  if (!Number.isFinite(cents)) {
    throw createFormatError(cell, 'an amount such as 1024.10 or R$ 1.024,10');
  }
  if (Math.abs(cents - Math.round(cents)) > CENT_TOLERANCE) {
    throw new CellError(
      `"${cell}" has a fraction of a cent. Round it to two decimals.`
    );
  }
  return Math.round(cents);
}

/** Null for a blank cell. */
export function parseDegrees(cell: string, maxDegrees: number): number | null {
  if (isBlank(cell)) return null;
  const degrees = parseDecimal(
    cell
      .normalize('NFKC')
      .replace(/^\p{Dash} ?/u, '-')
      .replace(/°$/, '')
  );
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw createFormatError(
    cell,
    `a number of degrees from -${maxDegrees} to ${maxDegrees}, such as -23.6185`
  );
}
