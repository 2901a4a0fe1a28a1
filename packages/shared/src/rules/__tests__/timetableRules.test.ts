import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Trip } from '../../schemas/trips';
import { isOnBoard, selectBoardTrips } from '../board';
import { getCountdown } from '../countdown';
import {
  buildSearchTerms,
  compareLineCodes,
  countCharacters,
  createSearchMatcher,
} from '../text';
import { getDayNumber, getWallClock } from '../time';
import {
  deriveTripStatus,
  getEstimatedTime,
  getStopProgress,
  resolvePatternStops,
} from '../trips';

const FRIDAY = '2027-03-05';
const SATURDAY = '2027-03-06';
const SAO_PAULO_OFFSETS = [
  { startsAt: '2020-01-01T00:00:00Z', offsetMinutes: -180 },
];

function parseLocalTime(time: string, date = FRIDAY) {
  return Date.parse(`${date}T${time}-03:00`);
}

function buildTrip(overrides: Partial<Trip> = {}) {
  return {
    id: 'trip',
    lineCode: '07',
    scheduledDeparture: `${FRIDAY}T05:40:00-03:00`,
    delayMinutes: 0,
    status: 'scheduled',
    progress: 'scheduled',
    lastStopSequence: null,
    ...overrides,
  } as Trip;
}

describe('getCountdown', () => {
  test.each([
    ['04:35:00', { kind: 'upcoming', minutes: 65 }],
    ['05:28:30', { kind: 'upcoming', minutes: 12 }],
    ['05:37:59', { kind: 'upcoming', minutes: 3 }],
    ['05:38:00', { kind: 'boarding' }],
    ['05:40:00', { kind: 'boarding' }],
    ['05:40:01', { kind: 'departed', isConfirmed: false }],
  ])('for the 05:40 at %s is %o', (time, expected) => {
    expect(getCountdown(buildTrip(), parseLocalTime(time))).toEqual(expected);
  });

  test('includes the delay', () => {
    const trip = buildTrip({ delayMinutes: 5 });
    expect(getCountdown(trip, parseLocalTime('05:33'))).toEqual({
      kind: 'upcoming',
      minutes: 12,
    });
  });

  test('stays departed at a passed stop when a delay moves its estimate ahead', () => {
    const trip = buildTrip({
      progress: 'departed',
      lastStopSequence: 1,
      delayMinutes: 20,
    });
    expect(getCountdown(trip, parseLocalTime('05:45'))).toEqual({
      kind: 'departed',
      isConfirmed: true,
    });
  });

  test('counts down to a later stop of a running trip', () => {
    const trip = buildTrip({ progress: 'in_transit', lastStopSequence: 2 });
    const stop = { sequence: 3, offsetMinutes: 20 };
    expect(getCountdown(trip, parseLocalTime('05:52'), stop)).toEqual({
      kind: 'upcoming',
      minutes: 8,
    });
  });

  test('reports a cancellation before any progress', () => {
    const trip = buildTrip({
      status: 'cancelled',
      progress: 'departed',
      lastStopSequence: 1,
    });
    expect(getCountdown(trip, parseLocalTime('05:45'))).toEqual({
      kind: 'cancelled',
    });
  });
});

describe('the board window', () => {
  const scheduledDeparture = `${FRIDAY}T18:00:00-03:00`;

  test.each([
    ['05:59:59', {}, false],
    ['06:00:00', {}, true],
    ['18:10:00', {}, true],
    ['18:10:01', {}, false],
    ['06:29:59', { delayMinutes: 30 }, false],
    ['18:40:00', { delayMinutes: 30 }, true],
    ['18:00:00', { status: 'cancelled' }, true],
    ['18:00:01', { status: 'cancelled' }, false],
    ['18:00:01', { status: 'cancelled', delayMinutes: 30 }, false],
  ] as const)('at %s, lists the 18:00 with %o: %s', (time, state, expected) => {
    const trip = buildTrip({ scheduledDeparture, ...state });
    expect(isOnBoard(trip, parseLocalTime(time))).toBe(expected);
  });

  test('orders trips across midnight', () => {
    const beforeMidnight = buildTrip({
      scheduledDeparture: `${FRIDAY}T23:50:00-03:00`,
    });
    const afterMidnight = buildTrip({
      scheduledDeparture: `${SATURDAY}T00:20:00-03:00`,
    });
    expect(
      selectBoardTrips([afterMidnight, beforeMidnight], parseLocalTime('23:40'))
    ).toEqual([beforeMidnight, afterMidnight]);
  });

  test('orders by estimate, then by line code', () => {
    const trips = [
      buildTrip({ lineCode: '1', delayMinutes: 1 }),
      buildTrip({ lineCode: '10' }),
      buildTrip({ lineCode: '2' }),
    ];
    const board = selectBoardTrips(trips, parseLocalTime('05:00'));
    expect(board.map(trip => trip.lineCode)).toEqual(['2', '10', '1']);
  });
});

