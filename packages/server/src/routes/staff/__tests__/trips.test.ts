import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { startSecondInstance } from '../../../../test/fixtures';
import {
  createTestLine,
  createTestTrip,
} from '../../../../test/timetableFixtures';
import {
  editTrip,
  fetchTrip,
  FRIDAY,
  getInstant,
  listBoardTrips,
  listDayTrips,
  MONDAY,
  SATURDAY,
  saveServices,
  summarizeTrips,
  test as timetableTest,
  WORKDAYS,
} from '../../../../test/timetableHarness';
import { deleteExpiredTrips } from '../../../services/timetable/retention';
import { extendTripHorizon } from '../../../services/timetable/tripGeneration';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const test = timetableTest.extend({
  line: async ({ server }, provide) => provide(await createTestLine(server)),
  trip: async ({ server, line }, provide) =>
    provide(await createTestTrip(server, line, { departsInMinutes: 30 })),
});

async function summarizeDay(server, line, date = FRIDAY) {
  return summarizeTrips(await listDayTrips(server, line.code, date));
}

describe('POST /staff/trips', () => {
  test('returns the departure in UTC', async ({ server, line }) => {
    const { body } = await server.staff
      .post('/staff/trips')
      .send({
        lineId: line.id,
        direction: 'return',
        scheduledDeparture: `${FRIDAY}T23:30:00-03:00`,
      })
      .expect(201);
    expect(body.scheduledDeparture).toBe(`${SATURDAY}T02:30:00.000Z`);
  });

  test('rejects a direction without stops', async ({ server }) => {
    const line = await createTestLine(server, {
      code: '07',
      stops: { outbound: [], return: [] },
    });
    const { body } = await server.staff
      .post('/staff/trips')
      .send({
        lineId: line.id,
        direction: 'return',
        scheduledDeparture: getInstant('08:00'),
      })
      .expect(400);
    expect(body.error.fields).toEqual({
      direction: 'Line 07 has no return stops.',
    });
  });

  test('an unknown line is a 404', async ({ server }) => {
    await server.staff
      .post('/staff/trips')
      .send({
        lineId: randomUUID(),
        direction: 'return',
        scheduledDeparture: getInstant('08:00'),
      })
      .expect(404);
  });
});

