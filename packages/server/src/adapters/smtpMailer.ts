// Sends mail through the SMTP server named in the settings.

import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../config/loopback';
import type { ServerSettings } from '../config/settings';
import type { Mailer } from '../ports';

const SMTP_TIMEOUT_MS = 15_000;
// More than the jobs can occupy, so a sign-in code never queues behind them.
const MAX_CONNECTION_COUNT = 10;

export function createSmtpMailer(
  settings: Pick<ServerSettings, 'smtpUrl' | 'mailFrom'>
): Mailer {
  const isLoopback = isLoopbackUrl(settings.smtpUrl);
  const url = new URL(settings.smtpUrl);
  // Reusing a connection saves its handshake on each sign-in code and digest.
  url.searchParams.set('pool', 'true');
  url.searchParams.set('maxConnections', String(MAX_CONNECTION_COUNT));
  url.searchParams.set('requireTLS', String(!isLoopback));
  // A loopback relay cannot hold a publicly trusted certificate.
  url.searchParams.set('ignoreTLS', String(isLoopback));
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }

  const transport = createTransport(url.href, { from: settings.mailFrom });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
    close: () => transport.close(),
  };
}
