// The HTTP server behind /dev-api: the stand-ins for Google, a push vendor and
// the bank's slips.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import type { Clock } from '../../packages/server/src/ports';
import type { ServerDependencies } from '../../packages/server/src/services/context';
import { startGoogleIssuer } from '../google/googleIssuer';
import { createPushService } from '../push/pushService';
import { createSlipRouter } from '../slips/slipRouter';

export interface DevApi {
  url: string;
  app: Express;
  serverStandIns: Pick<ServerDependencies, 'googleVerifier' | 'pushSender'>;
  stop(): Promise<void>;
}

export async function startDevApi(clock: Clock): Promise<DevApi> {
  const googleIssuer = await startGoogleIssuer(clock);
  const pushService = createPushService();
  const app = express()
    .use(googleIssuer.router)
    .use(pushService.router)
    .use('/slips', createSlipRouter());

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    app,
    serverStandIns: {
      googleVerifier: googleIssuer.verifier,
      pushSender: pushService.sender,
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
