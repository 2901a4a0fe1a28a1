// Text rules for the lines and stops that an import creates.

import { MAX_DISTRICT_LENGTH, normalizeText } from '@vaivem/shared';
import { groupBy } from '../collections';

const ITINERARY_NAME_COUNT = 4;

/** Composes accents and reduces each run of white space to one space. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll('\u200b', '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** `maxLength` is in code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Joins a few distinct `names`, evenly spaced, leaving out `destination`. */
export function summarizeItinerary(
  names: string[],
  destination: string,
  maxNameCount: number = ITINERARY_NAME_COUNT
): string {
  const groups = groupBy(names, normalizeText);
  groups.delete('');
  groups.delete(normalizeText(destination));
  const distinctNames = [...groups.values()].map(([name]) =>
    truncateText(name, MAX_DISTRICT_LENGTH)
  );
  const nameCount = Math.min(maxNameCount, distinctNames.length);
  return Array.from(
    { length: nameCount },
    (_, index) =>
      distinctNames[Math.round((index * distinctNames.length) / nameCount)]
  ).join(', ');
}
