import { expect, test } from './support/fixtures';
import {
  createTestLine,
  createTripAt,
  getDepartureRow,
  toInstant,
  updateTrip,
  waitForLiveBoard,
} from './support/timetable';

test('acceptance check 2: a delay reaches the board without a reload', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const trip = await createTripAt(
    server,
    await createTestLine(server),
    '06:05'
  );
  await app.open(passenger);
  const row = getDepartureRow(page, trip);
  await expect(row).toContainText('in 5 min');
  await waitForLiveBoard(page);

  await updateTrip(server, trip, { delayMinutes: 7 });

  await expect(row).toContainText('in 12 min', { timeout: 5000 });
  await expect(row).toContainText('Delayed +7');
  await expect(row).toContainText('06:12');
});

test('a row reads as one sentence, cancellation first', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createTestLine(server, { code: '07' });
  const cancelledTrip = await createTripAt(server, line, '06:30');
  const laterTrip = await createTripAt(server, line, '07:05');
  await updateTrip(server, cancelledTrip, { status: 'cancelled' });
  await app.open(passenger);

  await expect(getDepartureRow(page, cancelledTrip)).toHaveAccessibleName(
    'Cancelled, Line 07, To Alphaville, Outbound, 06:30, Saúde, Paraíso, Pinheiros'
  );
  await expect(getDepartureRow(page, laterTrip)).toHaveAccessibleName(
    'Line 07, To Alphaville, Outbound, 07:05, in 1 hour and 5 minutes, Scheduled, Saúde, Paraíso, Pinheiros'
  );
});

test("a line's status appears on its rows live", async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  const trip = await createTripAt(server, line, '06:30');
  await app.open(passenger);
  await waitForLiveBoard(page);

  await server.staff
    .patch(`/staff/lines/${line.code}`)
    .send({ status: 'altered', statusNote: '<b>Stop 4</b> moved' });

  await expect(getDepartureRow(page, trip)).toContainText(
    'Altered · <b>Stop 4</b> moved'
  );
});

test('a trip after midnight follows the evening ones and says tomorrow', async ({
  app,
  page,
  server,
  passenger,
}) => {
  server.clock.setTime(toInstant('23:40'));
  const line = await createTestLine(server);
  await createTripAt(server, line, '2027-01-09T00:20');
  await createTripAt(server, line, '23:50');
  await app.open(passenger);

  await expect(page.getByTestId(/^departure-/)).toHaveText([
    /^23:50.*in 10 min/,
    /^00:20.*tomorrow.*in 40 min/,
  ]);
});

test('the chosen direction is remembered across a restart', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  await createTripAt(server, line, '06:30');
  await createTripAt(server, line, '17:10', 'return');
  await app.open(passenger);
  await app.chooseOption('Return');

  await app.restart();

  await expect(page.getByTestId(/^departure-/)).toHaveText([
    /^17:10Return.*Metrô Saúde/,
  ]);
});

test('an empty board says when the next departure is', async ({
  app,
  server,
  passenger,
}) => {
  await createTripAt(
    server,
    await createTestLine(server, { code: '07' }),
    '2027-01-11T05:50'
  );
  await app.open(passenger);

  await expect(
    app.getVisibleText('No departures in the next 12 hours.')
  ).toBeVisible();
  await expect(
    app.getVisibleText('Next departure: Monday 05:50, line 07.')
  ).toBeVisible();
});

test.describe('scrolled to row 20', () => {
  async function openScrolledBoard({ app, page, server, passenger }) {
    const line = await createTestLine(server);
    const trips = [await createTripAt(server, line, '05:52')];
    for (let minute = 10; minute < 50; minute += 1) {
      trips.push(await createTripAt(server, line, `06:${minute}`));
    }
    await app.open(passenger);
    await waitForLiveBoard(page);

    await expect(async () => {
      await page
        .getByTestId('departures')
        .evaluate(list => list.scrollBy(0, 400));
      await expect(getDepartureRow(page, trips[19])).toBeAttached({
        timeout: 300,
      });
    }).toPass({ intervals: [0] });
    await getDepartureRow(page, trips[19]).evaluate(row => {
      row.scrollIntoView();
      row.closest('[data-testid="departures"]').scrollBy(0, 20);
    });
    await expect(getDepartureRow(page, trips[29])).toBeAttached();
    return trips;
  }

  async function getRowTop(page, trip) {
    return (await getDepartureRow(page, trip).boundingBox()).y;
  }

  test('the list does not jump when row 1 expires and a refetch lands', async ({
    app,
    page,
    server,
    passenger,
  }) => {
    const trips = await openScrolledBoard({ app, page, server, passenger });
    const initialTop = await getRowTop(page, trips[20]);

    server.clock.setTime(toInstant('06:03'));
    await app.setForeground(false);
    await app.setForeground(true);

    await expect(getDepartureRow(page, trips[20])).toContainText('in 26 min');
    await expect
      .poll(() => getRowTop(page, trips[20]))
      .toBeCloseTo(initialTop, 0);
  });

  test('the list does not follow a top row that a delay moves down', async ({
    app,
    page,
    server,
    passenger,
  }) => {
    const trips = await openScrolledBoard({ app, page, server, passenger });
    const initialTop = await getRowTop(page, trips[26]);

    await updateTrip(server, trips[19], { delayMinutes: 4 });

    await expect(getDepartureRow(page, trips[19])).toContainText('Delayed +4');
    expect(
      Math.abs((await getRowTop(page, trips[26])) - initialTop)
    ).toBeLessThan(20);
  });
});

test('at font scale 2 and width 360 a long destination clips nothing', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createTestLine(server, {
    code: '12A',
    destination: 'Centro Empresarial Tamboré Portaria Principal',
  });
  const trip = await createTripAt(server, line, '07:00');
  await updateTrip(server, trip, { delayMinutes: 15 });
  await page.setViewportSize({ width: 360, height: 800 });
  await app.scaleText(2);
  await app.open(passenger);

  const row = getDepartureRow(page, trip);
  await expect(row).toContainText('in 1 h 15 min');
  const overflowingTexts = await row.evaluate(element =>
    [...element.querySelectorAll('[dir="auto"]')]
      .filter(
        text =>
          text.getBoundingClientRect().right >
            element.getBoundingClientRect().right ||
          text.scrollWidth > text.clientWidth + 1
      )
      .map(text => text.textContent)
  );
  expect(overflowingTexts).toEqual([]);
});

test('a tick that changes no countdown redraws only the clock', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTripAt(server, await createTestLine(server), '06:30');
  await app.open(passenger);
  await waitForLiveBoard(page);
  await expect(
    app.getVisibleText('Star your lines for quick access')
  ).toBeVisible();

  const changedTestIds = await page.getByTestId('departures').evaluate(
    list =>
      new Promise(resolve => {
        new MutationObserver(records => {
          const testIds = records.map(
            ({ target }) => target.parentElement.dataset.testid
          );
          if (testIds.includes('panel-clock')) resolve(testIds);
        }).observe(list, {
          subtree: true,
          childList: true,
          attributes: true,
          characterData: true,
        });
      })
  );

  expect(changedTestIds).toEqual(['panel-clock']);
});
