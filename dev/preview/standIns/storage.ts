// Stand-ins for async-storage and the keychain, on localStorage.

import type {
  KeyValueStorage,
  SecureStore,
} from '../../../packages/mobile/src/ports/storage';

const TOKEN_KEY = 'keychain/token';

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const secureStore: SecureStore = {
  readToken: () => keyValueStorage.getItem(TOKEN_KEY),
  writeToken: token => keyValueStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => keyValueStorage.removeItem(TOKEN_KEY),
};
