// The card that offers notifications. It renders nothing unless the offer is due.

import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Text } from '../../components/common/Text';
import { usePushOffer } from '../../hooks/announcements/usePushOffer';
import { shadows, sizes, spacing } from '../../theme/tokens';

// The card does not scroll, so large text leaves no room for the explanation.
const MAX_DETAILED_FONT_SCALE = 1.3;

export function PushOffer(): ReactElement | null {
  const { t } = useTranslation('announcements');
  const { isDue, acceptOffer, closeOffer } = usePushOffer();
  const { fontScale } = useWindowDimensions();
  if (!isDue) return null;

  return (
    <Animated.View entering={FadeInDown}>
      <Card style={styles.card}>
        {fontScale > MAX_DETAILED_FONT_SCALE ? (
          <Text role="heading" variant="control">
            {t('pushOffer.summary')}
          </Text>
        ) : (
          <View style={styles.message}>
            <IconTile icon={BellRing} size={40} />
            <View style={layoutStyles.fill}>
              <Text role="heading" variant="row">
                {t('pushOffer.title')}
              </Text>
              <Text variant="secondary">{t('pushOffer.message')}</Text>
            </View>
          </View>
        )}
        <View style={styles.actions}>
          <Button
            variant="plain"
            label={t('pushOffer.decline')}
            onPress={closeOffer}
            style={styles.action}
          />
          <Button
            label={t('pushOffer.accept')}
            onPress={acceptOffer}
            style={styles.action}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginVertical: spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.control,
  },
  message: { flexDirection: 'row', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minHeight: sizes.touchTarget },
});
