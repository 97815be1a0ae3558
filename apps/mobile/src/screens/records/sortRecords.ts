import type { TableRecord } from '@toeboard/shared';

/** A schedule creates an inspection weeks ahead, so its `created_at` means nothing to the user. */
function getRelevantTime({ table, record }: TableRecord): string {
  if (table !== 'inspections') return record.created_at;
  return record.completed_at ?? record.cancelled_at ?? record.scheduled_for ?? record.created_at;
}

function compareOldestFirst(first: TableRecord, second: TableRecord): number {
  const [firstTime, secondTime] = [getRelevantTime(first), getRelevantTime(second)];
  if (firstTime === secondTime) return 0;
  return firstTime < secondTime ? -1 : 1;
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
  const futureInspections = records
    .filter((tableRecord) => isFutureInspection(tableRecord, today))
    .sort(compareOldestFirst);
  return [
    ...records
      .filter((tableRecord) => !isFutureInspection(tableRecord, today))
      .sort((first, second) => compareOldestFirst(second, first)),
    ...futureInspections.filter(({ record }) => record.status !== 'cancelled'),
    ...futureInspections.filter(({ record }) => record.status === 'cancelled'),
  ];
}
