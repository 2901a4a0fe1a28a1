// A stand-in for the phone's identity and system settings.

import type { Device } from '../../../packages/mobile/src/ports/capabilities';

export const device: Device = {
  getName: () => 'Browser preview',
  getLanguageTag: () => navigator.language,
  generateUuid: () => crypto.randomUUID(),
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  // The workbench has the permission switches.
  openSettings: () => void window.open('/dev'),
};
