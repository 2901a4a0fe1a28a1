import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import {
  buildFeed,
  buildStopTimes,
  buildZip,
  FEED_TABLES,
  type FeedFiles,
} from '../../../../test/importFixtures';
import { readGtfsFeed } from '../gtfs/readGtfsFeed';

const HOUR = 3600;
const context = {
  clock: { now: () => new Date('2027-01-11T08:00:00Z') },
  operator: { name: 'Viação', timeZone: 'America/Sao_Paulo' },
};

function readFeed(overrides: FeedFiles = {}, swapDirections = false) {
  return readGtfsFeed(context, buildFeed(overrides), { swapDirections });
}

async function readLine(overrides: FeedFiles = {}) {
  return (await readFeed(overrides)).lines[0]!;
}

/** Trips of route R1 without a direction. */
function buildTrips(visitsByTripId: Record<string, string>) {
  const rows = Object.keys(visitsByTripId).map(id => `${id},R1,WEEK`);
  return {
    'trips.txt': ['trip_id,route_id,service_id', ...rows].join('\n'),
    'stop_times.txt': buildStopTimes(visitsByTripId),
  };
}

test('a route becomes a line with its schedule', async () => {
  expect(await readLine()).toMatchObject({
    code: '07',
    name: 'Saúde - Alphaville',
    destination: 'Alphaville',
    itinerarySummary: 'Saúde, Paraíso',
    defaultPatterns: { outbound: { offsetMinutes: [0, 10, 40] }, return: null },
    schedules: [
      {
        direction: 'outbound',
        departureSeconds: 6 * HOUR,
        calendar: {
          weekdays: [1, 2, 3, 4, 5],
          startDate: '2027-01-01',
          endDate: '2027-12-31',
        },
      },
    ],
  });
});

describe('the archive', () => {
  function transformTables(transform: (text: string) => string | Buffer) {
    return buildZip(
      Object.fromEntries(
        Object.entries(FEED_TABLES).map(([name, text]) => [
          name,
          transform(text),
        ])
      )
    );
  }

  test.each([
    ['a BOM', transformTables(text => `\ufeff${text}`)],
    ['CRLF', transformTables(text => text.replaceAll('\n', '\r\n'))],
    ['Windows-1252', transformTables(text => iconv.encode(text, 'win1252'))],
    [
      'duplicate rows',
      transformTables(text => text + text.slice(text.indexOf('\n'))),
    ],
    ["Excel's sep= line", transformTables(text => `sep=,\n${text}`)],
    [
      'whole numbers as 1.0',
      transformTables(text => text.replace(/,\d$/gm, '$&.0')),
    ],
    ['a directory', buildZip(FEED_TABLES, 'export/gtfs/')],
    ['__MACOSX entries', buildFeed({ '__MACOSX/._stops.txt': '\0\x05' })],
  ])('with %s reads like a clean one', async (_name, bytes) => {
    expect(await readGtfsFeed(context, bytes)).toEqual(await readFeed());
  });

  test.each([
    ['not a readable zip archive', Buffer.from('line,stop')],
    ['it has no stops.txt', buildFeed({ 'stops.txt': null })],
    [
      'trips.txt has no column service_id',
      buildFeed({ 'trips.txt': 'trip_id,route_id\nT1,R1' }),
    ],
    [
      'several feeds (a, b)',
      buildZip({ 'a/stops.txt': '', 'b/stops.txt': '' }),
    ],
    [
      'two different rows with stop_id "A"',
      buildFeed({ 'stops.txt': `${FEED_TABLES['stops.txt']}\nA,Luz,,` }),
    ],
    [
      '"20271331" is not a date',
      buildFeed({
        'calendar.txt': FEED_TABLES['calendar.txt'].replace('1231', '1331'),
      }),
    ],
    ['no usable trip', buildFeed(buildTrips({ T1: 'A 06:00:00' }))],
  ])('is refused with: %s', async (message, bytes) => {
    await expect(readGtfsFeed(context, bytes)).rejects.toThrow(message);
  });

  test('is refused when its tables unpack past the limit', async () => {
    await expect(
      readFeed({ 'stop_times.txt': Buffer.alloc(51 * 2 ** 20) })
    ).rejects.toThrow('limit of 50 MB');
  });
});

