import type { TableRecord } from '../schemas/records';

/**
 * A phone caches each visible record that is unfinished, was finished within
 * `finishedRetentionDays`, or is linked to an unfinished record, plus the `ownRecordCount` records
 * of the user that the server received last.
 */
export const WORKING_SET = { finishedRetentionDays: 30, ownRecordCount: 200 } as const;

const FINISHED_STATUSES = ['closed', 'completed', 'cancelled', 'rejected'];

/** The server's time of the transition that finished the record, or null while it is unfinished. */
export function getFinishedAt({ record }: TableRecord): string | null {
  if (!FINISHED_STATUSES.includes(record.status)) return null;
  return record.status_events.at(-1)?.received_at ?? record.updated_at;
}

/** True when `action` was raised from `source` or, for an inspection, from one of its answers. */
export function isRaisedFrom(action: TableRecord, source: TableRecord): boolean {
  if (action.table !== 'corrective_actions') return false;
  const candidates = source.table === 'inspections' ? source.record.answers : [source.record];
  return candidates.some(({ id }) => id === action.record.source_id);
}
