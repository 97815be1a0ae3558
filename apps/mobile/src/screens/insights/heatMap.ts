import {
  calculateRiskScore,
  findSeverityBand,
  type ReportInsights,
  type SeverityBand,
  type SeverityMatrix,
} from '@toeboard/shared';
import { sumCounts } from './insightTotals';

export interface HeatMapCell {
  likelihood: number;
  consequence: number;
  reportCount: number;
  band: SeverityBand | undefined;
}

export interface HeatMap {
  getCell: (likelihood: number, consequence: number) => HeatMapCell;
  maxCount: number;
  /** The highest band comes first. */
  bandTotals: { band: SeverityBand; reportCount: number }[];
  /** Reports rated on a larger matrix than the tenant has now. */
  offScaleCount: number;
}

function countReports(cells: HeatMapCell[]): number {
  return sumCounts(cells.map((cell) => cell.reportCount));
}

export function buildHeatMap(
  matrix: SeverityMatrix,
  counts: ReportInsights['matrix_cells'],
): HeatMap {
  function getCell(likelihood: number, consequence: number): HeatMapCell {
    const count = counts.find(
      (cell) => cell.likelihood === likelihood && cell.consequence === consequence,
    );
    const band = findSeverityBand(matrix, calculateRiskScore(likelihood, consequence));
    return { likelihood, consequence, reportCount: count?.report_count ?? 0, band };
  }

  const cells = counts
    .filter(({ likelihood }) => likelihood <= matrix.likelihood_levels)
    .filter(({ consequence }) => consequence <= matrix.consequence_levels)
    .map(({ likelihood, consequence }) => getCell(likelihood, consequence));
  return {
    getCell,
    maxCount: Math.max(0, ...cells.map((cell) => cell.reportCount)),
    bandTotals: [...matrix.bands]
      .sort((first, second) => second.min - first.min)
      .map((band) => ({
        band,
        reportCount: countReports(cells.filter((cell) => cell.band === band)),
      })),
    offScaleCount: sumCounts(counts.map((cell) => cell.report_count)) - countReports(cells),
  };
}
