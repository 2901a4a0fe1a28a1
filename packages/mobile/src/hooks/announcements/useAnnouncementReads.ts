// What the passenger has read: the server's state merged with this phone's.

import {
  countUnreadAnnouncements,
  isAnnouncementRead,
  type Announcement,
} from '@vaivem/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import { mergeReadStates } from '../../helpers/announcementHistory';
import { readStateResource } from '../../services/announcements';
import { getAnnouncementReads } from '../../stores/announcementReads';
import { useResource } from '../common/useResource';

interface AnnouncementReadControls {
  unreadCount: number;
  isUnread(announcement: Announcement): boolean;
  /** Covers what the phone knows of now, even if it is sent much later. */
  markAllRead(): void;
}

// Without the server's state, the whole history would look unread.
const UNLOADED_CONTROLS: AnnouncementReadControls = {
  unreadCount: 0,
  isUnread: () => false,
  markAllRead: () => {},
};

export function useAnnouncementReads(): AnnouncementReadControls {
  const reads = getAnnouncementReads(useSession());
  const serverState = useResource(readStateResource).data;
  const localState = useStore(reads.state, state => state.readState);

  return useMemo(() => {
    if (!serverState) return UNLOADED_CONTROLS;
    const readState = mergeReadStates(serverState, localState);
    return {
      unreadCount: countUnreadAnnouncements(readState),
      isUnread: announcement => !isAnnouncementRead(announcement, readState),
      markAllRead: () => reads.markReadThrough(readState.latestSequence),
    };
  }, [reads, serverState, localState]);
}
