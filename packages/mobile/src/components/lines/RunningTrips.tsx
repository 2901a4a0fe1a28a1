// A line's trips that have left their first stop and not finished.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopVisit } from '../../helpers/lineSchedule';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { TripStatusChip } from '../trips/TripStatusChip';

interface RunningTripsProps {
  visits: readonly StopVisit[];
  onTripPress: (tripId: string) => void;
}

export function RunningTrips({
  visits,
  onTripPress,
}: RunningTripsProps): ReactElement | null {
  const { t } = useTranslation(['lines', 'board', 'trips']);
  const { formatTimeWithOtherDay } = useTimeFormat();
  if (visits.length === 0) return null;

  return (
    <Section title={t('running')}>
      <RowGroup>
        {visits.map(({ trip, stops, estimatedTime }) => {
          const previousStop = stops.find(
            stop => stop.sequence === trip.lastStopSequence
          );
          return (
            <ListRow
              key={trip.id}
              title={t('runningTrip', {
                time: formatTimeWithOtherDay(estimatedTime),
                destination: trip.destination,
              })}
              subtitle={
                previousStop
                  ? t('board:nextBus.passed', { stop: previousStop.name })
                  : t('trips:unconfirmed')
              }
              trailing={<TripStatusChip trip={trip} />}
              onPress={() => onTripPress(trip.id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
