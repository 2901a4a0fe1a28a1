// One trip on the terminal panel. Its parts wrap instead of being clipped, and
// those without the countdown are memoized so that a tick skips them.

import { getCountdown, type Line, type Trip } from '@vaivem/shared';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useClock } from '../../context/ClockContext';
import { COUNTDOWN_COLORS } from '../../helpers/statusTones';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { useTripFormat } from '../../i18n/useTripFormat';
import { spacing, terminalColors } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WarningLine } from '../trips/WarningLine';
import { DepartureStatus } from './DepartureStatus';
import { TimeColumn } from './TimeColumn';
import { RowHighlight } from './RowHighlight';

const MIN_DETAILS_WIDTH = 170;

interface DepartureRowProps {
  trip: Trip;
  line: Line | undefined;
  isSelected: boolean;
  /** The row has just entered the board or moved within it. */
  isHighlighted: boolean;
  onPress: (tripId: string) => void;
}

export const DepartureRow = memo(function DepartureRow({
  trip,
  line,
  isSelected,
  isHighlighted,
  onPress,
}: DepartureRowProps): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { formatTime, formatOtherDay } = useTimeFormat();
  const { formatCountdown, speakCountdown, speakStatus, formatLineStatus } =
    useTripFormat();
  const countdown = useClock(now => getCountdown(trip, now));

  const { fontScale } = useWindowDimensions();
  const isCancelled = countdown.kind === 'cancelled';
  const isDimmed = isCancelled || countdown.kind === 'departed';
  const time = formatTime(trip.estimatedDeparture);
  const otherDay = formatOtherDay(trip.estimatedDeparture);
  const direction = t(`direction.${trip.direction}`);
  const lineStatus = line && line.status !== 'normal' && formatLineStatus(line);
  const spokenStatus = speakStatus(trip);
  const sentence = joinTexts(
    [
      isCancelled && spokenStatus,
      t('common:spokenLine', { code: trip.lineCode }),
      t('destination', { destination: trip.destination }),
      direction,
      otherDay,
      time,
      speakCountdown(countdown),
      !isCancelled && spokenStatus,
      lineStatus,
      line?.itinerarySummary,
    ],
    ', '
  );

  return (
    <Touchable
      testID={`departure-${trip.id}`}
      aria-label={sentence}
      onPress={() => onPress(trip.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {isHighlighted && <RowHighlight />}
      <TimeColumn
        trip={trip}
        time={time}
        direction={direction}
        otherDay={otherDay}
        isDimmed={isDimmed}
      />

      <View
        style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
      >
        <View style={styles.detailLine}>
          <LineBadge code={trip.lineCode} />
          <Text
            variant="mono"
            color={isDimmed ? 'secondary' : 'text'}
            style={[styles.destination, isCancelled && styles.struckThrough]}
          >
            {trip.destination}
          </Text>
          <Text
            variant="mono"
            color={COUNTDOWN_COLORS[countdown.kind]}
            style={styles.countdown}
          >
            {formatCountdown(countdown)}
          </Text>
        </View>
        <DepartureStatus trip={trip} itinerary={line?.itinerarySummary} />
        {countdown.kind === 'departed' && !countdown.isConfirmed && (
          <WarningLine
            icon={ClockAlert}
            color="secondary"
            message={t('unconfirmed')}
          />
        )}
        {lineStatus && <WarningLine message={lineStatus} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: terminalColors.hairline,
  },
  selectedRow: {
    backgroundColor: terminalColors.selectedRow,
    boxShadow: `inset 3px 0 0 ${terminalColors.accent}`,
  },
  details: {
    ...layoutStyles.wrappingItem,
    gap: 7,
    paddingTop: 3,
  },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  destination: { flexShrink: 1, textTransform: 'uppercase' },
  countdown: { marginLeft: 'auto', fontSize: 13 },
  struckThrough: { textDecorationLine: 'line-through' },
});
