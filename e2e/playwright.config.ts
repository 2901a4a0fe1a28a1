import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the operator's zone, so that a time in the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
});
