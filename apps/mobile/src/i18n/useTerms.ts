import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTerms, type Terms } from './terms';

export function useTerms(): Terms {
  const { t } = useTranslation();
  return useMemo(() => createTerms(t), [t]);
}
