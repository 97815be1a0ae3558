import type { PreferenceStorage } from '../../../apps/mobile/src/preferences/createPreferenceStore';

const KEY_PREFIX = 'preferences.';

export const browserPreferenceStorage: PreferenceStorage = {
  getItem: (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
};
