// The release entry point.

import { collectDefaultMetrics } from 'prom-client';
import {
  createGoogleKeySet,
  createGoogleVerifier,
} from './adapters/googleVerifier';
import { createLogger } from './adapters/logger';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { readServerSettings } from './config/settings';
import { startServer } from './startServer';
import { describeStartupError } from './startupErrors';

async function runServer(): Promise<void> {
  const settings = readServerSettings();
  const logger = createLogger(settings.logLevel);
  const googleVerifier =
    settings.googleClientIds.length === 0
      ? null
      : createGoogleVerifier({
          keySet: createGoogleKeySet(),
          clientIds: settings.googleClientIds,
          clock: systemClock,
        });
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    googleVerifier,
    pushSender: null,
    plainHttpSlipOrigins: [],
  });
  collectDefaultMetrics({ register: server.instance.metrics.registry });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      logger.info({ signal }, 'stopping');
      await server.stop();
    });
  }
  logger.info({ url: server.url }, 'listening');
}

try {
  await runServer();
} catch (error) {
  const description = describeStartupError(error);
  if (description === null) throw error;
  process.stderr.write(`${description}\n`);
  process.exitCode = 1;
}
