import type { DeviceDependencies } from '../../../apps/mobile/src/device/DeviceDependencies';
import type { HapticFeedback } from '../../../apps/mobile/src/device/haptics/Haptics';
import { createFakeMediaDevices } from '../media/createFakeMediaDevices';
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

export function createFakeDevice(): FakeDevice {
  const dateTimePicker = createFakeDateTimePicker();
  const device: FakeDevice = {
    media: createFakeMediaDevices(),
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
