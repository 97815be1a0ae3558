import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import type { DeviceDependencies } from './DeviceDependencies';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeLocationProvider } from './location/nativeLocationProvider';
import { createMediaDevices } from './media/createMediaDevices';
import { getDecimalSeparator } from './system/getDecimalSeparator';
import { openSettings } from './system/openSettings';

export function createNativeDevice(): DeviceDependencies {
  return {
    media: createMediaDevices(),
    location: nativeLocationProvider,
    haptics: nativeHaptics,
    openSettings,
    getDecimalSeparator,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
