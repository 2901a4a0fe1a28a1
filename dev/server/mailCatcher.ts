// An SMTP server on a free loopback port that keeps what it receives.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends ParsedMail {
  recipient: string;
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  mails: readonly CaughtMail[];
  stop(): Promise<void>;
}

export async function startMailCatcher(
  onMail?: (mail: CaughtMail) => void
): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, finish): void {
      simpleParser(stream).then(parsedMail => {
        const recipient = envelope.rcptTo
          .map(({ address }) => address)
          .join(', ');
        const mail = { ...parsedMail, recipient };
        mails.push(mail);
        onMail?.(mail);
        finish();
      }, finish);
    },
  });
  // A sender that disconnects mid-message is not the catcher's failure.
  smtpServer.on('error', () => {});

  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
