import { describe, expect, it } from 'vitest';
import { TRANSLATIONS } from './createI18n';
import { LANGUAGES } from './locale';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

/** Returns each string under its dotted key. */
function flattenStrings(node: object, keyPrefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

function listBaseKeys(keys: string[]) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** Keeps each variable's format, except `capitalize`, which depends on the word order. */
function listVariables(text: string) {
  return [...new Set(text.replaceAll(', capitalize', '').match(/{{.*?}}/g))].sort();
}

const englishStrings = new Map(flattenStrings(TRANSLATIONS.en));
const englishKeys = [...englishStrings.keys()];

describe.each(LANGUAGES)('the %s strings', (language) => {
  const strings = flattenStrings(TRANSLATIONS[language]);

  it('have every plural form of the language, and no other', () => {
    const isPlural = (key: string) => PLURAL_SUFFIX.test(key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listBaseKeys(englishKeys.filter(isPlural)).flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    const pluralKeys = strings.map(([key]) => key).filter(isPlural);

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  it('are never blank', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    const strings = flattenStrings(TRANSLATIONS[language]);

    it('has exactly the English keys', () => {
      expect(listBaseKeys(strings.map(([key]) => key))).toEqual(listBaseKeys(englishKeys));
    });

    it('interpolates the same variables as English', () => {
      const expectedVariables = strings.map(([key]) => {
        const englishKey = englishStrings.has(key) ? key : key.replace(PLURAL_SUFFIX, '_other');
        return [key, listVariables(englishStrings.get(englishKey) ?? '')];
      });

      expect(strings.map(([key, text]) => [key, listVariables(text)])).toEqual(expectedVariables);
    });
  },
);
