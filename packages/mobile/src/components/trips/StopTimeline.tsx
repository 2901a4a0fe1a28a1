// A trip's stops in order. It opens at the passenger's stop, else at the bus.

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Stop, Trip } from '@vaivem/shared';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { List } from '../common/List';
import { TimelineRow } from './TimelineRow';

interface StopTimelineProps extends Pick<
  FlashListProps<Stop>,
  'ListHeaderComponent' | 'contentContainerStyle' | 'renderScrollComponent'
> {
  stops: readonly Stop[];
  trip: Trip | undefined;
  ownStopId: string | undefined;
  /** Scrolled into view when it changes. */
  selectedStopId?: string;
  onStopPress?: (stop: Stop) => void;
}

export function StopTimeline({
  stops,
  trip,
  ownStopId,
  selectedStopId,
  onStopPress,
  ...listProps
}: StopTimelineProps): ReactElement {
  const listRef = useRef<FlashListRef<Stop>>(null);

  function revealStop(stopId: string | undefined, animated: boolean): void {
    const list = listRef.current;
    const index = stops.findIndex(stop => stop.id === stopId);
    if (!list || index === -1) return;
    // The rows at both ends of the range may be only partly visible.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, animated, viewPosition: 0.7 });
  }

  function revealInitialStop(): void {
    const initialStop =
      stops.find(stop => stop.id === ownStopId) ??
      stops[trip?.lastStopSequence ?? 0];
    // A cancelled trip opens at its alternatives, which are above the stops.
    if (initialStop?.sequence !== 1 && trip?.status !== 'cancelled') {
      revealStop(initialStop?.id, false);
    }
  }

  const revealSelectedStop = useEffectEvent((stopId: string | undefined) =>
    revealStop(stopId, true)
  );
  useEffect(() => revealSelectedStop(selectedStopId), [selectedStopId]);

  return (
    <List
      {...listProps}
      ref={listRef}
      tabIndex={0}
      data={stops}
      keyExtractor={stop => stop.id}
      onLoad={revealInitialStop}
      renderItem={({ item: stop }) => (
        <TimelineRow
          stop={stop}
          trip={trip}
          isLast={stop.sequence === stops.length}
          isOwnStop={stop.id === ownStopId}
          isSelected={stop.id === selectedStopId}
          onPress={onStopPress}
        />
      )}
    />
  );
}
