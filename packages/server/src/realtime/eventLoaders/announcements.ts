// Announcements go to every socket, whatever the push preferences say.

import { listAnnouncementsByIds } from '../../services/announcements/announcements';
import type { EventLoader } from './eventLoader';

export const loadAnnouncementEvents: EventLoader = async (context, ids) => {
  const announcements = await listAnnouncementsByIds(context, ids);
  return {
    publicEvents: announcements.map(announcement => ({
      type: 'announcement.published',
      data: announcement,
    })),
  };
};
