import { addDays, getWeekStart, type Period } from '@toeboard/shared';

export const ALL_TIME: Period = {};

const PRESET_WEEK_COUNTS = [4, 12, 52];

export interface PeriodPreset {
  /** Null for all time. */
  weekCount: number | null;
  period: Period;
}

/** The current week so far, and the whole weeks before it. */
export function getRecentWeeks(today: string, weekCount: number): Period {
  return { start_date: addDays(getWeekStart(today), -7 * (weekCount - 1)), end_date: today };
}

export function listPeriodPresets(today: string): PeriodPreset[] {
  return [
    ...PRESET_WEEK_COUNTS.map((weekCount) => ({
      weekCount,
      period: getRecentWeeks(today, weekCount),
    })),
    { weekCount: null, period: ALL_TIME },
  ];
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.start_date === second.start_date && first.end_date === second.end_date;
}

export function isDateInPeriod(date: string, { start_date, end_date }: Period): boolean {
  return date >= (start_date ?? date) && date <= (end_date ?? date);
}
