import fc from 'fast-check';
import { Duration } from 'luxon';
import { describe, expect } from 'vitest';
import { createTestLine } from '../../../../test/timetableFixtures';
import {
  editTrip,
  fetchLine,
  fetchTrip,
  FRIDAY,
  listBoardTrips,
  listDayTrips,
  MONDAY,
  SATURDAY,
  summarizeTrips,
  test,
  WORKDAYS,
} from '../../../../test/timetableHarness';
import { listLines } from '../../lines/lines';
import { importTimetable } from '../importTimetable';

/** One stop per letter of `names`. */
function buildPattern(
  names = 'ABC',
  intervalMinutes = 10,
  getStopFields = _name => ({})
) {
  return {
    stops: [...names].map(name => ({
      sourceId: null,
      name,
      street: '',
      district: null,
      lat: null,
      lng: null,
      ...getStopFields(name),
    })),
    offsetMinutes: [...names].map((_name, index) => index * intervalMinutes),
  };
}

function buildSchedule(
  time: string,
  { weekdays = WORKDAYS, ...overrides } = {}
) {
  return {
    key: `${weekdays}@${time}`,
    direction: 'outbound',
    departureSeconds: Duration.fromISOTime(time).as('seconds'),
    calendar: {
      weekdays,
      startDate: null,
      endDate: null,
      addedDates: [],
      removedDates: [],
    },
    pattern: buildPattern(),
    ...overrides,
  };
}

/** The first schedule of each direction gives its default pattern. */
function buildLine(schedules, overrides = {}) {
  const findPattern = direction =>
    schedules.find(schedule => schedule.direction === direction)?.pattern ??
    null;
  return {
    code: '07',
    name: 'Saúde – Alphaville',
    destination: 'Alphaville',
    itinerarySummary: '',
    defaultPatterns: {
      outbound: findPattern('outbound'),
      return: findPattern('return'),
    },
    schedules,
    ...overrides,
  };
}

function importSchedules(server, schedules, options = {}) {
  return importTimetable(server.context, [buildLine(schedules)], options);
}

function importSheet(server, schedules, options = {}) {
  return importSchedules(server, schedules, { isPartial: true, ...options });
}

async function summarizeDay(server, date = FRIDAY) {
  return summarizeTrips(await listDayTrips(server, '07', date));
}

async function listStopsPerTrip(server) {
  const trips = await listBoardTrips(server);
  const details = await Promise.all(trips.map(trip => fetchTrip(server, trip)));
  return details.map(trip => trip.stops);
}

function listIds(records) {
  return records.map(record => record.id);
}

describe('a first import', () => {
  test('reports what it added', async ({ server }) => {
    expect(
      await importSchedules(server, [buildSchedule('08:00')])
    ).toMatchObject({
      lines: [
        {
          code: '07',
          outcome: 'added',
          stops: { addedCount: 3 },
          schedules: { addedCount: 1 },
        },
      ],
      trips: { addedCount: 11 },
    });
  });

  test("includes today's past departures", async ({ server }) => {
    await importSchedules(server, [buildSchedule('05:30')]);
    expect(await summarizeDay(server)).toEqual(['05:30 scheduled']);
  });

  test('gives a trip its own stops and offsets, with shared stop ids', async ({
    server,
  }) => {
    await importSchedules(server, [
      buildSchedule('08:00'),
      buildSchedule('09:00', { pattern: buildPattern('AC', 15) }),
    ]);
    const [localStops, expressStops] = await listStopsPerTrip(server);
    expect(expressStops).toEqual([
      localStops[0],
      { ...localStops[2], sequence: 2, offsetMinutes: 15 },
    ]);
  });

  test('gives each visit of a loop its own stop id', async ({ server }) => {
    await importSchedules(server, [
      buildSchedule('08:00', { pattern: buildPattern('ABBCA') }),
    ]);
    const [stops] = await listStopsPerTrip(server);
    expect(new Set(listIds(stops)).size).toBe(5);
  });

  test('a trip that starts halfway round a loop ends at the second visit', async ({
    server,
  }) => {
    await importSchedules(server, [
      buildSchedule('08:00', { pattern: buildPattern('ABCA') }),
      buildSchedule('09:00', { pattern: buildPattern('CA') }),
    ]);
    const [loopStops, shortStops] = await listStopsPerTrip(server);
    expect(listIds(shortStops)).toEqual(listIds(loopStops).slice(2));
  });

  test('stores nothing when one line fails', async ({ server }) => {
    const invalidLine = buildLine(
      [buildSchedule('08:00', { departureSeconds: -1 })],
      { code: '12' }
    );
    const lines = [buildLine([buildSchedule('08:00')]), invalidLine];
    await expect(importTimetable(server.context, lines)).rejects.toThrow(
      'departure_seconds'
    );
    expect(await listLines(server.context)).toEqual([]);
  });

  test('run twice at once adds each trip once', async ({ server }) => {
    const schedules = [buildSchedule('08:00')];
    await Promise.all([
      importSchedules(server, schedules),
      importSchedules(server, schedules),
    ]);
    expect(await summarizeDay(server)).toEqual(['08:00 scheduled']);
  });
});

