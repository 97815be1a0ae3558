import { expect, it } from 'vitest';
import { UK_SYSTEM_LOCALE } from '../../../../dev/fakes/device/FakeLocaleSource';
import { resolveLocale } from './locale';

it.each([
  [['es', 'en'], 'es'],
  [['pt', 'es', 'en'], 'es'],
  [['de'], 'en'],
  [[], 'en'],
])('resolves the system languages %j to %s', (languageCodes, expectedLanguage) => {
  const { language } = resolveLocale('system', { ...UK_SYSTEM_LOCALE, languageCodes });

  expect(language).toBe(expectedLanguage);
});

it.each([
  ['MX', 'es-MX'],
  ['419', 'es-419'],
  ['GLOBAL_1', 'es'],
  [null, 'es'],
])('combines the chosen language with region %s as %s', (regionCode, expectedTag) => {
  expect(resolveLocale('es', { ...UK_SYSTEM_LOCALE, regionCode }).languageTag).toBe(expectedTag);
});
