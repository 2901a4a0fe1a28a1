// The "Your next bus" card while a bus is on its way to the passenger's stop.

import { getCountdown, type Line } from '@vaivem/shared';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClock } from '../../context/ClockContext';
import type { StopVisit } from '../../helpers/lineSchedule';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { useTripFormat } from '../../i18n/useTripFormat';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TripStatusChip } from '../trips/TripStatusChip';
import { WarningLine } from '../trips/WarningLine';
import { ApproachRail } from './ApproachRail';
import { NextBusFrame } from './NextBusFrame';

// "in 1 h 05 min" is set smaller, to stay beside the stop's name.
const MAX_LARGE_COUNTDOWN_LENGTH = 10;

interface ExpectedBusCardProps {
  visit: StopVisit;
  followingVisit: StopVisit | undefined;
  line: Line;
  onPress: (tripId: string) => void;
}

export function ExpectedBusCard({
  visit: { trip, stops, stop, estimatedTime },
  followingVisit,
  line,
  onPress,
}: ExpectedBusCardProps): ReactElement {
  const { t } = useTranslation(['board', 'trips', 'common']);
  const { formatTime, formatTimeWithOtherDay } = useTimeFormat();
  const { formatCountdown, speakCountdown, speakStatus, formatLineStatus } =
    useTripFormat();
  const countdown = useClock(now => getCountdown(trip, now, stop));
  const passedStopCount = trip.lastStopSequence ?? 0;

  function describeProgress(): string {
    if (stop.sequence === 1) return t('nextBus.startsHere');
    const position =
      passedStopCount === 0
        ? t('nextBus.leavesAt', {
            stop: stops[0]?.name,
            time: formatTime(trip.estimatedDeparture),
          })
        : t('nextBus.passed', { stop: stops[passedStopCount - 1]?.name });
    return joinTexts([
      position,
      t('nextBus.stopsAway', { count: stop.sequence - passedStopCount }),
    ]);
  }

  const progress = describeProgress();
  const countdownText = formatCountdown(countdown);
  const subtitle = t('nextBus.atStop', {
    time: formatTimeWithOtherDay(estimatedTime),
  });
  const following =
    followingVisit &&
    t('nextBus.following', {
      time: formatTimeWithOtherDay(followingVisit.estimatedTime),
    });
  const lineStatus = line.status !== 'normal' && formatLineStatus(line);
  const sentence = joinTexts(
    [
      t('nextBus.title'),
      t('common:spokenLine', { code: line.code }),
      stop.name,
      subtitle,
      speakCountdown(countdown),
      speakStatus(trip),
      progress,
      following,
      lineStatus,
    ],
    ', '
  );

  return (
    <Touchable aria-label={sentence} onPress={() => onPress(trip.id)}>
      <NextBusFrame
        lineCode={line.code}
        stopName={stop.name}
        subtitle={subtitle}
        chip={<TripStatusChip trip={trip} />}
        countdown={
          <Text
            variant="heading"
            maxFontSizeMultiplier={1.5}
            color={countdown.kind === 'boarding' ? 'good' : 'text'}
            style={
              countdownText.length <= MAX_LARGE_COUNTDOWN_LENGTH
                ? styles.largeCountdown
                : styles.longCountdown
            }
          >
            {countdownText}
          </Text>
        }
      >
        {stop.sequence > 1 && (
          <ApproachRail
            precedingStopCount={stop.sequence - 1}
            passedStopCount={passedStopCount}
          />
        )}
        <Text variant="secondary">{progress}</Text>
        {countdown.kind === 'departed' && (
          <WarningLine icon={ClockAlert} message={t('trips:unconfirmed')} />
        )}
        {following && <Text variant="control">{following}</Text>}
        {lineStatus && <WarningLine message={lineStatus} />}
      </NextBusFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  largeCountdown: { fontSize: 25, lineHeight: 32, letterSpacing: -0.6 },
  longCountdown: { fontSize: 18 },
});
