// Writes to the system clipboard. The app never reads it.

import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../ports/capabilities';

export const clipboard: Clipboard = {
  async writeText(text) {
    SystemClipboard.setString(text);
  },
};
