import type { Insights, InspectionInsights } from '@toeboard/shared';

export type ActionTotal = 'open' | 'overdue';

export function sumCounts(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

/** The scheduled inspections that are completed or past their date. */
export function countDueInspections(inspections: InspectionInsights): number {
  return inspections.on_time_count + inspections.late_count + inspections.overdue_count;
}

/** Null when none was due. Rounds down, so that 100 means every one. */
export function calculateOnTimePercentage(inspections: InspectionInsights): number | null {
  const dueCount = countDueInspections(inspections);
  return dueCount === 0 ? null : Math.floor((100 * inspections.on_time_count) / dueCount);
}

export function hasAnyRecords({ reports, actions, inspections }: Insights): boolean {
  return [
    reports?.total_count,
    actions?.raised_count,
    actions?.earlier_open_count,
    inspections?.completed_count,
    inspections?.overdue_count,
  ].some(Boolean);
}
