// One worker's real server and the built preview in front of it.

import { preview } from 'vite';
import { createProxy, createViteConfig } from '../../dev/viteConfig';
import { startTestServer } from '../../packages/server/test/testServer';

export async function startStack(
  options: Parameters<typeof startTestServer>[0] = {}
) {
  const server = await startTestServer(options);
  const previewServer = await preview({
    ...createViteConfig('production'),
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: createProxy({ '/api': server.url }),
    },
  });

  return {
    server,
    previewUrl: new URL(previewServer.resolvedUrls!.local[0]!).origin,
    async stop() {
      await previewServer.close();
      await server.stop();
    },
  };
}
