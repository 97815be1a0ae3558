import { nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';
import { createPreferenceStore } from '../preferences/createPreferenceStore';
import { nativeAppearance } from './appearance/nativeAppearance';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import type { DeviceDependencies } from './DeviceDependencies';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeLocationProvider } from './location/nativeLocationProvider';
import { createMediaDevices } from './media/createMediaDevices';
import { createPreferenceStorage } from './storage/createPreferenceStorage';
import { logError } from './system/logError';
import { openSettings } from './system/openSettings';
import { systemLocaleSource } from './system/systemLocaleSource';

export function createNativeDevice(): DeviceDependencies {
  return {
    media: createMediaDevices(),
    location: nativeLocationProvider,
    haptics: nativeHaptics,
    openSettings,
    preferences: createPreferenceStore({
      storage: createPreferenceStorage(),
      localeSource: systemLocaleSource,
      logError,
    }),
    appearance: nativeAppearance,
    buildNumber: nativeBuildVersion,
    logError,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
