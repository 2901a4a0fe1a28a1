// The trips that the board lists right now.

import {
  BOARD_LOOKAHEAD_MS,
  compareDepartures,
  getBoardInterval,
  getEstimatedTime,
  MINUTE_MS,
  type Board,
  type Trip,
} from '@vaivem/shared';
import { useMemo } from 'react';
import { useClock } from '../../context/ClockContext';
import { upsertById } from '../../helpers/collections';
import {
  getBoardResource,
  getLineScheduleResource,
} from '../../services/trips';
import type { BoardControls } from '../../stores/boardStore';
import { useResource, type ResourceState } from '../common/useResource';
import { useResources } from '../common/useResources';
import { useFavoriteLineIds } from '../lines/useFavorites';
import { useFollowedLineIds } from '../lines/useFollowedLineIds';
import { useLineById } from '../lines/useLines';

// An older response no longer covers the next 12 hours.
const MAX_CONCLUSIVE_AGE_MS = 5 * MINUTE_MS;

export interface Departures {
  board: ResourceState<Board>;
  trips: Trip[];
  /** The first usable trip after the window. */
  nextDeparture: Trip | undefined;
  /** False when an empty `trips` may only mean that the data is missing or old. */
  isConclusive: boolean;
}

/** The last instant, up to `now`, at which an interval began or was over. */
function getLastChangeTime(
  intervals: readonly { start: number; end: number }[],
  now: number
): number {
  let changeTime = 0;
  for (const { start, end } of intervals) {
    if (end < now) changeTime = Math.max(changeTime, end + 1);
    else if (start <= now) changeTime = Math.max(changeTime, start);
  }
  return changeTime;
}

export function useDepartures({
  direction,
  filter,
}: BoardControls): Departures {
  const board = useResource(getBoardResource(direction));
  const schedules = useResources(
    useFollowedLineIds().map(lineId =>
      getLineScheduleResource(lineId, direction)
    )
  ).items;
  const favoriteLineIds = useFavoriteLineIds();
  const lineById = useLineById();
  const { data, updatedAt } = board;

  const candidates = useMemo(() => {
    if (!data) return [];
    // The cached schedules continue where the response's window ends, so that
    // the followed lines are still listed after a night without signal.
    const laterTrips = [
      ...(data.nextDeparture ? [data.nextDeparture] : []),
      ...schedules.flatMap(schedule => schedule.trips),
    ].filter(trip => getEstimatedTime(trip) > updatedAt + BOARD_LOOKAHEAD_MS);
    return upsertById(laterTrips, data.items)
      .filter(trip => filter === 'all' || favoriteLineIds.has(trip.lineId))
      .sort(compareDepartures)
      .map(trip => ({ trip, ...getBoardInterval(trip) }));
  }, [data, favoriteLineIds, filter, schedules, updatedAt]);

  // The list is rebuilt when a trip enters or leaves it, not on every tick.
  const changeTime = useClock(now => getLastChangeTime(candidates, now));
  const trips = useMemo(
    () =>
      candidates
        .filter(({ start, end }) => start <= changeTime && changeTime <= end)
        .map(({ trip }) => trip),
    [candidates, changeTime]
  );
  const nextDeparture = useClock(
    now =>
      candidates.find(
        ({ trip, start }) =>
          start > now &&
          trip.status !== 'cancelled' &&
          lineById.get(trip.lineId)?.status !== 'suspended'
      )?.trip
  );
  const isConclusive = useClock(now => now - updatedAt < MAX_CONCLUSIVE_AGE_MS);

  return { board, trips, nextDeparture, isConclusive };
}
