import type { DeviceDependencies } from '../../../apps/mobile/src/device/DeviceDependencies';
import { createPreferenceStore } from '../../../apps/mobile/src/preferences/createPreferenceStore';
import { createPreviewMediaDevices } from '../media/createPreviewMediaDevices';
import { browserAppearance } from './browserAppearance';
import { browserLocaleSource } from './browserLocaleSource';
import { browserLocationProvider } from './browserLocationProvider';
import { browserPreferenceStorage } from './browserPreferenceStorage';
import { HtmlDateTimePicker } from './HtmlDateTimePicker';

export function createPreviewDevice(): DeviceDependencies {
  return {
    media: createPreviewMediaDevices(),
    location: browserLocationProvider,
    haptics: { playFeedback: () => undefined },
    openSettings: () =>
      window.alert('A phone opens its settings here. In a browser, use the site settings.'),
    preferences: createPreferenceStore({
      storage: browserPreferenceStorage,
      localeSource: browserLocaleSource,
      logError: console.error,
    }),
    appearance: browserAppearance,
    buildNumber: null,
    logError: console.error,
    DateTimePicker: HtmlDateTimePicker,
  };
}
