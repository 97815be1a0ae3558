import type { DeviceDependencies } from '../../../apps/mobile/src/device/DeviceDependencies';
import type { HapticFeedback } from '../../../apps/mobile/src/device/haptics/Haptics';
import { createFakeMediaDevices } from '../media/createFakeMediaDevices';
import type { FakeFileStore } from '../runtime/FakeFileStore';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeLocationProvider } from './FakeLocationProvider';

export interface FakeDevice extends DeviceDependencies {
  media: ReturnType<typeof createFakeMediaDevices>;
  location: FakeLocationProvider;
  dateTimePicker: FakeDateTimePicker;
  /** Assign `,` to simulate a decimal-comma region. */
  decimalSeparator: string;
  /** The haptic feedback played so far, oldest first. */
  playedFeedback: HapticFeedback[];
  isSettingsOpen: boolean;
}

/** The camera and the gallery write their temporary files to `fileStore`. */
export function createFakeDevice(fileStore?: FakeFileStore): FakeDevice {
  const dateTimePicker = createFakeDateTimePicker();
  const device: FakeDevice = {
    media: createFakeMediaDevices(fileStore),
    location: new FakeLocationProvider(),
    dateTimePicker,
    DateTimePicker: dateTimePicker.Component,
    decimalSeparator: '.',
    getDecimalSeparator: () => device.decimalSeparator,
    playedFeedback: [],
    haptics: { playFeedback: (feedback) => device.playedFeedback.push(feedback) },
    isSettingsOpen: false,
    openSettings: () => {
      device.isSettingsOpen = true;
    },
  };
  return device;
}
