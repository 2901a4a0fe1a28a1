// Reads the departures board of one direction.

import {
  BOARD_LOOKAHEAD_MS,
  BOARD_LOOKBACK_MS,
  compareDepartures,
  getBoardInterval,
  selectBoardTrips,
  type Board,
  type Direction,
  type Trip,
} from '@vaivem/shared';
import type { ServiceContext } from '../context';
import { fetchTrips, selectTrips } from './tripQueries';

interface BoardSnapshot {
  board: Board;
  /** The next instant at which a trip enters or leaves the window. */
  expiresAt: number;
}

function getExpiryTime(listedTrips: Trip[], enteringTrip?: Trip): number {
  return listedTrips.reduce(
    (time, trip) => Math.min(time, getBoardInterval(trip).end + 1),
    enteringTrip ? getBoardInterval(enteringTrip).start : Infinity
  );
}

export async function getBoard(
  { db, clock }: ServiceContext,
  direction: Direction
): Promise<BoardSnapshot> {
  const now = clock.now().getTime();
  const windowStart = new Date(now - BOARD_LOOKBACK_MS).toISOString();
  const windowEnd = new Date(now + BOARD_LOOKAHEAD_MS).toISOString();

  const trips = selectTrips(db)
    .where('trips.direction', '=', direction)
    .orderBy('boardTime');
  const laterTrips = trips.where('boardTime', '>', windowEnd);
  const [windowTrips, [enteringTrip], nextDepartures] = await Promise.all([
    fetchTrips(
      trips
        .where('boardTime', '>=', windowStart)
        .where('boardTime', '<=', windowEnd)
    ),
    fetchTrips(laterTrips.limit(1)),
    fetchTrips(
      laterTrips
        .where('cancelledBy', 'is', null)
        .where('lines.status', '!=', 'suspended')
        .fetch(1, 'with ties')
    ),
  ]);

  const items = selectBoardTrips(windowTrips, now);
  const [nextDeparture = null] = nextDepartures.sort(compareDepartures);
  return {
    board: { items, nextDeparture },
    expiresAt: getExpiryTime(items, enteringTrip),
  };
}
