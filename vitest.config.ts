import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/server,packages/shared,dev}/**/__tests__/*.test.ts'],
    globalSetup: 'packages/server/test/globalSetup.ts',
    // Each worker's servers hold up to 22 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Files share imported modules, which hold no state; each has its own server.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
