// A loopback TCP proxy that can simulate an outage of the server behind it.

import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** `url` is `targetUrl` with the proxy's address. It stops when the test ends. */
export async function startTcpProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port) || DEFAULT_POSTGRES_PORT,
  };
  const clients = new Set<Socket>();
  let isDown = false;

  const server = createServer(client => {
    if (isDown) return client.destroy();
    clients.add(client);
    pipeline(client, connect(target), client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    startOutage() {
      isDown = true;
      for (const client of clients) client.destroy();
    },
    endOutage() {
      isDown = false;
    },
  };
}
