import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../store/dependencies';

export const cacheStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: async (entries) => {
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
