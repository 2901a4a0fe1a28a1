import { describe, expect } from 'vitest';
import { runOps } from '../../../test/runOps';
import { createTestLine } from '../../../test/timetableFixtures';
import {
  FRIDAY,
  getInstant,
  listBoardTrips,
  MONDAY,
  SATURDAY,
  saveServices,
  summarizeTrips,
  test as timetableTest,
} from '../../../test/timetableHarness';

const test = timetableTest.extend({
  /** Splits `commandLine` at spaces and runs it on a timetable with line 07. */
  runCommand: async ({ server }, provide) => {
    await createTestLine(server, { code: '07' });
    await saveServices(
      server,
      '07',
      { departures: ['06:30', '12:00'] },
      { direction: 'return', departures: ['12:00', '23:30', '24:20'] }
    );
    await provide(commandLine => runOps(server, ...commandLine.split(' ')));
  },
});

describe('ops board', () => {
  test("prints both directions in the operator's time", async ({
    runCommand,
  }) => {
    await runCommand('trip delay 07 06:30 7');
    const { stdout } = await runCommand('board');
    expect(stdout.split('\n').slice(2, -1)).toEqual([
      '| Fri 05 | 06:30 | 06:37    | 07   | outbound  | Alphaville  | delayed +7 |',
      expect.stringContaining('12:00'),
      expect.stringContaining('12:00'),
    ]);
  });

  test('--json prints the trips of the route', async ({
    server,
    runCommand,
  }) => {
    const { stdout } = await runCommand('board --direction return --json');
    expect(JSON.parse(stdout)).toEqual(await listBoardTrips(server, 'return'));
  });

  test('--line leaves other lines out', async ({ server, runCommand }) => {
    await createTestLine(server, { code: '12' });
    const { stdout } = await runCommand('board --line 12');
    expect(stdout).toBe('No departures in the next 12 hours.\n');
  });
});

describe('ops trip', () => {
  test('delay prints the trip with its new estimate', async ({
    runCommand,
  }) => {
    const { stdout } = await runCommand('trip delay 07 6:30 15');
    expect(stdout).toBe(
      'Line 07, Fri 2027-03-05 06:30, outbound to Alphaville: delayed +15 (estimated 06:45).\n'
    );
  });

  test('--announce publishes to the line', async ({
    runCommand,
    passenger,
  }) => {
    await runCommand('trip cancel 07 06:30 --announce Breakdown');
    const { body } = await passenger.api.get('/announcements');
    expect(body.items[0]).toMatchObject({
      title: '07 · 06:30',
      body: 'Breakdown',
      lineCodes: ['07'],
    });
  });

  test('advance goes through boarding and each stop to completed', async ({
    runCommand,
  }) => {
    const statuses = [];
    for (let step = 0; step < 7; step++) {
      const { stdout } = await runCommand('trip advance 07 06:30');
      statuses.push(stdout.match(/: (.*)\.$/m)[1]);
    }
    expect(statuses).toEqual([
      'boarding',
      'departed',
      'passed stop 2',
      'passed stop 3',
      'passed stop 4',
      'passed stop 5',
      'completed',
    ]);
  });

  test('advance --stop corrects a completed trip', async ({ runCommand }) => {
    await runCommand('trip advance 07 06:30 --to completed');
    await runCommand('trip advance 07 06:30 --stop 3');
    const { stdout } = await runCommand('trip show 07 06:30');
    expect(stdout).toMatch(/4 +\| 07:00 +\| Largo da Batata \| next/);
  });

  test('advance does not restore a cancelled trip', async ({ runCommand }) => {
    await runCommand('trip cancel 07 06:30');
    const { stderr } = await runCommand('trip advance 07 06:30');
    expect(stderr).toBe(
      'error: The trip is cancelled. Run "trip restore" first.\n'
    );
  });

  test('restore keeps the delay and the progress', async ({ runCommand }) => {
    await runCommand('trip delay 07 06:30 5');
    await runCommand('trip advance 07 06:30 --stop 3');
    await runCommand('trip cancel 07 06:30');
    const { stdout } = await runCommand('trip restore 07 06:30');
    expect(stdout).toContain('delayed +5, passed stop 3');
  });

  test('add puts a single trip in the list of its day', async ({
    runCommand,
  }) => {
    await runCommand('trip add 07 09:00 --direction outbound --date tomorrow');
    const { stdout } = await runCommand(
      `trip list 07 --date ${SATURDAY} --json`
    );
    expect(summarizeTrips(JSON.parse(stdout))).toEqual([
      '00:20 scheduled',
      '09:00 scheduled',
    ]);
  });

  test.for([
    ['06:00', FRIDAY, '23:30', FRIDAY],
    ['15:00', FRIDAY, '06:30', FRIDAY],
    ['23:50', FRIDAY, '00:20', SATURDAY],
    ['00:10', SATURDAY, '23:30', FRIDAY],
  ])(
    'at %s on %s, %s is the trip of %s',
    async ([now, today, time, date], { server, runCommand }) => {
      server.clock.freezeAt(getInstant(now, today));
      const { stdout } = await runCommand(`trip show 07 ${time} --json`);
      expect(JSON.parse(stdout).scheduledDeparture).toBe(
        getInstant(time, date)
      );
    }
  );

  test('--direction selects one of two trips at the same time', async ({
    runCommand,
  }) => {
    const { stdout } = await runCommand(
      'trip cancel 07 12:00 --direction return'
    );
    expect(stdout).toContain('return to Metrô Saúde: cancelled');
  });

  test('two trips with one time and direction are selected by the offered --id', async ({
    runCommand,
  }) => {
    await runCommand('trip add 07 06:30 --direction outbound');
    const { stderr } = await runCommand('trip cancel 07 06:30');
    const [option, idPrefix] = stderr.match(/--id (\w+)/);
    const { stdout } = await runCommand(
      `trip cancel 07 06:30 ${option} --json`
    );
    expect(JSON.parse(stdout).id).toContain(idPrefix);
  });
});

