// The top of the terminal panel: the live indicator and the running clock.

import { getWallClock } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClock, useUtcOffsets } from '../../context/ClockContext';
import { radii, spacing, terminalColors } from '../../theme/tokens';
import { Text } from '../common/Text';

const FRESHNESS_COLORS = {
  live: 'good',
  updating: 'secondary',
  stale: 'warning',
} as const;

export interface PanelHeaderProps {
  freshness: keyof typeof FRESHNESS_COLORS;
}

/** Hidden from screen readers, which would otherwise speak every second. */
function RunningClock(): ReactElement {
  const utcOffsets = useUtcOffsets();
  const time = useClock(now =>
    getWallClock(now, utcOffsets).format('HH:mm:ss')
  );
  return (
    <Text aria-hidden testID="panel-clock" variant="monoLabel">
      {time}
    </Text>
  );
}

export function PanelHeader({ freshness }: PanelHeaderProps): ReactElement {
  const { t } = useTranslation('board');
  const color = FRESHNESS_COLORS[freshness];

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="monoLabel"
        color="secondary"
        style={[styles.upperCase, styles.title]}
      >
        {t('departures')}
      </Text>
      <View style={styles.indicator}>
        <View
          style={[styles.dot, { backgroundColor: terminalColors[color] }]}
        />
        <Text variant="monoLabel" color={color} style={styles.upperCase}>
          {t(`freshness.${freshness}`)}
        </Text>
      </View>
      <RunningClock />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: terminalColors.page,
  },
  title: { flexGrow: 1, paddingLeft: 2 },
  upperCase: { textTransform: 'uppercase' },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
