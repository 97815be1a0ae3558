import { calculateRiskScore, findSeverityBand, type SeverityMatrix } from '@toeboard/shared';
import type { SeverityLevels } from '../../../store';

export interface SeverityRating extends SeverityLevels {
  score: number;
  label: string;
  bandColor: string | undefined;
}

/** Null when `matrix` has no cell for `levels`, as after the tenant has made it smaller. */
export function findRating(
  matrix: SeverityMatrix,
  levels: SeverityLevels | null,
): SeverityRating | null {
  if (!levels) return null;
  const { likelihood, consequence } = levels;
  if (likelihood > matrix.likelihood_levels || consequence > matrix.consequence_levels) return null;
  const score = calculateRiskScore(likelihood, consequence);
  const band = findSeverityBand(matrix, score);
  return band
    ? { likelihood, consequence, score, label: band.label, bandColor: band.colour }
    : null;
}
