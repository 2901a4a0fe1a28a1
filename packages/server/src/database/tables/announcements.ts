// Row types of the announcement tables.

import type { Announcement, AnnouncementRead } from '@vaivem/shared';
import type { Generated } from 'kysely';

export interface AnnouncementTables {
  announcements: Announcement & { isPushEnqueued: Generated<boolean> };
  announcementReads: AnnouncementRead;
  announcementReadCursors: {
    userId: string;
    sequence: number;
  };
  pushTokens: {
    sessionId: string;
    userId: string;
    token: string;
    platform: string;
    updatedAt: string;
  };
  pendingPushes: {
    announcementId: string;
    batchIndex: number;
    sessionId: string;
  };
  digests: {
    date: string;
    afterSequence: number;
    throughSequence: number;
  };
}
