import { test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase } from '../dev/server/databases';
import { DEVICE_API_PATH } from '../dev/workbenchContract';
import { AppDriver } from './support/appDriver';
import { spawnDevProcess } from './support/devProcess';

// Vite bundles the dependencies and compiles each module on first use.
const APP_LOAD_TIMEOUT_MS = 90_000;
const MARKUP = '<b>Bold</b> <img src=x>';

const test = baseTest.extend<{ dev: ReturnType<typeof spawnDevProcess> }>({
  dev: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    const dev = spawnDevProcess(database.url);
    await provide(dev);
    await dev.stop('SIGKILL');
    await database.drop();
  },
});

test.use({ viewport: { width: 1280, height: 960 } });

test('the dev entry serves a working workbench until Ctrl-C', async ({
  page,
  dev,
}) => {
  test.setTimeout(4 * APP_LOAD_TIMEOUT_MS);
  const url = await dev.waitForOutput(/Workbench +(\S+)/);
  const workbench = new AppDriver(page, url);
  const app = page.getByTitle('Vaivém app').contentFrame();
  const selectOption = (name: string) =>
    page.getByRole('radio', { name, exact: true }).click();

  await test.step('allows notifications', async () => {
    await page.goto(url, { waitUntil: 'domcontentloaded' });
    await selectOption('Device');
    await selectOption('Allowed');
  });

  await test.step('signs in with the printed code', async () => {
    await selectOption('Inbox');
    await app
      .getByLabel('E-mail', { exact: true })
      .fill('marina@example.com', { timeout: APP_LOAD_TIMEOUT_MS });
    await app.getByRole('button', { name: 'Send code' }).click();
    const code = await dev.waitForOutput(/Mail to marina@example.com: (\d{6})/);
    await expect(page.getByRole('button', { name: code })).toBeVisible();
    await app.getByLabel('Code', { exact: true }).fill(code);
    await expect(app.getByTestId(/^departure-/).first()).toBeVisible();
  });

  await test.step('has started without a warning', () => {
    expect(dev.getErrorOutput()).toBe('');
  });

  await test.step('delays, cancels, restores and advances a trip', async () => {
    await selectOption('Trips');
    // The last row is too far ahead for the simulated dispatcher to touch.
    const testId = await page
      .getByTestId(/^trip-/)
      .filter({ hasText: 'Scheduled' })
      .last()
      .getAttribute('data-testid');
    const trip = page.getByTestId(testId!);
    const pressTripButton = (name: string) =>
      trip.getByRole('button', { name }).click();
    const getAppText = (text: string) =>
      app.getByText(text, { exact: true }).filter({ visible: true }).first();

    await pressTripButton('Open in app');
    await expect(getAppText('Report incident')).toBeVisible();
    await pressTripButton('Cancel');
    await expect(getAppText('Cancelled')).toBeVisible();
    await pressTripButton('Restore');
    await pressTripButton('Advance');
    await expect(getAppText('Boarding')).toBeVisible();
    await pressTripButton('Delay 5 min');
    await expect(getAppText('Delayed +5')).toBeVisible();
  });

  await test.step('cuts the network of the device', async () => {
    const staleBanner = app.getByText(/Last updated/).filter({ visible: true });
    await selectOption('Offline');
    await expect(staleBanner).toBeVisible();
    await expect(
      fetch(new URL(`${DEVICE_API_PATH}/health`, url))
    ).rejects.toThrow();
    await selectOption('Online');
    await expect(staleBanner).toBeHidden();
  });

  await test.step('replies to an incident in plain text', async () => {
    await selectOption('Incidents');
    const incident = page.getByRole('article', { name: 'Delay' });
    await incident.getByLabel('Reply').fill(MARKUP);
    await incident.getByRole('button', { name: 'Send reply' }).click();
    await expect(incident).toContainText(`Operator: ${MARKUP}`);
  });

  await test.step('opens the closed app from a notification', async () => {
    await workbench.pressButton('Close the app');
    await selectOption('Announce');
    await page.getByLabel('Title').fill(MARKUP);
    await page.getByLabel('Body').fill('Sent from the workbench.');
    await workbench.pressButton('Publish');
    await page.getByRole('button', { name: MARKUP }).click();
    await expect(
      app.getByText('Sent from the workbench.').filter({ visible: true })
    ).toBeVisible({ timeout: APP_LOAD_TIMEOUT_MS });
  });

  expect(workbench.consoleErrors).toEqual([]);
  expect(await dev.stop('SIGINT')).toBe(0);
});
