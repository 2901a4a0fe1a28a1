// The hero card of a trip: where it goes, its status, and the countdown to the
// passenger's stop, or else to the trip's next stop.

import {
  getCountdown,
  getEstimatedTime,
  type Line,
  type Stop,
  type Trip,
} from '@vaivem/shared';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../context/ClockContext';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { useTripFormat } from '../../i18n/useTripFormat';
import { spacing } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { LineBadge } from '../common/LineBadge';
import { SplitFlap } from '../common/SplitFlap';
import { Text } from '../common/Text';
import { WrappingRow } from '../common/WrappingRow';
import { COUNTDOWN_COLORS } from '../../helpers/statusTones';
import { TripStatusChip } from './TripStatusChip';
import { WarningLine } from './WarningLine';

interface TripSummaryCardProps {
  trip: Trip;
  stops: readonly Stop[] | undefined;
  line: Line | undefined;
  ownStopId: string | undefined;
}

export function TripSummaryCard({
  trip,
  stops,
  line,
  ownStopId,
}: TripSummaryCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const { formatTime, formatOtherDay, formatTimeWithOtherDay } =
    useTimeFormat();
  const { formatCountdown, speakCountdown, formatLineStatus } = useTripFormat();

  const ownStop = stops?.find(stop => stop.id === ownStopId);
  const stop = ownStop ?? stops?.[trip.lastStopSequence ?? 0];
  const countdown = useClock(now => getCountdown(trip, now, stop));
  const estimatedTime = getEstimatedTime(trip, stop?.offsetMinutes);
  const isCancelled = countdown.kind === 'cancelled';
  const stopRole = ownStop
    ? t('stop.own')
    : t(trip.lastStopSequence ? 'nextStop' : 'firstStop');
  const hasHiddenProgress =
    trip.status === 'delayed' && trip.progress !== 'scheduled';

  return (
    <HeroCard testID="trip-summary" style={styles.card}>
      <View style={styles.heading}>
        <LineBadge code={trip.lineCode} size="large" />
        <WrappingRow
          style={styles.headingBody}
          minContentWidth={150}
          trailing={<TripStatusChip trip={trip} />}
        >
          <Text role="heading" variant="row">
            {t('destination', { destination: trip.destination })}
          </Text>
          <Text variant="secondary">
            {joinTexts([
              t(`direction.${trip.direction}`),
              t('scheduledAt', {
                time: formatTimeWithOtherDay(trip.scheduledDeparture),
              }),
            ])}
          </Text>
        </WrappingRow>
      </View>

      <View>
        <WrappingRow
          trailing={
            hasHiddenProgress && (
              <TripStatusChip trip={{ ...trip, status: trip.progress }} />
            )
          }
        >
          {stop && (
            <Text variant="secondary">
              {joinTexts([stopRole, stop.name, formatOtherDay(estimatedTime)])}
            </Text>
          )}
        </WrappingRow>
        <View style={styles.countdownRow}>
          <Text
            variant="monoTitle"
            maxFontSizeMultiplier={1.3}
            color={isCancelled ? 'bad' : COUNTDOWN_COLORS[countdown.kind]}
            role="timer"
            aria-label={speakCountdown(countdown) ?? undefined}
          >
            {isCancelled
              ? t('status.cancelled').toLowerCase()
              : formatCountdown(countdown)}
          </Text>
          <View>
            <SplitFlap
              text={formatTime(estimatedTime)}
              subjectId={trip.id}
              isDimmed={isCancelled}
              isStruckThrough={isCancelled}
            />
          </View>
        </View>
      </View>

      {countdown.kind === 'departed' && !countdown.isConfirmed && (
        <WarningLine icon={ClockAlert} message={t('unconfirmed')} />
      )}
      {line && line.status !== 'normal' && (
        <WarningLine message={formatLineStatus(line)} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingBody: { flex: 1 },

  countdownRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
});