describe('stop times', () => {
  test.each([
    ['one-digit hours', 'A 6:00:00, B 6:10:20, C 6:39:40', [0, 10, 40]],
    ['times past 24:00', 'A 23:50:00, B 24:05:00, C 25:00:00', [0, 15, 70]],
    ['midnight as 00:xx', 'A 23:50:00, B 00:05:00, C 00:30:00', [0, 15, 40]],
    ['a blank time', 'A 06:00:00, B, C 06:20:00', [0, 5, 20]],
    ['a blank last time', 'A 06:00:00, B 06:05:00, C', [0, 5, 15]],
    [
      'a time before the departure',
      'A 06:12:00, B 06:05:00, C 06:52:00',
      [0, 10, 40],
    ],
    [
      'one time far too late',
      'A 06:00:00, B 16:10:00, C 06:40:00, A 07:00:00',
      [0, 10, 40, 60],
    ],
  ])('with %s', async (_name, visits, expectedOffsets) => {
    const line = await readLine(buildTrips({ T1: visits }));
    expect(line.schedules[0]!.pattern.offsetMinutes).toEqual(expectedOffsets);
  });

  test('a repeated stop_sequence keeps the order of the file', async () => {
    const line = await readLine({
      'stop_times.txt': FEED_TABLES['stop_times.txt'].replace('B,2', 'B,1'),
    });
    expect(
      line.defaultPatterns.outbound!.stops.map(stop => stop.sourceId)
    ).toEqual(['A', 'B', 'C']);
  });

  test('a repeated stop_sequence without a time is left out', async () => {
    const line = await readLine({
      'stop_times.txt': FEED_TABLES['stop_times.txt'].replace(
        '06:10:00,06:10:00,B,2',
        ',,B,1'
      ),
    });
    expect(
      line.defaultPatterns.outbound!.stops.map(stop => stop.sourceId)
    ).toEqual(['A', 'C']);
  });

  test('a repaired trip is named with the reason', async () => {
    const { repairedTrips } = await readFeed(
      buildTrips({ T1: 'A 06:00:00, C' })
    );
    expect(repairedTrips).toEqual([
      {
        tripId: 'T1',
        reason: 'the last stop has no time; estimated from the distance',
      },
    ]);
  });

  test.each([
    ['the first stop has no time', 'A, C 07:00:00'],
    ['it has fewer than 2 stops', 'A 07:00:00'],
    ['stop_id "Z" is not in stops.txt', 'A 07:00:00, Z 07:10:00'],
    ['"7h" is not a time from 00:00:00 to 71:59:59', 'A 7h, C 07:10:00'],
  ])('a trip is skipped because %s', async (reason, visits) => {
    const { skippedTrips } = await readFeed(
      buildTrips({ T1: 'A 06:00:00, C 06:40:00', T2: visits })
    );
    expect(skippedTrips).toEqual([{ tripId: 'T2', reason }]);
  });

  test('frequencies give departures up to, but not at, end_time', async () => {
    const line = await readLine({
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nT1,07:00:00,08:00:00,1800',
    });
    expect(line.schedules.map(schedule => schedule.departureSeconds)).toEqual([
      7 * HOUR,
      7.5 * HOUR,
    ]);
  });

  test('the default stop list is the commonest one', async () => {
    const line = await readLine(
      buildTrips({
        T1: 'A 05:00:00, C 05:30:00',
        T2: 'A 06:00:00, B 06:10:00, C 06:40:00',
        T3: 'A 07:00:00, B 07:10:00, C 07:40:00',
      })
    );
    expect(line.defaultPatterns.outbound!.offsetMinutes).toEqual([0, 10, 40]);
  });
});

describe('calendars', () => {
  const buildExceptions = (...rows: string[]) => ({
    'calendar_dates.txt': ['service_id,date,exception_type', ...rows].join(
      '\n'
    ),
  });

  test('exceptions add and remove dates', async () => {
    const line = await readLine(
      buildExceptions('WEEK,20270116,1', 'WEEK,20270125,2')
    );
    expect(line.schedules[0]!.calendar).toMatchObject({
      addedDates: ['2027-01-16'],
      removedDates: ['2027-01-25'],
    });
  });

  test('a service can consist of added dates alone', async () => {
    const line = await readLine({
      'calendar.txt': null,
      ...buildExceptions('WEEK,20270116,1'),
    });
    expect(line.schedules[0]!.calendar).toMatchObject({
      weekdays: [],
      addedDates: ['2027-01-16'],
    });
  });

  test('a date that is both added and removed has no service', async () => {
    const line = await readLine(
      buildExceptions('WEEK,20270116,2', 'WEEK,20270116,1')
    );
    expect(line.schedules[0]!.calendar.addedDates).toEqual([]);
  });

  test('a calendar that has ended is reported', async () => {
    const { warnings } = await readFeed({
      'calendar.txt': FEED_TABLES['calendar.txt'].replaceAll('2027', '2019'),
    });
    expect(warnings).toEqual([expect.stringContaining('ended on 2019-12-31')]);
  });

  test('a zone with other offsets is refused, naming the setting', async () => {
    await expect(
      readFeed({ 'agency.txt': 'agency_timezone\nAmerica/Manaus' })
    ).rejects.toThrow('OPERATOR_TIME_ZONE=America/Manaus');
  });

  test('another zone with the same offsets is accepted', async () => {
    expect(
      await readFeed({ 'agency.txt': 'agency_timezone\nAmerica/Fortaleza' })
    ).toEqual(await readFeed());
  });
});

