// The "Your next bus" card: when the bus reaches the passenger's own stop, or
// what to take instead.

import type { ChosenStop, Line } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpectedBusCard } from '../../components/board/ExpectedBusCard';
import { NextBusFrame } from '../../components/board/NextBusFrame';
import { Chip } from '../../components/common/Chip';
import { Divider } from '../../components/common/Divider';
import { useClock } from '../../context/ClockContext';
import { selectNextBus } from '../../helpers/nextBus';
import { joinTexts } from '../../helpers/text';
import { useResource } from '../../hooks/common/useResource';
import { useOwnStop, useStopVisits } from '../../hooks/lines/useOwnStop';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { getLineScheduleResource } from '../../services/trips';
import { Alternatives } from '../trips/Alternatives';

interface NextBusCardProps {
  stop: ChosenStop;
  line: Line;
  onTripPress: (tripId: string) => void;
}

export function NextBusCard({
  stop,
  line,
  onTripPress,
}: NextBusCardProps): ReactElement {
  const { t } = useTranslation(['board', 'trips', 'lines', 'common']);
  const { failure } = useResource(
    getLineScheduleResource(line.id, stop.direction)
  );
  const { formatTimeWithOtherDay } = useTimeFormat();
  const homeDistrict = useOwnStop('outbound')?.district ?? null;
  const visits = useStopVisits(stop);
  const nextBus = useClock(
    now => visits && selectNextBus(visits, line.status, now)
  );

  if (!nextBus) {
    return (
      <NextBusFrame
        lineCode={line.code}
        stopName={stop.name}
        subtitle={t(failure ? 'common:errors.network' : 'common:loading')}
      />
    );
  }
  if (nextBus.kind === 'expected') {
    return (
      <ExpectedBusCard
        visit={nextBus.visit}
        followingVisit={nextBus.followingVisit}
        line={line}
        onPress={onTripPress}
      />
    );
  }
  if (nextBus.kind === 'none') {
    return (
      <NextBusFrame
        lineCode={line.code}
        stopName={stop.name}
        subtitle={t('nextBus.none')}
      />
    );
  }

  const estimatedTime =
    nextBus.kind === 'cancelled' ? nextBus.visit.estimatedTime : null;
  const subtitle =
    estimatedTime === null
      ? joinTexts(
          [t('nextBus.suspended', { code: line.code }), line.statusNote],
          ' '
        )
      : t('nextBus.cancelled', { time: formatTimeWithOtherDay(estimatedTime) });

  return (
    <NextBusFrame
      lineCode={line.code}
      stopName={stop.name}
      subtitle={subtitle}
      chip={
        <Chip
          tone="bad"
          label={t(
            nextBus.kind === 'cancelled'
              ? 'trips:status.cancelled'
              : 'lines:status.suspended'
          )}
        />
      }
    >
      <Divider />
      <Alternatives
        ride={{
          lineId: line.id,
          direction: stop.direction,
          boardingStopId: stop.id,
          homeDistrict,
          estimatedTime,
        }}
        onTripPress={onTripPress}
      />
    </NextBusFrame>
  );
}
