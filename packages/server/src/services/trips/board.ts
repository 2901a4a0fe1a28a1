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
import { matchAny } from '../../database/expressions';
import type { ServiceContext } from '../context';
import { fetchTrips, selectTrips, type TripQuery } from './tripQueries';

export interface BoardSnapshot {
  board: Board;
  /** The next instant at which a trip enters or leaves the window. */
  expiresAt: number;
}

interface OutdatedSnapshot extends BoardSnapshot {
  changedTripIds: ReadonlySet<string>;
}

async function refreshTrips(
  windowQuery: TripQuery,
  { board, changedTripIds }: OutdatedSnapshot
): Promise<Trip[]> {
  const changedTrips = await fetchTrips(
    windowQuery.where('trips.id', '=', matchAny([...changedTripIds]))
  );
  return [
    ...board.items.filter(({ id }) => !changedTripIds.has(id)),
    ...changedTrips,
  ];
}

function getExpiryTime(listedTrips: Trip[], enteringTrip?: Trip): number {
  return listedTrips.reduce(
    (time, trip) => Math.min(time, getBoardInterval(trip).end + 1),
    enteringTrip ? getBoardInterval(enteringTrip).start : Infinity
  );
}

/** While `previous` has not expired, only its changed trips are read again. */
export async function getBoard(
  { db, clock }: ServiceContext,
  direction: Direction,
  previous?: OutdatedSnapshot
): Promise<BoardSnapshot> {
  const now = clock.now().getTime();
  const windowStart = new Date(now - BOARD_LOOKBACK_MS).toISOString();
  const windowEnd = new Date(now + BOARD_LOOKAHEAD_MS).toISOString();

  const trips = selectTrips(db)
    .where('trips.direction', '=', direction)
    .orderBy('boardTime');
  const windowQuery = trips
    .where('boardTime', '>=', windowStart)
    .where('boardTime', '<=', windowEnd);
  const laterTrips = trips.where('boardTime', '>', windowEnd);
  const [windowTrips, [enteringTrip], nextDepartures] = await Promise.all([
    previous && now < previous.expiresAt
      ? refreshTrips(windowQuery, previous)
      : fetchTrips(windowQuery),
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
