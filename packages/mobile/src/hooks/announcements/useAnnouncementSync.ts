// Brings new announcements to the history, the badge and the banner, whether
// they arrive by socket, by push or by a refetch.

import { MINUTE_MS } from '@vaivem/shared';
import { useEffect } from 'react';
import { useSession } from '../../context/AppContext';
import {
  cacheAnnouncement,
  findCachedAnnouncement,
  getHistoryResource,
  readStateResource,
  refetchAnnouncements,
} from '../../services/announcements';
import { getBannerStore } from '../../stores/announcementBanner';
import { getAnnouncementReads } from '../../stores/announcementReads';
import { useResource } from '../common/useResource';
import { useServerEvent } from '../common/useServerEvent';
import { useAnnouncementReads } from './useAnnouncementReads';
import { usePushPermission } from './usePushPermission';

// Long enough for a tunnel. Older news is left to the badge.
const MAX_BANNER_AGE_MS = 10 * MINUTE_MS;

function useSocketArrivals(): void {
  const session = useSession();
  useServerEvent(({ type, data }) => {
    if (type === 'announcement.published') {
      cacheAnnouncement(session.cache, data);
      getAnnouncementReads(session).recordPublication(data);
      getBannerStore(session).showBanner(data);
    }
    if (type === 'account.updated' && data.resource === 'announcementReads') {
      void session.cache.invalidate(readStateResource.key);
    }
  });
}

function usePushArrivals(): void {
  const session = useSession();
  const { permission } = usePushPermission();
  useEffect(() => {
    if (permission !== 'granted') return;
    const { app, cache } = session;
    return app.capabilities.push?.onMessage(
      ({ announcementId: id, title, body }) => {
        getBannerStore(session).showBanner({ id, title, body });
        if (!findCachedAnnouncement(cache, id)) {
          void refetchAnnouncements(cache);
        }
      }
    );
  }, [session, permission]);
}

/** Also keeps the newest page cached before the tab is first opened. */
function useRefetchArrivals(): void {
  const session = useSession();
  const newest = useResource(getHistoryResource()).data?.items[0];
  const { isUnread } = useAnnouncementReads();
  const unreadNewest = newest && isUnread(newest) ? newest : null;
  useEffect(() => {
    if (!unreadNewest) return;
    getAnnouncementReads(session).recordPublication(unreadNewest);
    const ageMs =
      session.app.clock.now() - Date.parse(unreadNewest.publishedAt);
    if (ageMs <= MAX_BANNER_AGE_MS) {
      getBannerStore(session).showBanner(unreadNewest);
    }
  }, [session, unreadNewest]);
}

export function useAnnouncementSync(): void {
  useSocketArrivals();
  usePushArrivals();
  useRefetchArrivals();
}
