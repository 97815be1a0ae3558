// Hermes has no Intl.PluralRules, so the polyfill must load before i18next.
import 'intl-pluralrules';
import { formatNumberInput, type Tenant } from '@toeboard/shared';
import { createInstance, type i18n } from 'i18next';
import en from './en';
import es from './es';
import type { Language, Locale } from './locale';
import { formatNumber } from './localeFormats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, typeof en> = { en, es };

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Creates an initialised instance in which `terminology` overrides the default terms. */
export function createI18n(locale: Locale, terminology: Tenant['terminology'] = {}): i18n {
  const { language } = locale;
  const translation = TRANSLATIONS[language];
  const terms = { ...translation.terms, ...terminology };
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: { ...translation, terms } } },
    // React Native renders strings as plain text, where HTML escapes would be visible.
    interpolation: { escapeValue: false },
  });
  const { formatter } = instance.services;
  formatter?.add('number', (value: number) => formatNumber(value, locale));
  // For an answer, which can be a year or a serial number.
  formatter?.add('ungrouped', (value: number) => formatNumberInput(value, locale.decimalSeparator));
  // For a term that starts the sentence in one language only.
  formatter?.add('capitalize', capitalizeText);
  return instance;
}
