import { describe, expect } from 'vitest';
import { countBlockedQueries } from '../../../../test/databaseActivity';
import {
  createTestLine,
  createTestTrip,
} from '../../../../test/timetableFixtures';
import {
  editTrip,
  fetchTrip,
  FRIDAY,
  listBoardTrips,
  listDayTrips,
  MONDAY,
  saveServices,
  summarizeTrips,
  test,
} from '../../../../test/timetableHarness';
import { runWithLock } from '../../../services/locks';

function saveStops(server, line, stops) {
  return createTestLine(server, {
    code: line.code,
    stops: { ...line.stops, ...stops },
  });
}

function omitIds(stops) {
  return stops.map(({ id, ...stop }) => stop);
}

function listIds(stops) {
  return stops.map(stop => stop.id);
}

function setLineStatus(server, line, request) {
  return server.staff.patch(`/staff/lines/${line.code}`).send(request);
}

describe('PUT /staff/lines/:code', () => {
  test('saving the same line again changes no id and no version', async ({
    server,
  }) => {
    const line = await createTestLine(server, { code: '07' });
    expect(await createTestLine(server, { code: '07' })).toEqual(line);
  });

  test('the code ignores letter case', async ({ server }) => {
    const line = await createTestLine(server, { code: '12A' });
    expect(await createTestLine(server, { code: '12a' })).toEqual(line);
  });

  test('concurrent requests for a new code create one line', async ({
    server,
  }) => {
    const lines = await Promise.all(
      [1, 2, 3].map(() => createTestLine(server, { code: '07' }))
    );
    expect(new Set(listIds(lines)).size).toBe(1);
  });

  test('requests that wait for an import leave connections for passengers', async ({
    server,
    passenger,
  }) => {
    let savedLines;
    await runWithLock(server.context, 'timetable', async () => {
      savedLines = Promise.all(
        Array.from({ length: 12 }, () => createTestLine(server))
      );
      await expect.poll(() => countBlockedQueries(server)).toBeGreaterThan(0);
      await passenger.api.get('/me').expect(200);
    });
    expect(await savedLines).toHaveLength(12);
  });

  test("keeps the line's status", async ({ server }) => {
    const line = await createTestLine(server);
    await setLineStatus(server, line, {
      status: 'altered',
      statusNote: 'Roadworks',
    });
    const saved = await createTestLine(server, {
      code: line.code,
      name: 'Express',
    });
    expect(saved).toMatchObject({
      name: 'Express',
      status: 'altered',
      statusNote: 'Roadworks',
    });
  });

  test('inserting a stop keeps the ids of the others', async ({ server }) => {
    const line = await createTestLine(server);
    const newStop = {
      name: 'Ana Rosa',
      street: 'Rua Vergueiro',
      offsetMinutes: 5,
    };
    const outbound = omitIds(line.stops.outbound).toSpliced(1, 0, newStop);
    const saved = await saveStops(server, line, { outbound });
    expect(listIds(saved.stops.outbound).toSpliced(1, 1)).toEqual(
      listIds(line.stops.outbound)
    );
  });

  test.for([
    { name: 'METRO SAUDE' },
    { name: 'Terminal Sul' },
    { street: 'Rua Nova', lat: -23.62 },
  ])('a stop keeps its id after the change %o', async (change, { server }) => {
    const line = await createTestLine(server);
    const [first, ...rest] = omitIds(line.stops.outbound);
    const saved = await saveStops(server, line, {
      outbound: [{ ...first, ...change }, ...rest],
    });
    expect(saved.stops.outbound[0]).toEqual({
      ...line.stops.outbound[0],
      ...change,
    });
  });

  test('a stop sent with its id keeps it whatever else changes', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    const stop = {
      id: line.stops.outbound[0].id,
      name: 'Portaria',
      street: 'Rua Nova',
      offsetMinutes: 0,
    };
    const saved = await saveStops(server, line, { outbound: [stop] });
    expect(saved.stops.outbound).toMatchObject([stop]);
  });

  test("another line's stop id is not reused", async ({ server }) => {
    const otherLine = await createTestLine(server);
    const line = await createTestLine(server, { stops: otherLine.stops });
    expect(line.stops.outbound[0].id).not.toBe(otherLine.stops.outbound[0].id);
  });

  test('a removed boarding stop shows as archived in the profile', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await passenger.api
      .put('/me')
      .send({ boardingStopId: line.stops.outbound[1].id })
      .expect(200);
    await saveStops(server, line, {
      outbound: line.stops.outbound.toSpliced(1, 1),
    });
    const { body } = await passenger.api.get('/me');
    expect(body.boardingStop).toMatchObject({
      name: 'Paraíso',
      isArchived: true,
    });
  });

  test('a removed stop returns with its id', async ({ server }) => {
    const line = await createTestLine(server);
    await saveStops(server, line, {
      outbound: line.stops.outbound.slice(0, 3),
    });
    const saved = await createTestLine(server, { code: line.code });
    expect(saved.stops).toEqual(line.stops);
  });

  test('districts, search terms and the version follow the stops', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    const saved = await saveStops(server, line, {
      outbound: line.stops.outbound.slice(0, 2),
      return: [],
    });
    expect(saved).toMatchObject({
      districts: ['Saúde', 'Paraíso'],
      version: line.version + 1,
    });
    expect(saved.searchTerms).not.toContain('ceagesp');
  });

  test('a route edit applies to scheduled and single trips that have not started', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['08:00'] });
    await createTestTrip(server, line, { departsInMinutes: 5 });
    const trips = await listBoardTrips(server);
    const saved = await saveStops(server, line, {
      outbound: line.stops.outbound.slice(0, 4),
    });
    const expected = { stops: saved.stops.outbound, version: 2 };
    expect(
      await Promise.all(trips.map(trip => fetchTrip(server, trip)))
    ).toMatchObject([expected, expected]);
  });

  test.for([
    { departsInMinutes: 5, status: 'boarding' },
    { departsInMinutes: -20, status: 'in_transit' },
    { departsInMinutes: -20, status: 'scheduled' },
  ])(
    'a route edit leaves a running trip with %o alone',
    async ({ departsInMinutes, status }, { server }) => {
      const line = await createTestLine(server);
      const trip = await createTestTrip(server, line, { departsInMinutes });
      await editTrip(server, trip, { status });
      const before = await fetchTrip(server, trip);
      await saveStops(server, line, {
        outbound: line.stops.outbound.slice(0, 2),
      });
      expect(await fetchTrip(server, trip)).toEqual(before);
    }
  );

  test('a new destination increments the version of outbound trips', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: -5 });
    await createTestLine(server, { code: line.code, destination: 'Tamboré' });
    expect(await fetchTrip(server, trip)).toMatchObject({
      destination: 'Tamboré',
      version: 2,
    });
  });

  test('renaming the last return stop increments the version of return trips', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, {
      departsInMinutes: 5,
      direction: 'return',
    });
    const lastStop = { ...line.stops.return[5], name: 'Terminal Sul' };
    await saveStops(server, line, {
      return: line.stops.return.with(5, lastStop),
    });
    expect(await fetchTrip(server, trip)).toMatchObject({
      destination: 'Terminal Sul',
      version: 2,
    });
  });

  test('names the stop whose offset decreases', async ({ server }) => {
    const line = await createTestLine(server);
    const [first, second] = line.stops.outbound;
    const { body } = await server.staff
      .put(`/staff/lines/${line.code}`)
      .send({ ...line, stops: { outbound: [second, first], return: [] } })
      .expect(400);
    expect(body.error.fields).toEqual({
      'stops.outbound.1.offsetMinutes':
        "Must be at least the previous stop's 10.",
    });
  });
});

