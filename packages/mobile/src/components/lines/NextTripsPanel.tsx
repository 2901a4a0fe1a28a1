// A line's next trips in both directions. Choosing one sets the stop times below.

import {
  directionSchema,
  getCountdown,
  type Direction,
  type Trip,
} from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../context/ClockContext';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { useTripFormat } from '../../i18n/useTripFormat';
import { ThemeContext } from '../../theme/ThemeContext';
import { radii, spacing, terminalColors, themes } from '../../theme/tokens';
import { SplitFlap } from '../common/SplitFlap';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TRIP_STATUS_TONES } from '../../helpers/statusTones';

// A longer countdown does not fit half the panel; the day is shown instead.
const MAX_COUNTDOWN_MINUTES = 59;

interface TripChoiceProps {
  trip: Trip;
  isSelected: boolean;
  onPress: (trip: Trip) => void;
}

function TripChoice({
  trip,
  isSelected,
  onPress,
}: TripChoiceProps): ReactElement {
  const { formatTime, formatDay, formatTimeWithOtherDay } = useTimeFormat();
  const { formatCountdown, speakCountdown, formatStatus, speakStatus } =
    useTripFormat();
  const countdown = useClock(now => getCountdown(trip, now));
  const isCancelled = countdown.kind === 'cancelled';
  const showsDay =
    isCancelled ||
    (countdown.kind === 'upcoming' &&
      countdown.minutes > MAX_COUNTDOWN_MINUTES);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinTexts(
        [
          speakStatus(trip),
          formatTimeWithOtherDay(trip.estimatedDeparture),
          speakCountdown(countdown),
        ],
        ', '
      )}
      onPress={() => onPress(trip)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View>
        <SplitFlap
          text={formatTime(trip.estimatedDeparture)}
          fontSize={18}
          isDimmed={isCancelled}
          isStruckThrough={isCancelled}
        />
      </View>
      <View style={styles.captions}>
        <Text
          variant="label"
          font="mono"
          color={countdown.kind === 'boarding' ? 'good' : 'secondary'}
        >
          {showsDay
            ? formatDay(trip.estimatedDeparture)
            : formatCountdown(countdown)}
        </Text>
        {(isCancelled || trip.status === 'delayed') && (
          <Text variant="label" color={TRIP_STATUS_TONES[trip.status]}>
            {formatStatus(trip)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface NextTripsPanelProps {
  tripsByDirection: Record<Direction, readonly Trip[]>;
  selectedTripId: string | undefined;
  onTripPress: (trip: Trip) => void;
}

export function NextTripsPanel({
  tripsByDirection,
  selectedTripId,
  onTripPress,
}: NextTripsPanelProps): ReactElement {
  const { t } = useTranslation(['lines', 'trips']);
  return (
    <ThemeContext value={themes.terminal}>
      <View style={styles.panel}>
        {directionSchema.options.map(direction => (
          <View
            key={direction}
            role="radiogroup"
            aria-label={t(`trips:direction.${direction}`)}
            style={styles.column}
          >
            <Text
              variant="monoLabel"
              color="secondary"
              style={styles.columnTitle}
            >
              {t(`trips:direction.${direction}`)}
            </Text>
            {tripsByDirection[direction].map(trip => (
              <TripChoice
                key={trip.id}
                trip={trip}
                isSelected={trip.id === selectedTripId}
                onPress={onTripPress}
              />
            ))}
            {tripsByDirection[direction].length === 0 && (
              <Text variant="secondary" style={styles.empty}>
                {t('noTrips')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // The 1 pt gap shows the background as a rule between the columns.
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: terminalColors.hairline,
  },
  column: {
    flexGrow: 1,
    minWidth: '49%',
    padding: 6,
    paddingBottom: spacing.sm,
    backgroundColor: terminalColors.page,
  },
  columnTitle: {
    padding: 6,
    paddingTop: spacing.sm,
    textTransform: 'uppercase',
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.md,
  },
  selectedOption: {
    backgroundColor: terminalColors.selectedRow,
    boxShadow: `inset 0 0 0 1px ${terminalColors.outline}`,
  },
  captions: { alignItems: 'flex-end' },
  empty: { padding: 6 },
});
