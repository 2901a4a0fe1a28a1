// The paged history of one category, or of all. Announcements never change, so
// only the newest page is refetched, however far the passenger has scrolled.

import { useMutation } from '@tanstack/react-query';
import type {
  Announcement,
  AnnouncementCategory,
  AnnouncementPage,
} from '@vaivem/shared';
import { useState } from 'react';
import type { OlderPageStatus } from '../../components/common/PagingFooter';
import { useSession } from '../../context/AppContext';
import { extendPage } from '../../helpers/announcementHistory';
import {
  getHistoryResource,
  refetchAnnouncements,
} from '../../services/announcements';
import { useResource, type ResourceState } from '../common/useResource';

interface AnnouncementHistory extends ResourceState<Announcement[]> {
  olderPageStatus: OlderPageStatus;
  loadOlderPage(): void;
}

/** Until a category has loaded, the unfiltered page supplies its newest items. */
function useNewestPage(
  category: AnnouncementCategory | undefined
): ResourceState<AnnouncementPage> {
  const filtered = useResource(getHistoryResource(category));
  const unfiltered = useResource(getHistoryResource());
  if (filtered.data || !unfiltered.data) return filtered;

  const items = unfiltered.data.items.filter(
    item => item.category === category
  );
  const isInconclusive = items.length === 0 && unfiltered.data.nextCursor;
  return isInconclusive ? filtered : { ...unfiltered, data: { items } };
}

/** `category` must not change: give the component a `key`. */
export function useAnnouncementHistory(
  category: AnnouncementCategory | undefined
): AnnouncementHistory {
  const { cache } = useSession();
  const newestPage = useNewestPage(category);
  const [loadedHistory, setLoadedHistory] = useState<AnnouncementPage>();
  const history = newestPage.data && extendPage(newestPage.data, loadedHistory);

  const olderPageRequest = useMutation({
    async mutationFn({ items, nextCursor }: AnnouncementPage) {
      const olderPage = await cache.queryClient.ensureQueryData(
        cache.getQueryOptions(getHistoryResource(category, nextCursor))
      );
      setLoadedHistory({ ...olderPage, items: [...items, ...olderPage.items] });
    },
  });
  const requestStatus = olderPageRequest.isError ? 'failed' : 'available';

  return {
    ...newestPage,
    data: history?.items,
    refetch: () => refetchAnnouncements(cache),
    olderPageStatus: history?.nextCursor ? requestStatus : 'none',
    loadOlderPage() {
      if (history?.nextCursor && !olderPageRequest.isPending) {
        olderPageRequest.mutate(history);
      }
    },
  };
}
