// The few recent announcements that apply to one line.

import { DAY_MS, HOUR_MS, type Announcement } from '@vaivem/shared';
import { useClock } from '../../context/ClockContext';
import { getLineAnnouncementsResource } from '../../services/announcements';
import { useResource } from '../common/useResource';

const MAX_ITEM_COUNT = 3;
const MAX_AGE_MS = 14 * DAY_MS;
// Beside a line's live status, an old delay would read as a current one.
const MAX_DELAY_AGE_MS = 6 * HOUR_MS;

function isRecent(
  { category, publishedAt }: Announcement,
  now: number
): boolean {
  const maxAgeMs = category === 'delay' ? MAX_DELAY_AGE_MS : MAX_AGE_MS;
  return now - Date.parse(publishedAt) <= maxAgeMs;
}

export function useLineAnnouncements(lineId: string): Announcement[] {
  const items =
    useResource(getLineAnnouncementsResource(lineId)).data?.items ?? [];
  return useClock(now =>
    items.filter(item => isRecent(item, now)).slice(0, MAX_ITEM_COUNT)
  );
}
