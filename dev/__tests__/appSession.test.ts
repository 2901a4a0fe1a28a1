// The app's session handling against the real server.

import { DAY_MS } from '@vaivem/shared';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { test } from '../../packages/server/test/fixtures';
import { TestPhone } from './support/testPhone';

vi.stubGlobal(
  'WebSocket',
  class extends WebSocket {
    constructor(url) {
      super(url);
      // Unlike a phone's WebSocket, ws throws an error that has no listener.
      this.on('error', () => {});
    }
  }
);

const GET_PROFILE = { method: 'GET', path: '/me' };

async function startSignedInPhone(server, passenger) {
  const phone = new TestPhone(server.url);
  await phone.startApp();
  await phone.signIn(passenger);
  onTestFinished(() => phone.killApp());
  return phone;
}

test('use renews the session, so it outlasts its first 30 days', async ({
  server,
  passenger,
}) => {
  const phone = await startSignedInPhone(server, passenger);
  server.clock.advanceBy(20 * DAY_MS);
  await phone.session.api.send(GET_PROFILE);
  await phone.restartApp();
  await expect.poll(() => phone.token).not.toBe(passenger.token);

  server.clock.advanceBy(20 * DAY_MS);
  await phone.restartApp();

  await expect(phone.session.api.send(GET_PROFILE)).resolves.toBeUndefined();
});

test("a 401 ends the session and erases the session's storage", async ({
  server,
  passenger,
}) => {
  const phone = await startSignedInPhone(server, passenger);
  await phone.session.storage.writeValue('cached', 1);
  server.clock.advanceBy(31 * DAY_MS);

  await expect(phone.session.api.send(GET_PROFILE)).rejects.toThrow();

  expect([phone.session, phone.token]).toEqual([null, null]);
  expect(
    [...phone.storedEntries.keys()].filter(key =>
      key.startsWith('vaivem/session/')
    )
  ).toEqual([]);
});

test('a token that the keychain kept through a reinstall is discarded', async ({
  server,
  passenger,
}) => {
  const phone = await startSignedInPhone(server, passenger);
  await phone.killApp();
  phone.storedEntries.clear();

  await phone.startApp();

  expect([phone.session, phone.token]).toEqual([null, null]);
});
