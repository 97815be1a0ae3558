import type { Preferences } from '../../preferences/createPreferenceStore';

/** Themes the parts of the app that the platform draws. Neither function throws. */
export interface AppAppearance {
  /** Reaches pickers, dialogs, the share sheet and the iOS keyboard. */
  setColorScheme: (preference: Preferences['theme']) => void;
  /** Colours the root view, which shows during screen and keyboard transitions. */
  setBackgroundColor: (color: string) => void;
}
