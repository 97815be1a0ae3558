import { z } from 'zod';
import { LANGUAGES, resolveLocale, type Locale, type SystemLocale } from '../i18n/locale';
import type { Unsubscribe } from '../store/dependencies';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Synchronous, so that the first frame already has the chosen theme and language. */
export interface PreferenceStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
}

export interface SystemLocaleSource {
  getSystemLocale: () => SystemLocale;
  /** Calls `listener` whenever the phone's language or region settings may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

interface PreferenceStoreDependencies {
  storage: PreferenceStorage;
  localeSource: SystemLocaleSource;
  logError: (error: unknown) => void;
}

/** The preferences belong to the phone, so they apply to every user and outlive a sign-out. */
export interface PreferenceStore {
  getPreferences: () => Preferences;
  /** Returns false if `changes` could not be stored. They then apply until the app exits. */
  setPreferences: (changes: Partial<Preferences>) => boolean;
  /** Returns the same object until the language or a region setting changes. */
  getLocale: () => Locale;
  /** Calls `listener` whenever the preferences or the locale may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createPreferenceStore({
  storage,
  localeSource,
  logError,
}: PreferenceStoreDependencies): PreferenceStore {
  const listeners = new Set<() => void>();
  let preferences = preferencesSchema.parse({
    theme: readPreference('theme'),
    language: readPreference('language'),
  });
  let locale = readLocale();

  function readPreference(name: keyof Preferences): string | null {
    try {
      return storage.getItem(name);
    } catch (error) {
      logError(error);
      return null;
    }
  }

  function writePreferences(changes: Partial<Preferences>): boolean {
    try {
      for (const [name, value] of Object.entries(changes)) storage.setItem(name, value);
      return true;
    } catch (error) {
      logError(error);
      return false;
    }
  }

  function setPreferences(changes: Partial<Preferences>): boolean {
    preferences = { ...preferences, ...changes };
    listeners.forEach((listener) => listener());
    return writePreferences(changes);
  }

  function readLocale(): Locale {
    return resolveLocale(preferences.language, localeSource.getSystemLocale());
  }

  // Reads the phone's settings on each call, because a background task receives no change event.
  function getLocale(): Locale {
    const currentLocale = readLocale();
    if (JSON.stringify(currentLocale) !== JSON.stringify(locale)) locale = currentLocale;
    return locale;
  }

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    const unsubscribeFromSystem = localeSource.subscribe(listener);
    return () => {
      listeners.delete(listener);
      unsubscribeFromSystem();
    };
  }

  return { getPreferences: () => preferences, setPreferences, getLocale, subscribe };
}
