// Serves the app at / and the workbench at /dev, with hot reloading.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import {
  createServer as createViteServer,
  type ProxyOptions,
  type ViteDevServer,
} from 'vite';
import { SettingsError } from '../../packages/server/src/config/settings';
import { createViteConfig } from '../viteConfig';
import { formatLocalOrigin } from './devSettings';

interface PreviewServer {
  origin: string;
  /** A second step, because the API needs `origin` before it starts. */
  servePages(proxy: Record<string, ProxyOptions>): Promise<void>;
  stop(): Promise<void>;
}

export async function startPreviewServer(port: number): Promise<PreviewServer> {
  const app = express().get('/dev', (request, _response, next) => {
    request.url = '/workbench/index.html';
    next();
  });
  const server = createServer(app);
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(
    (error: Error) => {
      throw new SettingsError(
        `${error.message}. Stop the process that uses the port, or set PREVIEW_PORT.`
      );
    }
  );

  let vite: ViteDevServer | undefined;
  return {
    origin: formatLocalOrigin((server.address() as AddressInfo).port),
    async servePages(proxy) {
      vite = await createViteServer({
        ...createViteConfig('development'),
        server: { middlewareMode: { server }, ws: { server }, proxy },
      });
      app.use(vite.middlewares);
    },
    async stop() {
      server.close().closeAllConnections();
      await vite?.close();
    },
  };
}
