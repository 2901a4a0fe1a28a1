// Publishes and lists announcements. A published announcement never changes.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  announcementSchema,
  type Announcement,
  type AnnouncementQuery,
  type PublishAnnouncementRequest,
} from '@vaivem/shared';
import { sql } from 'kysely';
import { matchAny } from '../../database/expressions';
import { publishChange } from '../changes';
import { getTimestamp, type ServiceContext } from '../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';
import { enqueueJobs } from '../jobQueue';
import { runWithLock } from '../locks';
import { buildPage, decodeCursor, type Page } from '../pagination';

export const ENQUEUE_PUSH_JOB = 'enqueue_push_batches';

export const ANNOUNCEMENT_COLUMNS = [
  'announcements.id',
  'announcements.sequence',
  'announcements.category',
  'announcements.title',
  'announcements.body',
  'announcements.lineIds',
  'announcements.lineCodes',
  'announcements.publishedAt',
] as const;

const PAGE_SIZE = 20;

function findAnnouncement(
  { db }: ServiceContext,
  id: string
): Promise<Announcement | undefined> {
  return db
    .selectFrom('announcements')
    .select(ANNOUNCEMENT_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function getAnnouncement(
  context: ServiceContext,
  id: string
): Promise<Announcement> {
  const announcement = await findAnnouncement(context, id);
  if (announcement) return announcement;
  throw new NotFoundError(`No announcement has the id ${id}.`);
}

/** Oldest first. */
export function listAnnouncementsByIds(
  { db }: ServiceContext,
  ids: readonly string[]
): Promise<Announcement[]> {
  return db
    .selectFrom('announcements')
    .select(ANNOUNCEMENT_COLUMNS)
    .where('id', '=', matchAny(ids))
    .orderBy('sequence')
    .execute();
}

/** Newest first. */
export async function listAnnouncements(
  { db }: ServiceContext,
  { category, lineId, cursor }: AnnouncementQuery,
  pageSize: number = PAGE_SIZE
): Promise<Page<Announcement>> {
  let query = db
    .selectFrom('announcements')
    .select(ANNOUNCEMENT_COLUMNS)
    .orderBy('sequence', 'desc')
    .limit(pageSize + 1);
  if (category) query = query.where('category', '=', category);
  if (lineId) {
    query = query.where(
      sql<boolean>`(line_ids = '{}' or ${lineId} = any(line_ids))`
    );
  }
  if (cursor) {
    const sequence = decodeCursor(cursor, announcementSchema.shape.sequence);
    query = query.where('sequence', '<', sequence);
  }
  return buildPage(await query.execute(), pageSize, row => row.sequence);
}

/** Resolves to 0 when nothing has been published. */
export async function getLatestSequence({
  db,
}: ServiceContext): Promise<number> {
  const { sequence } = await db
    .selectFrom('announcements')
    .select(({ fn }) => fn.max<number | null>('sequence').as('sequence'))
    .executeTakeFirstOrThrow();
  return sequence ?? 0;
}

async function getLineCodes(
  { db }: ServiceContext,
  lineIds: readonly string[]
): Promise<string[]> {
  const lines = await db
    .selectFrom('lines')
    .select(['id', 'code'])
    .where('id', '=', matchAny(lineIds))
    .execute();
  const codeById = new Map(lines.map(line => [line.id, line.code]));
  return lineIds.map(lineId => {
    const code = codeById.get(lineId);
    if (code !== undefined) return code;
    throw InvalidInputError.fromFields({
      lineIds: `No line has the id ${lineId}.`,
    });
  });
}

/** A replay with the same `id` returns the announcement and notifies no one. */
export function publishAnnouncement(
  context: ServiceContext,
  request: PublishAnnouncementRequest
): Promise<Announcement> {
  const { id = randomUUID(), category, title, body } = request;
  const lineIds = [...new Set(request.lineIds)];
  const content = { id, category, title, body, lineIds };

  // The lock makes sequences appear in order and without gaps.
  return runWithLock(context, 'announcements', async transaction => {
    const { db, clock } = transaction;
    const existing = await findAnnouncement(transaction, id);
    if (existing) {
      if (isDeepStrictEqual(existing, { ...existing, ...content })) {
        return existing;
      }
      throw new ConflictError(
        `The announcement ${id} was already published with other content.`
      );
    }

    const announcement: Announcement = {
      ...content,
      sequence: (await getLatestSequence(transaction)) + 1,
      lineCodes: await getLineCodes(transaction, lineIds),
      publishedAt: getTimestamp(clock),
    };
    await db.insertInto('announcements').values(announcement).execute();
    await publishChange(db, { kind: 'announcement', ids: [id] });
    await enqueueJobs(db, [
      { name: ENQUEUE_PUSH_JOB, payload: { announcementId: id } },
    ]);
    return announcement;
  });
}
