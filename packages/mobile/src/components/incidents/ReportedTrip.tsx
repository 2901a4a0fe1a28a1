// Names the trip that a report is about.

import type { IncidentTrip } from '@vaivem/shared';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Notice } from '../common/Notice';

interface ReportedTripProps {
  trip: IncidentTrip | null;
}

export function ReportedTrip({ trip }: ReportedTripProps): ReactElement | null {
  const { t } = useTranslation('incidents');
  const { formatTimeWithOtherDay } = useTimeFormat();
  if (!trip) return null;

  const time = formatTimeWithOtherDay(trip.scheduledDeparture);
  return (
    <Notice icon={BusFront} message={t(`trip.${trip.direction}`, { time })} />
  );
}
