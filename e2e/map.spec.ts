import { expect, test } from './support/fixtures';
import {
  createTestLine,
  createTripAt,
  getDepartureRow,
} from './support/timetable';

const NOTE =
  'Points are approximate. The line only joins the stops in order and is not the real route.';

async function openMap({ app, page, server, passenger }, line) {
  const trip = await createTripAt(server, line, '06:30');
  await app.open(passenger);
  await getDepartureRow(page, trip).click();
  await app.pressButton('Map');
}

function getPins(page) {
  return page
    .getByRole('group', { name: 'Map of the stops' })
    .getByRole('button', { name: /^Stop \d+/ });
}

function createLineWithStops(server, stopCount, getPosition) {
  const outbound = Array.from({ length: stopCount }, (_, index) => ({
    name: `Parada ${index + 1}`,
    street: 'Rua Longa',
    offsetMinutes: index,
    ...getPosition(index),
  }));
  return createTestLine(server, { stops: { outbound, return: [] } });
}

test('acceptance check 6: the map joins the pins in order and shows the note', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await openMap({ app, page, server, passenger }, await createTestLine(server));

  await expect(app.getVisibleText(NOTE)).toBeInViewport();
  await expect(getPins(page)).toHaveText(['1', '2', '3', '4', '5', '6']);
  const vertices = await page
    .locator('path.route-segment')
    .evaluate((path: SVGPathElement) =>
      path
        .getAttribute('d')
        .split(/[ML]/)
        .slice(1)
        .map(vertex =>
          new DOMPoint(...vertex.split(' ').map(Number))
            .matrixTransform(path.getScreenCTM())
            .toJSON()
        )
    );
  expect(vertices).toHaveLength(6);
  for (const [index, vertex] of vertices.entries()) {
    const pin = await getPins(page).nth(index).boundingBox();
    expect(
      Math.hypot(
        pin.x + pin.width / 2 - vertex.x,
        pin.y + pin.height / 2 - vertex.y
      )
    ).toBeLessThan(3);
  }
});

test('tapping a pin selects its row and scrolls to it', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await openMap({ app, page, server, passenger }, await createTestLine(server));

  await getPins(page).last().click();

  await expect(
    page.getByRole('radio', { name: /^Stop 6/, checked: true })
  ).toBeInViewport();
});

test('the note stays visible when the sheet is dragged down', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await openMap({ app, page, server, passenger }, await createTestLine(server));
  await app.getVisibleText('Outbound · 6 of 6 stops mapped').hover();

  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: /^Stop 1/ })).not.toBeInViewport(
    { ratio: 0.1 }
  );
  await expect(app.getVisibleText(NOTE)).toBeInViewport({ ratio: 1 });
});

test('the location dot appears only after asking for it', async ({
  app,
  page,
  context,
  server,
  passenger,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -23.57, longitude: -46.65 });
  await openMap({ app, page, server, passenger }, await createTestLine(server));
  await expect(getPins(page)).toHaveCount(6);
  await expect(page.getByTestId('location-dot')).toBeHidden();

  await app.pressButton('Show my location');

  await expect(page.getByTestId('location-dot')).toBeVisible();
});

test('denied location permission leaves a working map', async ({
  app,
  page,
  context,
  server,
  passenger,
}) => {
  await context.grantPermissions([]);
  await openMap({ app, page, server, passenger }, await createTestLine(server));

  await app.pressButton('Show my location');

  await expect(
    app.getVisibleText('Location is off for Vaivém. The map works without it.')
  ).toBeVisible();
  await expect(getPins(page)).toHaveCount(6);
});

test('a line with no mapped stop still lists its stops', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await openMap(
    { app, page, server, passenger },
    await createLineWithStops(server, 3, () => ({}))
  );

  await expect(
    app.getVisibleText('Outbound · 0 of 3 stops mapped')
  ).toBeVisible();
  await expect(
    page.getByRole('radio', { name: /Not on the map yet/ })
  ).toHaveCount(3);
});

test("a 200-stop line opens its list at the passenger's stop", async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createLineWithStops(server, 200, index => ({
    lat: -23.5 - index / 2000,
    lng: -46.6 - index / 1000,
  }));
  await passenger.api
    .put('/me')
    .send({ boardingStopId: line.stops.outbound[149].id });

  await openMap({ app, page, server, passenger }, line);

  await expect(
    page.getByRole('radio', { name: /^Stop 150.*Your stop$/ })
  ).toBeInViewport();
  await expect(getPins(page)).toHaveCount(200);
});
