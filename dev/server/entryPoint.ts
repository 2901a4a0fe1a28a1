// Runs a dev entry point, and reports a known failure as its one-line remedy.

import { describeStartupError } from '../../packages/server/src/startupErrors';

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const description = describeStartupError(error);
    if (description === null) throw error;
    console.error(description);
    process.exitCode = 1;
  }
}
