import type { RecordTable, TableRecord } from '@toeboard/shared';
import type { RootState } from '../store/rootReducer';
import { selectAssignments, type Assignment } from '../store/selectors/assignmentSelectors';
import { selectQueueItems } from '../store/selectors/queueSelectors';
import { selectSessionEndReason } from '../store/selectors/sessionSelectors';
import { selectActionsToVerify, selectReportsToReview } from '../store/selectors/workSelectors';
import type { QueueItem } from '../sync/queueItem';
import type { RecordReminderKind, ReminderSubject } from './reminder';

/** Everything that a reminder can be about. */
export interface PendingWork {
  assignments: Assignment[];
  approvals: TableRecord[];
  queueItems: Pick<QueueItem, 'record_id' | 'created_at'>[];
}

export function getPendingWork(state: RootState): PendingWork {
  const queueItems = selectQueueItems(state);
  // An ended session no longer learns of changes to its records, but its queue still needs sending.
  if (selectSessionEndReason(state)) return { assignments: [], approvals: [], queueItems };
  return {
    assignments: selectAssignments(state),
    approvals: [...selectReportsToReview(state), ...selectActionsToVerify(state)],
    queueItems,
  };
}

export function listAssignments(work: PendingWork, table: RecordTable): Assignment[] {
  return work.assignments.filter(({ tableRecord }) => tableRecord.table === table);
}

/** The records that a reminder of `kind` can cover on `date`. */
export function listPendingRecords(
  work: PendingWork,
  kind: RecordReminderKind,
  date: string,
): TableRecord[] {
  const isDue = ({ dueDate }: Assignment): boolean => dueDate !== null && dueDate <= date;
  const getRecord = ({ tableRecord }: Assignment): TableRecord => tableRecord;
  switch (kind) {
    case 'due_actions':
      return listAssignments(work, 'corrective_actions').filter(isDue).map(getRecord);
    case 'due_inspections':
      return listAssignments(work, 'inspections').filter(isDue).map(getRecord);
    case 'new_actions':
      return listAssignments(work, 'corrective_actions').map(getRecord);
    case 'new_inspections':
      return listAssignments(work, 'inspections').map(getRecord);
    case 'new_approvals':
      return work.approvals;
  }
}

/** False once the work that a delivered reminder announced no longer needs the user. */
export function isSubjectPending(
  subject: ReminderSubject,
  work: PendingWork,
  today: string,
): boolean {
  if (subject.kind === 'unsent_work') return work.queueItems.length > 0;
  return listPendingRecords(work, subject.kind, today).some(
    ({ record }) => !subject.record || record.id === subject.record.id,
  );
}
