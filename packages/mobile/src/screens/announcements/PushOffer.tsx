// The card that offers notifications. It renders nothing unless the offer is due.

import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Text } from '../../components/common/Text';
import { usePushOffer } from '../../hooks/usePushOffer';
import { shadows, sizes, spacing } from '../../theme/tokens';

// The card does not scroll, and must leave room for the list on a small phone.
const MAX_FONT_SCALE = 1.4;

export function PushOffer(): ReactElement | null {
  const { t } = useTranslation('announcements');
  const { isDue, acceptOffer, closeOffer } = usePushOffer();
  if (!isDue) return null;

  return (
    <Animated.View entering={FadeInDown}>
      <Card style={styles.card}>
        <View style={styles.message}>
          <IconTile icon={BellRing} size={40} />
          <View style={layoutStyles.fill}>
            <Text
              role="heading"
              variant="row"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t('pushOffer.title')}
            </Text>
            <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('pushOffer.message')}
            </Text>
          </View>
        </View>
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
