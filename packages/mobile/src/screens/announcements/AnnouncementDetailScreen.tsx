// An announcement's full text and the lines that it affects.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryTile } from '../../components/announcements/CategoryTile';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Text } from '../../components/common/Text';
import { useOpenedAnnouncement } from '../../hooks/announcements/useOpenedAnnouncement';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { AffectedLines } from './AffectedLines';

export function AnnouncementDetailScreen({
  route,
}: ScreenProps<'AnnouncementDetail'>): ReactElement {
  const { announcementId } = route.params;
  const { t } = useTranslation('announcements');
  const { formatDayAndTime } = useTimeFormat();
  const resource = useOpenedAnnouncement(announcementId);
  const announcement = resource.data;

  return (
    <DetailScreen title={t('detail.title')}>
      <ScrollContent key={announcementId}>
        {announcement ? (
          <>
            <View style={styles.header}>
              <CategoryTile category={announcement.category} size={48} />
              <View style={layoutStyles.fill}>
                <Text variant="row">
                  {t(`categories.${announcement.category}`)}
                </Text>
                <Text variant="secondary">
                  {formatDayAndTime(announcement.publishedAt)}
                </Text>
              </View>
            </View>
            <Text
              selectable
              role="heading"
              variant="heading"
              style={styles.title}
            >
              {announcement.title}
            </Text>
            <Text selectable style={styles.body}>
              {announcement.body}
            </Text>
            <AffectedLines announcement={announcement} />
          </>
        ) : (
          <ResourcePlaceholder resource={resource} skeletonRowCount={3} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { fontSize: 24, lineHeight: 30 },
  body: { fontSize: 16, lineHeight: 25 },
});
