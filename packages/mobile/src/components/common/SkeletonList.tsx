// Pulsing placeholder rows, shown while content loads for the first time.

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({
  rowCount = 5,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)),
    [opacity]
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.titleLine} />
            <View style={styles.subtitleLine} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: colors.hairline,
  },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: {
    width: '70%',
    height: 14,
    borderRadius: radii.sm,
    backgroundColor: colors.hairline,
  },
  subtitleLine: {
    width: '45%',
    height: 10,
    borderRadius: radii.sm,
    backgroundColor: colors.hairline,
  },
}));
