// Loads the `line.updated` and `trip.updated` events.

import { listLinesByIds } from '../../services/lines/lines';
import { listTripsByIds } from '../../services/trips/trips';
import type { EventLoader } from './eventLoader';

export const loadLineEvents: EventLoader = async (context, ids) => {
  const lines = await listLinesByIds(context, ids);
  return { publicEvents: lines.map(data => ({ type: 'line.updated', data })) };
};

export const loadTripEvents: EventLoader = async (context, ids) => {
  const trips = await listTripsByIds(context, ids);
  return { publicEvents: trips.map(data => ({ type: 'trip.updated', data })) };
};
