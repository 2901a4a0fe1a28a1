// Starts the real server with stand-ins passed in, and the tools around it.

import { createLogger } from '../../packages/server/src/adapters/logger';
import { createSmtpMailer } from '../../packages/server/src/adapters/smtpMailer';
import { systemClock } from '../../packages/server/src/adapters/systemClock';
import { readServerSettings } from '../../packages/server/src/config/settings';
import { startServer } from '../../packages/server/src/startServer';
import { startDispatcher } from '../dispatcher/dispatcher';
import { updateSampleSlipOrigin } from '../sample/invoices';
import { createProxy } from '../viteConfig';
import { DEVICE_API_PATH, STAFF_API_PATH } from '../workbenchContract';
import { startDevApi } from './devApi';
import { prepareDevDatabase } from './devDatabase';
import { createDeviceNetwork } from './deviceNetwork';
import { formatLocalOrigin, readDevSettings } from './devSettings';
import { readDevEnvironment } from './environment';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { startPreviewServer } from './previewServer';
import { createWorkbenchRouter } from './workbenchRouter';

interface Service {
  stop(): Promise<void>;
}

export interface DevAddresses {
  previewUrl: string;
  apiUrl: string;
  smtpUrl: string;
}

export class DevStack {
  private readonly services: Service[] = [];

  constructor(private readonly onMail: (mail: CaughtMail) => void) {}

  /** A failed start leaves nothing running. */
  async start(): Promise<DevAddresses> {
    try {
      return await this.startServices();
    } catch (error) {
      await this.stop();
      throw error;
    }
  }

  async stop(): Promise<void> {
    for (const service of this.services.splice(0).reverse()) {
      await service.stop();
    }
  }

  private async startServices(): Promise<DevAddresses> {
    const devSettings = readDevSettings();
    const preview = await startPreviewServer(devSettings.previewPort);
    this.services.push(preview);
    const secrets = await prepareDevDatabase(devSettings, preview.origin);
    const mailCatcher = await startMailCatcher(this.onMail);
    this.services.push(mailCatcher);
    const devApi = await startDevApi(systemClock);
    this.services.push(devApi);

    const settings = readServerSettings({
      LOG_LEVEL: 'warn',
      ...readDevEnvironment(),
      HOST: '127.0.0.1',
      SESSION_SECRET: secrets.sessionSecret,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'Vaivém <no-reply@example.com>',
      PUBLIC_URL: `${preview.origin}/api`,
    });
    const logger = createLogger(settings.logLevel);
    const server = await startServer({
      ...devApi.serverStandIns,
      settings,
      logger,
      clock: systemClock,
      mailer: createSmtpMailer(settings),
      plainHttpSlipOrigins: [preview.origin],
    });
    this.services.push(server);
    const { context } = server.instance;
    await updateSampleSlipOrigin(context);

    const deviceNetwork = createDeviceNetwork();
    devApi.app.use(
      createWorkbenchRouter({
        context,
        mails: mailCatcher.mails,
        deviceNetwork,
      })
    );
    await preview.servePages({
      ...createProxy({ '/api': server.url, '/dev-api': devApi.url }),
      ...createProxy(
        { [DEVICE_API_PATH]: server.url },
        { bypass: deviceNetwork.filterRequest }
      ),
      ...createProxy(
        { [STAFF_API_PATH]: `${server.url}/staff` },
        { headers: { Authorization: `Bearer ${secrets.workbenchKey}` } }
      ),
    });
    // Listed again so that its proxy stops before the servers behind it.
    this.services.push(preview);

    this.services.push(
      startDispatcher(
        { context, apiUrl: server.url, staffKey: secrets.dispatcherKey },
        error => logger.warn({ error }, 'simulated dispatcher failed')
      )
    );
    return {
      previewUrl: preview.origin,
      apiUrl: formatLocalOrigin(new URL(server.url).port),
      smtpUrl: mailCatcher.url,
    };
  }
}
