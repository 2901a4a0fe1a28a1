// The sample operator's announcement history, of which the sample passenger has
// read all but two.

import type { PublishAnnouncementRequest } from '@vaivem/shared';
import type { DateTime } from 'luxon';
import { publishAnnouncement } from '../../packages/server/src/services/announcements/announcements';
import { markRead } from '../../packages/server/src/services/announcements/readMarks';
import type { ServiceContext } from '../../packages/server/src/services/context';
import { getOperatorNow } from '../../packages/server/src/services/operator/operatorTime';

interface SampleAnnouncement extends Omit<
  PublishAnnouncementRequest,
  'lineIds'
> {
  publishedAt: DateTime;
  lineCodes?: string[];
  isUnread?: boolean;
}

/** Oldest first. */
function listSampleAnnouncements(now: DateTime): SampleAnnouncement[] {
  const getPastTime = (days: number, hour: number, minute: number): DateTime =>
    now.minus({ days }).set({ hour, minute });
  const holiday = now.plus({ weeks: 3 }).startOf('week');

  return [
    {
      publishedAt: getPastTime(26, 10, 30),
      category: 'general',
      lineCodes: ['03', '15', '30'],
      title: 'New coaches with USB ports at every seat',
      body: 'Three new coaches join the fleet this week. Each has a wheelchair lift, reading lights and a USB port at every seat.',
    },
    {
      publishedAt: getPastTime(19, 17, 42),
      category: 'delay',
      lineCodes: ['07', '12'],
      title: 'Heavy rain is slowing the return trips',
      body: 'Flooding has closed two lanes of Avenida dos Bandeirantes. Return trips are running about 25 minutes late.\n\nPlease wait indoors and follow your bus on the board.',
    },
    {
      publishedAt: getPastTime(12, 14, 5),
      category: 'general',
      title: 'Lost and found has a new desk',
      body: 'Items left on board are now kept at the garage reception for 30 days. It is open on weekdays from 08:00 to 17:00.',
    },
    {
      publishedAt: getPastTime(5, 9, 0),
      category: 'general',
      title: 'Your invoice is now in the app',
      body: 'Find it under Finance, with its Pix code and a duplicate slip.',
    },
    {
      publishedAt: getPastTime(3, 15, 20),
      category: 'route_change',
      lineCodes: ['21'],
      title: 'Stop 4 moves one block',
      body: `Road works close the usual corner until the end of ${now.plus({ months: 1 }).toFormat('LLLL')}.\n\nThe bus stops one block further on, in front of the pharmacy, on the same side of the street. Times do not change.`,
    },
    {
      publishedAt: getPastTime(2, 11, 45),
      category: 'holiday',
      title: `Reduced service on ${holiday.toFormat('d LLLL')}`,
      body: 'Only the first outbound and the last return trip of each line will run.\n\nThe usual timetable is back the next morning. Monthly fees do not change.',
      isUnread: true,
    },
    {
      publishedAt: now.minus({ minutes: 16 }),
      category: 'delay',
      lineCodes: ['12'],
      title: 'Slow traffic on Marginal Tietê',
      body: 'Expect up to 10 minutes of delay on the next trips.\n\nA broken-down lorry is blocking one lane near Ponte do Tatuapé. The board shows the new estimate for your stop.',
      isUnread: true,
    },
  ];
}

export async function seedSampleAnnouncements(
  context: ServiceContext,
  {
    userId,
    lineIdByCode,
  }: { userId: string; lineIdByCode: ReadonlyMap<string, string> }
): Promise<void> {
  const now = getOperatorNow(context).setLocale('en');
  for (const sample of listSampleAnnouncements(now)) {
    const { publishedAt, lineCodes = [], isUnread, ...content } = sample;
    const pastContext = {
      ...context,
      clock: { now: () => publishedAt.toJSDate() },
    };
    const { id } = await publishAnnouncement(pastContext, {
      ...content,
      lineIds: lineCodes.flatMap(code => lineIdByCode.get(code) ?? []),
    });
    if (!isUnread) await markRead(pastContext, userId, id);
  }
}
