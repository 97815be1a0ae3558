// Hermes has no Intl.PluralRules, so the polyfill must load before i18next.
import 'intl-pluralrules';
import type { Tenant } from '@toeboard/shared';
import { createInstance, type i18n } from 'i18next';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Creates an initialised instance in which `terminology` overrides the default terms. */
export function createI18n(terminology: Tenant['terminology'] = {}): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: { ...en, terms: { ...en.terms, ...terminology } } } },
    // React Native renders strings as plain text, where HTML escapes would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
