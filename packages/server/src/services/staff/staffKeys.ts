// Named, revocable bearer keys for staff. Only their hashes are stored.

import { hash, randomBytes } from 'node:crypto';
import { getTimestamp, type ServiceContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';

const KEY_PREFIX = 'vvm_';
const KEY_BYTE_COUNT = 32;

export interface StaffKey {
  name: string;
  createdAt: string;
  revokedAt: string | null;
}

// A plain hash suffices: a key has 256 random bits.
function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

export async function createStaffKey(
  { db, clock }: ServiceContext,
  name: string
): Promise<string> {
  const key = KEY_PREFIX + randomBytes(KEY_BYTE_COUNT).toString('base64url');
  await db
    .insertInto('staffKeys')
    .values({ name, keyHash: hashKey(key), createdAt: getTimestamp(clock) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ConflictError(`An active key is already named "${name}".`)
    );
  return key;
}

export function listStaffKeys({ db }: ServiceContext): Promise<StaffKey[]> {
  return db
    .selectFrom('staffKeys')
    .select(['name', 'createdAt', 'revokedAt'])
    .orderBy('createdAt')
    .execute();
}

export function revokeStaffKey(
  { db, clock }: ServiceContext,
  name: string
): Promise<StaffKey> {
  return db
    .updateTable('staffKeys')
    .set({ revokedAt: getTimestamp(clock) })
    .where('name', '=', name)
    .where('revokedAt', 'is', null)
    .returning(['name', 'createdAt', 'revokedAt'])
    .executeTakeFirstOrThrow(
      () => new NotFoundError(`No active key is named "${name}".`)
    );
}

export async function findStaffKeyName(
  { db }: ServiceContext,
  key: string
): Promise<string | null> {
  const activeKey = await db
    .selectFrom('staffKeys')
    .select('name')
    .where('keyHash', '=', hashKey(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return activeKey?.name ?? null;
}
