// The map of a trip's stops, or of a line's default stops when it has no trip.

import type { Direction, Stop, Trip } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { ResourceState } from '../../hooks/common/useResource';
import { useLine, useLineStops } from '../../hooks/lines/useLines';
import { useTrip } from '../../hooks/trips/useTrip';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { FullScreenMap } from './FullScreenMap';

interface LineMapProps {
  lineId: string;
  direction: Direction;
}

interface StopsMapProps extends LineMapProps {
  stops: ResourceState<Stop[]>;
  trip?: Trip;
}

function StopsMap({
  lineId,
  direction,
  stops,
  trip,
}: StopsMapProps): ReactElement {
  const { t } = useTranslation('map');
  const line = useLine(lineId);

  if (!line.data || !stops.data) {
    return (
      <DetailScreen title={t('title')}>
        <ScrollContent>
          <ResourcePlaceholder resource={line.data ? stops : line} />
        </ScrollContent>
      </DetailScreen>
    );
  }
  return (
    <FullScreenMap
      line={line.data}
      direction={direction}
      stops={stops.data}
      trip={trip}
      banner={<StaleBanner resource={stops} />}
    />
  );
}

function LineMap(props: LineMapProps): ReactElement {
  return (
    <StopsMap {...props} stops={useLineStops(props.lineId, props.direction)} />
  );
}

function TripMap({
  tripId,
  ...lineProps
}: LineMapProps & { tripId: string }): ReactElement {
  const resource = useTrip(tripId);
  return (
    <StopsMap
      {...lineProps}
      stops={{ ...resource, data: resource.data?.stops }}
      trip={resource.data?.trip}
    />
  );
}

export function StopMapScreen({ route }: ScreenProps<'StopMap'>): ReactElement {
  const { tripId, ...lineProps } = route.params;
  return tripId ? (
    <TripMap {...lineProps} tripId={tripId} />
  ) : (
    <LineMap {...lineProps} />
  );
}