describe('dryRun', () => {
  test('stores nothing', async ({ server }) => {
    await importSchedules(server, [buildSchedule('08:00')], { dryRun: true });
    expect(await listLines(server.context)).toEqual([]);
  });

  test('reports the same summary as the real import', async ({ server }) => {
    await importSheet(server, [buildSchedule('08:00')]);
    const schedules = [buildSchedule('09:00')];
    const summary = await importSheet(server, schedules, { dryRun: true });
    expect(summary.trips).toEqual({
      addedCount: 11,
      updatedCount: 0,
      removedCount: 11,
      cancelledCount: 1,
    });
    expect(await importSheet(server, schedules)).toEqual(summary);
  });
});

describe('a later import', () => {
  test('of the same timetable changes no id, version or live status', async ({
    server,
  }) => {
    const schedules = [buildSchedule('08:00'), buildSchedule('09:00')];
    await importSchedules(server, schedules);
    const [firstTrip, secondTrip] = await listBoardTrips(server);
    const editedTrips = [
      await editTrip(server, firstTrip, { delayMinutes: 7 }),
      await editTrip(server, secondTrip, { status: 'cancelled' }),
    ];
    const summary = await importSchedules(server, schedules);
    expect(summary.lines).toMatchObject([{ outcome: 'unchanged' }]);
    expect(await listBoardTrips(server)).toEqual(editedTrips);
  });

  test('that changes nothing keeps a removed trip that staff have since delayed', async ({
    server,
  }) => {
    await importSchedules(server, [buildSchedule('05:55')]);
    await importSchedules(server, [buildSchedule('09:00')]);
    const [lateTrip] = await listBoardTrips(server);
    await editTrip(server, lateTrip, { delayMinutes: 40 });
    await importSchedules(server, [buildSchedule('09:00')]);
    expect(await summarizeDay(server)).toEqual([
      '05:55 delayed',
      '09:00 scheduled',
    ]);
  });

  test('keeps the trips of a feed that renumbers them', async ({ server }) => {
    await importSchedules(
      server,
      ['1', '2'].map(key => buildSchedule('08:00', { key }))
    );
    const before = await listBoardTrips(server);
    await importSchedules(
      server,
      ['3', '4'].map(key => buildSchedule('08:00', { key }))
    );
    expect(await listBoardTrips(server)).toEqual(before);
  });

  test.for([
    ['renames', name => ({ sourceId: name, name: `New ${name}` })],
    ['renumbers', name => ({ sourceId: `new-${name}` })],
  ])(
    'keeps the stop ids of a feed that %s its stops',
    async ([, getStopFields], { server }) => {
      const pattern = buildPattern('ABC', 10, name => ({ sourceId: name }));
      await importSchedules(server, [buildSchedule('08:00', { pattern })]);
      const [before] = await listStopsPerTrip(server);
      await importSchedules(server, [
        buildSchedule('08:00', {
          pattern: buildPattern('ABC', 10, getStopFields),
        }),
      ]);
      const [after] = await listStopsPerTrip(server);
      expect(listIds(after)).toEqual(listIds(before));
    }
  );

  test('moves a trip whose key stays, under the same id', async ({
    server,
  }) => {
    await importSchedules(server, [buildSchedule('08:00', { key: '1' })]);
    const before = await listBoardTrips(server);
    await importSchedules(server, [buildSchedule('08:15', { key: '1' })]);
    const after = await listBoardTrips(server);
    expect(summarizeTrips(after)).toEqual(['08:15 scheduled']);
    expect(after).toMatchObject([{ id: before[0].id, version: 2 }]);
  });

  test('does not move a trip that staff have edited', async ({ server }) => {
    await importSchedules(server, [buildSchedule('08:00', { key: '1' })]);
    const [trip] = await listBoardTrips(server);
    const delayedTrip = await editTrip(server, trip, { delayMinutes: 15 });
    await importSchedules(server, [buildSchedule('08:15', { key: '1' })]);
    expect(await listBoardTrips(server)).toEqual([delayedTrip]);
  });

  test('cancels a removed trip on the board and hides the later ones', async ({
    server,
  }) => {
    await importSchedules(server, [
      buildSchedule('08:00'),
      buildSchedule('09:00'),
    ]);
    await importSchedules(server, [buildSchedule('09:00')]);
    expect(await summarizeDay(server)).toEqual([
      '08:00 cancelled',
      '09:00 scheduled',
    ]);
    expect(await summarizeDay(server, MONDAY)).toEqual(['09:00 scheduled']);
  });

  test('does not cancel a removed trip that is running', async ({ server }) => {
    await importSchedules(server, [buildSchedule('06:01')]);
    const [trip] = await listBoardTrips(server);
    await editTrip(server, trip, { status: 'departed' });
    await importSchedules(server, [buildSchedule('09:00')]);
    expect(await summarizeDay(server)).toEqual([
      '06:01 departed',
      '09:00 scheduled',
    ]);
  });

  test.for([FRIDAY, MONDAY])(
    'restores a re-added trip of %s under its id',
    async (date, { server }) => {
      await importSchedules(server, [buildSchedule('08:00')]);
      const [trip] = await listDayTrips(server, '07', date);
      await importSchedules(server, [buildSchedule('09:00')]);
      await importSchedules(server, [buildSchedule('08:00')]);
      expect(await listDayTrips(server, '07', date)).toContainEqual({
        ...trip,
        version: 3,
      });
    }
  );

  test('does not restore a re-added trip that staff cancelled', async ({
    server,
  }) => {
    await importSchedules(server, [buildSchedule('08:00')]);
    const [trip] = await listBoardTrips(server);
    await editTrip(server, trip, { status: 'cancelled' });
    await importSchedules(server, [buildSchedule('09:00')]);
    await importSchedules(server, [buildSchedule('08:00')]);
    expect(await fetchTrip(server, trip)).toMatchObject({
      status: 'cancelled',
    });
  });

  test.for([
    ['null leaves it untouched', null, 1],
    ['a pattern without stops removes it', buildPattern(''), 0],
  ])(
    'for a direction, %s',
    async ([, returnPattern, tripCount], { server }) => {
      await importSchedules(server, [
        buildSchedule('17:00', { direction: 'return' }),
      ]);
      const defaultPatterns = {
        outbound: buildPattern(),
        return: returnPattern,
      };
      await importTimetable(server.context, [
        buildLine([], { defaultPatterns }),
      ]);
      expect(await listDayTrips(server, '07', MONDAY)).toHaveLength(tripCount);
    }
  );

  test.for([
    [false, ['07', '12']],
    [true, ['07']],
  ])(
    'with replace %s leaves the lines %j',
    async ([replace, codes], { server }) => {
      await createTestLine(server, { code: '12' });
      await importSchedules(server, [buildSchedule('08:00')], { replace });
      const lines = await listLines(server.context);
      expect(lines.map(line => line.code)).toEqual(codes);
    }
  );

  test('leaves exactly its own departures running, whatever came before', async ({
    server,
  }) => {
    const departure = fc.record({
      key: fc.constantFrom('1', '2', '3', '4'),
      time: fc.constantFrom('07:00', '08:00', '20:00'),
      weekdays: fc.constantFrom([5], [6], [5, 6]),
    });
    const timetable = fc.uniqueArray(departure, {
      minLength: 1,
      selector: ({ key }) => key,
    });
    await fc.assert(
      fc.asyncProperty(timetable, async departures => {
        await importSchedules(
          server,
          departures.map(({ time, ...fields }) => buildSchedule(time, fields))
        );
        const expected = departures
          .filter(({ weekdays }) => weekdays.includes(5))
          .map(({ time }) => `${time} scheduled`);
        const trips = await summarizeDay(server);
        expect(trips.filter(trip => !trip.endsWith('cancelled'))).toEqual(
          expected.sort()
        );
      }),
      { seed: 1, numRuns: 30, endOnFailure: true }
    );
  });
});

