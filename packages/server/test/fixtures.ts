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

/** Another instance on `server`'s database. It stops when the test ends. */
export async function startSecondInstance(
  server: TestServer,
  environment = {}
) {
  const instance = await startTestServer({
    environment: { DATABASE_URL: server.databaseUrl, ...environment },
  });
  onTestFinished(() => instance.stop());
  return instance;
}
