// A WebSocket client that records the events it receives.

import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket without authenticating. It closes when the test ends. */
export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
  onTestFinished(() => socket.terminate());

  const events = [];
  socket.on('message', frame => events.push(...JSON.parse(String(frame))));
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  /** Resolves to the data of the first event of `type` that `isMatch` accepts. */
  async function waitForEvent(type: string, isMatch = _data => true) {
    const event = await vi.waitUntil(
      () => events.find(event => event.type === type && isMatch(event.data)),
      { timeout: 10_000, interval: 10 }
    );
    return event.data;
  }

  return { socket, events, closeCode, waitForEvent };
}

export async function openAuthenticatedSocket(
  serverUrl: string,
  token: string
) {
  const client = await openSocket(serverUrl);
  client.socket.send(JSON.stringify({ type: 'auth', token }));
  await client.waitForEvent('ready');
  return client;
}
