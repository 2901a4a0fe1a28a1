// Grouping, selection, memoization and one-to-one matching of in-memory records.

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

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

/** Caches by the identity of the argument. */
export function memoize<Argument, Result>(
  compute: (argument: Argument) => Result
): (argument: Argument) => Result {
  const results = new Map<Argument, Result>();
  return argument => {
    const result = results.get(argument) ?? compute(argument);
    results.set(argument, result);
    return result;
  };
}

/** Returns null for a record that cannot be matched by this key. */
export type KeySelector<Item> = (item: Item) => string | null;

/**
 * Pairs each input with at most one candidate. `keySelectors` run from the
 * strictest to the loosest, each on the records that are still unpaired.
 */
export function matchRecords<Item, Input extends Item, Candidate extends Item>(
  inputs: readonly Input[],
  candidates: readonly Candidate[],
  keySelectors: readonly KeySelector<Item>[]
): Map<Input, Candidate> {
  const matches = new Map<Input, Candidate>();
  const unmatchedCandidates = new Set(candidates);
  for (const getKey of keySelectors) {
    if (matches.size === inputs.length || unmatchedCandidates.size === 0) break;
    const candidatesByKey = groupBy(unmatchedCandidates, getKey);
    for (const input of inputs.filter(input => !matches.has(input))) {
      const key = getKey(input);
      const candidate = key === null ? null : candidatesByKey.get(key)?.shift();
      if (!candidate) continue;
      matches.set(input, candidate);
      unmatchedCandidates.delete(candidate);
    }
  }
  return matches;
}
