// Text length, search matching and line code ordering.

/** Length of the trimmed text in code points, so an emoji counts as one. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Lower-case words without accents or punctuation, joined by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}

/** The distinct normalized words of `texts`. */
export function buildSearchTerms(texts: readonly (string | null)[]): string {
  const words = normalizeText(texts.join(' ')).split(' ');
  return [...new Set(words)].join(' ');
}

/** Matches search terms that contain every word of `query`, in any order. */
export function createSearchMatcher(
  query: string
): (searchTerms: string) => boolean {
  const words = normalizeText(query).split(' ');
  return searchTerms => words.every(word => searchTerms.includes(word));
}

// Sorting a large board compares each code many times.
const sortKeyByCode = new Map<string, string>();

// Hermes's Intl.Collator depends on the OS version, and the app and the server
// must agree on the order.
function getNaturalSortKey(code: string): string {
  const sortKey =
    sortKeyByCode.get(code) ??
    normalizeText(code).replace(/\d+/g, digits => digits.padStart(12, '0'));
  sortKeyByCode.set(code, sortKey);
  return sortKey;
}

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Natural order: 1, 2, 2A, 10. */
export function compareLineCodes(left: string, right: string): number {
  return (
    compareStrings(getNaturalSortKey(left), getNaturalSortKey(right)) ||
    compareStrings(left, right)
  );
}
