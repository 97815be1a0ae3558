import type { Media } from '../schemas/media';
import type { FieldChange, FieldValue, RecordBase, StatusEvent } from '../schemas/recordBase';
import type { HistoryContext } from './context';

export type FieldDifference = Pick<FieldChange, 'field' | 'old_value' | 'new_value'>;

/** `updated_at` strictly increases, even within one millisecond or after a clock correction. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: string): string {
  return new Date(Math.max(Date.parse(now), Date.parse(previousUpdatedAt) + 1)).toISOString();
}

export function diffFields<Field extends string>(
  fields: readonly Field[],
  before: Record<Field, FieldValue>,
  after: Record<Field, FieldValue>,
): FieldDifference[] {
  return fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, old_value: before[field], new_value: after[field] }));
}

export function diffMedia(before: Media[], after: Media[]): FieldDifference[] {
  const beforeIds = before.map(({ id }) => id);
  const afterIds = after.map(({ id }) => id);
  const removedIds = beforeIds.filter((id) => !afterIds.includes(id));
  const addedIds = afterIds.filter((id) => !beforeIds.includes(id));
  return [
    ...removedIds.map((id) => ({ field: 'media', old_value: id, new_value: null })),
    ...addedIds.map((id) => ({ field: 'media', old_value: null, new_value: id })),
  ];
}

/** Adds `differences` to the record's history, and advances `updated_at`. */
export function appendFieldChanges<Target extends RecordBase>(
  record: Target,
  differences: FieldDifference[],
  { actor, now, generateId }: HistoryContext,
): Target {
  const fieldChanges = differences.map((difference) => ({
    ...difference,
    id: generateId(),
    actor_id: actor.id,
    at: now,
  }));
  return {
    ...record,
    updated_at: getNextUpdatedAt(record.updated_at, now),
    field_changes: [...record.field_changes, ...fieldChanges],
  };
}

type StatusEventDetails = Pick<
  StatusEvent,
  'record_type' | 'transition' | 'from_status' | 'reason' | 'at'
>;

/** Adds the event that led to the record's current status. */
export function appendStatusEvent<Target extends RecordBase & { status: string }>(
  record: Target,
  details: StatusEventDetails,
  { actor, now, generateId }: HistoryContext,
): Target {
  const event: StatusEvent = {
    ...details,
    id: generateId(),
    record_id: record.id,
    to_status: record.status,
    actor_id: actor.id,
    received_at: now,
  };
  return { ...record, status_events: [...record.status_events, event] };
}

/** The common fields of a new record, which has no media or history yet. */
export function buildRecordBase(
  id: string,
  createdAt: string | undefined,
  { actor, now }: HistoryContext,
): RecordBase {
  return {
    id,
    tenant_id: actor.tenant_id,
    status_version: 0,
    created_at: createdAt ?? now,
    received_at: now,
    updated_at: now,
    media: [],
    status_events: [],
    field_changes: [],
  };
}
