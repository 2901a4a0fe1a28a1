import { DAY_MS } from '@vaivem/shared';
import { expect, test } from './support/fixtures';
import {
  createTestLine,
  createTripAt,
  getDepartureRow,
  toInstant,
  updateTrip,
  waitForLiveBoard,
} from './support/timetable';

const STOPS = [
  {
    name: 'Metrô Carrão',
    street: 'Rua Apucarana',
    district: 'Tatuapé',
    lat: -23.5379,
    lng: -46.5642,
    offsetMinutes: 0,
  },
  {
    name: 'Metrô Belém',
    street: 'Avenida Alcântara Machado',
    district: 'Belém',
    lat: -23.5428,
    lng: -46.5897,
    offsetMinutes: 15,
  },
  {
    name: 'Largo do Pari',
    street: 'Rua Santa Rosa',
    district: 'Pari',
    offsetMinutes: 28,
  },
  {
    name: 'Fradique Coutinho',
    street: 'Rua dos Pinheiros',
    district: 'Pinheiros',
    lat: -23.5663,
    lng: -46.6843,
    offsetMinutes: 35,
  },
  {
    name: 'Alphaville',
    street: 'Alameda Rio Negro',
    district: 'Alphaville',
    lat: -23.4985,
    lng: -46.8487,
    offsetMinutes: 70,
  },
];
const RETURN_STOPS = STOPS.toReversed().map(stop => ({
  ...stop,
  offsetMinutes: 70 - stop.offsetMinutes,
}));

let line;
let runningTrip;

test.beforeEach(async ({ server, passenger }) => {
  line = await createTestLine(server, {
    code: '12',
    name: 'Tatuapé – Alphaville',
    stops: { outbound: STOPS, return: RETURN_STOPS },
  });
  runningTrip = await createTripAt(server, line, '05:35');
  await updateTrip(server, runningTrip, { lastStopSequence: 2 });
  await passenger.api.put(`/favorites/${line.id}`).expect(200);
  await passenger.api
    .put('/me')
    .send({ boardingStopId: line.stops.outbound[3].id })
    .expect(200);
});

test('the card follows a trip that has left the board', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await waitForLiveBoard(page);
  const card = page.getByTestId('next-bus');
  await expect(card).toContainText('in 10 min');
  await expect(card).toContainText('Passed Metrô Belém · 2 stops away');
  await expect(getDepartureRow(page, runningTrip)).toBeHidden();

  await updateTrip(server, runningTrip, { delayMinutes: 4 });

  await expect(card).toContainText('in 14 min');
});

test('a cancellation offers the same line first, then the same district', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTripAt(server, line, '06:40');
  await createTripAt(
    server,
    await createTestLine(server, { code: '07' }),
    '06:05'
  );
  await app.open(passenger);
  await waitForLiveBoard(page);

  await updateTrip(server, runningTrip, { status: 'cancelled' });

  await expect(page.getByTestId('next-bus')).toContainText(
    'Your 06:10 bus is cancelled.'
  );
  await expect(page.getByTestId(/^alternative-/)).toHaveText([
    /^1207:15.*Fradique Coutinho/,
    /^0706:35.*Largo da Batata/,
  ]);
});

test('a passenger whose stop is removed is asked to choose again', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await waitForLiveBoard(page);

  await createTestLine(server, {
    code: '12',
    stops: { outbound: STOPS.toSpliced(3, 1), return: RETURN_STOPS },
  });

  await expect(
    app.getVisibleText(
      'Fradique Coutinho is no longer served. Choose your stop again'
    )
  ).toBeVisible();
});

test('after 3 hours away the board opens in the direction of the next ride', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await createTripAt(server, line, '17:10', 'return');
  await createTripAt(server, line, '2027-01-11T05:35');
  await page.clock.install();
  await app.open(passenger);
  await waitForLiveBoard(page);
  await expect(page.getByTestId('next-bus')).toContainText('in 10 min');

  await app.setForeground(false);
  server.clock.setTime(toInstant('16:50'));
  await page.clock.fastForward('10:50:00');
  await app.setForeground(true);

  await expect(page.getByRole('radio', { name: 'Return' })).toBeChecked();
  await expect(page.getByTestId('next-bus')).toContainText(
    /Alphaville.*in 20 min/
  );
});

test('after one online start, the next working day works offline', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const mondayTrip = await createTripAt(server, line, '2027-01-11T06:10');
  await page.clock.install();
  await app.open(passenger);
  await expect(page.getByTestId('next-bus')).toContainText('in 10 min');
  await page.getByRole('button', { name: 'Line 12, Tatuapé' }).waitFor();
  await waitForLiveBoard(page);

  await app.setNetwork('offline');
  await page.clock.fastForward(3 * DAY_MS);
  await app.restart();

  await expect(page.getByTestId('next-bus')).toContainText('in 45 min');
  await expect(getDepartureRow(page, mondayTrip)).toContainText('in 10 min');
  await app.pressButton('Line 12, Tatuapé – Alphaville');
  await expect(page.getByTestId(/^line-stop-/)).toHaveCount(5);
  await app.pressButton('Map');
  await expect(page.getByTestId('stop-4')).toContainText(
    '06:45Fradique Coutinho'
  );
});
