// The number on the Announcements tab.

import { useAnnouncementReads } from './useAnnouncementReads';

export function useUnreadAnnouncementCount(): number {
  return useAnnouncementReads().unreadCount;
}
