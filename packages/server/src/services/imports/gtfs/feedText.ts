// Turns a feed's names into text that fits the board.

import {
  compareLineCodes,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
} from '@vaivem/shared';
import { cleanText, truncateText } from '../lineText';
import type { FeedRow } from './feedTables';

// "SN" and "s/n" stand for "sem número".
const HOUSE_NUMBER = /(?<=.), ?(?:\d+|s\/?n[º°]?)$/i;
const LOWER_CASE_WORD = /^(?:D[AEO]S?|E|OF|AND)$/;
const UPPER_CASE_WORD = /^[IVX]+$|\d/;

export function cleanFeedText(text: string): string {
  return truncateText(
    cleanText(text.replace(/[\p{Control}\p{Surrogate}]/gu, ' ')),
    MAX_NAME_LENGTH
  );
}

export function removeHouseNumber(address: string): string {
  return address.replace(HOUSE_NUMBER, '');
}

/** Converts all-capitals text. Mixed case and a lone acronym are kept. */
export function convertToTitleCase(text: string): string {
  if (text !== text.toUpperCase() || !/\p{Letter}{4}/u.test(text)) return text;
  return text.replace(/[\p{Letter}\d]+/gu, (word: string, index: number) => {
    if (UPPER_CASE_WORD.test(word)) return word;
    if (index > 0 && LOWER_CASE_WORD.test(word)) return word.toLowerCase();
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/**
 * Gives each route its short name, else its long name, as a code. Routes that
 * share one are numbered in `route_id` order, so row order does not matter.
 */
export function nameRoutes(
  rows: FeedRow<'routes.txt'>[]
): { routeId: string; code: string; name: string }[] {
  const usedCodes = new Set<string>();
  return rows
    .toSorted((left, right) => compareLineCodes(left.route_id, right.route_id))
    .map(row => {
      const longName = cleanFeedText(row.route_long_name);
      const baseCode =
        cleanFeedText(row.route_short_name) ||
        longName ||
        cleanFeedText(row.route_id) ||
        '?';
      let code = truncateText(baseCode, MAX_CODE_LENGTH);
      for (let count = 2; usedCodes.has(code.toLowerCase()); count += 1) {
        const suffix = ` (${count})`;
        code = truncateText(baseCode, MAX_CODE_LENGTH - suffix.length) + suffix;
      }
      usedCodes.add(code.toLowerCase());
      return {
        routeId: row.route_id,
        code,
        name: convertToTitleCase(longName) || code,
      };
    });
}
