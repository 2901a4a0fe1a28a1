// One stop of a timeline, with its estimate and the bus's progress.

import { getStopProgress, type Stop, type Trip } from '@vaivem/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinTexts } from '../../helpers/text';
import { useStopFormat } from '../../i18n/useStopFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrappingRow } from '../common/WrappingRow';
import { StopRail } from './StopRail';

interface TimelineRowProps {
  stop: Stop;
  /** Without a trip the row shows the stop's offset. */
  trip: Trip | undefined;
  isLast: boolean;
  isOwnStop: boolean;
  isSelected: boolean;
  onPress?: (stop: Stop) => void;
}

export const TimelineRow = memo(function TimelineRow({
  stop,
  trip,
  isLast,
  isOwnStop,
  isSelected,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { time, otherDay, address, sentence } = useStopFormat()(
    stop,
    trip,
    isOwnStop
  );
  const progress = trip ? getStopProgress(trip, stop.sequence) : 'upcoming';
  const isCancelled = trip?.status === 'cancelled';
  const isDimmed =
    progress === 'passed' || progress === 'previous' || isCancelled;
  const color = isDimmed ? 'secondary' : 'text';

  const rowProps = {
    testID: `stop-${stop.sequence}`,
    'aria-label': sentence,
    style: [
      styles.row,
      progress === 'previous' && styles.previous,
      progress === 'next' && styles.next,
    ],
  };
  const content = (
    <>
      {isSelected && <View style={styles.selectionOutline} />}
      <Text
        variant="mono"
        font={isDimmed ? 'mono' : 'monoBold'}
        color={color}
        style={isCancelled && styles.struckThrough}
      >
        {time}
      </Text>
      <StopRail
        progress={isCancelled ? 'passed' : progress}
        isFirst={stop.sequence === 1}
        isLast={isLast}
      />
      <WrappingRow
        style={styles.body}
        trailing={
          <>
            {progress === 'previous' && (
              <Chip label={t('stop.previous')} tone="neutral" />
            )}
            {progress === 'next' && (
              <Chip label={t('stop.next')} tone="accent" isSolid />
            )}
            {isOwnStop && <Chip label={t('stop.own')} tone="inverse" />}
          </>
        }
      >
        <Text font={isDimmed ? 'regular' : 'semibold'} color={color}>
          {stop.name}
        </Text>
        {Boolean(otherDay || address) && (
          <Text variant="secondary">{joinTexts([otherDay, address])}</Text>
        )}
      </WrappingRow>
    </>
  );

  if (!onPress) {
    return (
      <View {...rowProps} accessible role="group">
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress(stop)}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  previous: { backgroundColor: colors.inset },
  next: { backgroundColor: colors.accentTint },
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.md,
  },
  body: { flex: 1, paddingVertical: 10 },
  struckThrough: { textDecorationLine: 'line-through' },
}));
