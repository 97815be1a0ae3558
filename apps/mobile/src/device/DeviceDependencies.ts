import type { ComponentType } from 'react';
import type { PreferenceStore } from '../preferences/createPreferenceStore';
import type { AppAppearance } from './appearance/AppAppearance';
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
  preferences: PreferenceStore;
  appearance: AppAppearance;
  /** The build number of the installed binary, or null where there is none. */
  buildNumber: string | null;
  /** Receives each error that an error boundary catches. */
  logError: (error: unknown) => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
