import { randomUUID } from 'node:crypto';
import {
  boardSchema,
  createSearchMatcher,
  lineListSchema,
  resolvePatternStops,
} from '@vaivem/shared';
import { describe, expect } from 'vitest';
import { openAuthenticatedSocket } from '../../../test/testSocket';
import {
  createTestLine,
  createTestTrip,
} from '../../../test/timetableFixtures';
import {
  editTrip,
  getInstant,
  listBoardTrips,
  MONDAY,
  saveServices,
  summarizeTrips,
  test,
} from '../../../test/timetableHarness';
import { getBoard } from '../../services/trips/board';

describe('GET /board', () => {
  test('lists trips from 10 minutes ago to 12 hours ahead, ends included', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    for (const departsInMinutes of [721, 720, -10, -11]) {
      await createTestTrip(server, line, { departsInMinutes });
    }
    const { body } = await passenger.api.get('/board');
    expect(summarizeTrips(body.items)).toEqual([
      '05:50 scheduled',
      '18:00 scheduled',
    ]);
  });

  test('holds exactly the fields of its schema', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 5 });
    const { body } = await passenger.api.get('/board');
    expect(body).toEqual(
      boardSchema.parse({ items: [trip], nextDeparture: null })
    );
  });

  test('lists a return trip apart, with its last stop as the destination', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await createTestTrip(server, line, { departsInMinutes: 5 });
    await createTestTrip(server, line, {
      departsInMinutes: 5,
      direction: 'return',
    });
    const { body } = await passenger.api.get('/board?direction=return');
    expect(body.items).toMatchObject([
      { direction: 'return', destination: 'Metrô Saúde' },
    ]);
  });

  test('applies the window and the order to the estimate', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    const lateTrip = await createTestTrip(server, line, {
      departsInMinutes: -60,
    });
    await createTestTrip(server, line, { departsInMinutes: 5 });
    await editTrip(server, lateTrip, { delayMinutes: 70 });
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '06:05 scheduled',
      '05:00 delayed',
    ]);
  });

  test('breaks ties by line code in natural order', async ({ server }) => {
    for (const code of ['10', '2A', '1', '2']) {
      const line = await createTestLine(server, { code });
      await createTestTrip(server, line, { departsInMinutes: 5 });
    }
    const trips = await listBoardTrips(server);
    expect(trips.map(trip => trip.lineCode)).toEqual(['1', '2', '2A', '10']);
  });

  test('lists the 23:50 and the 00:20 on Friday at 23:40', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['24:20', '23:50'] });
    server.clock.freezeAt(getInstant('23:40'));
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '23:50 scheduled',
      '00:20 scheduled',
    ]);
  });

  test('keeps a cancelled trip until its scheduled time, whatever its delay', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 0 });
    await editTrip(server, trip, { delayMinutes: 30, status: 'cancelled' });
    expect(await listBoardTrips(server)).toHaveLength(1);
    server.clock.advanceBy(1);
    expect(await listBoardTrips(server)).toEqual([]);
  });

  test('a cached board gains a trip when it enters the window', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await createTestTrip(server, line, { departsInMinutes: 725 });
    expect(await listBoardTrips(server)).toEqual([]);
    server.clock.freezeAt(getInstant('06:05'));
    expect(await listBoardTrips(server)).toHaveLength(1);
  });

  test('stays cached until the first trip leaves the window', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await createTestTrip(server, line, { departsInMinutes: 5 });
    await createTestTrip(server, line, { departsInMinutes: 800 });
    const { expiresAt } = await getBoard(server.context, 'outbound');
    expect(expiresAt).toBe(Date.parse(getInstant('06:15:00.001')));
  });

  test('a cached board shows an edit as soon as it is acknowledged', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await createTestTrip(server, line, { departsInMinutes: 5 });
    const [trip] = await listBoardTrips(server);
    const delayedTrip = await editTrip(server, trip, { delayMinutes: 7 });
    expect(await listBoardTrips(server)).toEqual([delayedTrip]);
  });

  test('an empty board names the next departure', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['05:00'] });
    const { body } = await passenger.api.get('/board');
    expect(body).toMatchObject({
      items: [],
      nextDeparture: { scheduledDeparture: getInstant('05:00', MONDAY) },
    });
  });

  test('the next departure breaks a tie by line code', async ({
    server,
    passenger,
  }) => {
    for (const code of ['10', '2']) {
      const line = await createTestLine(server, { code });
      await createTestTrip(server, line, { departsInMinutes: 800 });
    }
    const { body } = await passenger.api.get('/board');
    expect(body.nextDeparture.lineCode).toBe('2');
  });

  test('the next departure is never a cancelled trip', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 800 });
    const laterTrip = await createTestTrip(server, line, {
      departsInMinutes: 900,
    });
    await editTrip(server, trip, { status: 'cancelled' });
    const { body } = await passenger.api.get('/board');
    expect(body.nextDeparture).toEqual(laterTrip);
  });

  test('the next departure is never on a suspended line', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await createTestTrip(server, line, { departsInMinutes: 800 });
    await passenger.api.get('/board');
    await server.staff
      .patch(`/staff/lines/${line.code}`)
      .send({ status: 'suspended' });
    const { body } = await passenger.api.get('/board');
    expect(body.nextDeparture).toBeNull();
  });
});

