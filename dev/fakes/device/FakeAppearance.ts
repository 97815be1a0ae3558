import type { AppAppearance } from '../../../apps/mobile/src/device/appearance/AppAppearance';
import type { Preferences } from '../../../apps/mobile/src/preferences/createPreferenceStore';

export class FakeAppearance implements AppAppearance {
  colorScheme: Preferences['theme'] = 'system';
  backgroundColor: string | null = null;

  setColorScheme(preference: Preferences['theme']): void {
    this.colorScheme = preference;
  }

  setBackgroundColor(color: string): void {
    this.backgroundColor = color;
  }
}
