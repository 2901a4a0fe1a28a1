// The in-memory state of one server instance. All of it derives from
// PostgreSQL, so instances are interchangeable.

import type { ServerContext } from '../services/context';
import { ChangeFeed } from './changeFeed';
import { createMetrics, type Metrics } from './metrics';
import { SessionVerifier } from './sessionVerifier';
import { SocketHub } from './socketHub';

export interface Instance {
  context: ServerContext;
  changeFeed: ChangeFeed;
  sessionVerifier: SessionVerifier;
  socketHub: SocketHub;
  metrics: Metrics;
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
  };
}
