import type { CorrectiveAction } from '../schemas/correctiveAction';
import type { Inspection } from '../schemas/inspection';
import type { TableRecord } from '../schemas/records';

export function isActionOverdue(action: CorrectiveAction, today: string): boolean {
  return action.status !== 'closed' && action.due_date < today;
}

/** Only `planned` is stored for an unfinished inspection; `overdue` and `in_progress` are derived. */
export function isInspectionOverdue({ status, scheduled_for }: Inspection, today: string): boolean {
  return status === 'planned' && scheduled_for !== null && scheduled_for < today;
}

export function isRecordOverdue({ table, record }: TableRecord, today: string): boolean {
  if (table === 'reports') return false;
  return table === 'inspections'
    ? isInspectionOverdue(record, today)
    : isActionOverdue(record, today);
}
