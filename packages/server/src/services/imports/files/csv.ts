// Parses delimited text in any common encoding, separator and line ending.

import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { findMaximum } from '../../collections';

const SEPARATORS = [',', ';', '\t', '|'];
const SPACE_BEFORE_OPENING_QUOTE = /([,;]) +"(?!")/g;

/** How many rows from the top are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/**
 * Returns the trimmed cells of every row, empty rows included. The separator
 * is the one that yields the most cells for which `isKnownHeader` is true:
 * titles and decimal commas mislead a guess made from the other rows.
 */
export function parseCsv(
  bytes: Buffer,
  isKnownHeader: (cell: string) => boolean
): string[][] {
  const text = iconv
    .decode(bytes, chardet.detect(bytes) ?? 'utf8')
    .replace(/\r\n?/g, '\n')
    .replace(SPACE_BEFORE_OPENING_QUOTE, '$1"');

  const delimiter = findMaximum(SEPARATORS, separator => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter: separator,
      preview: HEADER_SEARCH_ROW_COUNT,
      // Fast mode splits the whole text before it applies `preview`.
      fastMode: false,
    });
    return data.flat().filter(cell => isKnownHeader(cell.trim())).length;
  });

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: cell => cell.trim(),
  });
  const [error] = errors;
  if (error) throw new Error(`row ${(error.row ?? 0) + 1}: ${error.message}`);
  return data;
}
