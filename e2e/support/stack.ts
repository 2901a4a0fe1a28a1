// One worker's real server and stand-ins, with the built preview in front.

import { preview } from 'vite';
import { startDevApi } from '../../dev/server/devApi';
import { createProxy, createViteConfig } from '../../dev/viteConfig';
import { TestClock } from '../../packages/server/test/testClock';
import { startTestServer } from '../../packages/server/test/testServer';

export async function startStack({
  environment = {},
  clock = new TestClock(),
} = {}) {
  const devApi = await startDevApi(clock);
  // Filled in below, once the preview has its port.
  const plainHttpSlipOrigins: string[] = [];
  const server = await startTestServer({
    environment,
    clock,
    dependencies: { ...devApi.serverStandIns, plainHttpSlipOrigins },
  });
  const previewServer = await preview({
    ...createViteConfig('production'),
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: createProxy({ '/api': server.url, '/dev-api': devApi.url }),
    },
  });
  const previewUrl = new URL(previewServer.resolvedUrls!.local[0]!).origin;
  plainHttpSlipOrigins.push(previewUrl);

  return {
    server,
    previewUrl,
    async stop() {
      await previewServer.close();
      await devApi.stop();
      await server.stop();
    },
  };
}
