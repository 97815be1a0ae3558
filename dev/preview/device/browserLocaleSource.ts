import type { SystemLocaleSource } from '../../../apps/mobile/src/preferences/createPreferenceStore';

function findNumberPart(partType: 'decimal' | 'group'): string | undefined {
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(10_000.5);
  return parts.find(({ type }) => type === partType)?.value;
}

export const browserLocaleSource: SystemLocaleSource = {
  getSystemLocale: () => {
    const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
    return {
      languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
      regionCode: new Intl.Locale(navigator.language).region ?? null,
      uses24HourClock: !timeFormat.resolvedOptions().hour12,
      decimalSeparator: findNumberPart('decimal') ?? '.',
      groupingSeparator: findNumberPart('group') ?? '',
    };
  },
  subscribe: (listener) => {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
};
