// One trip on the terminal panel. Its parts wrap instead of being clipped.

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
import { LineBadge } from '../common/LineBadge';
import { SplitFlap } from '../common/SplitFlap';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TripStatusChip } from '../trips/TripStatusChip';
import { WarningLine } from '../trips/WarningLine';
import { RowHighlight } from './RowHighlight';

const MIN_DETAILS_WIDTH = 170;
const MIN_ITINERARY_WIDTH = 80;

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
      <View style={styles.timeColumn}>
        <SplitFlap
          text={time}
          subjectId={trip.id}
          isDimmed={isDimmed}
          isStruckThrough={isCancelled}
        />
        <Text
          variant="monoLabel"
          color="secondary"
          style={[styles.caption, styles.direction]}
        >
          {direction}
        </Text>
        {otherDay && (
          <Text variant="monoLabel" color="accent" style={styles.caption}>
            {otherDay}
          </Text>
        )}
      </View>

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
        <View style={styles.detailLine}>
          <Text
            variant="label"
            font="regular"
            color="secondary"
            numberOfLines={2}
            style={[
              styles.itinerary,
              { flexBasis: MIN_ITINERARY_WIDTH * fontScale },
            ]}
          >
            {trip.delayMinutes > 0 && (
              <>
                <Text
                  variant="label"
                  font="mono"
                  color="secondary"
                  style={styles.struckThrough}
                >
                  {formatTime(trip.scheduledDeparture)}
                </Text>
                {' · '}
              </>
            )}
            {line?.itinerarySummary}
          </Text>
          <TripStatusChip trip={trip} />
        </View>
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
  timeColumn: { gap: 6 },
  caption: { fontSize: 10, textAlign: 'center', textTransform: 'uppercase' },
  direction: {
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: terminalColors.outline,
    borderRadius: 6,
  },
  details: {
    flexGrow: 1,
    flexShrink: 1,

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
  itinerary: { flexGrow: 1, flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
