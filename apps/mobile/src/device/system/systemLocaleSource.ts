import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { SystemLocaleSource } from '../../preferences/createPreferenceStore';

export const systemLocaleSource: SystemLocaleSource = {
  getSystemLocale: () => {
    const locales = getLocales();
    const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
      decimalSeparator: decimalSeparator ?? '.',
      groupingSeparator: digitGroupingSeparator ?? '',
    };
  },
  // The user changes these in another app. In split screen, Android reports the return only as focus.
  subscribe: (listener) => {
    const eventName = Platform.OS === 'android' ? 'focus' : 'change';
    const subscription = AppState.addEventListener(eventName, listener);
    return () => subscription.remove();
  },
};
