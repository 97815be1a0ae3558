import {
  getRecordTime,
  type RecordTable,
  type SearchPage,
  type TableRecord,
} from '@toeboard/shared';

export interface TablePage extends SearchPage {
  table: RecordTable;
}

export interface PageRequest {
  table: RecordTable;
  cursor?: string;
}

function getTimeMs(tableRecord: TableRecord): number {
  return Date.parse(getRecordTime(tableRecord));
}

function getOldestTimeMs({ records }: TablePage): number {
  return Math.min(...records.map(getTimeMs));
}

/** Of the tables that have more pages, the last page of the one loaded least far back in time. */
function findLimitingPage(pages: TablePage[]): TablePage | undefined {
  const lastPageByTable = new Map(pages.map((page) => [page.table, page]));
  return [...lastPageByTable.values()]
    .filter((page) => page.next_cursor !== null)
    .sort((first, second) => getOldestTimeMs(second) - getOldestTimeMs(first))[0];
}

export function findNextPageRequest(pages: TablePage[]): PageRequest | undefined {
  const page = findLimitingPage(pages);
  return page?.next_cursor ? { table: page.table, cursor: page.next_cursor } : undefined;
}

/**
 * Merges the pages of several tables, newest first. A record is withheld while an unloaded page
 * could hold a newer one, so loading a page only ever adds to the end.
 */
export function mergePages(pages: TablePage[]): TableRecord[] {
  const limitingPage = findLimitingPage(pages);
  const minTimeMs = limitingPage ? getOldestTimeMs(limitingPage) : -Infinity;
  // A record that is edited between two requests can be on both pages.
  const recordsById = new Map(
    pages.flatMap(({ records }) => records).map((entry) => [entry.record.id, entry]),
  );
  return [...recordsById.values()]
    .filter((tableRecord) => getTimeMs(tableRecord) >= minTimeMs)
    .sort((first, second) => getTimeMs(second) - getTimeMs(first));
}
