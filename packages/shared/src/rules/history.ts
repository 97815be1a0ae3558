import type { Media } from '../schemas/media';
import type { FieldChange, FieldValue, RecordBase } from '../schemas/recordBase';
import type { ChangeContext } from './context';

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
  { actor, now, generateId }: ChangeContext,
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
