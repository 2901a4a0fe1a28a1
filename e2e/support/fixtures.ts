// Playwright's `test` with a real server per worker. Any console error fails
// the test.

import { test as baseTest, expect } from '@playwright/test';
import type {
  TestPassenger,
  TestServer,
} from '../../packages/server/test/testServer';
import { AppDriver } from './appDriver';
import { startStack } from './stack';

interface TestFixtures {
  server: TestServer;
  passenger: TestPassenger;
  app: AppDriver;
}

interface WorkerFixtures {
  stack: Awaited<ReturnType<typeof startStack>>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ stack }, provide) => {
    await stack.server.deleteAllData();
    // A Friday, 06:00 in the operator's zone.
    stack.server.clock.setTime('2027-01-08T06:00:00-03:00');
    await provide(stack.server);
  },
  passenger: async ({ server }, provide) => {
    await provide(await server.createPassenger());
  },
  app: async ({ page, stack, server: _server }, provide) => {
    const app = new AppDriver(page, stack.previewUrl);
    await provide(app);
    expect(app.consoleErrors).toEqual([]);
  },
});

export { expect };
