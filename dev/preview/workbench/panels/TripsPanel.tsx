// The next and the running trips, with the dispatcher's controls.

import { directionSchema, type TripDetail } from '@vaivem/shared';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tripFilterSchema, type TripFilter } from '../../../workbenchContract';
import { useServerData } from '../api';
import { EmptyState, SegmentedControl, Text } from '../appKit';
import { LineSelect } from '../controls/LineSelect';
import { QueryStatus } from '../controls/QueryStatus';
import { createOptions } from '../labels';
import { layout } from '../layout';
import { TripCard } from './TripCard';

export function TripsPanel(): ReactElement {
  const [filter, setFilter] = useState<TripFilter>({
    direction: 'outbound',
    group: 'departures',
  });
  const trips = useServerData<TripDetail[]>('/dev-api/trips', {
    params: filter,
  });

  return (
    <>
      <View style={layout.row}>
        <SegmentedControl
          label="Direction"
          options={createOptions(directionSchema.options)}
          value={filter.direction}
          onChange={direction => setFilter({ ...filter, direction })}
          style={layout.fill}
        />
        <SegmentedControl
          label="Trips to list"
          options={createOptions(tripFilterSchema.shape.group.options)}
          value={filter.group}
          onChange={group => setFilter({ ...filter, group })}
          style={layout.fill}
        />
      </View>
      <LineSelect
        lineId={filter.lineId}
        onChange={lineId => setFilter({ ...filter, lineId })}
      />
      <Text variant="secondary">
        A simulated dispatcher moves each sample trip until you edit it.
      </Text>
      <QueryStatus query={trips} />
      {trips.data?.length === 0 && (
        <EmptyState
          icon={BusFront}
          title="No trips"
          message="Choose another line or direction."
        />
      )}
      {trips.data?.map(trip => (
        <TripCard key={trip.id} trip={trip} />
      ))}
    </>
  );
}
