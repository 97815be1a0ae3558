import { File, Paths } from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';
import type { SecureStore } from '../../store/dependencies';

/** Background sync reads the tokens while the phone is locked. */
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * An empty file that shows that this installation wrote `key`. The iOS keychain outlives an
 * uninstall, so without it a fresh installation would open in the previous user's session.
 */
function getMarkerFile(key: string): File {
  return new File(Paths.document, 'secure-store', key);
}

export const secureStore: SecureStore = {
  getItem: async (key) => {
    if (!getMarkerFile(key).exists) return null;
    return ExpoSecureStore.getItemAsync(key, OPTIONS);
  },
  setItem: async (key, value) => {
    await ExpoSecureStore.setItemAsync(key, value, OPTIONS);
    const markerFile = getMarkerFile(key);
    if (!markerFile.exists) markerFile.create({ intermediates: true });
  },
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
