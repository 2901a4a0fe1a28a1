// Writes the README's pictures to docs/screenshots.

import { test } from '../support/fixtures';
import { openSampleApp } from '../support/sampleApp';

const ANIMATION_DURATION_MS = 1500;

async function captureScreen(page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test.beforeEach(({ app, server }) => openSampleApp(app, server));

test('phone, light', async ({ app, page }) => {
  await captureScreen(page, 'board');
  await page.getByTestId('next-bus').click();
  await captureScreen(page, 'trip');
  await app.pressButton('Map');
  await captureScreen(page, 'map');
});

test('phone, dark', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressButton(/^Line 07, Saúde/);
  await captureScreen(page, 'line');
  await app.pressButton('Back');
  await app.openTab('Incidents');
  await page.getByRole('button', { name: /Air conditioning/ }).click();
  await captureScreen(page, 'incident');
  await app.pressButton('Back');
  await app.pressButton(/^Finance/);
  await captureScreen(page, 'finance');
});

test('tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 844 });
  await page.getByTestId('next-bus').click();
  await captureScreen(page, 'tablet');
});
