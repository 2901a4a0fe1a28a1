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
