import {
  buildLine,
  buildSchedule,
  parseTime,
} from '../../../test/timetableBuilders';
import { listStopVisits } from '../lineSchedule';
import { selectNextBus } from '../nextBus';

// The passenger boards at Luz, the third stop, 20 minutes after the departure.
const line = buildLine('12', ['Tatuapé', 'Belém', 'Luz', 'Alphaville']);

function selectAt(time, tripSpecs, lineStatus = 'normal') {
  const visits = listStopVisits([buildSchedule(line, tripSpecs)], stops =>
    stops.find(stop => stop.name === 'Luz')
  );
  const { kind, visit, followingVisit } = selectNextBus(
    visits,
    lineStatus,
    parseTime(time)
  );
  return {
    kind,
    tripId: visit?.trip.id,
    followingTripId: followingVisit?.trip.id,
  };
}

test('keeps a trip that has left its first stop', () => {
  expect(
    selectAt('06:15', [
      { time: '06:00', lastStopSequence: 2 },
      { time: '07:00' },
    ])
  ).toEqual({ kind: 'expected', tripId: '12 06:00' });
});

test('names the following trip once the estimate has passed', () => {
  expect(selectAt('06:20:01', [{ time: '06:00' }, { time: '07:00' }])).toEqual({
    kind: 'expected',
    tripId: '12 06:00',
    followingTripId: '12 07:00',
  });
});

test.each([
  ['06:50:00', '12 06:00'],
  ['06:50:01', '12 07:00'],
])(
  'at %s, around 30 minutes after an unconfirmed estimate, shows %s',
  (time, expectedTripId) => {
    expect(selectAt(time, [{ time: '06:00' }, { time: '07:00' }]).tripId).toBe(
      expectedTripId
    );
  }
);

test('drops a trip once the stop is passed, whatever its delay', () => {
  expect(
    selectAt('06:21', [
      { time: '06:00', lastStopSequence: 3, delayMinutes: 20 },
      { time: '07:00' },
    ]).tripId
  ).toBe('12 07:00');
});

test('drops a completed trip', () => {
  expect(
    selectAt('06:10', [{ time: '06:00', progress: 'completed' }]).kind
  ).toBe('none');
});

test('ignores a trip that skips the stop', () => {
  expect(
    selectAt('05:50', [
      { time: '06:00', stopIndexes: [0, 1, 3] },
      { time: '07:00' },
    ]).tripId
  ).toBe('12 07:00');
});

test('prefers a later trip that overtakes a delayed one', () => {
  expect(
    selectAt('05:50', [{ time: '06:00', delayMinutes: 40 }, { time: '06:30' }])
      .tripId
  ).toBe('12 06:30');
});

test.each([
  ['06:50:00', 'cancelled'],
  ['06:50:01', 'expected'],
])(
  'at %s, around 30 minutes after a cancelled stop time, the card is %s',
  (time, expectedKind) => {
    expect(
      selectAt(time, [
        { time: '06:00', status: 'cancelled' },
        { time: '07:00' },
      ]).kind
    ).toBe(expectedKind);
  }
);

test('never offers a trip of a suspended line', () => {
  expect(selectAt('05:50', [{ time: '06:00' }], 'suspended')).toEqual({
    kind: 'suspended',
  });
});
