import { isActionOverdue, type CorrectiveAction } from '@toeboard/shared';
import dayjs from 'dayjs';

/** Zero unless the action is overdue. `today` is `YYYY-MM-DD`. */
export function countOverdueDays(action: CorrectiveAction, today: string): number {
  if (!isActionOverdue(action, today)) return 0;
  // The difference is fractional when daylight saving skips the midnight of either date.
  return Math.round(dayjs(today).diff(action.due_date, 'day', true));
}