describe('PATCH /staff/trips/:id', () => {
  test('a delay moves the estimate and sets the status', async ({
    server,
    trip,
  }) => {
    expect(await editTrip(server, trip, { delayMinutes: 7 })).toEqual({
      ...trip,
      delayMinutes: 7,
      estimatedDeparture: getInstant('06:37'),
      status: 'delayed',
      version: 2,
    });
  });

  test.for([
    [null, { status: 'boarding' }, 'boarding', null],
    [null, { status: 'departed' }, 'departed', 1],
    [null, { status: 'in_transit', lastStopSequence: null }, 'in_transit', 1],
    [null, { status: 'in_transit', lastStopSequence: 3 }, 'in_transit', 3],
    [null, { status: 'completed' }, 'completed', 6],
    [null, { lastStopSequence: 1 }, 'departed', 1],
    [null, { lastStopSequence: 3 }, 'in_transit', 3],
    [3, { lastStopSequence: 6 }, 'completed', 6],
    [3, { lastStopSequence: null }, 'scheduled', null],
    [3, { status: 'boarding' }, 'boarding', null],
    [3, { status: 'in_transit' }, 'in_transit', 3],
    [3, { delayMinutes: 5 }, 'in_transit', 3],
    [3, { status: 'cancelled' }, 'in_transit', 3],
    [6, { lastStopSequence: 4 }, 'in_transit', 4],
    [6, { status: 'in_transit' }, 'in_transit', 5],
  ])(
    'after stop %s, %o gives %s at stop %s',
    async (
      [initialSequence, request, progress, lastStopSequence],
      { server, trip }
    ) => {
      await editTrip(server, trip, { lastStopSequence: initialSequence });
      expect(await editTrip(server, trip, request)).toMatchObject({
        progress,
        lastStopSequence,
      });
    }
  );

  test('a delay can move the estimate past the last accepted year', async ({
    server,
    line,
  }) => {
    const { body: trip } = await server.staff.post('/staff/trips').send({
      lineId: line.id,
      direction: 'outbound',
      scheduledDeparture: '2999-12-31T23:59:00Z',
    });
    expect(await editTrip(server, trip, { delayMinutes: 1 })).toMatchObject({
      estimatedDeparture: '3000-01-01T00:00:00.000Z',
    });
  });

  test('clearing the delay shows the progress again', async ({
    server,
    trip,
  }) => {
    await editTrip(server, trip, { status: 'boarding', delayMinutes: 7 });
    expect(await editTrip(server, trip, { delayMinutes: 0 })).toMatchObject({
      status: 'boarding',
    });
  });

  test('a delay does not restore a cancelled trip', async ({
    server,
    trip,
  }) => {
    await editTrip(server, trip, { status: 'cancelled' });
    expect(await editTrip(server, trip, { delayMinutes: 7 })).toMatchObject({
      status: 'cancelled',
    });
  });

  test('a restored trip keeps its delay', async ({ server, trip }) => {
    await editTrip(server, trip, { status: 'cancelled', delayMinutes: 7 });
    expect(await editTrip(server, trip, { status: 'scheduled' })).toMatchObject(
      { status: 'delayed', delayMinutes: 7 }
    );
  });

  test('an edit that changes nothing keeps the version', async ({
    server,
    trip,
  }) => {
    expect(await editTrip(server, trip, { delayMinutes: 0 })).toEqual(trip);
  });

  test('of two concurrent edits of one version, one is a 409', async ({
    server,
    trip,
  }) => {
    const responses = await Promise.all(
      [5, 9].map(delayMinutes =>
        server.staff
          .patch(`/staff/trips/${trip.id}`)
          .send({ delayMinutes, version: trip.version })
      )
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  test.for([
    { lastStopSequence: 7 },
    { lastStopSequence: 0 },
    { delayMinutes: -1 },
    { delayMinutes: 1.5 },
    { status: 'delayed' },
    { status: 'scheduled', lastStopSequence: 2 },
    { delay: 5 },
  ])('rejects %o', async (request, { server, trip }) => {
    await server.staff
      .patch(`/staff/trips/${trip.id}`)
      .send(request)
      .expect(400);
  });

  test("publishes the announcement for the trip's line", async ({
    server,
    passenger,
    trip,
  }) => {
    const announcement = { title: 'Running late', body: 'Heavy traffic.' };
    await editTrip(server, trip, { delayMinutes: 20, announcement });
    const { body } = await passenger.api.get('/announcements');
    expect(body.items[0]).toMatchObject({
      ...announcement,
      category: 'delay',
      lineIds: [trip.lineId],
    });
  });

  test('a rejected edit publishes no announcement', async ({
    server,
    passenger,
    trip,
  }) => {
    const announcement = { title: 'Stale edit', body: 'Heavy traffic.' };
    await server.staff
      .patch(`/staff/trips/${trip.id}`)
      .send({ delayMinutes: 20, version: 9, announcement })
      .expect(409);
    const { body } = await passenger.api.get('/announcements');
    expect(body.items.map(item => item.title)).not.toContain('Stale edit');
  });
});

describe('weekly services', () => {
  test('are read back grouped and sorted', async ({ server, line }) => {
    await saveServices(server, line.code, {
      departures: ['24:20', '06:30:15'],
      removedDates: [MONDAY],
    });
    const { body } = await server.staff.get(
      `/staff/lines/${line.code}/services`
    );
    expect(body.items).toEqual([
      {
        direction: 'outbound',
        weekdays: WORKDAYS,
        startDate: null,
        endDate: null,
        addedDates: [],
        removedDates: [MONDAY],
        departures: ['06:30:15', '24:20'],
      },
    ]);
  });

  test.for([
    [{}, MONDAY, 1],
    [{}, SATURDAY, 0],
    [{ addedDates: [SATURDAY], endDate: FRIDAY }, SATURDAY, 1],
    [{ removedDates: [MONDAY] }, MONDAY, 0],
    [{ startDate: MONDAY }, FRIDAY, 0],
    [{ startDate: MONDAY, endDate: MONDAY }, MONDAY, 1],
    [{ endDate: FRIDAY }, MONDAY, 0],
    [{ weekdays: EVERY_DAY }, '2027-03-19', 1],
    [{ weekdays: EVERY_DAY }, '2027-03-20', 0],
  ])(
    'with %j, %s has %i trips',
    async ([calendar, date, tripCount], { server, line }) => {
      await saveServices(server, line.code, {
        departures: ['08:00'],
        ...calendar,
      });
      expect(await listDayTrips(server, line.code, date)).toHaveLength(
        tripCount
      );
    }
  );

  test("include yesterday's trips that run past midnight", async ({
    server,
    passenger,
    line,
  }) => {
    server.clock.freezeAt(getInstant('00:10', SATURDAY));
    await saveServices(server, line.code, {
      departures: ['23:30', '24:20'],
      endDate: FRIDAY,
    });
    const { body } = await passenger.api.get(`/lines/${line.id}/trips`);
    expect(summarizeTrips(body.items)).toEqual([
      '23:30 scheduled',
      '00:20 scheduled',
    ]);
  });

  // São Paulo's clocks went forward on 2018-11-04 and back on 2019-02-17.
  test.for([
    ['00:00', '2018-11-04', '2018-11-04T02:00:00.000Z'],
    ['08:00', '2018-11-04', '2018-11-04T10:00:00.000Z'],
    ['08:00', '2019-02-17', '2019-02-17T11:00:00.000Z'],
  ])(
    '%s on %s departs at %s',
    async ([time, date, expected], { server, line }) => {
      server.clock.freezeAt(`${date}T00:00:00Z`);
      await saveServices(server, line.code, {
        weekdays: [7],
        departures: [time],
      });
      expect(await listBoardTrips(server)).toMatchObject([
        { scheduledDeparture: expected },
      ]);
    }
  );

  test('splitting a service by weekday keeps its trips', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['08:00'] });
    const before = await listBoardTrips(server);
    await saveServices(
      server,
      line.code,
      { weekdays: [1, 2, 3, 4], departures: ['08:00'] },
      { weekdays: [5], departures: ['08:00'] }
    );
    expect(await listBoardTrips(server)).toEqual(before);
  });

  test('moving a past departure adds no second trip to that day', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['05:50'] });
    await saveServices(server, line.code, { departures: ['05:55'] });
    expect(await summarizeDay(server, line)).toEqual(['05:50 scheduled']);
  });

  test.for([
    { departures: ['6h30'] },
    { departures: ['48:00'] },
    { weekdays: [0] },
    { startDate: MONDAY, endDate: FRIDAY },
  ])('reject %j', async (fields, { server, line }) => {
    const service = {
      direction: 'outbound',
      weekdays: [1],
      departures: ['08:00'],
      ...fields,
    };
    await server.staff
      .put(`/staff/lines/${line.code}/services`)
      .send({ items: [service] })
      .expect(400);
  });
});

