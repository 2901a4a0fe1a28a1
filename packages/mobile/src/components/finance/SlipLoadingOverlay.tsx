// Covers the slip viewer until it has something to show.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

export function SlipLoadingOverlay(): ReactElement {
  const { t } = useTranslation('finance');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('slip.loading')}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="secondary">{t('slip.loading')}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.page,
  },
}));
