// The passenger's starred lines. Both writes are idempotent, because the app
// replays them after a lost response.

import type { FavoriteLine } from '@vaivem/shared';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { getLine } from '../lines/lines';

/** A star on an archived line is hidden, and returns with the line. */
export function listFavorites(
  { db }: ServiceContext,
  userId: string
): Promise<FavoriteLine[]> {
  return db
    .selectFrom('favoriteLines')
    .innerJoin('lines', 'lines.id', 'favoriteLines.lineId')
    .selectAll('favoriteLines')
    .where('userId', '=', userId)
    .where('lines.archivedAt', 'is', null)
    .orderBy('favoriteLines.createdAt')
    .execute();
}

export function addFavorite(
  context: ServiceContext,
  userId: string,
  lineId: string
): Promise<FavoriteLine> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    await getLine(transaction, lineId);
    await publishChange(db, { kind: 'account', userId, resource: 'favorites' });
    return db
      .insertInto('favoriteLines')
      .values({ userId, lineId, createdAt: getTimestamp(clock) })
      .onConflict(conflict =>
        conflict.columns(['userId', 'lineId']).doUpdateSet({ lineId })
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function removeFavorite(
  context: ServiceContext,
  userId: string,
  lineId: string
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await db
      .deleteFrom('favoriteLines')
      .where('userId', '=', userId)
      .where('lineId', '=', lineId)
      .execute();
    await publishChange(db, { kind: 'account', userId, resource: 'favorites' });
  });
}
