// Launch options for the Chromium that is installed on this computer.

import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { readDevEnvironment } from './server/environment';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

const DISABLED_FEATURES = [
  // These start extra renderer processes for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These use the network. Playwright disables them in the flag that ours replaces.
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

function findChromium(): string {
  const executablePath =
    readDevEnvironment().CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
