// The cached responses of GET /board and GET /lines.

import type { Direction } from '@vaivem/shared';
import type { ServiceContext } from '../services/context';
import { listLines } from '../services/lines/lines';
import { getBoard, type BoardSnapshot } from '../services/trips/board';
import type { ChangeFeed } from './changeFeed';
import { ResponseCache } from './responseCache';

const MAX_CHANGED_TRIP_COUNT = 1000;

export function createBoardCache(
  context: ServiceContext,
  changeFeed: ChangeFeed,
  direction: Direction
): ResponseCache {
  // The last load and the trips changed since it began. It is dropped when the
  // changed trips are unknown, or so many that a full read is as cheap.
  let lastLoad: Promise<BoardSnapshot | undefined> | undefined;
  let changedTripIds = new Set<string>();

  function discardLastLoad(): void {
    lastLoad = undefined;
    changedTripIds.clear();
  }
  changeFeed.on('disconnected', discardLastLoad);
  changeFeed.on('change', change => {
    if (change.kind === 'trip') {
      change.ids.forEach(id => changedTripIds.add(id));
    }
    if (
      change.kind === 'line' ||
      change.kind === 'timetable' ||
      changedTripIds.size > MAX_CHANGED_TRIP_COUNT
    ) {
      discardLastLoad();
    }
  });

  async function loadSnapshot(
    previousLoad: typeof lastLoad,
    tripIds: ReadonlySet<string>
  ): Promise<BoardSnapshot> {
    const previous = await previousLoad;
    return getBoard(
      context,
      direction,
      previous && { ...previous, changedTripIds: tripIds }
    );
  }

  return new ResponseCache(changeFeed, context.clock, {
    // A line's suspension changes `nextDeparture`.
    invalidatedBy: ['trip', 'line', 'timetable'],
    async load() {
      const snapshot = loadSnapshot(lastLoad, changedTripIds);
      changedTripIds = new Set();
      if (changeFeed.isConnected) lastLoad = snapshot.catch(() => undefined);
      const { board, expiresAt } = await snapshot;
      return { body: board, expiresAt };
    },
  });
}

export function createLineCache(
  context: ServiceContext,
  changeFeed: ChangeFeed
): ResponseCache {
  return new ResponseCache(changeFeed, context.clock, {
    invalidatedBy: ['line', 'timetable'],
    async load() {
      return { body: { items: await listLines(context) }, expiresAt: Infinity };
    },
  });
}