describe('directions', () => {
  const undirectedTrips = buildTrips({
    T1: 'C 05:00:00, A 05:40:00',
    T2: 'A 06:00:00, B, C 06:40:00',
    T3: 'A 07:00:00, B, C 07:40:00',
    T4: 'C 08:00:00, B, A, C 09:00:00',
  });

  async function readDirections(overrides: FeedFiles, swapDirections = false) {
    const { lines } = await readFeed(overrides, swapDirections);
    return lines[0]!.schedules.map(schedule => schedule.direction);
  }

  test('swapping makes direction_id 0 the return', async () => {
    expect(await readDirections({}, true)).toEqual(['return']);
  });

  test('without direction_id, only trips against the commonest order are the return', async () => {
    expect(await readDirections(undirectedTrips)).toEqual([
      'return',
      'outbound',
      'outbound',
      'outbound',
    ]);
  });

  test('swapping leaves a loop without direction_id outbound', async () => {
    expect(await readDirections(undirectedTrips, true)).toEqual([
      'outbound',
      'return',
      'return',
      'outbound',
    ]);
  });

  test('a return through stops across the street is recognized', async () => {
    const directions = await readDirections({
      'stops.txt': `${FEED_TABLES['stops.txt']}\nX,Rua Um,-23.5601,-46.60\nY,Rua Dois,-23.6001,-46.60`,
      ...buildTrips({
        T1: 'A 06:00:00, B, C 06:40:00',
        T2: 'X 17:00:00, Y 17:40:00',
      }),
    });
    expect(directions).toEqual(['outbound', 'return']);
  });

  test('inferred directions are reported', async () => {
    const { warnings } = await readFeed(undirectedTrips);
    expect(warnings).toEqual([
      expect.stringContaining('no direction for trips of these lines: 07.'),
    ]);
  });
});

describe('names', () => {
  test('a code is the short name, else the long name, made unique', async () => {
    const visits = 'A 06:00:00, C 06:40:00';
    const { lines } = await readFeed({
      'routes.txt':
        'route_id,route_short_name,route_long_name\nR2,07,Tarde\nR1,07,Manhã\nR3,,Noturno',
      'trips.txt':
        'trip_id,route_id,service_id\nT1,R1,WEEK\nT2,R2,WEEK\nT3,R3,WEEK',
      'stop_times.txt': buildStopTimes({ T1: visits, T2: visits, T3: visits }),
    });
    expect(lines.map(({ code, name }) => [code, name])).toEqual([
      ['07', 'Manhã'],
      ['07 (2)', 'Tarde'],
      ['Noturno', 'Noturno'],
    ]);
  });

  test('the headsign is the destination', async () => {
    const line = await readLine({
      'trips.txt':
        'trip_id,route_id,service_id,trip_headsign\nT1,R1,WEEK,to Barueri',
    });
    expect(line.destination).toBe('Barueri');
  });

  test("a loop's destination is its farthest stop", async () => {
    const line = await readLine(
      buildTrips({ T1: 'A 06:00:00, C, B, A 07:00:00' })
    );
    expect(line.destination).toBe('Alphaville');
  });

  test('an address in capitals becomes a plain destination', async () => {
    const line = await readLine({
      'stops.txt': FEED_TABLES['stops.txt'].replace(
        'Alphaville',
        '"PRAÇA DE DOM PEDRO II, SN"'
      ),
    });
    expect(line.destination).toBe('Praça de Dom Pedro II');
  });

  test('a stop with an unreadable position is reported', async () => {
    const { warnings } = await readFeed({
      'stops.txt': FEED_TABLES['stops.txt'].replace('-23.59', 'n/a'),
    });
    expect(warnings).toEqual([
      expect.stringContaining('no pin on the map: B.'),
    ]);
  });

  test('a stop at 0,0 has no position', async () => {
    const line = await readLine({
      'stops.txt': FEED_TABLES['stops.txt'].replace('-23.60,-46.60', '0,0'),
    });
    expect(line.defaultPatterns.outbound!.stops[0]).toMatchObject({
      lat: null,
      lng: null,
    });
  });
});
