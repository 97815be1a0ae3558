import type { Report } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { selectConfig } from '../../store';
import { describeSeverity, type Severity } from './describeSeverity';

export function useSeverity(report: Report): Severity | null {
  const { t } = useTranslation();
  return describeSeverity({ t, config: useAppSelector(selectConfig) }, report);
}
