import dayjs from 'dayjs';
import type { CorrectiveAction } from '../schemas/correctiveAction';
import type { Inspection } from '../schemas/inspection';

/** The calendar date at `timeMs` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

export function isActionOverdue(action: CorrectiveAction, today: string): boolean {
  return action.status !== 'closed' && action.due_date < today;
}

/** Only `planned` is stored for an unfinished inspection; `overdue` and `in_progress` are derived. */
export function isInspectionOverdue({ status, scheduled_for }: Inspection, today: string): boolean {
  return status === 'planned' && scheduled_for !== null && scheduled_for < today;
}
