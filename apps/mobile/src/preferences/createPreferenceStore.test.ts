import { expect, it, vi } from 'vitest';
import { FakeLocaleSource } from '../../../../dev/fakes/device/FakeLocaleSource';
import { FakePreferenceStorage } from '../../../../dev/fakes/device/FakePreferenceStorage';
import { createPreferenceStore } from './createPreferenceStore';

const DEFAULT_PREFERENCES = { theme: 'system', language: 'system' };

function createDependencies() {
  return {
    storage: new FakePreferenceStorage(),
    localeSource: new FakeLocaleSource(),
    logError: vi.fn(),
  };
}

it('follows the system on a new installation', () => {
  expect(createPreferenceStore(createDependencies()).getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

it('loads the preferences that an earlier run stored', () => {
  const dependencies = createDependencies();
  const preferences = { theme: 'dark', language: 'es' } as const;

  createPreferenceStore(dependencies).setPreferences(preferences);

  expect(createPreferenceStore(dependencies).getPreferences()).toEqual(preferences);
});

it('replaces only an invalid value with its default', () => {
  const dependencies = createDependencies();
  dependencies.storage.setItem('theme', 'sepia');
  dependencies.storage.setItem('language', 'es');

  const preferences = createPreferenceStore(dependencies).getPreferences();

  expect(preferences).toEqual({ theme: 'system', language: 'es' });
});

it('uses the defaults when the storage is unreadable', () => {
  const dependencies = createDependencies();
  dependencies.storage.setItem('theme', 'dark');
  dependencies.storage.isFailing = true;

  expect(createPreferenceStore(dependencies).getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

it('applies a preference that it cannot store', () => {
  const dependencies = createDependencies();
  const store = createPreferenceStore(dependencies);
  dependencies.storage.isFailing = true;

  store.setPreferences({ language: 'es' });

  expect(store.getLocale().language).toBe('es');
});

it('returns a changed system language with no subscriber', () => {
  const dependencies = createDependencies();
  const store = createPreferenceStore(dependencies);

  dependencies.localeSource.setSystemLocale({ languageCodes: ['es'] });

  expect(store.getLocale().language).toBe('es');
});
