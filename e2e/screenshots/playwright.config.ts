import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  testMatch: 'captureScreens.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/buildPreview.ts',
  use: { deviceScaleFactor: 2 },
});
