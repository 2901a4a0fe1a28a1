// A stand-in for the system's handling of `vaivem://` links.

import type { DeepLinks } from '../../../packages/mobile/src/ports/capabilities';
import { createIntentChannel } from './intentChannel';
import { SYSTEM_KEYS } from './systemKeys';

const linkChannel = createIntentChannel(SYSTEM_KEYS.deepLink);

/** For the workbench. A stopped app gets the link when it next starts. */
export const openDeepLink = linkChannel.sendIntent;

export const deepLinks: DeepLinks = {
  getInitialUrl: async () => linkChannel.takeIntent(),
  subscribe: linkChannel.subscribe,
};
