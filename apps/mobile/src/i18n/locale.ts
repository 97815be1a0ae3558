export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

const FALLBACK_LANGUAGE: Language = 'en';

/** Never translated, so that a user can find their language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** The phone's region settings, which apply in every language. */
interface RegionFormats {
  uses24HourClock: boolean;
  /** Also the separator on the phone's numeric keypad. */
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface SystemLocale extends RegionFormats {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
}

export interface Locale extends RegionFormats {
  language: Language;
  /** The BCP 47 tag of `language` in the phone's region, such as `es-MX`. */
  languageTag: string;
}

/** `Intl` throws on a tag with any other region subtag. */
const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/;

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** With `system`, the language is the first of the phone's languages that the app has. */
export function resolveLocale(preference: Language | 'system', systemLocale: SystemLocale): Locale {
  const { languageCodes, regionCode, ...formats } = systemLocale;
  const language =
    preference === 'system' ? (languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE) : preference;
  const hasRegion = regionCode !== null && REGION_CODE_PATTERN.test(regionCode);
  return { ...formats, language, languageTag: hasRegion ? `${language}-${regionCode}` : language };
}
