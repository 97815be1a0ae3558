import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const STRINGS_DIRECTORY = path.join(import.meta.dirname, '../../../apps/mobile/src/i18n');

/** Returns the text that the app shows for `key` at a tenant with the default terminology. */
export type Translator = (key: string, values?: Record<string, string | number>) => string;

function readStrings(language: string) {
  const directory = path.join(STRINGS_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

export function createTranslator(locale: string): Translator {
  const { language } = new Intl.Locale(locale);
  const strings = readStrings(language);
  const inlineTerms = Object.fromEntries(
    Object.entries<string>(strings.terms).map(([key, term]) => [key, term.toLowerCase()]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: strings } },
    interpolation: { escapeValue: false, defaultVariables: inlineTerms },
  });

  return (key, values = {}) => {
    if (!i18n.exists(key, values)) throw new Error(`language ${language} has no key ${key}`);
    const text = i18n.t(key, values);
    // A term that starts the text is not inline.
    return text.charAt(0).toUpperCase() + text.slice(1);
  };
}
