import { test } from './support/fixtures';
import { openSampleApp } from './support/sampleApp';

test.beforeEach(({ app, server }) => openSampleApp(app, server));

test('the board, trip and map have no accessibility violations', async ({
  app,
  page,
}) => {
  await app.expectNoAccessibilityViolations();
  await page.getByTestId('next-bus').click();
  await app.expectNoAccessibilityViolations();
  await app.pressButton('Map');
  await app.expectNoAccessibilityViolations();
});

test('the line screens have no accessibility violations', async ({
  app,
  page,
}) => {
  await app.openTab('Lines');
  await app.expectNoAccessibilityViolations();
  await page.getByTestId('line-12').click();
  await app.expectNoAccessibilityViolations();
});

test("a tablet's panes have no accessibility violations offline", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 850 });
  await page
    .getByRole('button', { name: /^Cancelled, Line 15/ })
    .first()
    .click();
  await app.getVisibleText('Alternatives').waitFor();
  await app.setNetwork('offline');
  await app.expectNoAccessibilityViolations();
  await app.openTab('Lines');
  await app.expectNoAccessibilityViolations();
});