describe('GET /lines', () => {
  test('lists lines in natural order', async ({ server, passenger }) => {
    for (const code of ['10', '2A', '2']) {
      await createTestLine(server, { code });
    }
    const { body } = await passenger.api.get('/lines');
    expect(body.items.map(line => line.code)).toEqual(['2', '2A', '10']);
  });

  test('holds exactly the fields of its schema', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const { body } = await passenger.api.get('/lines');
    expect(body).toEqual(lineListSchema.parse({ items: [line] }));
  });

  test('lists districts once, in route order', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const { body } = await passenger.api.get('/lines');
    expect(body.items[0].districts).toEqual(
      line.stops.outbound.map(stop => stop.district)
    );
  });

  test('search terms cover the code, stops, streets and districts', async ({
    server,
    passenger,
  }) => {
    await createTestLine(server, { code: '12A' });
    const { body } = await passenger.api.get('/lines');
    const isMatch = createSearchMatcher('12a ceagesp GASTAO leopoldina');
    expect(isMatch(body.items[0].searchTerms)).toBe(true);
  });
});

describe('GET /lines/:id/stops', () => {
  test('lists one direction in route order', async ({ server, passenger }) => {
    const line = await createTestLine(server);
    const { body } = await passenger.api.get(
      `/lines/${line.id}/stops?direction=return`
    );
    expect(
      body.items.map(stop => [stop.sequence, stop.offsetMinutes, stop.name])
    ).toEqual([
      [1, 0, 'Alphaville'],
      [2, 10, 'Ceagesp'],
      [3, 20, 'Largo da Batata'],
      [4, 30, 'Trianon'],
      [5, 40, 'Paraíso'],
      [6, 50, 'Metrô Saúde'],
    ]);
  });

  test.for([{}, { lat: -23.5 }, { lat: 0, lng: 0 }])(
    'a stop saved with the position %o is unmapped',
    async (position, { server, passenger }) => {
      const outbound = [
        { name: 'Portaria', street: '', offsetMinutes: 0, ...position },
      ];
      const line = await createTestLine(server, {
        stops: { outbound, return: [] },
      });
      const { body } = await passenger.api.get(`/lines/${line.id}/stops`);
      expect(body.items).toMatchObject([{ lat: null, lng: null }]);
    }
  );
});

describe('GET /lines/:id/trips', () => {
  test('keeps a trip until 30 minutes after its last stop', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await createTestTrip(server, line, { departsInMinutes: -81 });
    const trip = await createTestTrip(server, line, { departsInMinutes: -80 });
    const { body } = await passenger.api.get(`/lines/${line.id}/trips`);
    expect(body.items).toEqual([trip]);
  });

  test("carries each trip's stops", async ({ server, passenger }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 5 });
    const { body } = await passenger.api.get(`/lines/${line.id}/trips`);
    expect(resolvePatternStops(body, trip.stopPatternId)).toEqual(
      line.stops.outbound
    );
  });

  test('pages through the horizon, also between trips with equal times', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, {
      departures: Array(21).fill('08:00'),
    });
    const path = `/lines/${line.id}/trips`;
    const { body: firstPage } = await passenger.api.get(path);
    const { body: lastPage } = await passenger.api
      .get(path)
      .query({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map(trip => trip.id);
    expect([firstPage.items.length, lastPage.items.length]).toEqual([200, 31]);
    expect(new Set(ids).size).toBe(231);
    expect(lastPage.nextCursor).toBeUndefined();
  });

  test('rejects a malformed cursor', async ({ server, passenger }) => {
    const line = await createTestLine(server);
    await passenger.api.get(`/lines/${line.id}/trips?cursor=abc`).expect(400);
  });
});

test('GET /trips/:id returns the trip with its stops', async ({
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  const trip = await createTestTrip(server, line, { departsInMinutes: 5 });
  const { body } = await passenger.api.get(`/trips/${trip.id}`);
  expect(body).toEqual({ ...trip, stops: line.stops.outbound });
});

test.for(['/lines/:id/stops', '/lines/:id/trips', '/trips/:id'])(
  'GET %s is a 404 for an unknown id',
  async (path, { passenger }) => {
    await passenger.api.get(path.replace(':id', randomUUID())).expect(404);
  }
);

test.for(['/trips/7', '/lines/7/stops', '/board?direction=north'])(
  'GET %s is a 400',
  async (path, { passenger }) => {
    await passenger.api.get(path).expect(400);
  }
);

describe('socket events', () => {
  test('trip.updated carries the trip as the board lists it', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 5 });
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await editTrip(server, trip, { delayMinutes: 7 });
    const event = await socket.waitForEvent(
      'trip.updated',
      data => data.delayMinutes === 7
    );
    expect([event]).toEqual(await listBoardTrips(server));
  });

  test('line.updated carries a new status', async ({ server, passenger }) => {
    const line = await createTestLine(server);
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    const { body } = await server.staff
      .patch(`/staff/lines/${line.code}`)
      .send({ status: 'altered' });
    const event = await socket.waitForEvent(
      'line.updated',
      data => data.version > line.version
    );
    expect(event).toEqual(body);
  });

  test('a timetable change sends resync', async ({ server, passenger }) => {
    const line = await createTestLine(server);
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await saveServices(server, line.code, { departures: ['08:00'] });
    expect(await socket.waitForEvent('resync')).toEqual({});
  });

  test('a removed trip on the board arrives as cancelled', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['08:00'] });
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await saveServices(server, line.code);
    const event = await socket.waitForEvent(
      'trip.updated',
      data => data.lineId === line.id
    );
    expect(event).toMatchObject({
      scheduledDeparture: getInstant('08:00'),
      status: 'cancelled',
    });
  });
});
