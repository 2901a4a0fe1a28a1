// The trip pane as a screen of its own.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrip } from '../../hooks/trips/useTrip';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { LineStar } from '../lines/LineStar';
import { TripPane } from './TripPane';

export function TripDetailScreen({
  navigation,
  route,
}: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation('trips');
  const { tripId } = route.params;
  const trip = useTrip(tripId).data?.trip;

  return (
    <DetailScreen
      title={t('title')}
      action={trip && <LineStar lineId={trip.lineId} />}
    >
      <TripPane
        key={tripId}
        tripId={tripId}
        onTripPress={id => navigation.push('TripDetail', { tripId: id })}
      />
    </DetailScreen>
  );
}
