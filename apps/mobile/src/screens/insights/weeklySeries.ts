import {
  addDays,
  getWeekStart,
  reportTypeSchema,
  type Period,
  type ReportInsights,
  type ReportType,
} from '@toeboard/shared';

/** Two years. A longer period charts only its end, because more points would be unreadable. */
const MAX_WEEK_COUNT = 104;

export interface WeeklySeries {
  /** The Monday of each charted week, oldest first. */
  weekStarts: string[];
  /** Each `counts` has one entry for each of `weekStarts`. */
  series: { type: ReportType; counts: number[] }[];
  endsWithCurrentWeek: boolean;
}

/** Fills in the weeks without a report. An open start is the first week that has one. */
export function buildWeeklySeries(
  weeks: ReportInsights['weeks'],
  period: Period,
  today: string,
): WeeklySeries {
  const lastWeekStart = getWeekStart(period.end_date ?? today);
  const firstWeekStart = getWeekStart(period.start_date ?? weeks[0]?.week_start ?? lastWeekStart);
  const weekStarts = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    addDays(lastWeekStart, -7 * index),
  )
    .filter((weekStart) => weekStart >= firstWeekStart || weekStart === lastWeekStart)
    .reverse();

  const countsByWeek = new Map(weeks.map(({ week_start, counts }) => [week_start, counts]));
  const series = reportTypeSchema.options.map((type) => ({
    type,
    counts: weekStarts.map((weekStart) => countsByWeek.get(weekStart)?.[type] ?? 0),
  }));
  return {
    weekStarts,
    series,
    endsWithCurrentWeek: lastWeekStart === getWeekStart(today),
  };
}
