import type { TableRecord } from '@toeboard/shared';
import type { RecordRow, RowContent } from '../recordRows';

export type ListRow = { id: string } & (RowContent | { type: 'older_heading' });

interface RowSources {
  /** Every draft and cached record, with queued changes applied. */
  cachedRows: RecordRow[];
  /** The rows of `cachedRows` that match the filter. */
  matchingRows: RecordRow[];
  serverRecords: TableRecord[];
  onDemandIds: string[];
}

const OLDER_HEADING: ListRow = { id: 'older_heading', type: 'older_heading' };

/**
 * The phone's matches, then those that only the server has. Where both have a record, the phone's
 * copy decides whether it matches, because it includes unsent changes.
 */
export function combineRows({
  cachedRows,
  matchingRows,
  serverRecords,
  onDemandIds,
}: RowSources): ListRow[] {
  const serverIds = new Set(serverRecords.map(({ record }) => record.id));
  const cachedIds = new Set(
    cachedRows
      .map((row) => (row.type === 'draft' ? row.draft.record_id : row.id))
      .filter((id) => serverIds.has(id)),
  );

  const olderRows = serverRecords.flatMap((tableRecord): ListRow | [] => {
    const { id } = tableRecord.record;
    if (!cachedIds.has(id)) return { id, type: tableRecord.table, tableRecord };
    // Opening an older record caches it, which must not move its row.
    return (onDemandIds.includes(id) && matchingRows.find((row) => row.id === id)) || [];
  });
  // A page can hold only cached records, and FlashList repeats onEndReached only for a new array.
  if (olderRows.length === 0) return [...matchingRows];

  const olderIds = new Set(olderRows.map(({ id }) => id));
  const recentRows = matchingRows.filter(({ id }) => !olderIds.has(id));
  return [...recentRows, OLDER_HEADING, ...olderRows];
}
