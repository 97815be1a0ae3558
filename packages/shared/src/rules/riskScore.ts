import type { SeverityBand, SeverityMatrix } from '../schemas/config';
import type { Report } from '../schemas/report';

type SeverityLevels = Pick<Report, 'likelihood' | 'consequence'>;
type Severity = Pick<Report, 'risk_score' | 'severity_label'>;

export function calculateRiskScore(likelihood: number, consequence: number): number {
  return likelihood * consequence;
}

export function findSeverityBand(
  matrix: SeverityMatrix,
  riskScore: number,
): SeverityBand | undefined {
  return matrix.bands.find((band) => band.min <= riskScore && riskScore <= band.max);
}

export function calculateSeverity(
  { likelihood, consequence }: SeverityLevels,
  matrix: SeverityMatrix | undefined,
): Severity {
  if (likelihood === null || consequence === null)
    return { risk_score: null, severity_label: null };
  const riskScore = calculateRiskScore(likelihood, consequence);
  const band = matrix && findSeverityBand(matrix, riskScore);
  return { risk_score: riskScore, severity_label: band?.label ?? null };
}
