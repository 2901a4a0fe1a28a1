// Row types of the announcement tables.

import type { Announcement } from '@vaivem/shared';

export interface AnnouncementTables {
  announcements: Announcement;
  announcementReads: {
    userId: string;
    announcementId: string;
    readAt: string;
  };
  pushTokens: {
    sessionId: string;
    userId: string;
    token: string;
    platform: string;
    updatedAt: string;
  };
}
