// The announcement on screen. Showing its text marks it read.

import type { Announcement } from '@vaivem/shared';
import { useEffect } from 'react';
import { useSession } from '../../context/AppContext';
import {
  findCachedAnnouncement,
  getAnnouncementResource,
} from '../../services/announcements';
import { getBannerStore } from '../../stores/announcementBanner';
import { getAnnouncementReads } from '../../stores/announcementReads';
import { useResource, type ResourceState } from '../common/useResource';

export function useOpenedAnnouncement(id: string): ResourceState<Announcement> {
  const session = useSession();
  const resource = useResource(getAnnouncementResource(id));
  const announcement =
    resource.data ?? findCachedAnnouncement(session.cache, id);

  useEffect(() => getBannerStore(session).dismissBanner(id), [session, id]);
  useEffect(() => {
    if (announcement) getAnnouncementReads(session).markRead(announcement);
  }, [session, announcement]);

  return { ...resource, data: announcement };
}
