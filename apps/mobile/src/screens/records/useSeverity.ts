import { findSeverityBand, type Report } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { selectConfig } from '../../store';

interface Severity {
  score: number;
  label: string;
  /** Undefined when the matrix has changed and now gives the score a different label. */
  bandColor: string | undefined;
}

/** Null until a reviewer has set the report's severity. */
export function useSeverity({ risk_score, severity_label }: Report): Severity | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectConfig);
  if (risk_score === null) return null;
  const band = config && findSeverityBand(config.severity_matrix, risk_score);
  return {
    score: risk_score,
    label: severity_label ?? t('records.unlabelledSeverity'),
    bandColor: band?.label === severity_label ? band.colour : undefined,
  };
}
