// The announcement in the top banner, which leaves by itself after a while.

import { SECOND_MS } from '@vaivem/shared';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import {
  getBannerStore,
  type BannerContent,
} from '../../stores/announcementBanner';

const BANNER_DURATION_MS = 10 * SECOND_MS;

interface BannerControls {
  content: BannerContent | null;
  dismissBanner(): void;
}

export function useAnnouncementBanner(): BannerControls {
  const store = getBannerStore(useSession());
  const { content } = useStore(store.state);
  const announcementId = content?.id;
  const dismissBanner = useCallback(() => {
    if (announcementId) store.dismissBanner(announcementId);
  }, [store, announcementId]);

  useEffect(() => {
    const timer = setTimeout(dismissBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissBanner]);

  return { content, dismissBanner };
}
