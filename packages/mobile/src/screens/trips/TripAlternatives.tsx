// The alternatives to a cancelled trip, as seen from the passenger's stop.

import { getEstimatedTime, type Stop, type Trip } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { useOwnStop } from '../../hooks/lines/useOwnStop';
import { spacing } from '../../theme/tokens';
import { Alternatives } from './Alternatives';

interface TripAlternativesProps {
  trip: Trip;
  stops: readonly Stop[];
  onTripPress: (tripId: string) => void;
}

export function TripAlternatives({
  trip,
  stops,
  onTripPress,
}: TripAlternativesProps): ReactElement | null {
  const ownStop = useOwnStop(trip.direction);
  const ownOutboundStop = useOwnStop('outbound');
  const boardingStop = stops.find(stop => stop.id === ownStop?.id) ?? stops[0];
  if (!boardingStop) return null;

  const outerTerminus = trip.direction === 'outbound' ? stops[0] : stops.at(-1);
  const homeStop =
    ownOutboundStop?.lineId === trip.lineId ? ownOutboundStop : outerTerminus;

  return (
    <Card style={styles.card}>
      <Alternatives
        onTripPress={onTripPress}
        ride={{
          lineId: trip.lineId,
          direction: trip.direction,
          boardingStopId: boardingStop.id,
          homeDistrict: homeStop?.district ?? null,
          estimatedTime: getEstimatedTime(trip, boardingStop.offsetMinutes),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
