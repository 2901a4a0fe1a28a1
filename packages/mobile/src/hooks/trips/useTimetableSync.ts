// Applies live timetable events to the cache, and fetches ahead what the
// passenger will need without a signal.

import { directionSchema } from '@vaivem/shared';
import { useDeferredValue, useEffect } from 'react';
import { useSession } from '../../context/AppContext';
import { favoritesResource } from '../../services/favorites';
import { applyLineUpdate, getLineStopsResource } from '../../services/lines';
import {
  applyTripUpdates,
  getBoardResource,
  getLineScheduleResource,
} from '../../services/trips';
import { useAutomaticDirection } from '../board/useBoardControls';
import { useResources } from '../common/useResources';
import { useServerEvent } from '../common/useServerEvent';
import { useFollowedLineIds } from '../lines/useFollowedLineIds';

export function useTimetableSync(): void {
  const { cache, socket } = useSession();
  const lineIds = useFollowedLineIds();
  useAutomaticDirection();

  // Reading these from storage must not delay the first board.
  const isPrefetching = useDeferredValue(true, false);
  const directions = isPrefetching ? directionSchema.options : [];
  useResources(directions.map(getBoardResource));
  useResources(
    directions.flatMap(direction =>
      lineIds.map(lineId => getLineScheduleResource(lineId, direction))
    )
  );
  useResources(
    directions.flatMap(direction =>
      lineIds.map(lineId => getLineStopsResource(lineId, direction))
    )
  );

  // A frame's trips are applied together, so that the board is patched once.
  useEffect(
    () =>
      socket.subscribe(events => {
        applyTripUpdates(
          cache,
          events.flatMap(event =>
            event.type === 'trip.updated' ? event.data : []
          )
        );
      }),
    [cache, socket]
  );

  useServerEvent(event => {
    if (event.type === 'line.updated') applyLineUpdate(cache, event.data);
    if (
      event.type === 'account.updated' &&
      event.data.resource === 'favorites'
    ) {
      void cache.invalidate(favoritesResource.key);
    }
  });
}
