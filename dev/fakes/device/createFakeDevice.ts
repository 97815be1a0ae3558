import type { DeviceDependencies } from '../../../apps/mobile/src/device/DeviceDependencies';
import type { HapticFeedback } from '../../../apps/mobile/src/device/haptics/Haptics';
import { createPreferenceStore } from '../../../apps/mobile/src/preferences/createPreferenceStore';
import { createFakeMediaDevices } from '../media/createFakeMediaDevices';
import type { FakeFileStore } from '../runtime/FakeFileStore';
import { FakeAppearance } from './FakeAppearance';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeLocaleSource } from './FakeLocaleSource';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakePreferenceStorage } from './FakePreferenceStorage';

export interface FakeDevice extends DeviceDependencies {
  media: ReturnType<typeof createFakeMediaDevices>;
  location: FakeLocationProvider;
  dateTimePicker: FakeDateTimePicker;
  appearance: FakeAppearance;
  preferenceStorage: FakePreferenceStorage;
  /** Changes the phone's settings, which start as English in the United Kingdom. */
  setSystemLocale: FakeLocaleSource['setSystemLocale'];
  loggedErrors: unknown[];
  /** The haptic feedback played so far, oldest first. */
  playedFeedback: HapticFeedback[];
  isSettingsOpen: boolean;
}

/** The camera and the gallery write their temporary files to `fileStore`. */
export function createFakeDevice(fileStore?: FakeFileStore): FakeDevice {
  const dateTimePicker = createFakeDateTimePicker();
  const preferenceStorage = new FakePreferenceStorage();
  const localeSource = new FakeLocaleSource();
  const loggedErrors: unknown[] = [];
  const logError = (error: unknown): void => void loggedErrors.push(error);
  const device: FakeDevice = {
    media: createFakeMediaDevices(fileStore),
    location: new FakeLocationProvider(),
    dateTimePicker,
    DateTimePicker: dateTimePicker.Component,
    appearance: new FakeAppearance(),
    preferenceStorage,
    preferences: createPreferenceStore({ storage: preferenceStorage, localeSource, logError }),
    setSystemLocale: (changes) => localeSource.setSystemLocale(changes),
    buildNumber: '42',
    loggedErrors,
    logError,
    playedFeedback: [],
    haptics: { playFeedback: (feedback) => device.playedFeedback.push(feedback) },
    isSettingsOpen: false,
    openSettings: () => {
      device.isSettingsOpen = true;
    },
  };
  return device;
}
