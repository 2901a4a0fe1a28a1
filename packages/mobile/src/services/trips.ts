// The board, a line's schedule and a trip's detail, and the live updates that
// keep all three in step.

import {
  boardSchema,
  DAY_MS,
  lineTripPageSchema,
  MINUTE_MS,
  tripDetailSchema,
  type Board,
  type Direction,
  type Stop,
  type Trip,
  type TripDetail,
} from '@vaivem/shared';
import { upsertById } from '../helpers/collections';
import {
  findTripStops,
  lineScheduleSchema,
  type LineSchedule,
} from '../helpers/lineSchedule';
import type { Resource } from './resource';
import type { ResourceCache } from './resourceCache';

const BOARD_KEY = 'board';
const LINE_SCHEDULE_KEY = 'lineSchedule';
const SCHEDULE_RANGE_MS = 4 * DAY_MS;

export function getBoardResource(direction: Direction): Resource<Board> {
  return {
    key: [BOARD_KEY, direction],
    schema: boardSchema,
    refetchIntervalMs: MINUTE_MS,
    async fetch({ api, versions }) {
      const board = await api.get('/board', boardSchema, { direction });
      return {
        ...board,
        items: board.items.map(trip => versions.resolveLatest(trip)),
      };
    },
  };
}

function getScheduleSpanMs(trips: readonly Trip[]): number {
  const departureTimes = trips.map(trip => Date.parse(trip.scheduledDeparture));
  return Math.max(...departureTimes) - Math.min(...departureTimes);
}

export function getLineScheduleResource(
  lineId: string,
  direction: Direction
): Resource<LineSchedule> {
  return {
    key: [LINE_SCHEDULE_KEY, lineId, direction],
    schema: lineScheduleSchema,
    refetchIntervalMs: 30 * MINUTE_MS,
    async fetch({ api, versions }) {
      const trips: Trip[] = [];
      const pages: LineSchedule['pages'] = [];
      let cursor: string | undefined;
      do {
        const { items, nextCursor, ...page } = await api.get(
          `/lines/${lineId}/trips`,
          lineTripPageSchema,
          { direction, cursor }
        );
        trips.push(...items);
        pages.push(page);
        cursor = nextCursor;
      } while (cursor && getScheduleSpanMs(trips) < SCHEDULE_RANGE_MS);
      return { trips: trips.map(trip => versions.resolveLatest(trip)), pages };
    },
  };
}

export function getTripResource(tripId: string): Resource<TripDetail> {
  return {
    key: ['trip', tripId],
    schema: tripDetailSchema,
    refetchIntervalMs: MINUTE_MS,
    async fetch({ api, versions }) {
      const { stops, ...trip } = await api.get(
        `/trips/${tripId}`,
        tripDetailSchema
      );
      return { ...versions.resolveLatest(trip), stops };
    },
  };
}

export interface KnownTrip {
  trip: Trip;
  /** Undefined when only the board lists the trip. */
  stops: Stop[] | undefined;
  /** When its response was fetched, on the phone's clock. */
  updatedAt: number;
}

/** The newest copy of a trip in any cached response, so that it opens offline. */
export function findKnownTrip(
  cache: ResourceCache,
  tripId: string,
  detail: TripDetail | undefined
): KnownTrip | undefined {
  const details = cache.listResponses<TripDetail>(getTripResource(tripId).key);
  const schedules = cache.listResponses<LineSchedule>([LINE_SCHEDULE_KEY]);
  const boards = cache.listResponses<Board>([BOARD_KEY]);
  const [newestCopy] = [
    ...details.map(({ data, updatedAt }) => ({ trips: [data], updatedAt })),
    ...schedules.map(({ data, updatedAt }) => ({
      trips: data.trips,
      updatedAt,
    })),
    ...boards.map(({ data, updatedAt }) => ({ trips: data.items, updatedAt })),
  ]
    .flatMap(({ trips, updatedAt }) =>
      trips.filter(({ id }) => id === tripId).map(trip => ({ trip, updatedAt }))
    )
    .sort(
      (left, right) =>
        right.trip.version - left.trip.version ||
        right.updatedAt - left.updatedAt
    );
  if (!newestCopy) return undefined;

  const { trip } = newestCopy;
  const stops =
    detail?.stopPatternId === trip.stopPatternId
      ? detail.stops
      : schedules.map(({ data }) => findTripStops(data, trip)).find(Boolean);
  return { ...newestCopy, stops };
}

/** A response that lacks the trip's stop pattern is refetched instead. */
function patchTripStopResources(cache: ResourceCache, trip: Trip): void {
  const scheduleKey = getLineScheduleResource(trip.lineId, trip.direction).key;
  cache.patchData<LineSchedule>(scheduleKey, schedule => {
    if (findTripStops(schedule, trip)) {
      return { ...schedule, trips: upsertById(schedule.trips, [trip]) };
    }
    void cache.invalidate(scheduleKey);
    return schedule;
  });

  const detailKey = getTripResource(trip.id).key;
  cache.patchData<TripDetail>(detailKey, detail => {
    if (detail.stopPatternId === trip.stopPatternId) {
      return { ...detail, ...trip };
    }
    void cache.invalidate(detailKey);
    return detail;
  });
}

export function applyTripUpdates(
  cache: ResourceCache,
  updatedTrips: readonly Trip[]
): void {
  const trips = updatedTrips.map(trip => cache.versions.resolveLatest(trip));

  for (const direction of new Set(trips.map(trip => trip.direction))) {
    const updates = trips.filter(trip => trip.direction === direction);
    const boardKey = getBoardResource(direction).key;
    cache.patchData<Board>(boardKey, board => {
      if (updates.some(trip => trip.id === board.nextDeparture?.id)) {
        void cache.invalidate(boardKey);
      }
      return { ...board, items: upsertById(board.items, updates) };
    });
  }
  for (const trip of trips) patchTripStopResources(cache, trip);
}
