import {
  buildLine,
  buildSchedule,
  parseTime,
} from '../../../test/timetableBuilders';
import {
  listAlternativeVisits,
  listCandidateLines,
  selectAlternatives,
} from '../alternatives';

const ownLine = buildLine('12', ['Tatuapé', 'Belém', 'Alphaville']);
const nearbyLine = buildLine('05', ['BELEM', 'Luz', 'Alphaville']);
const ride = {
  lineId: '12',
  direction: 'outbound',
  boardingStopId: '12-Belém',
  homeDistrict: 'Belém',
  estimatedTime: parseTime('06:10'),
};

function selectAtSix(schedules, overrides = {}) {
  const unavailableRide = { ...ride, ...overrides };
  return selectAlternatives(
    listAlternativeVisits(schedules, unavailableRide),
    unavailableRide,
    parseTime('06:00')
  ).map(({ trip, stop }) => `${trip.id} from ${stop.name}`);
}

test('candidates are the same line and the lines through the district', () => {
  const lines = [buildLine('07', ['Saúde', 'Alphaville']), nearbyLine, ownLine];
  expect(listCandidateLines(lines, ride)).toEqual([ownLine, nearbyLine]);
});

test('a suspended line is never a candidate', () => {
  expect(
    listCandidateLines(
      [
        { ...ownLine, status: 'suspended' },
        { ...nearbyLine, status: 'suspended' },
      ],
      ride
    )
  ).toEqual([]);
});

test('offers at most three trips, the same line first', () => {
  const schedules = [
    buildSchedule(nearbyLine, [
      { time: '06:05' },
      { time: '06:35' },
      { time: '07:05' },
    ]),
    buildSchedule(ownLine, [{ time: '07:00' }]),
  ];
  expect(selectAtSix(schedules)).toEqual([
    '12 07:00 from Belém',
    '05 06:05 from BELEM',
    '05 06:35 from BELEM',
  ]);
});

test.each([
  ['is cancelled', { time: '06:30', status: 'cancelled' }],
  ['was due before now', { time: '05:45' }],
  ['has passed the stop', { time: '05:55', lastStopSequence: 2 }],
  ['skips the stop', { time: '06:30', stopIndexes: [0, 2] }],
])('does not offer a trip that %s', (_reason, tripSpec) => {
  expect(selectAtSix([buildSchedule(ownLine, [tripSpec])])).toEqual([]);
});

test('does not offer a morning trip in place of an evening one', () => {
  const schedules = [
    buildSchedule(ownLine, [{ time: '07:00' }, { time: '18:00' }]),
  ];
  expect(selectAtSix(schedules, { estimatedTime: parseTime('17:10') })).toEqual(
    ['12 18:00 from Belém']
  );
});

test('a return trip through the home district is boarded at its first stop', () => {
  const schedules = [
    buildSchedule(
      buildLine('05', ['Alphaville', 'Luz', 'Belém']),
      [{ time: '06:20' }],
      'return'
    ),
  ];
  expect(selectAtSix(schedules, { direction: 'return' })).toEqual([
    '05 06:20 from Alphaville',
  ]);
});
