// A trip's status as a chip.

import type { Trip } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { TRIP_STATUS_TONES } from '../../helpers/statusTones';
import { useTripFormat } from '../../i18n/useTripFormat';
import { Chip } from '../common/Chip';

interface TripStatusChipProps {
  trip: Trip;
}

export function TripStatusChip({ trip }: TripStatusChipProps): ReactElement {
  const { formatStatus } = useTripFormat();
  return (
    <Chip label={formatStatus(trip)} tone={TRIP_STATUS_TONES[trip.status]} />
  );
}
