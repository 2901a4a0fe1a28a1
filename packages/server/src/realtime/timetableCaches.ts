// The cached responses of GET /board and GET /lines.

import type { Direction } from '@vaivem/shared';
import type { ServiceContext } from '../services/context';
import { listLines } from '../services/lines/lines';
import { getBoard } from '../services/trips/board';
import type { ChangeFeed } from './changeFeed';
import { ResponseCache } from './responseCache';

export function createBoardCache(
  context: ServiceContext,
  changeFeed: ChangeFeed,
  direction: Direction
): ResponseCache {
  return new ResponseCache(changeFeed, context.clock, {
    // A line's suspension changes `nextDeparture`.
    invalidatedBy: ['trip', 'line', 'timetable'],
    async load() {
      const { board, expiresAt } = await getBoard(context, direction);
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