describe('trip rules', () => {
  test.each([
    ['boarding', 0, false, 'boarding'],
    ['in_transit', 7, false, 'delayed'],
    ['completed', 7, false, 'completed'],
    ['completed', 7, true, 'cancelled'],
  ] as const)(
    'progress %s with delay %i and isCancelled %s has status %s',
    (progress, delayMinutes, isCancelled, expected) => {
      expect(deriveTripStatus({ progress, delayMinutes, isCancelled })).toBe(
        expected
      );
    }
  );

  test('the estimate at a stop adds its offset and the delay', () => {
    expect(getEstimatedTime(buildTrip({ delayMinutes: 7 }), 25)).toBe(
      parseLocalTime('06:12')
    );
  });

  test.each([
    [{}, ['next', 'upcoming', 'upcoming', 'upcoming']],
    [{ lastStopSequence: 2 }, ['passed', 'previous', 'next', 'upcoming']],
    [{ lastStopSequence: 4 }, ['passed', 'passed', 'passed', 'previous']],
    [
      { lastStopSequence: 1, status: 'cancelled' },
      ['previous', 'upcoming', 'upcoming', 'upcoming'],
    ],
  ] as const)('the stops of a trip with %o are %j', (state, expected) => {
    const trip = buildTrip(state);
    expect(
      [1, 2, 3, 4].map(sequence => getStopProgress(trip, sequence))
    ).toEqual(expected);
  });

  test('a pattern that skips a stop has sequences without a gap', () => {
    const page = {
      stops: [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
      stopPatterns: [
        { id: 'express', stopIndexes: [2, 0], offsetMinutes: [0, 15] },
      ],
    };
    expect(resolvePatternStops(page, 'express')).toEqual([
      { id: 'c', sequence: 1, offsetMinutes: 0 },
      { id: 'a', sequence: 2, offsetMinutes: 15 },
    ]);
  });

  test('an unknown pattern resolves to null', () => {
    expect(
      resolvePatternStops({ stops: [], stopPatterns: [] }, 'express')
    ).toBeNull();
  });
});

describe('text rules', () => {
  const searchTerms = buildSearchTerms([
    '12A',
    'Jardim São João',
    null,
    "Olho d'Água",
  ]);

  test.each(['sao joao', 'SÃO JOÃO', ' joao sao ', 'jard 12a', 'd’agua', ''])(
    'the query "%s" matches',
    query => {
      expect(createSearchMatcher(query)(searchTerms)).toBe(true);
    }
  );

  test('a query with one unknown word does not match', () => {
    expect(createSearchMatcher('sao paulo')(searchTerms)).toBe(false);
  });

  test('line codes sort naturally from any initial order', () => {
    const codes = ['1', '2', '2A', '07', '7', '10', 'A2', 'a10'];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(codes, { minLength: codes.length }),
        shuffled => {
          expect(shuffled.sort(compareLineCodes)).toEqual(codes);
        }
      ),
      { seed: 1 }
    );
  });

  test('length is counted in trimmed code points', () => {
    expect(countCharacters('  ônibus 🚌 ')).toBe(8);
  });
});

describe('time rules', () => {
  const summerTimeOffsets = [
    { startsAt: '2018-06-01T00:00:00Z', offsetMinutes: -180 },
    { startsAt: '2018-11-04T03:00:00Z', offsetMinutes: -120 },
  ];

  test.each([
    ['2018-05-01T12:00:00Z', '05-01 09:00'],
    ['2018-11-04T02:59:00Z', '11-03 23:59'],
    ['2018-11-04T03:00:00Z', '11-04 01:00'],
  ])('the wall clock at %s reads %s', (instant, expected) => {
    const wallClock = getWallClock(Date.parse(instant), summerTimeOffsets);
    expect(wallClock.format('MM-DD HH:mm')).toBe(expected);
  });

  test.each([
    ['23:59:59', FRIDAY, 0],
    ['00:00:00', SATURDAY, 1],
  ])('%s on %s is %i days after Friday noon', (time, date, expected) => {
    const friday = getDayNumber(parseLocalTime('12:00'), SAO_PAULO_OFFSETS);
    expect(
      getDayNumber(parseLocalTime(time, date), SAO_PAULO_OFFSETS) - friday
    ).toBe(expected);
  });
});
