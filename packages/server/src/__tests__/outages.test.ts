import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { startSecondInstance, test } from '../../test/fixtures';
import { startTcpProxy } from '../../test/tcpProxy';
import { openAuthenticatedSocket, openSocket } from '../../test/testSocket';
import { createTestLine, createTestTrip } from '../../test/timetableFixtures';

const BOARD_PATH = '/board?direction=outbound';

/** An instance with a cached board and session, and one open socket. */
async function startWarmInstance(server, passenger) {
  const trip = await createTestTrip(server, await createTestLine(server), {
    departsInMinutes: 30,
  });
  const proxy = await startTcpProxy(server.databaseUrl);
  const instance = await startSecondInstance(server, {
    DATABASE_URL: proxy.url,
  });
  const api = instance.createClient(passenger.token);
  const client = await openAuthenticatedSocket(instance.url, passenger.token);
  await api.get(BOARD_PATH).expect(200);
  return { trip, proxy, instance, api, client };
}

function waitForHealthStatus(instance, expectedStatus) {
  return expect
    .poll(async () => (await instance.anonymous.get('/health')).status)
    .toBe(expectedStatus);
}

async function getDelayMinutes(api, trip) {
  const { body } = await api.get(BOARD_PATH).expect(200);
  return body.items.find(({ id }) => id === trip.id).delayMinutes;
}

describe('every database connection is cut', () => {
  async function startDisconnectedInstance(server, passenger) {
    const warmInstance = await startWarmInstance(server, passenger);
    warmInstance.proxy.startOutage();
    await waitForHealthStatus(warmInstance.instance, 503);
    return warmInstance;
  }

  test('requests get a 503, never a 401', async ({ server, passenger }) => {
    const { instance, api } = await startDisconnectedInstance(
      server,
      passenger
    );

    const responses = await Promise.all([
      api.get(BOARD_PATH),
      api.put('/me').send({ name: 'Ana' }),
      instance.staff.get('/staff/lines'),
      instance.anonymous.post('/auth/email').send({ email: passenger.email }),
    ]);

    expect(
      responses.map(({ status, body }) => `${status} ${body.error.code}`)
    ).toEqual(Array(4).fill('503 unavailable'));
  });

  test('a new socket is told to try again, not that its session ended', async ({
    server,
    passenger,
  }) => {
    const { instance } = await startDisconnectedInstance(server, passenger);
    const client = await openSocket(instance.url);

    client.socket.send(
      JSON.stringify({ type: 'auth', token: passenger.token })
    );

    expect(await client.closeCode).toBe(1013);
  });

  test('afterwards open apps resync to a board with the missed change', async ({
    server,
    passenger,
  }) => {
    const { trip, proxy, api, client } = await startDisconnectedInstance(
      server,
      passenger
    );
    await server.staff
      .patch(`/staff/trips/${trip.id}`)
      .send({ delayMinutes: 9 });

    proxy.endOutage();

    await client.waitForEvent('resync');
    expect(await getDelayMinutes(api, trip)).toBe(9);
  });

  test('afterwards a session that ended meanwhile is refused', async ({
    server,
    passenger,
  }) => {
    const { proxy, api, client } = await startDisconnectedInstance(
      server,
      passenger
    );
    await passenger.api.delete('/me/sessions').expect(204);

    proxy.endOutage();

    expect(await client.closeCode).toBe(4401);
    await api.get(BOARD_PATH).expect(401);
  });
});

describe("only the listener's connection is cut", () => {
  async function terminateListeners({ context }) {
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'vaivem-listener'
    `.execute(context.db);
  }

  test('the board is not served from the cache', async ({
    server,
    passenger,
  }) => {
    const { trip, api } = await startWarmInstance(server, passenger);
    await terminateListeners(server);

    await server.staff
      .patch(`/staff/trips/${trip.id}`)
      .send({ delayMinutes: 4 });

    expect(await getDelayMinutes(api, trip)).toBe(4);
  });

  test('an ended session is not served from the cache', async ({
    server,
    passenger,
  }) => {
    const { api } = await startWarmInstance(server, passenger);
    await terminateListeners(server);

    await passenger.api.delete('/me/sessions').expect(204);

    await api.get(BOARD_PATH).expect(401);
  });

  test('open apps are told to resync', async ({ server, passenger }) => {
    const { client } = await startWarmInstance(server, passenger);

    await terminateListeners(server);

    expect(await client.waitForEvent('resync')).toEqual({});
  });
});
