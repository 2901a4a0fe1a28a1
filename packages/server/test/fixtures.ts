// Vitest's `test` with a `server` per file and a new `passenger` per test.

import { test as baseTest, onTestFinished } from 'vitest';
import {
  startTestServer,
  type TestPassenger,
  type TestServer,
} from './testServer';

interface Fixtures {
  fileServer: TestServer;
  server: TestServer;
  passenger: TestPassenger;
}

export const test = baseTest.extend<Fixtures>({
  fileServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  server: async ({ fileServer }, provide) => {
    await provide(fileServer);
    fileServer.clock.reset();
  },
  passenger: async ({ server }, provide) => {
    await provide(await server.createPassenger());
  },
});

/** Shares `server`'s database and clock. It stops when the test ends. */
export async function startSecondInstance(
  server: TestServer,
  environment = {}
) {
  const instance = await startTestServer({
    environment: { DATABASE_URL: server.databaseUrl, ...environment },
    clock: server.clock,
  });
  onTestFinished(() => instance.stop());
  return instance;
}
