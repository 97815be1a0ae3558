import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  return useMemo(() => createFormatters(t, currentTimeMs), [t, currentTimeMs]);
}
