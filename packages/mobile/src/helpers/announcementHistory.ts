// Combines what the phone learns about announcements from pages, live events
// and its own read marks, in whatever order they arrive.

import type {
  Announcement,
  AnnouncementPage,
  AnnouncementReadState,
} from '@vaivem/shared';

export function insertAnnouncement(
  page: AnnouncementPage,
  announcement: Announcement
): AnnouncementPage {
  if (page.items.some(item => item.id === announcement.id)) return page;
  const items = [announcement, ...page.items].sort(
    (left, right) => right.sequence - left.sequence
  );
  return { ...page, items };
}

/**
 * Continues `newestPage` with the rest of a history that was loaded earlier.
 * Without an overlap there could be a gap, so that history is then dropped.
 */
export function extendPage(
  newestPage: AnnouncementPage,
  loadedHistory: AnnouncementPage | undefined
): AnnouncementPage {
  if (!loadedHistory) return newestPage;
  const lastId = newestPage.items.at(-1)?.id;
  const overlapIndex = loadedHistory.items.findIndex(
    item => item.id === lastId
  );
  if (overlapIndex === -1) return newestPage;
  return {
    items: [
      ...newestPage.items,
      ...loadedHistory.items.slice(overlapIndex + 1),
    ],
    nextCursor: loadedHistory.nextCursor,
  };
}

/** An announcement is read when either state has it as read. */
export function mergeReadStates(
  left: AnnouncementReadState,
  right: AnnouncementReadState
): AnnouncementReadState {
  const readThroughSequence = Math.max(
    left.readThroughSequence,
    right.readThroughSequence
  );
  const readSequences = new Set([
    ...left.readSequences,
    ...right.readSequences,
  ]);
  return {
    latestSequence: Math.max(left.latestSequence, right.latestSequence),
    readThroughSequence,
    readSequences: [...readSequences].filter(
      sequence => sequence > readThroughSequence
    ),
  };
}
