// Picks the best item or group of a collection.

import { groupBy } from '../timetable/collections';

/** The item with the highest score; the first one wins a tie. */
export function findMaximum<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number
): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** The items that share the most frequent key; the first key wins a tie. */
export function findLargestGroup<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => unknown
): Item[] {
  const groups = groupBy(items, getKey).values();
  return findMaximum(groups, group => group.length) ?? [];
}
