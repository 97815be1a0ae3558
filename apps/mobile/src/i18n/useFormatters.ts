import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useLocale } from '../providers/LocaleContext';
import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const currentTimeMs = useCurrentTime();
  return useMemo(() => createFormatters(t, locale, currentTimeMs), [t, locale, currentTimeMs]);
}
