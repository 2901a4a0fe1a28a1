// The passenger's communication preferences.

import type { Preferences, UpdatePreferencesRequest } from '@vaivem/shared';
import { publishChange } from '../changes';
import { runInTransaction, type ServiceContext } from '../context';
import { createDeletedAccountError } from './users';

export function getPreferences(
  { db }: ServiceContext,
  userId: string
): Promise<Preferences> {
  return db
    .selectFrom('preferences')
    .select([
      'userId',
      'pushDelay',
      'pushRouteChange',
      'pushHoliday',
      'pushGeneral',
      'emailDigest',
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createDeletedAccountError);
}

export function updatePreferences(
  context: ServiceContext,
  userId: string,
  changes: UpdatePreferencesRequest
): Promise<Preferences> {
  if (Object.keys(changes).length === 0) return getPreferences(context, userId);

  return runInTransaction(context, async transaction => {
    await transaction.db
      .updateTable('preferences')
      .set(changes)
      .where('userId', '=', userId)
      .execute();
    await publishChange(transaction.db, {
      kind: 'account',
      userId,
      resource: 'preferences',
    });
    return getPreferences(transaction, userId);
  });
}
