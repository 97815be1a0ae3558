import { useSyncExternalStore } from 'react';
import type { Preferences } from '../preferences/createPreferenceStore';
import { useDevice } from '../providers/DeviceContext';

export function usePreferences(): Preferences {
  const { preferences } = useDevice();
  return useSyncExternalStore(preferences.subscribe, preferences.getPreferences);
}
