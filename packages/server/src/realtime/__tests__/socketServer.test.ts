import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { openAuthenticatedSocket, openSocket } from '../../../test/testSocket';
import { endSessions } from '../../services/auth/sessions';

test('the first event is ready', async ({ server, passenger }) => {
  const client = await openAuthenticatedSocket(server.url, passenger.token);
  expect(client.events[0].type).toBe('ready');
});

test.for(['{"type":"auth","token":"forged"}', 'not JSON'])(
  'the first message %s closes with 4401',
  async (message, { server }) => {
    const client = await openSocket(server.url);
    client.socket.send(message);
    expect(await client.closeCode).toBe(4401);
  }
);

test('ending a session closes its socket with 4401', async ({
  server,
  passenger,
}) => {
  const client = await openAuthenticatedSocket(server.url, passenger.token);
  await endSessions(server.context, passenger.id);
  expect(await client.closeCode).toBe(4401);
});

test("a profile change reaches the passenger's socket", async ({
  server,
  passenger,
}) => {
  const client = await openAuthenticatedSocket(server.url, passenger.token);
  await passenger.api.put('/me').send({ name: 'Ana' }).expect(200);
  const event = await client.waitForEvent(
    'account.updated',
    data => data.resource !== 'sessions'
  );
  expect(event).toEqual({ resource: 'profile' });
});

test('a socket that never authenticates is closed with 4401', async ({
  server,
}) => {
  const client = await openSocket(server.url);
  expect(await client.closeCode).toBe(4401);
});

test('an oversized message closes the socket with 1009', async ({ server }) => {
  const client = await openSocket(server.url);
  client.socket.send('x'.repeat(5000));
  expect(await client.closeCode).toBe(1009);
});

test('a socket that sends too many messages is dropped', async ({
  server,
  passenger,
}) => {
  const client = await openAuthenticatedSocket(server.url, passenger.token);
  for (let count = 0; count < 100; count += 1) client.socket.send('{}');
  expect(await client.closeCode).toBe(1006);
});

test('a socket that never reads is dropped while another gets every event', async ({
  server,
  passenger,
}) => {
  const { socketHub } = server.instance;
  await expect.poll(() => socketHub.socketCount).toBe(0);
  const stalledClient = await openAuthenticatedSocket(
    server.url,
    passenger.token
  );
  const readingClient = await openAuthenticatedSocket(
    server.url,
    passenger.token
  );
  stalledClient.socket.pause();

  for (let index = 0; index < 200 && socketHub.socketCount === 2; index += 1) {
    socketHub.broadcast([
      { type: 'resync', data: { index, padding: 'x'.repeat(500_000) } },
    ]);
    await readingClient.waitForEvent('resync', data => data.index === index);
  }

  expect(socketHub.socketCount).toBe(1);
});
