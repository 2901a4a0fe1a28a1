import {
  directionSchema,
  getEstimatedTime,
  HOUR_MS,
  MINUTE_MS,
  type Trip,
} from '@vaivem/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getUser } from '../../../packages/server/src/services/account/users';
import { getBoard } from '../../../packages/server/src/services/trips/board';
import {
  getTrip,
  searchTrips,
} from '../../../packages/server/src/services/trips/trips';
import {
  startTestServer,
  type TestServer,
} from '../../../packages/server/test/testServer';
import { createStaffKey } from '../../../packages/server/src/services/staff/staffKeys';
import { importTimetable } from '../../../packages/server/src/services/timetable/importTimetable';
import { SAMPLE_LINES } from '../../sample/lines';
import { seedSample } from '../../sample/seedSample';
import { dispatchTrips } from '../dispatcher';
import { DISPATCHER_KEY_NAME } from '../dueEdits';

// A Friday. The tests share the sample, and each follows a later trip.
const DATE = '2027-01-08';

let server: TestServer;
let staffKey: string;
let userId: string;

function getInstant(time: string) {
  return new Date(`${DATE}T${time}:00-03:00`).toISOString();
}

async function findTrip(lineCode: string, time: string) {
  const trips = await searchTrips(server.context, {
    lineCode,
    date: DATE,
    direction: 'outbound',
  });
  return trips.find(trip => trip.scheduledDeparture === getInstant(time))!;
}

/** The dispatcher holds no state, so each call is also a restart. */
async function dispatchAt(time: string, { id }: Trip) {
  server.clock.freezeAt(getInstant(time));
  await dispatchTrips({
    context: server.context,
    apiUrl: server.url,
    staffKey,
  });
  return getTrip(server.context, id);
}

beforeAll(async () => {
  server = await startTestServer({
    dependencies: { plainHttpSlipOrigins: ['http://localhost:5173'] },
  });
  server.clock.freezeAt(getInstant('06:28'));
  ({ userId } = await seedSample(server.context));
  staffKey = await createStaffKey(server.context, DISPATCHER_KEY_NAME);
});

afterAll(() => server.stop());

describe('the sample', () => {
  it.each(directionSchema.options)(
    'has an upcoming %s departure at every hour of a week',
    async direction => {
      for (let hour = 0; hour < 7 * 24; hour += 1) {
        const now = Date.parse(getInstant('06:28')) + hour * HOUR_MS;
        const clock = { now: () => new Date(now) };
        const { board } = await getBoard(
          { ...server.context, clock },
          direction
        );
        const nextTrip = board.items.find(
          trip => trip.status !== 'cancelled' && getEstimatedTime(trip) >= now
        );

        expect(getEstimatedTime(nextTrip!) - now).toBeLessThan(30 * MINUTE_MS);
      }
    }
  );

  it('boards its passenger at Metrô Armênia', async () => {
    const user = await getUser(server.context, userId);

    expect(user.boardingStop?.name).toBe('Metrô Armênia');
  });
});

describe('the simulated dispatcher', () => {
  it('continues a trip that the seed started', async () => {
    const trip = await findTrip('12', '06:10');

    const { lastStopSequence } = await dispatchAt('06:45', trip);

    expect(trip.progress).toBe('in_transit');
    expect(lastStopSequence).toBe(5);
  });

  it('moves a trip from boarding to completion', async () => {
    const trip = await findTrip('27', '08:00');

    expect((await dispatchAt('07:58', trip)).status).toBe('boarding');
    expect((await dispatchAt('08:00', trip)).status).toBe('departed');
    expect((await dispatchAt('08:10', trip)).status).toBe('in_transit');
    expect((await dispatchAt('08:52', trip)).status).toBe('completed');
  });

  it('reports a delay on a delayed line before the departure', async () => {
    const trip = await findTrip('12', '09:30');

    expect(await dispatchAt('09:10', trip)).toMatchObject({
      status: 'delayed',
      progress: 'scheduled',
    });
  });

  it('leaves alone a trip that staff edited before it started', async () => {
    const trip = await findTrip('03', '09:20');
    const { body: expected } = await server.staff
      .patch(`/staff/trips/${trip.id}`)
      .send({ delayMinutes: 1 });

    expect(await dispatchAt('09:40', trip)).toEqual(expected);
  });

  it('stops moving a running trip once staff edit it', async () => {
    const trip = await dispatchAt('10:00', await findTrip('07', '09:50'));
    const { body: expected } = await server.staff
      .patch(`/staff/trips/${trip.id}`)
      .send({ delayMinutes: 1 });

    expect(expected.progress).toBe('departed');
    expect(await dispatchAt('10:20', trip)).toEqual(expected);
  });

  it('leaves alone a trip that staff added to a sample line', async () => {
    const { lineId, direction } = await findTrip('07', '10:30');
    const { body: trip } = await server.staff
      .post('/staff/trips')
      .send({ lineId, direction, scheduledDeparture: getInstant('10:21') });

    expect(await dispatchAt('10:35', trip)).toEqual(trip);
  });

  it('leaves alone the trips of an imported line', async () => {
    await importTimetable(server.context, [
      { ...SAMPLE_LINES[0]!, code: 'X1' },
    ]);
    const trip = await findTrip('X1', '11:00');

    expect(await dispatchAt('11:10', trip)).toEqual(trip);
  });

  it('starts no trip on a suspended line', async () => {
    await server.staff.patch('/staff/lines/18').send({ status: 'suspended' });
    const trip = await findTrip('18', '11:25');

    expect((await dispatchAt('11:40', trip)).progress).toBe('scheduled');
  });
});
