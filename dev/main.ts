// The entry point of `npm run dev`.

import { escapeControlCharacters } from '../packages/server/src/cli/terminal';
import { SAMPLE_EMAIL } from './sample/profile';
import { DevStack, type DevAddresses } from './server/devStack';
import { runEntryPoint } from './server/entryPoint';
import type { CaughtMail } from './server/mailCatcher';

function printMail({ recipient, subject = '' }: CaughtMail): void {
  const line = `Mail to ${recipient}: ${subject}`.replaceAll('\n', ' ');
  console.log(escapeControlCharacters(line));
}

function printAddresses({ previewUrl, apiUrl, smtpUrl }: DevAddresses): void {
  console.log(`Vaivém is running. Ctrl-C stops it.

  App           ${previewUrl}
  Workbench     ${previewUrl}/dev
  API           ${apiUrl}
  Mail catcher  ${smtpUrl}

Sign in as ${SAMPLE_EMAIL}, or with any other address for a new account.
The code is printed here and shown in the workbench's inbox.
`);
}

await runEntryPoint(async () => {
  const stack = new DevStack(printMail);
  const addresses = await stack.start();
  // Not `once`: npm forwards the terminal's signal, so it can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stack.stop());
  }
  printAddresses(addresses);
});
