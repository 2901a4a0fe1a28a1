// Parsers of the cells that hold text, codes and keywords.

import {
  countCharacters,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  normalizeText,
} from '@vaivem/shared';
import { cleanText } from '../lineText';
import { CellError } from './sheetProblems';

const FORMULA_ERROR = /^#(?:N\/[AD]|[\p{Uppercase_Letter}/0]+[!?]|#+)$/u;
const UNREADABLE_CHARACTER = /[\p{Control}\p{Surrogate}\ufffd]/u;
// UTF-8 text that was read as Windows-1252, such as "SÃ£o" for "São".
const MOJIBAKE = /Ã[¡-º‚ƒ‡‰Šš]|â€/;
const EXPONENT_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;
const BLANK_MARK = /^[\p{Dash}\s]*$/u;

/** An empty cell, or the dash that people type in its place. */
export function isBlank(text: string): boolean {
  return BLANK_MARK.test(text);
}

/** `expectation` completes the sentence `"text" is not …`. */
export function createFormatError(
  text: string,
  expectation: string
): CellError {
  return new CellError(
    text
      ? `"${text}" is not ${expectation}.`
      : `The cell is empty. Enter ${expectation}.`
  );
}

export function parseOptionalText(
  cell: string,
  maxLength: number = MAX_NAME_LENGTH
): string {
  const text = isBlank(cell) ? '' : cleanText(cell);
  if (FORMULA_ERROR.test(text)) {
    throw new CellError(`"${text}" is a formula error.`);
  }
  if (MOJIBAKE.test(text)) {
    throw new CellError(
      `"${text}" has garbled accents. Check them in the spreadsheet, and save it as .xlsx or as "CSV UTF-8".`
    );
  }
  if (UNREADABLE_CHARACTER.test(text)) {
    throw new CellError(
      `"${text}" has a control character or one that was lost in saving. Type it again.`
    );
  }
  if (countCharacters(text) > maxLength) {
    throw new CellError(`The text is longer than ${maxLength} characters.`);
  }
  return text;
}

export function parseRequiredText(
  cell: string,
  maxLength: number = MAX_NAME_LENGTH
): string {
  const text = parseOptionalText(cell, maxLength);
  if (!text) throw new CellError('The cell is empty.');
  return text;
}

/** A line code or an invoice reference. It stays text, so `07` stays `07`. */
export function parseCode(cell: string): string {
  const code = parseRequiredText(cell, MAX_CODE_LENGTH);
  if (EXPONENT_NOTATION.test(code)) {
    throw new CellError(
      `"${code}" is a number that Excel has shortened. Format the column as text and enter it again.`
    );
  }
  return code;
}

/** What is left of a numeric code after Excel has opened and saved a CSV. */
export function removeLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

export function describeLostZeros(code: string, storedCode: string): string {
  return `"${code}" differs from the existing "${storedCode}" only in leading zeros, which Excel drops. Format the column as text and enter ${storedCode}.`;
}

/** Matches `keywords` ignoring case, accents and all punctuation but "?". */
export function createKeywordParser<Value extends string>(
  keywords: Record<Value, RegExp>,
  expectation: string
): (text: string) => Value {
  return text => {
    const keyword = normalizeText(text.normalize('NFKC'));
    for (const value in keywords) {
      if (keywords[value].test(keyword) && !text.includes('?')) return value;
    }
    throw createFormatError(text, expectation);
  };
}
