// List operations on entities with ids.

/** Replaces the items whose id is in `updates`, and appends the other updates. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  updates: readonly Item[]
): Item[] {
  const itemById = new Map([...items, ...updates].map(item => [item.id, item]));
  return [...itemById.values()];
}
