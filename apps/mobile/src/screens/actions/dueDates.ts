import { getLocalDate, isActionOverdue, type CorrectiveAction } from '@toeboard/shared';
import dayjs from 'dayjs';

// Every date here is a calendar date, `YYYY-MM-DD`.

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(dayjs(date).add(dayCount, 'day').valueOf());
}

/** Zero unless the action is overdue. */
export function countOverdueDays(action: CorrectiveAction, today: string): number {
  if (!isActionOverdue(action, today)) return 0;
  // Where daylight saving starts at midnight, that day starts at 01:00 and the difference is fractional.
  return Math.round(dayjs(today).diff(action.due_date, 'day', true));
}
