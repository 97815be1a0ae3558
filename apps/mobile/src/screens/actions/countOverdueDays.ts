import { isActionOverdue, type CorrectiveAction } from '@toeboard/shared';
import { countDaysSince } from '../records/countDaysSince';

/** Zero unless the action is overdue. `today` is `YYYY-MM-DD`. */
export function countOverdueDays(action: CorrectiveAction, today: string): number {
  return isActionOverdue(action, today) ? countDaysSince(action.due_date, today) : 0;
}
