import { buildMapScene, getBounds } from '../mapScene';

function buildStops(latitudes) {
  return latitudes.map((lat, index) => ({
    id: `stop-${index + 1}`,
    sequence: index + 1,
    lat,
    lng: lat === null ? null : -46,
  }));
}

function buildTrip(lastStopSequence) {
  return { status: 'in_transit', progress: 'in_transit', lastStopSequence };
}

function getLatitudes(path) {
  return path.map(coordinate => coordinate.latitude);
}

test('tells passed, next, own and upcoming stops apart', () => {
  const { pins } = buildMapScene(
    buildStops([1, 2, 3, 4, 5]),
    buildTrip(2),
    'stop-4'
  );
  expect(pins.map(pin => pin.kind)).toEqual([
    'passed',
    'passed',
    'next',
    'own',
    'upcoming',
  ]);
});

test('the paths skip an unmapped stop and meet at the last passed pin', () => {
  const scene = buildMapScene(
    buildStops([1, 2, null, 4, 5]),
    buildTrip(3),
    undefined
  );
  expect([
    getLatitudes(scene.passedPath),
    getLatitudes(scene.remainingPath),
  ]).toEqual([
    [1, 2],
    [2, 4, 5],
  ]);
});

test('a loop returns to its first coordinate', () => {
  expect(
    getLatitudes(
      buildMapScene(buildStops([1, 2, 1]), undefined, undefined).remainingPath
    )
  ).toEqual([1, 2, 1]);
});

test('one coordinate gets bounds about a kilometre wide', () => {
  const { southWest, northEast } = getBounds([
    { latitude: -23, longitude: -46 },
  ]);
  expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.01, 5);
});

test('no coordinates give no bounds', () => {
  expect(getBounds([])).toBeNull();
});
