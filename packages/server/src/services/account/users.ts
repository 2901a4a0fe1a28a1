// The passenger's profile.

import type {
  ChosenStop,
  Language,
  UpdateUserRequest,
  User,
} from '@vaivem/shared';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { InvalidInputError, UnauthorizedError } from '../errors';
import { STOP_LOCATION_COLUMNS } from '../lines/stops';

/** For a request that was authenticated just before its account's deletion. */
export function createDeletedAccountError(): UnauthorizedError {
  return new UnauthorizedError('The account no longer exists.');
}

/**
 * Serializes the passenger's writes with each other and with account deletion
 * until the transaction ends. Take it before any other row lock.
 */
export function lockUser(
  { db }: ServiceContext,
  userId: string
): Promise<Pick<User, 'id' | 'language'>> {
  return db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedAccountError);
}

async function findChosenStop(
  { db }: ServiceContext,
  stopId: string | null
): Promise<ChosenStop | null> {
  if (stopId === null) return null;
  const row = await db
    .selectFrom('stops')
    .select([...STOP_LOCATION_COLUMNS, 'archivedAt'])
    .where('id', '=', stopId)
    .executeTakeFirst();
  if (!row) return null;
  const { archivedAt, ...stop } = row;
  return { ...stop, isArchived: archivedAt !== null };
}

export async function getUser(
  context: ServiceContext,
  userId: string
): Promise<User> {
  const { googleSubject, ...user } = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedAccountError);
  return {
    ...user,
    boardingStop: await findChosenStop(context, user.boardingStopId),
    returnBoardingStop: await findChosenStop(
      context,
      user.returnBoardingStopId
    ),
  };
}

export function findUserByEmail(
  { db }: ServiceContext,
  email: string
): Promise<Pick<User, 'id' | 'language'> | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function findOrCreateUserId(
  { db, clock }: ServiceContext,
  email: string,
  language: Language
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email, language, createdAt: getTimestamp(clock) })
    // The no-op update makes `returning` yield an existing row too.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('preferences')
    .values({ userId: id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return id;
}

/** An unchanged choice stays valid even when its stop has been archived. */
async function validateStopChoices(
  context: ServiceContext,
  user: User,
  changes: UpdateUserRequest
): Promise<void> {
  for (const field of ['boardingStopId', 'returnBoardingStopId'] as const) {
    const stopId = changes[field];
    if (!stopId || stopId === user[field]) continue;

    const stop = await findChosenStop(context, stopId);
    if (!stop || stop.isArchived) {
      throw InvalidInputError.fromFields({
        [field]: 'Must be a stop of the current timetable.',
      });
    }
    if (field === 'returnBoardingStopId' && stop.direction !== 'return') {
      throw InvalidInputError.fromFields({
        [field]: 'Must be a stop in the return direction.',
      });
    }
  }
}

export function updateUser(
  context: ServiceContext,
  userId: string,
  changes: UpdateUserRequest
): Promise<User> {
  return runInTransaction(context, async transaction => {
    const user = await getUser(transaction, userId);
    if (Object.keys(changes).length === 0) return user;

    await validateStopChoices(transaction, user, changes);
    await transaction.db
      .updateTable('users')
      .set(changes)
      .where('id', '=', userId)
      .execute();
    await publishChange(transaction.db, {
      kind: 'account',
      userId,
      resource: 'profile',
    });
    return getUser(transaction, userId);
  });
}
