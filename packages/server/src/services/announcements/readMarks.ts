// What a passenger has read. The app replays marks that it made offline, so
// every write is idempotent and covers nothing that was published since.

import type { AnnouncementRead, AnnouncementReadState } from '@vaivem/shared';
import { sql } from 'kysely';
import { createDeletedAccountError } from '../account/users';
import { publishChange } from '../changes';
import {
  getTimestamp,
  runInTransaction,
  type ServiceContext,
} from '../context';
import { InvalidInputError } from '../errors';
import { getAnnouncement, getLatestSequence } from './announcements';

function publishReadChange(
  { db }: ServiceContext,
  userId: string
): Promise<void> {
  return publishChange(db, {
    kind: 'account',
    userId,
    resource: 'announcementReads',
  });
}

/** The announcements that the passenger opened, oldest mark first. */
export function listAnnouncementReads(
  { db }: ServiceContext,
  userId: string
): Promise<AnnouncementRead[]> {
  return db
    .selectFrom('announcementReads')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('readAt')
    .execute();
}

/** What was published before the account existed counts as read. */
export async function getReadState(
  { db }: ServiceContext,
  userId: string
): Promise<AnnouncementReadState> {
  // One statement, so that the three fields come from one snapshot.
  const { rows } = await sql<AnnouncementReadState>`
    with read_through as materialized (
      select greatest(
        0,
        (select sequence from announcement_read_cursors
          where user_id = users.id),
        (select sequence from announcements
          where published_at < users.created_at
          order by published_at desc, sequence desc limit 1)
      ) as sequence
      from users where id = ${userId}
    )
    select
      (select coalesce(max(sequence), 0) from announcements) as latest_sequence,
      read_through.sequence as read_through_sequence,
      array(
        select announcements.sequence from announcement_reads
        join announcements on announcements.id = announcement_id
        where user_id = ${userId}
          and announcements.sequence > read_through.sequence
        order by announcements.sequence
      ) as read_sequences
    from read_through
  `.execute(db);
  const [readState] = rows;
  if (!readState) throw createDeletedAccountError();
  return readState;
}

/** A repeated mark keeps the first `readAt`. */
export function markRead(
  context: ServiceContext,
  userId: string,
  announcementId: string
): Promise<AnnouncementRead> {
  return runInTransaction(context, async transaction => {
    await getAnnouncement(transaction, announcementId);
    await publishReadChange(transaction, userId);
    return transaction.db
      .insertInto('announcementReads')
      .values({ userId, announcementId, readAt: getTimestamp(context.clock) })
      .onConflict(conflict =>
        conflict
          .columns(['userId', 'announcementId'])
          .doUpdateSet({ announcementId })
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Marks every announcement up to `sequence`. A lower one changes nothing. */
export function markReadThrough(
  context: ServiceContext,
  userId: string,
  sequence: number
): Promise<AnnouncementReadState> {
  return runInTransaction(context, async transaction => {
    const latestSequence = await getLatestSequence(transaction);
    if (sequence > latestSequence) {
      throw InvalidInputError.fromFields({
        readThroughSequence: `Must be at most ${latestSequence}, the latest sequence.`,
      });
    }
    await transaction.db
      .insertInto('announcementReadCursors')
      .values({ userId, sequence })
      .onConflict(conflict =>
        conflict
          .column('userId')
          .doUpdateSet({ sequence })
          .where('announcementReadCursors.sequence', '<', sequence)
      )
      .execute();
    await publishReadChange(transaction, userId);
    return getReadState(transaction, userId);
  });
}
