// The announcement in the top banner. Each gets one banner, although it can
// arrive by push, by socket and by refetch.

import type { Announcement } from '@vaivem/shared';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StorageArea } from '../services/phoneStorage';
import { scopeToSession } from './sessionScope';

const SEEN_IDS_KEY = 'seenBannerIds';
const MAX_SEEN_ID_COUNT = 50;

/** A push message has no category. */
export type BannerContent = Pick<Announcement, 'id' | 'title' | 'body'> &
  Partial<Pick<Announcement, 'category'>>;

class BannerStore {
  readonly state = createStore<{ content: BannerContent | null }>(() => ({
    content: null,
  }));
  private seenIds: string[];

  constructor(private readonly storage: StorageArea) {
    this.seenIds = storage.readValue(SEEN_IDS_KEY, z.array(z.string())) ?? [];
  }

  showBanner(content: BannerContent): void {
    const currentContent = this.state.getState().content;
    if (currentContent?.id === content.id) {
      this.state.setState({ content: { ...currentContent, ...content } });
    } else if (!this.seenIds.includes(content.id)) {
      this.markSeen(content.id);
      this.state.setState({ content });
    }
  }

  /** Also prevents the announcement's banner if it has yet to be shown. */
  dismissBanner(announcementId: string): void {
    if (!this.seenIds.includes(announcementId)) this.markSeen(announcementId);
    if (this.state.getState().content?.id === announcementId) {
      this.state.setState({ content: null });
    }
  }

  private markSeen(announcementId: string): void {
    this.seenIds = [announcementId, ...this.seenIds].slice(
      0,
      MAX_SEEN_ID_COUNT
    );
    void this.storage.writeValue(SEEN_IDS_KEY, this.seenIds);
  }
}

export const getBannerStore = scopeToSession(
  session => new BannerStore(session.storage)
);
