import type { AppAppearance } from '../../../apps/mobile/src/device/appearance/AppAppearance';

export const browserAppearance: AppAppearance = {
  setColorScheme: (preference) => {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  setBackgroundColor: (color) => {
    document.body.style.backgroundColor = color;
  },
};
