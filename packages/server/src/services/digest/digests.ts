// The daily e-mail summary. The day's row in `digests` is inserted with its
// jobs in one transaction, so one instance enqueues them however many try.

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../database/schema';
import {
  ANNOUNCEMENT_COLUMNS,
  getLatestSequence,
} from '../announcements/announcements';
import { CONCERNS_PASSENGER } from '../announcements/audience';
import {
  runInTransaction,
  type ServerContext,
  type ServiceContext,
} from '../context';
import { enqueueJobs, getUserJobKey } from '../jobQueue';
import { getOperatorDate, getOperatorNow } from '../operator/operatorTime';
import { renderDigestMail } from './digestMail';

export const SEND_DIGEST_JOB = 'send_digest';

// After the evening trips, and in time to plan the next morning's.
const DIGEST_HOUR = 20;
// Behind every other job: a delay's push must not wait for thousands of mails.
const DIGEST_PRIORITY = 10;
// The retries end about 10 hours later, before the next digest.
const MAX_SEND_ATTEMPTS = 11;

/** One row per subscriber and announcement of the digest that concerns them. */
function selectDigestEntries(
  { db }: ServiceContext,
  date: string
): SelectQueryBuilder<Tables, 'users' | 'announcements', object> {
  return db
    .selectFrom('users')
    .innerJoin('preferences', 'preferences.userId', 'users.id')
    .innerJoin('digests', join => join.on('digests.date', '=', date))
    .innerJoin('announcements', join =>
      join
        .onRef('announcements.sequence', '>', 'digests.afterSequence')
        .onRef('announcements.sequence', '<=', 'digests.throughSequence')
        .onRef('announcements.publishedAt', '>=', 'users.createdAt')
    )
    .where('preferences.emailDigest', '=', true)
    .where(CONCERNS_PASSENGER);
}

/** Does nothing before the digest hour, or when today's is already enqueued. */
export async function enqueueDigests(context: ServiceContext): Promise<void> {
  if (getOperatorNow(context).hour < DIGEST_HOUR) return;
  const date = getOperatorDate(context);

  await runInTransaction(context, async transaction => {
    const insertedDigest = await transaction.db
      .insertInto('digests')
      .values({
        date,
        afterSequence: sql`(select coalesce(max(through_sequence), 0) from digests)`,
        throughSequence: await getLatestSequence(transaction),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (
      !insertedDigest ||
      insertedDigest.afterSequence === insertedDigest.throughSequence
    ) {
      return;
    }

    const subscribers = await transaction.db
      .selectFrom('preferences')
      .select('userId')
      .where('emailDigest', '=', true)
      .execute();
    await enqueueJobs(
      transaction.db,
      subscribers.map(({ userId }) => ({
        name: SEND_DIGEST_JOB,
        payload: { userId, date },
        key: getUserJobKey(userId, `${SEND_DIGEST_JOB}:${date}`),
        maxAttempts: MAX_SEND_ATTEMPTS,
        priority: DIGEST_PRIORITY,
      }))
    );
  });
}

/** Sends nothing to a passenger who has no news or has since unsubscribed. */
export async function sendDigest(
  context: ServerContext,
  { userId, date }: { userId: string; date: string }
): Promise<void> {
  const entries = await selectDigestEntries(context, date)
    .select(ANNOUNCEMENT_COLUMNS)
    .select(['users.email', 'users.language'])
    .where('users.id', '=', userId)
    .orderBy('announcements.sequence', 'desc')
    .execute();
  const [firstEntry] = entries;
  if (!firstEntry) return;

  const { email, language } = firstEntry;
  await context.mailer.send(
    renderDigestMail(context.settings, { id: userId, email, language }, entries)
  );
}
