import { createContext } from 'react';
import type { Locale } from '../i18n/locale';
import { useRequiredContext } from './useRequiredContext';

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
