// The section of Line detail with the line's recent announcements, if any.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnnouncementRow } from '../../components/announcements/AnnouncementRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useAnnouncementReads } from '../../hooks/useAnnouncementReads';
import { useLineAnnouncements } from '../../hooks/useLineAnnouncements';
import { spacing } from '../../theme/tokens';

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
    <View style={styles.section}>
      <SectionHeader title={t('recent')} />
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
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
