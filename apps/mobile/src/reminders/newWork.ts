import { getLocalDate, type TableRecord } from '@toeboard/shared';
import { listPendingRecords, type PendingWork } from './pendingWork';
import { createSubject, type Reminder } from './reminder';

const NEW_WORK_KINDS = ['new_approvals', 'new_actions', 'new_inspections'] as const;
const ASSIGNEE_FIELDS = ['owner_id', 'assignee_id'];

/** The version makes a reopened action or a resubmitted report new work. An edit leaves it as is. */
function getWorkKey({ record }: TableRecord): string {
  return `${record.id}.${record.status_version}`;
}

export function listWorkKeys({ assignments, approvals }: PendingWork): string[] {
  return [...assignments.map(({ tableRecord }) => tableRecord), ...approvals].map(getWorkKey);
}

/** The user behind the latest transition or reassignment. Null when the server acted on its own. */
function getLastActorId({ record }: TableRecord): string | null {
  const event = record.status_events.at(-1);
  const change = record.field_changes.filter(({ field }) => ASSIGNEE_FIELDS.includes(field)).at(-1);
  if (change && (!event || change.at >= event.received_at)) return change.actor_id;
  return event?.actor_id ?? null;
}

/**
 * One reminder for each kind of work that a colleague has passed to the user and that is not in
 * `knownKeys`. A recurring schedule adds an inspection every night, so those are not announced.
 */
export function listNewWorkReminders(
  work: PendingWork,
  knownKeys: string[],
  userId: string,
  nowMs: number,
): Reminder[] {
  const knownKeySet = new Set(knownKeys);
  const queuedRecordIds = new Set(work.queueItems.map(({ record_id }) => record_id));

  function isNewWork(tableRecord: TableRecord): boolean {
    if (knownKeySet.has(getWorkKey(tableRecord))) return false;
    // A record returns to the user's lists when the server refuses their change to it.
    if (queuedRecordIds.has(tableRecord.record.id)) return false;
    const actorId = getLastActorId(tableRecord);
    return actorId !== null && actorId !== userId;
  }

  return NEW_WORK_KINDS.map((kind) => {
    const records = listPendingRecords(work, kind, getLocalDate(nowMs)).filter(isNewWork);
    return {
      id: `${kind}.${nowMs}`,
      timeMs: null,
      subject: createSubject(kind, records),
      recordCount: records.length,
    };
  }).filter(({ recordCount }) => recordCount > 0);
}
