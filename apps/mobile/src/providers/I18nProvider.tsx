import type { Tenant } from '@toeboard/shared';
import { useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { useDevice } from './DeviceContext';
import { LocaleContext } from './LocaleContext';

interface I18nProviderProps {
  terminology?: Tenant['terminology'];
  children: ReactNode;
}

export function I18nProvider({ terminology, children }: I18nProviderProps): ReactElement {
  const { preferences } = useDevice();
  const locale = useSyncExternalStore(preferences.subscribe, preferences.getLocale);
  const i18n = useMemo(() => createI18n(locale, terminology), [locale, terminology]);
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