describe('a spreadsheet import', () => {
  const saturdaySchedule = buildSchedule('10:00', {
    weekdays: [6],
    pattern: buildPattern('AB'),
  });

  test('of the Saturday service keeps the weekday trips', async ({
    server,
  }) => {
    await importSheet(server, [
      buildSchedule('08:00'),
      buildSchedule('09:00', { weekdays: [6] }),
    ]);
    await importSheet(server, [saturdaySchedule]);
    expect(await summarizeDay(server, SATURDAY)).toEqual(['10:00 scheduled']);
    expect(await summarizeDay(server, MONDAY)).toEqual(['08:00 scheduled']);
  });

  test('of the Saturday service takes Saturday out of a six-day service', async ({
    server,
  }) => {
    await importSheet(server, [
      buildSchedule('08:00', { weekdays: [...WORKDAYS, 6] }),
    ]);
    await importSheet(server, [saturdaySchedule]);
    expect(await summarizeDay(server, SATURDAY)).toEqual(['10:00 scheduled']);
    expect(await summarizeDay(server, MONDAY)).toEqual(['08:00 scheduled']);
  });

  test("of the Saturday service keeps the line's details and stop list", async ({
    server,
  }) => {
    await importSheet(server, [buildSchedule('08:00')]);
    const before = await fetchLine(server, '07');
    await importTimetable(
      server.context,
      [buildLine([saturdaySchedule], { destination: 'B' })],
      { isPartial: true }
    );
    expect(await fetchLine(server, '07')).toEqual(before);
  });

  test('without positions or districts keeps the stored ones', async ({
    server,
  }) => {
    const fields = { district: 'Saúde', lat: -23.6, lng: -46.6 };
    await importSheet(server, [
      buildSchedule('08:00', {
        pattern: buildPattern('ABC', 10, () => fields),
      }),
    ]);
    await importSheet(server, [buildSchedule('09:00')]);
    const line = await fetchLine(server, '07');
    expect(line.stops.outbound[0]).toMatchObject(fields);
  });

  test('with replace removes the days that it does not list', async ({
    server,
  }) => {
    await importSheet(server, [buildSchedule('08:00')]);
    await importSheet(server, [saturdaySchedule], { replace: true });
    expect(await summarizeDay(server, MONDAY)).toEqual([]);
  });

  test.for([
    [{}, 'skipped', '09:00 scheduled'],
    [{ force: true }, 'updated', '08:00 scheduled'],
  ])(
    'of an old sheet with %o is %s',
    async ([options, outcome, expectedTrip], { server }) => {
      await importSheet(server, [buildSchedule('08:00')]);
      await importSheet(server, [buildSchedule('09:00')]);
      const summary = await importSheet(
        server,
        [buildSchedule('08:00')],
        options
      );
      expect(summary.lines).toMatchObject([{ outcome }]);
      expect(await summarizeDay(server, MONDAY)).toEqual([expectedTrip]);
    }
  );

  test('of an old sheet does not undo a staff edit', async ({ server }) => {
    await importSheet(server, [buildSchedule('08:00')]);
    const editedLine = await createTestLine(server, {
      code: '07',
      name: 'Express',
    });
    await importSheet(server, [buildSchedule('08:00')]);
    expect(await fetchLine(server, '07')).toEqual(editedLine);
  });

  test('does not undo a day without service', async ({ server }) => {
    await server.staff.put(`/staff/days-without-service/${MONDAY}`);
    await importSheet(server, [buildSchedule('08:00')]);
    expect(await summarizeDay(server, MONDAY)).toEqual([]);
  });
});

describe('a staff edit of an imported line', () => {
  const schedules = [
    buildSchedule('08:00'),
    buildSchedule('09:00', { pattern: buildPattern('ABC', 20) }),
  ];

  test('removes a stop from a trip with its own offsets and keeps them', async ({
    server,
  }) => {
    await importSchedules(server, schedules);
    const { stops } = await fetchLine(server, '07');
    await createTestLine(server, {
      code: '07',
      stops: { ...stops, outbound: stops.outbound.toSpliced(1, 1) },
    });
    const [, peakStops] = await listStopsPerTrip(server);
    expect(peakStops).toMatchObject([
      { name: 'A', offsetMinutes: 0 },
      { name: 'C', offsetMinutes: 40 },
    ]);
  });

  test('that saves the services as they were read changes no trip', async ({
    server,
  }) => {
    await importSchedules(server, schedules);
    const before = await listBoardTrips(server);
    const { body } = await server.staff.get('/staff/lines/07/services');
    await server.staff.put('/staff/lines/07/services').send(body).expect(200);
    expect(await listBoardTrips(server)).toEqual(before);
  });
});
