import dayjs from 'dayjs';
import type { CorrectiveAction } from '../schemas/correctiveAction';

/** The calendar date at `timeMs` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

export function isActionOverdue(action: CorrectiveAction, today: string): boolean {
  return action.status !== 'closed' && action.due_date < today;
}
