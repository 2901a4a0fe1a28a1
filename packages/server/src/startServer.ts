// Starts one instance: migrations, change feed, jobs, HTTP and sockets.

import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp } from './app';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { startJobRunner } from './jobs/jobRunner';
import { enqueueTripGeneration } from './jobs/timetable';
import { relayChanges } from './realtime/eventRelay';
import { createInstance, type Instance } from './realtime/instance';
import { attachSocketServer } from './realtime/socketServer';
import type { ServerDependencies } from './services/context';
import { RateLimiter } from './services/rateLimiter';

// Longer than the 60 s idle timeout of common proxies, which must close first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Every phone reconnects at once after a restart.
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  url: string;
  instance: Instance;
  /** Finishes the requests and jobs in progress, then releases everything. */
  stop(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS
  );
  const timeoutTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

function getServerUrl(server: Server): string {
  const { address, port } = server.address() as AddressInfo;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

export async function startServer(
  dependencies: ServerDependencies
): Promise<RunningServer> {
  const { settings } = dependencies;
  const pool = createPool(settings.databaseUrl);
  const instance = createInstance({
    ...dependencies,
    db: createDatabase(pool),
    operator: settings.operator,
    rateLimiter: new RateLimiter(pool, settings.sessionSecret),
  });

  const shutdownSteps: (() => void | Promise<void>)[] = [
    () => pool.end(),
    () => dependencies.mailer.close(),
  ];
  async function stop(): Promise<void> {
    for (const step of shutdownSteps.splice(0).reverse()) await step();
  }

  try {
    await migrateDatabase(pool);

    relayChanges(instance);
    await instance.changeFeed.start();
    shutdownSteps.push(() => instance.changeFeed.stop());

    await enqueueTripGeneration(instance.context);
    const jobRunner = await startJobRunner(instance.context, pool);
    shutdownSteps.push(() => jobRunner.stop());

    const server = createServer(
      {
        keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
        requestTimeout: REQUEST_TIMEOUT_MS,
      },
      createApp(instance)
    );
    await once(
      server.listen(settings.port, settings.host, LISTEN_BACKLOG),
      'listening'
    );
    shutdownSteps.push(() => closeHttpServer(server));
    shutdownSteps.push(attachSocketServer(instance, server));

    return { url: getServerUrl(server), instance, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
