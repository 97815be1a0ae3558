import { getLocales } from 'expo-localization';

/** Read on each call, because Android changes the region without restarting the app. */
export function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator ?? '.';
}
