// The section of Line detail with the line's recent announcements, if any.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncementRow } from '../../components/announcements/AnnouncementRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useAnnouncementReads } from '../../hooks/announcements/useAnnouncementReads';
import { useLineAnnouncements } from '../../hooks/announcements/useLineAnnouncements';

interface LineAnnouncementsProps {
  lineId: string;
}

export function LineAnnouncements({
  lineId,
}: LineAnnouncementsProps): ReactElement | null {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const announcements = useLineAnnouncements(lineId);
  const { isUnread } = useAnnouncementReads();
  if (announcements.length === 0) return null;

  return (
    <Section title={t('recent')}>
      <RowGroup>
        {announcements.map(announcement => (
          <AnnouncementRow
            key={announcement.id}
            announcement={announcement}
            isUnread={isUnread(announcement)}
            onPress={() =>
              navigation.navigate('AnnouncementDetail', {
                announcementId: announcement.id,
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
