// The hero card of a passenger who has no unpaid invoice.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

export function AllPaidCard(): ReactElement {
  const { t } = useTranslation('finance');
  return (
    <HeroCard accessible style={styles.card}>
      <IconTile icon={CircleCheck} tone="good" size={52} />
      <View style={layoutStyles.fill}>
        <Text variant="heading">{t('allPaid.title')}</Text>
        <Text variant="secondary">{t('allPaid.message')}</Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
