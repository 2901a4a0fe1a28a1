// The trips that the workbench offers controls for. Unlike the board, it lists
// running trips, and a row keeps its position when it is delayed or cancelled.

import {
  BOARD_LOOKAHEAD_MS,
  BOARD_LOOKBACK_MS,
  HOUR_MS,
  resolvePatternStops,
  type TripDetail,
} from '@vaivem/shared';
import {
  getTimestamp,
  type ServiceContext,
} from '../../packages/server/src/services/context';
import { loadStopPatterns } from '../../packages/server/src/services/lines/stops';
import {
  fetchTrips,
  selectTrips,
} from '../../packages/server/src/services/trips/tripQueries';
import type { TripFilter } from '../workbenchContract';

const MAX_TRIP_COUNT = 20;
const RUNNING_LOOKBACK_MS = 3 * HOUR_MS;

export async function listWorkbenchTrips(
  context: ServiceContext,
  { direction, group, lineId }: TripFilter
): Promise<TripDetail[]> {
  const { db, clock } = context;
  const lookbackMs =
    group === 'running' ? RUNNING_LOOKBACK_MS : BOARD_LOOKBACK_MS;
  let query = selectTrips(db)
    .where('trips.direction', '=', direction)
    .where('boardTime', '>=', getTimestamp(clock, -lookbackMs))
    .where('boardTime', '<=', getTimestamp(clock, BOARD_LOOKAHEAD_MS))
    .orderBy('scheduledDeparture')
    .orderBy('lines.code')
    .orderBy('trips.id')
    .limit(MAX_TRIP_COUNT);
  if (lineId) query = query.where('trips.lineId', '=', lineId);
  if (group === 'running') {
    query = query.where('progress', 'in', ['departed', 'in_transit']);
  }

  const trips = await fetchTrips(query);
  const patterns = await loadStopPatterns(
    context,
    trips.map(trip => trip.stopPatternId)
  );
  return trips.map(trip => ({
    ...trip,
    stops: resolvePatternStops(patterns, trip.stopPatternId) ?? [],
  }));
}
