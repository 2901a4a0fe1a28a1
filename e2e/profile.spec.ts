import {
  createTestLine,
  createTestTrip,
} from '../packages/server/test/timetableFixtures';
import {
  getField,
  openProfileScreen,
  pressRow,
  pressSheetButton,
} from './support/accountSteps';
import { expect, test } from './support/fixtures';

async function fetchProfile({ api }) {
  return (await api.get('/me')).body;
}

test('personal data survives a failed save and is saved on the retry', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Personal data');
  await getField(app, 'Name').fill('Marina Souza');
  await getField(app, 'Phone').fill('+55 (11) 912345678');

  await app.setNetwork('offline');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('Not saved.');

  await app.setNetwork('online');
  await app.pressButton('Save');
  await expect(app.getVisibleText('(11) 91234-5678')).toBeVisible();
  expect(await fetchProfile(passenger)).toMatchObject({
    name: 'Marina Souza',
    phone: '+5511912345678',
  });
});

test('leaving with unsaved edits asks first', async ({ app, passenger }) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Personal data');
  await getField(app, 'Name').fill('Marina Souza');

  await app.pressButton('Back');
  await pressSheetButton(app, 'Keep editing');
  await expect(getField(app, 'Name')).toHaveValue('Marina Souza');

  await app.pressButton('Back');
  await pressSheetButton(app, 'Discard changes');
  await expect(app.getVisibleText('Marina Alves')).toBeVisible();
});

test('a saved boarding address and stop show on the Board at once', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  await createTestTrip(server, line, { departsInMinutes: 10 });
  await app.open(passenger);
  await openProfileScreen(app, 'Boarding address');

  await getField(app, 'Street').fill('Rua Porto Seguro');
  await getField(app, 'Number').fill('s/n');
  await page.getByRole('searchbox').fill('PAULISTA');
  await expect(page.getByRole('radio')).toHaveText([/^Trianon.*06:30$/]);
  await page.getByRole('radio').click();
  await app.openTab('Return');
  await page.getByRole('radio', { name: 'Ceagesp' }).click();
  await app.pressButton('Save');

  await expect(
    app.getVisibleText('Rua Porto Seguro, s/n · Trianon')
  ).toBeVisible();
  expect((await fetchProfile(passenger)).returnBoardingStopId).toBe(
    line.stops.return[1].id
  );
  await app.pressButton('Back');
  await expect(page.getByText('At your stop 06:30')).toBeVisible();
});

test("the stop picker lists starred lines, then the district's", async ({
  app,
  page,
  server,
  passenger,
}) => {
  const stops = ['Luz', 'Barueri'].map((name, offsetMinutes) => ({
    name,
    street: name,
    district: name,
    offsetMinutes,
  }));
  await createTestLine(server, { code: '01' });
  await createTestLine(server, {
    code: '02',
    stops: { outbound: stops, return: stops },
  });
  const starredLine = await createTestLine(server, { code: '03' });
  await passenger.api.put(`/favorites/${starredLine.id}`);
  await app.open(passenger);
  await openProfileScreen(app, 'Boarding address');

  await getField(app, 'District').fill('luz');

  // The list recycles its rows, so their DOM order is not their visual order.
  const listLabelsFromTop = () =>
    page
      .getByRole('button', { name: /^Line 0/ })
      .evaluateAll(rows =>
        rows
          .sort(
            (left, right) =>
              left.getBoundingClientRect().y - right.getBoundingClientRect().y
          )
          .map(row => row.ariaLabel.split(',')[0])
      );
  await expect
    .poll(listLabelsFromTop)
    .toEqual(['Line 03', 'Line 02', 'Line 01']);
});

test('a communication switch saves at once', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Communication');
  for (const name of ['Delays', 'Holidays', 'Daily summary', 'Delays']) {
    await page.getByRole('switch', { name }).click();
  }

  await expect
    .poll(async () => (await passenger.api.get('/me/preferences')).body)
    .toMatchObject({ pushDelay: false, pushHoliday: true, emailDigest: true });
  await app.pressButton('Back');
  await expect(app.getVisibleText('Holidays, daily summary')).toBeVisible();
});

test('switching on a push category registers the device', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Communication');
  await page.getByRole('switch', { name: 'Holidays' }).click();

  await expect
    .poll(() =>
      server.context.db.selectFrom('pushTokens').select('userId').execute()
    )
    .toEqual([{ userId: passenger.id }]);
});

test('a switch that cannot be saved reverts and says why', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Communication');
  const delaySwitch = page.getByRole('switch', { name: 'Delays' });
  await expect(delaySwitch).toBeVisible();

  await app.setNetwork('offline');
  await delaySwitch.click();
  await expect(page.getByRole('status')).toContainText('Not saved.');
  await expect(delaySwitch).not.toBeChecked();
});

test('Communication says when notifications are blocked', async ({
  app,
  page,
  passenger,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('system:push-permission', 'denied')
  );
  await app.open(passenger);
  await openProfileScreen(app, 'Communication');
  await expect(
    page.getByText('nothing can reach you while the app is closed')
  ).toBeVisible();
});

test('the chosen appearance survives a restart', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Appearance');
  await app.chooseOption('Dark');

  await app.restart();
  await expect(page.getByRole('heading', { name: 'Board' })).toHaveCSS(
    'color',
    'rgb(246, 247, 249)'
  );
});

test('a language chosen offline reaches the server later', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await openProfileScreen(app, 'Language');
  await app.setNetwork('offline');
  await app.chooseOption('Português');
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();

  await app.setNetwork('online');
  await expect
    .poll(() => fetchProfile(passenger))
    .toMatchObject({ language: 'pt-BR' });
});

test('the profile screens have no accessibility violations', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTestLine(server);
  await server.createPassenger({ email: passenger.email });
  await app.open(passenger);
  await app.pressButton('Profile');
  await app.expectNoAccessibilityViolations();

  for (const title of [
    'Personal data',
    'Boarding address',
    'Communication',
    'Appearance',
    'Language',
    'Security',
  ]) {
    await pressRow(app, title);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await app.expectNoAccessibilityViolations();
    await app.pressButton('Back');
  }
});
