import { resolveLocale } from '../../apps/mobile/src/i18n/locale';
import { UK_SYSTEM_LOCALE } from '../../dev/fakes/device/FakeLocaleSource';

export const ENGLISH_LOCALE = resolveLocale('en', UK_SYSTEM_LOCALE);

/** Spanish in Chile, a region with a decimal comma. */
export const SPANISH_LOCALE = resolveLocale('es', {
  languageCodes: ['es'],
  regionCode: 'CL',
  uses24HourClock: true,
  decimalSeparator: ',',
  groupingSeparator: '.',
});
