// Which announcements a passenger has read.

import type {
  Announcement,
  AnnouncementReadState,
} from '../schemas/announcements';

export function isAnnouncementRead(
  { sequence }: Pick<Announcement, 'sequence'>,
  readState: AnnouncementReadState
): boolean {
  return (
    sequence <= readState.readThroughSequence ||
    readState.readSequences.includes(sequence)
  );
}

export function countUnreadAnnouncements({
  latestSequence,
  readThroughSequence,
  readSequences,
}: AnnouncementReadState): number {
  return latestSequence - readThroughSequence - readSequences.length;
}
