// The floating card that presents a new announcement.

import type { AnnouncementCategory } from '@vaivem/shared';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useSpokenMessage } from '../common/useSpokenMessage';
import { AnnouncementExcerpt } from './AnnouncementExcerpt';
import { CategoryTile } from './CategoryTile';

interface BannerCardProps {
  title: string;
  body: string;
  category?: AnnouncementCategory;
  onPress: () => void;
  onDismiss: () => void;
}

export function BannerCard({
  title,
  body,
  category = 'general',
  onPress,
  onDismiss,
}: BannerCardProps): ReactElement {
  const { t } = useTranslation('announcements');
  const spokenLabel = `${t('banner.label')}: ${title}`;
  useSpokenMessage(spokenLabel);

  return (
    <Card role="status" style={styles.card}>
      <Touchable
        aria-label={spokenLabel}
        onPress={onPress}
        style={styles.message}
      >
        <CategoryTile category={category} />
        <View style={styles.texts}>
          <Text variant="label" color="accent">
            {t('banner.label')}
          </Text>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <AnnouncementExcerpt body={body} />
        </View>
      </Touchable>
      <IconButton
        icon={X}
        iconSize={18}
        color="secondary"
        label={t('banner.dismiss')}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.xs,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  texts: { flex: 1, gap: 2 },
});
