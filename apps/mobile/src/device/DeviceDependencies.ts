import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { Haptics } from './haptics/Haptics';
import type { LocationProvider } from './location/LocationProvider';
import type { MediaDevices } from './media/MediaDevices';

/** What the screens need from their platform. */
export interface DeviceDependencies {
  media: MediaDevices;
  location: LocationProvider;
  haptics: Haptics;
  /** Opens this app's page in the system settings. Never throws. */
  openSettings: () => void;
  /** The decimal separator of the phone's region, which its numeric keypad also uses. */
  getDecimalSeparator: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
