import { DAY_MS, MINUTE_MS } from '@vaivem/shared';
import {
  expectSignInScreen,
  getField,
  openProfileScreen,
  pressRow,
  requestCode,
  signInWithCode,
} from './support/accountSteps';
import { expect, test } from './support/fixtures';

const EMAIL = 'marina@example.com';
const STAR_PROMPT = 'Star your lines for quick access';

test('acceptance check 1: a new passenger signs in by e-mail and reaches the Board', async ({
  app,
  server,
}) => {
  await app.open();
  await signInWithCode(app, server, EMAIL);
  await getField(app, 'Name').fill('Marina Alves');
  await getField(app, 'Phone').fill('11 91234-5678');
  await app.pressButton('Continue');

  await expect(app.page.getByRole('heading', { name: 'Board' })).toBeVisible();
  await expect(app.getVisibleText(STAR_PROMPT)).toBeVisible();
});

test('Profile setup returns until the name and phone exist', async ({
  app,
  server,
}) => {
  await app.open();
  await signInWithCode(app, server, EMAIL);
  await getField(app, 'Phone').fill('91234-5678');
  await app.pressButton('Continue');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Enter your phone number with its area code.',
  ]);

  await app.restart();
  await expect(app.getVisibleText('Set up your profile')).toBeVisible();
});

test('after an expired code, a resent code can be pasted', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await page.clock.install();
  await app.open();
  await requestCode(app, passenger.email);
  await expect(page.getByText(/^Send a new code in 0:\d\d$/)).toBeVisible();

  server.clock.advanceBy(11 * MINUTE_MS);
  await page.clock.fastForward(11 * MINUTE_MS);
  await getField(app, 'Code').fill(server.getLatestCode(passenger.email));
  await expect(page.getByRole('alert')).toHaveText(
    'That code is wrong or has expired.'
  );

  await app.pressButton('Send a new code');
  await expect(getField(app, 'Code')).toHaveValue('');
  await page.keyboard.insertText(server.listMails(passenger.email)[1].subject);
  await expect(app.getVisibleText(STAR_PROMPT)).toBeVisible();
});

test('a code can be entered when the response to "Send code" was lost', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open();
  await page.route('**/api/auth/email', async route => {
    await route.fetch();
    await route.abort();
  });
  await getField(app, 'E-mail').fill(passenger.email);
  await app.pressButton('Send code');
  await expect(page.getByRole('alert')).toContainText('No connection.');

  await app.pressButton('I already have a code');
  await getField(app, 'Code').fill(server.getLatestCode(passenger.email));
  await expect(app.getVisibleText(STAR_PROMPT)).toBeVisible();
});

test('Google signs in to the account with the same address', async ({
  app,
  server,
}) => {
  await server.createPassenger({ email: EMAIL });
  await app.open();
  await app.pressButton('Continue with Google');
  await pressRow(app, 'Marina Alves');

  await openProfileScreen(app, 'Security');
  await expect(app.getVisibleText('Active now · Google')).toBeVisible();
});

test('a Google address from another provider is confirmed by code', async ({
  app,
  server,
}) => {
  await app.open();
  await app.pressButton('Continue with Google');
  await pressRow(app, 'Ana Reis');
  await expect(app.page.getByText('confirm your address')).toBeVisible();

  await getField(app, 'Code').fill(server.getLatestCode('ana@example.net'));
  await expect(getField(app, 'Name')).toHaveValue('Ana Reis');
});

test('a session in use outlives its first 30 days', async ({
  app,
  page,
  server,
  passenger,
}) => {
  server.clock.advanceBy(20 * DAY_MS);
  await app.open(passenger);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('keychain/token')))
    .not.toBe(passenger.token);

  server.clock.advanceBy(20 * DAY_MS);
  await app.restart();
  await openProfileScreen(app, 'Security');
  await expect(app.getVisibleText('This device')).toBeVisible();
});

test('the sign-in screens have no accessibility violations', async ({
  app,
  server,
}) => {
  await app.open();
  await expectSignInScreen(app);
  await app.expectNoAccessibilityViolations();

  await requestCode(app, EMAIL);
  await getField(app, 'Code').fill('123');
  await app.expectNoAccessibilityViolations();

  await getField(app, 'Code').fill(server.getLatestCode(EMAIL));
  await app.pressButton('Continue');
  await app.expectNoAccessibilityViolations();
});
