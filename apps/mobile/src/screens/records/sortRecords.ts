import type { TableRecord } from '@toeboard/shared';
import { sortRecordsByKey } from '../../store';

/** A schedule creates an inspection weeks ahead, so its `created_at` means nothing to the user. */
function getRelevantTime({ table, record }: TableRecord): string {
  if (table !== 'inspections') return record.created_at;
  return record.completed_at ?? record.cancelled_at ?? record.scheduled_for ?? record.created_at;
}

function getRelevantTimeMs(tableRecord: TableRecord): number {
  return Date.parse(getRelevantTime(tableRecord));
}

function isFutureInspection({ table, record }: TableRecord, today: string): boolean {
  return (
    table === 'inspections' &&
    record.status !== 'completed' &&
    (record.scheduled_for ?? today) > today
  );
}

/** Newest first, then the inspections dated after `today`, which would otherwise fill the screen. */
export function sortRecords(records: TableRecord[], today: string): TableRecord[] {
  const futureInspections = sortRecordsByKey(
    records.filter((tableRecord) => isFutureInspection(tableRecord, today)),
    getRelevantTimeMs,
  );
  return [
    ...sortRecordsByKey(
      records.filter((tableRecord) => !isFutureInspection(tableRecord, today)),
      (tableRecord) => -getRelevantTimeMs(tableRecord),
    ),
    ...futureInspections.filter(({ record }) => record.status !== 'cancelled'),
    ...futureInspections.filter(({ record }) => record.status === 'cancelled'),
  ];
}