describe('days without service', () => {
  const PATH = '/staff/days-without-service';

  test.for([
    [FRIDAY, ['08:00 cancelled']],
    [MONDAY, []],
  ])(
    'on %s the 08:00 and 20:00 become %j',
    async ([date, expected], { server, line }) => {
      await saveServices(server, line.code, { departures: ['08:00', '20:00'] });
      await server.staff.put(`${PATH}/${date}`).expect(200);
      expect(await summarizeDay(server, line, date)).toEqual(expected);
    }
  );

  test('undoing one restores scheduled and single trips with their ids', async ({
    server,
    line,
    trip,
  }) => {
    await saveServices(server, line.code, { departures: ['08:00', '20:00'] });
    await editTrip(server, trip, { delayMinutes: 5 });
    const before = await listDayTrips(server, line.code);
    await server.staff.put(`${PATH}/${FRIDAY}`);
    await server.staff.delete(`${PATH}/${FRIDAY}`).expect(204);
    expect(await listDayTrips(server, line.code)).toEqual(
      before.map(item => ({ ...item, version: item.version + 2 }))
    );
  });

  test("one line's day leaves other lines alone", async ({ server, trip }) => {
    const closedLine = await createTestLine(server);
    await createTestTrip(server, closedLine, { departsInMinutes: 60 });
    await server.staff.put(
      `/staff/lines/${closedLine.code}/days-without-service/${FRIDAY}`
    );
    expect(await listBoardTrips(server)).toMatchObject([
      trip,
      { status: 'cancelled' },
    ]);
  });

  test("undoing the day for all lines keeps a line's own", async ({
    server,
    trip,
  }) => {
    await server.staff.put(
      `/staff/lines/${trip.lineCode}/days-without-service/${FRIDAY}`
    );
    await server.staff.put(`${PATH}/${FRIDAY}`);
    await server.staff.delete(`${PATH}/${FRIDAY}`);
    expect(await fetchTrip(server, trip)).toMatchObject({
      status: 'cancelled',
    });
  });

  test('a day declared twice is listed once', async ({ server }) => {
    await server.staff.put(`${PATH}/${MONDAY}`).expect(200);
    await server.staff.put(`${PATH}/${MONDAY}`).expect(200);
    await server.staff
      .get(PATH)
      .expect(200, { items: [{ date: MONDAY, lineCode: null }] });
  });

  test('a day beyond the horizon gets no trips later', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['08:00'] });
    await server.staff.put(`${PATH}/2027-04-21`);
    server.clock.freezeAt(getInstant('06:00', '2027-04-20'));
    await extendTripHorizon(server.context);
    expect(await summarizeDay(server, line, '2027-04-21')).toEqual([]);
    expect(await summarizeDay(server, line, '2027-04-22')).toEqual([
      '08:00 scheduled',
    ]);
  });

  test('trips that staff restore or add on that day keep running', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['08:00'] });
    await server.staff.put(`${PATH}/${FRIDAY}`);
    const [cancelledTrip] = await listBoardTrips(server);
    await editTrip(server, cancelledTrip, { status: 'scheduled' });
    await createTestTrip(server, line, { departsInMinutes: 60 });
    await extendTripHorizon(server.context);
    expect(await summarizeDay(server, line)).toEqual([
      '07:00 scheduled',
      '08:00 scheduled',
    ]);
  });

  test('a past date is rejected', async ({ server }) => {
    await server.staff.put(`${PATH}/2027-03-04`).expect(400);
  });
});

