import type { SecureStore } from '../../../apps/mobile/src/store/dependencies';

const KEY_PREFIX = 'secureStore.';

/** A browser has no keychain, so these values are not encrypted. */
export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
