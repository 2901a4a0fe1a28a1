import { createPassengerWithRecords } from '../packages/server/test/accountFixtures';
import { createTestInvoice } from '../packages/server/test/invoiceFixtures';
import {
  expectSignInScreen,
  getField,
  openProfileScreen,
  pressRow,
  pressSheetButton,
  readPhoneStorage,
  requestCode,
  signInWithCode,
} from './support/accountSteps';
import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { startStack } from './support/stack';

const SESSION_STORAGE_KEY = /keychain\/token|vaivem\/session/;

test("ending another device's session removes it from the list", async ({
  app,
  server,
  passenger,
}) => {
  const tablet = await server.createPassenger({
    email: passenger.email,
    deviceName: 'Galaxy Tab S9',
  });
  await app.open(passenger);
  await openProfileScreen(app, 'Security');
  await expect(app.getVisibleText('Today 06:00 · e-mail code')).toBeVisible();

  await app.pressButton('Sign out of Galaxy Tab S9');
  await pressSheetButton(app, 'Sign out');

  await expect(app.getVisibleText('Signed out of Galaxy Tab S9')).toBeVisible();
  await expect(app.getVisibleText('Galaxy Tab S9')).toBeHidden();
  await tablet.api.get('/me').expect(401);
});

test('"Sign out of all sessions" empties a device on another instance', async ({
  app,
  browser,
  server,
  passenger,
}) => {
  const otherStack = await startStack({
    environment: { DATABASE_URL: server.databaseUrl },
    clock: server.clock,
  });
  const tablet = new AppDriver(await browser.newPage(), otherStack.previewUrl);
  try {
    await tablet.open(await server.createPassenger({ email: passenger.email }));
    await expect
      .poll(() => readPhoneStorage(tablet))
      .toContain(passenger.email);
    await app.open(passenger);
    await openProfileScreen(app, 'Security');

    await app.pressButton('Sign out of all sessions');
    await pressSheetButton(app, 'Sign out everywhere');

    for (const device of [tablet, app]) {
      await expectSignInScreen(device);
      await expect
        .poll(() => readPhoneStorage(device))
        .not.toMatch(SESSION_STORAGE_KEY);
    }
    await expect(tablet.page.getByText('Your session has ended')).toBeVisible();
  } finally {
    await tablet.page.close();
    await otherStack.stop();
  }
});

test('"Sign out of all sessions" reports a failure and keeps the session', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Security');
  await app.setNetwork('offline');
  await app.pressButton('Sign out of all sessions');
  await pressSheetButton(app, 'Sign out everywhere');

  await expect(page.getByRole('dialog')).toContainText('No connection.');
  expect(await readPhoneStorage(app)).toContain(passenger.token);
});

test('an offline sign-out warns about an unsent report and erases it', async ({
  app,
  page,
  passenger,
}) => {
  const description = 'The bus left without me.';
  await app.open(passenger);
  await app.openTab('Incidents');
  await app.pressButton('Report an incident');
  await getField(app, 'Description').fill(description);
  await app.pressButton('Back');
  await app.setNetwork('offline');

  await openProfileScreen(app, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    'has not been sent yet and will be erased'
  );
  await pressSheetButton(app, 'Sign out');

  await expect(page.getByRole('status')).toContainText('Signed out here');
  await expect.poll(() => readPhoneStorage(app)).not.toContain(description);
});

test('a second passenger sees nothing of the first, even from a late response', async ({
  app,
  page,
  server,
  passenger: secondPassenger,
}) => {
  const firstPassenger = await createPassengerWithRecords(server);
  await app.open(firstPassenger);
  await app.pressButton('Profile');
  await expect(app.getVisibleText(firstPassenger.email)).toBeVisible();

  const heldResponses = [];
  await page.route(
    '**/api/me',
    async route => heldResponses.push({ route, response: await route.fetch() }),
    { times: 1 }
  );
  await firstPassenger.api.put('/me').send({ addressNumber: '1' });
  await expect.poll(() => heldResponses.length).toBe(1);

  await app.pressButton('Sign out');
  await pressSheetButton(app, 'Sign out');
  await signInWithCode(app, server, secondPassenger.email);
  await app.pressButton('Profile');
  const [{ route, response }] = heldResponses;
  await route.fulfill({ response });

  await expect(app.getVisibleText(secondPassenger.email)).toBeVisible();
  await app.setForeground(false);
  const phoneContent = (await page.content()) + (await readPhoneStorage(app));
  expect(
    firstPassenger.personalValues.filter(value => phoneContent.includes(value))
  ).toEqual([]);
  await firstPassenger.api.get('/me').expect(401);
});

test('a copy of the data arrives by e-mail', async ({
  app,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Security');
  await pressRow(app, 'Get a copy of my data');
  await pressSheetButton(app, 'Send the copy');

  await expect(app.page.getByRole('status')).toContainText('on its way');
  await expect
    .poll(() => server.listMails(passenger.email)[0]?.attachments[0].filename)
    .toBe('vaivem-2027-01-08.json');
});

test('deletion warns of an unpaid invoice and goes ahead', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTestInvoice(server, { email: passenger.email });
  await app.open(passenger);
  await openProfileScreen(app, 'Security');
  await app.pressButton('Delete account');
  await expect(page.getByRole('dialog')).toContainText(
    /Deleted.*Kept by the operator.*You have an unpaid invoice/
  );

  await pressSheetButton(app, 'Delete my account');

  await expect(app.getVisibleText('Your account was deleted')).toBeVisible();
  await expectSignInScreen(app);
  expect(await readPhoneStorage(app)).not.toMatch(SESSION_STORAGE_KEY);
  await passenger.api.get('/me').expect(401);
});

test('the privacy page leads to deletion by e-mailed code', async ({
  app,
  page,
  server,
  stack,
  passenger,
}) => {
  await page.goto(`${stack.previewUrl}/api/privacy`);
  await app.expectNoAccessibilityViolations();
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await requestCode(app, passenger.email);
  await app.expectNoAccessibilityViolations();

  await getField(app, 'Code').fill(server.getLatestCode(passenger.email));
  await app.pressButton('Delete my account');

  await expect(app.getVisibleText('Your account was deleted')).toBeVisible();
  await passenger.api.get('/me').expect(401);
});
