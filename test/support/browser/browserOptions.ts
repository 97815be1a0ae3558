import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { PHONE_SIZE } from '../../../dev/preview/phoneMetrics';
import { DISABLED_FEATURES } from './disabledFeatures';
import { findChromium } from './findChromium';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // A generated test pattern and tone replace the camera and the microphone.
      '--use-fake-device-for-media-stream',
    ],
  };
}

/** A phone with every permission granted. Override `permissions` to deny some. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: PHONE_SIZE,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['camera', 'microphone', 'geolocation'],
  geolocation: { latitude: 53.4808, longitude: -2.2426, accuracy: 6 },
} satisfies BrowserContextOptions;
