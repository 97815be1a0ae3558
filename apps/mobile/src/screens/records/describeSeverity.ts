import { findSeverityBand, type Report } from '@toeboard/shared';
import type { LabelContext } from '../../i18n/labelContext';

export interface Severity {
  score: number;
  label: string;
  /** Undefined when the matrix has changed and now gives the score a different label. */
  bandColor: string | undefined;
}

/** Null until a reviewer has set the report's severity. */
export function describeSeverity(
  { t, config }: Pick<LabelContext, 't' | 'config'>,
  { risk_score, severity_label }: Report,
): Severity | null {
  if (risk_score === null) return null;
  const band = config && findSeverityBand(config.severity_matrix, risk_score);
  return {
    score: risk_score,
    label: severity_label ?? t('records.unlabelledSeverity'),
    bandColor: band?.label === severity_label ? band.colour : undefined,
  };
}
