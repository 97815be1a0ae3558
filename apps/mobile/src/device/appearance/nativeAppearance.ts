import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { logError } from '../system/logError';
import type { AppAppearance } from './AppAppearance';

export const nativeAppearance: AppAppearance = {
  setColorScheme: (preference) => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
  setBackgroundColor: (color) => {
    setBackgroundColorAsync(color).catch(logError);
  },
};