describe('ops line', () => {
  test('status --cancel-trips cancels the service day, past midnight too', async ({
    runCommand,
  }) => {
    const { stdout } = await runCommand(
      'line status 07 suspended --note Flooding --cancel-trips'
    );
    expect(stdout).toBe(
      'Line 07 (Saúde – Alphaville) is suspended: Flooding\nCancelled 5 trips.\n'
    );
  });

  test('status normal restores those trips', async ({ runCommand }) => {
    await runCommand(`line status 07 suspended --cancel-trips ${MONDAY}`);
    const { stdout } = await runCommand('line status 07 normal');
    expect(stdout).toContain('Restored 10 trips.');
  });

  test('list shows the status and its note', async ({ runCommand }) => {
    await runCommand('line status 07 altered --note Roadworks');
    const { stdout } = await runCommand('line list');
    expect(stdout).toMatch(/07 .* altered \| Roadworks/);
  });

  test('show lists the stops with their offsets', async ({ runCommand }) => {
    const { stdout } = await runCommand('line show 07');
    expect(stdout).toMatch(/return +\| 2 +\| \+10 +\| Ceagesp/);
  });

  test('archive removes the line from the list', async ({ runCommand }) => {
    await runCommand('line archive 07');
    const { stdout } = await runCommand('line list --json');
    expect(JSON.parse(stdout)).toEqual([]);
  });
});

describe('ops no-service', () => {
  test('add reports the trips that it removed', async ({ runCommand }) => {
    const { stdout } = await runCommand(`no-service add ${MONDAY} --json`);
    expect(JSON.parse(stdout)).toEqual({
      date: MONDAY,
      lineCode: null,
      tripCount: 5,
    });
  });

  test('remove restores the trips', async ({ runCommand }) => {
    await runCommand('no-service add today --line 07');
    const { stdout } = await runCommand('no-service remove today --line 07');
    expect(stdout).toContain('Restored 5 trips.');
  });

  test('list names the lines of each day', async ({ runCommand }) => {
    await runCommand('no-service add 2027-04-21');
    const { stdout } = await runCommand('no-service list');
    expect(stdout).toContain('2027-04-21 | all lines');
  });
});

test.for([
  ['trip cancel 99 06:30', 'No line has the code "99".'],
  [
    'trip cancel 07 06:35 --direction outbound',
    'Nearest scheduled times: 06:30 outbound, 12:00 outbound.',
  ],
  ['trip cancel 07 06:30 --date 2027-03-07', 'It has none on that day'],
  ['trip cancel 07 12:00', '--direction return: return to Metrô Saúde'],
  ['trip cancel 07 25:00', '"25:00" is not a time.'],
  ['trip cancel 07 06:30 --date 2027-02-30', '"2027-02-30" is not a date.'],
  ['trip cancel 07 06:30 --title Breakdown', '--title requires --announce.'],
  ['trip delay 07 06:30 ten', 'Must be a whole number.'],
  ['trip delay 07 06:30 5000', 'Must be at most 1440'],
  [
    'trip advance 07 06:30 --stop 9',
    "Must be at most 6, the trip's last stop.",
  ],
  ['trip add 07 09:00', "required option '--direction"],
  ['line status 07 closed', 'normal, delayed, suspended, altered'],
  ['no-service remove tomorrow', 'was not declared a day without service'],
])(
  '"%s" fails with its cause',
  async ([commandLine, message], { runCommand }) => {
    expect(await runCommand(commandLine)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  }
);
