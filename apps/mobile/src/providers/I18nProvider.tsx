import type { Tenant } from '@toeboard/shared';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';

interface I18nProviderProps {
  terminology?: Tenant['terminology'];
  children: ReactNode;
}

export function I18nProvider({ terminology, children }: I18nProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(terminology), [terminology]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
