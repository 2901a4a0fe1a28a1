// Announcements and read marks on the server, and their copies in the cache.

import {
  announcementPageSchema,
  announcementReadStateSchema,
  announcementSchema,
  type Announcement,
  type AnnouncementCategory,
  type AnnouncementPage,
  type AnnouncementQuery,
} from '@vaivem/shared';
import { insertAnnouncement } from '../helpers/announcementHistory';
import type { ApiClient } from './apiClient';
import { defineResource, type Resource, type ResourceKey } from './resource';
import type { ResourceCache } from './resourceCache';

const PAGES_KEY = ['/announcements'];
const LINE_PAGES_KEY = [...PAGES_KEY, 'line'];

function definePageResource(
  key: ResourceKey,
  query: AnnouncementQuery
): Resource<AnnouncementPage> {
  return {
    key,
    schema: announcementPageSchema,
    fetch: ({ api }) =>
      api.get('/announcements', announcementPageSchema, query),
  };
}

/** The newest page, or the one at `cursor`; all categories by default. */
export function getHistoryResource(
  category?: AnnouncementCategory,
  cursor?: string
): Resource<AnnouncementPage> {
  const key = [...PAGES_KEY, category ?? 'all', cursor ?? 'newest'];
  return definePageResource(key, { category, cursor });
}

export function getLineAnnouncementsResource(
  lineId: string
): Resource<AnnouncementPage> {
  return definePageResource([...LINE_PAGES_KEY, lineId], { lineId });
}

export function getAnnouncementResource(id: string): Resource<Announcement> {
  return defineResource(`/announcements/${id}`, announcementSchema);
}

export const readStateResource = defineResource(
  '/me/announcement-reads',
  announcementReadStateSchema
);

export function sendReadMark(api: ApiClient, id: string): Promise<void> {
  return api.send({ method: 'PUT', path: `/announcements/${id}/read` });
}

export function sendReadThrough(
  api: ApiClient,
  readThroughSequence: number
): Promise<void> {
  return api.send({
    method: 'PUT',
    path: '/me/announcement-reads',
    body: { readThroughSequence },
  });
}

/** Pages hold the full text, so what was listed can be opened offline. */
export function findCachedAnnouncement(
  cache: ResourceCache,
  id: string
): Announcement | undefined {
  return cache.queryClient
    .getQueriesData<AnnouncementPage>({ queryKey: PAGES_KEY })
    .flatMap(([, page]) => page?.items ?? [])
    .find(announcement => announcement.id === id);
}

/** Patches the pages, so that a publication makes no phone refetch them. */
export function cacheAnnouncement(
  cache: ResourceCache,
  announcement: Announcement
): void {
  const { category, lineIds } = announcement;
  const lineKeys = lineIds.map(id => getLineAnnouncementsResource(id).key);
  const pageKeys = [
    getHistoryResource().key,
    getHistoryResource(category).key,
    ...(lineKeys.length > 0 ? lineKeys : [LINE_PAGES_KEY]),
  ];
  for (const queryKey of pageKeys) {
    cache.patchData<AnnouncementPage>(queryKey, page =>
      insertAnnouncement(page, announcement)
    );
    // A response in flight may predate the announcement and undo the patch.
    if (cache.queryClient.isFetching({ queryKey }) > 0) {
      void cache.invalidate(queryKey);
    }
  }
}

export async function refetchAnnouncements(
  cache: ResourceCache
): Promise<void> {
  await Promise.all([
    cache.invalidate(PAGES_KEY),
    cache.invalidate(readStateResource.key),
  ]);
}
