// A numbered stop in a line's detail.

import type { Stop, Trip } from '@vaivem/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStopFormat } from '../../i18n/useStopFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface LineStopRowProps {
  stop: Stop;
  trip: Trip | undefined;
  isOwnStop: boolean;
  onPress?: (stop: Stop) => void;
}

export const LineStopRow = memo(function LineStopRow({
  stop,
  trip,
  isOwnStop,
  onPress,
}: LineStopRowProps): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { time, otherDay, address, sentence } = useStopFormat()(
    stop,
    trip,
    isOwnStop
  );

  return (
    <ListRow
      testID={`line-stop-${stop.sequence}`}
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={sentence}
      title={stop.name}
      subtitle={address}
      hasChevron={false}
      onPress={onPress && (() => onPress(stop))}
      leading={
        <View style={styles.sequence}>
          <Text variant="label" color="accent">
            {stop.sequence}
          </Text>
        </View>
      }
      trailing={
        <>
          {isOwnStop && <Chip label={t('stop.own')} tone="inverse" />}
          <View style={styles.time}>
            <Text variant="mono">{time}</Text>
            {otherDay && (
              <Text variant="label" font="regular" color="secondary">
                {otherDay}
              </Text>
            )}
          </View>
        </>
      }
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  sequence: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  time: { alignItems: 'flex-end' },
}));
