// Keyset pagination. A cursor is the sort key of the last row of a page.

import { idSchema, instantInputSchema } from '@vaivem/shared';
import { z } from 'zod';
import { InvalidInputError } from './errors';

/** The sort key of a list ordered by an instant, then by id. */
export const instantSortKeySchema = z.tuple([instantInputSchema, idSchema]);

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** `rows` comes from a query limited to `pageSize + 1`. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => unknown
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items };
  const sortKey = JSON.stringify(getSortKey(lastItem));
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}

export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>
): SortKey {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw InvalidInputError.fromFields({
      cursor: 'Must be the nextCursor of an earlier page.',
    });
  }
}
