import { createApiError } from '../errors';
import type { ChecklistItem, ReportType, TenantConfig } from '../schemas/config';
import type { InspectionInsights, ReportInsights } from '../schemas/insights';
import type { Role } from '../schemas/user';
import { isReviewer } from './visibility';

const FAILED_ITEM_COUNT = 10;

type FailedItem = InspectionInsights['failed_items'][number];
export type ItemFailCount = Pick<FailedItem, 'checklist_id' | 'item_id' | 'fail_count'>;

/** A number of reports that share a week, a type and a matrix cell. */
export interface ReportGroup {
  week_start: string;
  type: ReportType;
  likelihood: number | null;
  consequence: number | null;
  report_count: number;
}

export function assertCanViewInsights(role: Role): void {
  if (!isReviewer(role)) throw createApiError('forbidden', `role ${role} cannot read insights`);
}

function countReports(groups: { report_count: number }[]): number {
  return groups.reduce((total, group) => total + group.report_count, 0);
}

function countByWeek(groups: ReportGroup[]): ReportInsights['weeks'] {
  const countsByWeek = new Map<string, Record<ReportType, number>>();
  for (const { week_start, type, report_count } of groups) {
    const counts = countsByWeek.get(week_start) ?? { incident: 0, near_miss: 0, observation: 0 };
    counts[type] += report_count;
    countsByWeek.set(week_start, counts);
  }
  return [...countsByWeek]
    .map(([week_start, counts]) => ({ week_start, counts }))
    .sort((first, second) => first.week_start.localeCompare(second.week_start));
}

function countByMatrixCell(groups: ReportGroup[]): ReportInsights['matrix_cells'] {
  const cellByKey = new Map<string, ReportInsights['matrix_cells'][number]>();
  for (const { likelihood, consequence, report_count } of groups) {
    if (likelihood === null || consequence === null) continue;
    const key = `${likelihood}/${consequence}`;
    const cell = cellByKey.get(key) ?? { likelihood, consequence, report_count: 0 };
    cell.report_count += report_count;
    cellByKey.set(key, cell);
  }
  return [...cellByKey.values()].sort(
    (first, second) =>
      first.likelihood - second.likelihood || first.consequence - second.consequence,
  );
}

export function summarizeReports(groups: ReportGroup[]): ReportInsights {
  const totalCount = countReports(groups);
  const matrixCells = countByMatrixCell(groups);
  return {
    total_count: totalCount,
    weeks: countByWeek(groups),
    matrix_cells: matrixCells,
    unrated_count: totalCount - countReports(matrixCells),
  };
}

/** Takes the name and text from the latest version of the checklist that has the item. */
function describeFailedItem(count: ItemFailCount, config: TenantConfig): FailedItem {
  const isFailedItem = ({ id }: ChecklistItem): boolean => id === count.item_id;
  const [checklist] = config.checklists
    .filter(({ id, items }) => id === count.checklist_id && items.some(isFailedItem))
    .sort((first, second) => second.version - first.version);
  return {
    ...count,
    checklist_name: checklist?.name ?? '',
    item_text: checklist?.items.find(isFailedItem)?.text ?? '',
  };
}

export function rankFailedItems(counts: ItemFailCount[], config: TenantConfig): FailedItem[] {
  return [...counts]
    .sort(
      (first, second) =>
        second.fail_count - first.fail_count ||
        first.item_id.localeCompare(second.item_id) ||
        first.checklist_id.localeCompare(second.checklist_id),
    )
    .slice(0, FAILED_ITEM_COUNT)
    .map((count) => describeFailedItem(count, config));
}
