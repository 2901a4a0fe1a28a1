// The in-memory state of one server instance. All of it derives from
// PostgreSQL, so instances are interchangeable.

import type { Direction } from '@vaivem/shared';
import type { ServerContext } from '../services/context';
import { ChangeFeed } from './changeFeed';
import { createMetrics, type Metrics } from './metrics';
import type { ResponseCache } from './responseCache';
import { SessionVerifier } from './sessionVerifier';
import { SocketHub } from './socketHub';
import { createBoardCache, createLineCache } from './timetableCaches';

export interface Instance {
  context: ServerContext;
  changeFeed: ChangeFeed;
  sessionVerifier: SessionVerifier;
  socketHub: SocketHub;
  metrics: Metrics;
  boardCaches: Record<Direction, ResponseCache>;
  lineCache: ResponseCache;
}

export function createInstance(context: ServerContext): Instance {
  const changeFeed = new ChangeFeed(
    context.settings.databaseUrl,
    context.logger
  );
  const socketHub = new SocketHub();
  return {
    context,
    changeFeed,
    sessionVerifier: new SessionVerifier(context, changeFeed),
    socketHub,
    metrics: createMetrics(changeFeed, socketHub),
    boardCaches: {
      outbound: createBoardCache(context, changeFeed, 'outbound'),
      return: createBoardCache(context, changeFeed, 'return'),
    },
    lineCache: createLineCache(context, changeFeed),
  };
}