describe('PATCH /staff/lines/:code', () => {
  test("a new status drops the previous status's note", async ({ server }) => {
    const line = await createTestLine(server);
    await setLineStatus(server, line, {
      status: 'suspended',
      statusNote: 'Flooding',
    });
    const { body } = await setLineStatus(server, line, { status: 'normal' });
    expect(body).toMatchObject({
      status: 'normal',
      statusNote: null,
      version: 3,
    });
  });

  test('a suspension alone cancels no trip', async ({ server }) => {
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 5 });
    await setLineStatus(server, line, { status: 'suspended' });
    expect(await listBoardTrips(server)).toEqual([trip]);
  });

  test('cancelTripsThrough cancels the unstarted trips up to that date', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['05:55', '08:00'] });
    await setLineStatus(server, line, {
      status: 'suspended',
      cancelTripsThrough: FRIDAY,
    });
    expect(summarizeTrips(await listDayTrips(server, line.code))).toEqual([
      '05:55 scheduled',
      '08:00 cancelled',
    ]);
    expect(
      summarizeTrips(await listDayTrips(server, line.code, MONDAY))
    ).toEqual(['05:55 scheduled', '08:00 scheduled']);
  });

  test('returning to normal restores only the trips that the status cancelled', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['07:00', '08:00'] });
    const [firstTrip] = await listBoardTrips(server);
    await editTrip(server, firstTrip, { status: 'cancelled' });
    await setLineStatus(server, line, {
      status: 'suspended',
      cancelTripsThrough: FRIDAY,
    });
    await setLineStatus(server, line, { status: 'normal' });
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '07:00 cancelled',
      '08:00 scheduled',
    ]);
  });

  test('returning to normal restores no trip on a day without service', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['08:00'] });
    await createTestTrip(server, line, { departsInMinutes: 60 });
    await setLineStatus(server, line, {
      status: 'suspended',
      cancelTripsThrough: FRIDAY,
    });
    await server.staff.put(`/staff/days-without-service/${FRIDAY}`);
    await setLineStatus(server, line, { status: 'normal' });
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '07:00 cancelled',
      '08:00 cancelled',
    ]);
  });

  test('undoing a day without service restores no trip that a suspension cancelled', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['08:00'] });
    await createTestTrip(server, line, { departsInMinutes: 60 });
    await server.staff.put(`/staff/days-without-service/${FRIDAY}`);
    await setLineStatus(server, line, {
      status: 'suspended',
      cancelTripsThrough: FRIDAY,
    });
    await server.staff.delete(`/staff/days-without-service/${FRIDAY}`);
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '07:00 cancelled',
      '08:00 cancelled',
    ]);
  });

  test.for([
    { status: 'suspended', cancelTripsThrough: '2027-03-04' },
    { status: 'suspended', cancelTripsThrough: '2027-03-20' },
    { status: 'normal', cancelTripsThrough: FRIDAY },
    { status: 'closed' },
  ])('rejects %o', async (request, { server }) => {
    const line = await createTestLine(server);
    await setLineStatus(server, line, request).expect(400);
  });

  test('an unknown code is a 404', async ({ server }) => {
    await setLineStatus(server, { code: '99' }, { status: 'normal' }).expect(
      404
    );
  });
});