describe('background jobs', () => {
  test.for([
    { delayMinutes: 7 },
    { status: 'cancelled' },
    { lastStopSequence: 2 },
  ])(
    'generation keeps the staff edit %o',
    async (request, { server, line }) => {
      await saveServices(server, line.code, { departures: ['08:00'] });
      const [trip] = await listBoardTrips(server);
      const editedTrip = await editTrip(server, trip, request);
      await extendTripHorizon(server.context);
      expect(await listBoardTrips(server)).toEqual([editedTrip]);
    }
  );

  test('generation keeps a late trip that staff delay after its departure was removed', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['05:55'] });
    await saveServices(server, line.code);
    const [trip] = await listBoardTrips(server);
    const delayedTrip = await editTrip(server, trip, { delayMinutes: 40 });
    await extendTripHorizon(server.context);
    expect(await listBoardTrips(server)).toEqual([delayedTrip]);
  });

  test('generation keeps the stops of a late trip that staff delay after a route edit', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['05:55'] });
    await createTestLine(server, {
      code: line.code,
      stops: { ...line.stops, outbound: line.stops.outbound.slice(0, 2) },
    });
    const [trip] = await listBoardTrips(server);
    const delayedTrip = await editTrip(server, trip, { delayMinutes: 40 });
    await extendTripHorizon(server.context);
    expect(await listBoardTrips(server)).toEqual([delayedTrip]);
  });

  test("generation keeps yesterday's trip that is delayed past midnight", async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['22:00'] });
    const [trip] = await listDayTrips(server, line.code);
    const delayedTrip = await editTrip(server, trip, { delayMinutes: 150 });
    server.clock.freezeAt(getInstant('00:05', SATURDAY));
    await extendTripHorizon(server.context);
    expect(await listBoardTrips(server)).toEqual([delayedTrip]);
  });

  test('a server that starts after a month of downtime generates the trips', async ({
    server,
    line,
  }) => {
    await saveServices(server, line.code, { departures: ['08:00'] });
    server.clock.freezeAt(getInstant('06:00', '2027-04-05'));
    const restartedServer = await startSecondInstance(server);
    await expect.poll(() => listBoardTrips(restartedServer)).toHaveLength(1);
  });

  test.for([
    [89, 200],
    [91, 404],
  ])(
    'after cleanup, a trip %i days old is a %i',
    async ([ageInDays, status], { server, line }) => {
      const trip = await createTestTrip(server, line, {
        departsInMinutes: -ageInDays * 24 * 60,
      });
      await deleteExpiredTrips(server.context);
      await server.staff.get(`/staff/trips/${trip.id}`).expect(status);
    }
  );
});
