// Keeps the session token in the iOS Keychain or the Android Keystore.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../ports/storage';

const SERVICE = 'br.com.vaivem.app.session';
const USERNAME = 'session';

export const secureStore: SecureStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Never restored to another device, and still writable when a token
      // renewal completes after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keychain write failed for ${SERVICE}.`);
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
