// A board row's itinerary and status, after its scheduled time when delayed.

import type { Trip } from '@vaivem/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Text } from '../common/Text';
import { WrappingRow } from '../common/WrappingRow';
import { TripStatusChip } from '../trips/TripStatusChip';

interface DepartureStatusProps {
  trip: Trip;
  itinerary: string | undefined;
}

export const DepartureStatus = memo(function DepartureStatus({
  trip,
  itinerary,
}: DepartureStatusProps): ReactElement {
  const { formatTime } = useTimeFormat();
  return (
    <WrappingRow minContentWidth={80} trailing={<TripStatusChip trip={trip} />}>
      <Text variant="label" font="regular" color="secondary" numberOfLines={2}>
        {trip.delayMinutes > 0 && (
          <>
            <Text
              variant="label"
              font="mono"
              color="secondary"
              style={styles.scheduledTime}
            >
              {formatTime(trip.scheduledDeparture)}
            </Text>
            {' · '}
          </>
        )}
        {itinerary}
      </Text>
    </WrappingRow>
  );
});

const styles = StyleSheet.create({
  scheduledTime: { textDecorationLine: 'line-through' },
});