describe('DELETE /staff/lines/:code', () => {
  test('removes the line from the list', async ({ server, passenger }) => {
    const line = await createTestLine(server);
    await server.staff.delete(`/staff/lines/${line.code}`).expect(204);
    await passenger.api.get('/lines').expect(200, { items: [] });
  });

  test('cancels the scheduled and single trips on the board', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['08:00'] });
    await createTestTrip(server, line, { departsInMinutes: 60 });
    await server.staff.delete(`/staff/lines/${line.code}`);
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '07:00 cancelled',
      '08:00 cancelled',
    ]);
  });

  test('cancels a removed trip that staff had restored', async ({ server }) => {
    const line = await createTestLine(server);
    await saveServices(server, line.code, { departures: ['08:00'] });
    await saveServices(server, line.code);
    const [removedTrip] = await listBoardTrips(server);
    await editTrip(server, removedTrip, { status: 'scheduled' });
    await server.staff.delete(`/staff/lines/${line.code}`);
    expect(summarizeTrips(await listBoardTrips(server))).toEqual([
      '08:00 cancelled',
    ]);
  });

  test('saving the code again restores the ids of the line and its stops', async ({
    server,
  }) => {
    const { id, code, stops } = await createTestLine(server);
    await server.staff.delete(`/staff/lines/${code}`);
    expect(await createTestLine(server, { code })).toMatchObject({ id, stops });
  });
});
