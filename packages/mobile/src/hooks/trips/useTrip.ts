// A trip with its stops, from its own response or from any cached one.

import { useMemo } from 'react';
import { useSession } from '../../context/AppContext';
import {
  findKnownTrip,
  getTripResource,
  type KnownTrip,
} from '../../services/trips';
import { useResource, type ResourceState } from '../common/useResource';

export function useTrip(tripId: string): ResourceState<KnownTrip> {
  const { app, cache } = useSession();
  const detail = useResource(getTripResource(tripId));
  const knownTrip = useMemo(
    () => findKnownTrip(cache, tripId, detail.data),
    [cache, detail.data, tripId]
  );
  return {
    ...detail,
    data: knownTrip,
    updatedAt: app.clock.toServerTime(knownTrip?.updatedAt ?? 0),
  };
}
