import { expect, test } from './support/fixtures';
import {
  createTestLine,
  createTripAt,
  getDepartureRow,
  toInstant,
  updateTrip,
  waitForLiveBoard,
} from './support/timetable';

const BANNER = /^Last updated 06:0\d$/;

let trip;

test.beforeEach(async ({ server }) => {
  trip = await createTripAt(server, await createTestLine(server), '06:20');
});

test('offline, the board shows the banner and countdowns keep running', async ({
  app,
  page,
  passenger,
}) => {
  await page.clock.install();
  await app.open(passenger);
  await waitForLiveBoard(page);

  await app.setNetwork('offline');
  await page.clock.fastForward('05:00');

  await expect(app.getVisibleText(BANNER)).toBeVisible();
  await expect(getDepartureRow(page, trip)).toContainText('in 15 min');
});

test('a change made while offline arrives after reconnecting', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await waitForLiveBoard(page);
  await app.setNetwork('offline');
  await updateTrip(server, trip, { status: 'cancelled' });

  await app.setNetwork('online');

  await expect(getDepartureRow(page, trip).getByText('Alphaville')).toHaveCSS(
    'text-decoration-line',
    'line-through'
  );
  await expect(app.getVisibleText(BANNER)).toBeHidden();
});

test('two missed heartbeats on a silent connection show the banner', async ({
  app,
  page,
  passenger,
}) => {
  await page.clock.install();
  await app.open(passenger);
  await waitForLiveBoard(page);

  await app.setNetwork('silent');
  await page.clock.fastForward('00:32');

  await expect(app.getVisibleText(BANNER)).toBeVisible();
});

test('a start behind a captive portal shows the cached board and the banner', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await waitForLiveBoard(page);

  await app.setNetwork('captivePortal');
  await app.restart();

  await expect(app.getVisibleText(BANNER)).toBeVisible();
  await expect(getDepartureRow(page, trip)).toContainText('in 20 min');
});

test('a failed load with a corrupt cache offers Retry instead of an empty board', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await waitForLiveBoard(page);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter(name =>
      name.startsWith('vaivem/')
    )) {
      localStorage.setItem(key, '{"data":[corrupt');
    }
  });
  await page.route('**/api/board*', route => route.abort());
  await app.restart();

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('No departures')).toBeHidden();
});

test('a socket refused for a late auth message does not end the session', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  let attemptCount = 0;
  await page.routeWebSocket('**/api/ws', async socket => {
    attemptCount += 1;
    if (attemptCount === 1) await socket.close({ code: 4401 });
    else socket.connectToServer();
  });

  await app.restart();

  await waitForLiveBoard(page);
  expect(attemptCount).toBeGreaterThan(1);
});

test('the board stays live when the storage is full', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded.', 'QuotaExceededError');
    };
  });
  await app.restart();
  await waitForLiveBoard(page);

  await updateTrip(server, trip, { delayMinutes: 3 });

  await expect(getDepartureRow(page, trip)).toContainText('Delayed +3');
});

test('the first frame after unlocking has the current countdown', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await page.clock.install();
  await app.open(passenger);
  await waitForLiveBoard(page);
  await app.setForeground(false);
  await updateTrip(server, trip, { delayMinutes: 5 });
  server.clock.setTime(toInstant('06:13'));
  await page.clock.fastForward('13:00');
  let releaseResponses;
  const isReleased = new Promise(resolve => (releaseResponses = resolve));
  await page.route('**/api/board*', route =>
    isReleased.then(() => route.fallback())
  );

  await app.setForeground(true);

  expect(await getDepartureRow(page, trip).textContent()).toContain('in 7 min');
  releaseResponses();
  await expect(getDepartureRow(page, trip)).toContainText('in 12 min');
});
