import { expect, test } from './support/fixtures';
import {
  createTestLine,
  createTripAt,
  getDepartureRow,
  updateTrip,
  waitForLiveBoard,
} from './support/timetable';

const SECONDARY_TEXT_COLOR = 'rgb(97, 100, 108)';
const PRIMARY_TEXT_COLOR = 'rgb(17, 18, 22)';

let lineA;
let lineB;

test.beforeEach(async ({ server }) => {
  lineA = await createTestLine(server, { code: 'A' });
  lineB = await createTestLine(server, {
    code: 'B',
    name: 'Guarulhos – Alphaville',
    stops: {
      outbound: [
        {
          name: 'Praça Estrela',
          street: 'Avenida Coqueiral',
          district: 'Jardim São João',
          offsetMinutes: 0,
        },
        {
          name: 'Portaria Norte',
          street: 'Alameda Rio Negro',
          offsetMinutes: 60,
        },
      ],
      return: [
        { name: 'Portaria Sul', street: 'Alameda Madeira', offsetMinutes: 0 },
        {
          name: 'Terminal Cecap',
          street: 'Avenida Monteiro Lobato',
          offsetMinutes: 70,
        },
      ],
    },
  });
});

async function listFavoriteLineIds(passenger) {
  const { body } = await passenger.api.get('/favorites');
  return body.items.map(favorite => favorite.lineId);
}

/** FlashList recycles rows, so the order in the DOM is not the order on screen. */
function readTextsTopToBottom(locator) {
  return locator.evaluateAll(rows =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top
      )
      .map(row => row.textContent)
  );
}

test("acceptance check 3: My lines shows only a starred line's trips", async ({
  app,
  page,
  server,
  passenger,
}) => {
  const tripA = await createTripAt(server, lineA, '06:30');
  await createTripAt(server, lineB, '06:40');
  await app.open(passenger);
  await app.openTab('Lines');

  await page.getByRole('checkbox', { name: 'Star line A' }).click();
  await app.openTab('Board');
  await app.chooseOption('My lines');

  await expect(page.getByTestId(/^departure-/)).toHaveCount(1);
  await expect(getDepartureRow(page, tripA)).toBeVisible();
});

test('acceptance check 4: trip detail marks the previous, next and passed stops', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const trip = await createTripAt(server, lineA, '05:55');
  await updateTrip(server, trip, { lastStopSequence: 3 });
  await app.open(passenger);

  await getDepartureRow(page, trip).click();

  await expect(page.getByTestId('stop-3')).toContainText('Previous');
  await expect(page.getByTestId('stop-4')).toContainText('Next');
  for (const { sequence, name } of lineA.stops.outbound) {
    const expectedColor =
      sequence <= 3 ? SECONDARY_TEXT_COLOR : PRIMARY_TEXT_COLOR;
    await expect(
      page.getByTestId(`stop-${sequence}`).getByText(name)
    ).toHaveCSS('color', expectedColor);
  }
});

test('acceptance check 5: Return replaces the outbound stops', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTripAt(server, lineB, '17:10', 'return');
  await app.open(passenger);
  await app.openTab('Lines');
  await page.getByTestId('line-B').click();
  await expect(page.getByTestId('line-stop-1')).toContainText('Praça Estrela');

  await app.chooseOption('Return');

  await expect
    .poll(() => readTextsTopToBottom(page.getByTestId(/^line-stop-/)))
    .toEqual([
      expect.stringMatching(/^1Portaria Sul.*17:10$/),
      expect.stringMatching(/^2Terminal Cecap.*18:20$/),
    ]);
});

test('acceptance check 12: a tablet shows the list and the detail side by side', async ({
  app,
  page,
  passenger,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.open(passenger);

  await app.openTab('Lines');

  await expect(page.getByTestId('line-stop-1')).toContainText('Metrô Saúde');
  const listRow = await page.getByTestId('line-A').boundingBox();
  const detailRow = await page.getByTestId('line-stop-1').boundingBox();
  expect(detailRow.x).toBeGreaterThan(listRow.x + listRow.width);
});

test("a tablet's selection is kept across rotation", async ({
  app,
  page,
  passenger,
}) => {
  await page.setViewportSize({ width: 1100, height: 700 });
  await app.open(passenger);
  await app.openTab('Lines');
  await page.getByTestId('line-B').click();

  await page.setViewportSize({ width: 700, height: 1100 });
  await expect(page.getByTestId('line-stop-1')).toBeHidden();
  await page.setViewportSize({ width: 1100, height: 700 });

  await expect(page.getByTestId('line-stop-1')).toContainText('Praça Estrela');
});

test('search ignores accents, case and word order', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await app.openTab('Lines');

  for (const query of ['sao joao', 'SÃO JOÃO', ' joao sao ']) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId(/^line-[AB]$/)).toHaveText([/Guarulhos/]);
  }
});

test('Undo restores a removed star', async ({ app, page, passenger }) => {
  await passenger.api.put(`/favorites/${lineA.id}`);
  await app.open(passenger);
  await app.openTab('Lines');
  const star = page.getByRole('checkbox', { name: 'Star line A' });
  await star.uncheck();

  await app.pressButton('Undo');

  await expect(star).toBeChecked();
  await expect.poll(() => listFavoriteLineIds(passenger)).toEqual([lineA.id]);
});

test('a star set offline survives a restart and is sent later', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await waitForLiveBoard(page);
  await app.openTab('Lines');
  await app.setNetwork('offline');
  await page.getByRole('checkbox', { name: 'Star line B' }).click();

  await app.restart();
  await expect(
    page.getByRole('button', { name: 'Line B, Guarulhos' })
  ).toBeVisible();
  await app.setNetwork('online');

  await expect.poll(() => listFavoriteLineIds(passenger)).toEqual([lineB.id]);
});

test('"Make this my stop" puts that stop on the board', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTripAt(server, lineA, '06:10');
  await passenger.api.put(`/favorites/${lineA.id}`);
  await app.open(passenger);
  await app.pressButton('Line A, Saúde – Alphaville');

  await page.getByTestId('line-stop-3').click();
  await app.pressButton('Make this my stop');
  await app.pressButton('Back');

  await expect(page.getByTestId('next-bus')).toContainText(
    /Trianon.*in 30 min/
  );
});
