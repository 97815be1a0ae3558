import type { RecordTable, TableRecord } from '@toeboard/shared';
import { expect, it } from 'vitest';
import { findNextPageRequest, mergePages, type TablePage } from './searchPages';

/** Each record's id is its year. */
function buildPage(
  table: RecordTable,
  years: number[],
  next_cursor: string | null = null,
): TablePage {
  const records = years.map((year) => {
    const time = `${year}-01-01T00:00:00.000Z`;
    return {
      table,
      record: { id: String(year), occurred_at: time, created_at: time },
    } as TableRecord;
  });
  return { table, records, next_cursor };
}

function listMergedYears(pages: TablePage[]) {
  return mergePages(pages).map(({ record }) => Number(record.id));
}

it('interleaves complete tables, newest first', () => {
  const pages = [buildPage('reports', [2025, 2021]), buildPage('corrective_actions', [2023])];

  expect(listMergedYears(pages)).toEqual([2025, 2023, 2021]);
});

it('withholds a record while an unloaded page could hold a newer one', () => {
  const pages = [
    buildPage('reports', [2025, 2023], 'next'),
    buildPage('corrective_actions', [2024, 2020]),
  ];

  expect(listMergedYears(pages)).toEqual([2025, 2024, 2023]);
});

it('lists a record once when two pages hold it', () => {
  const pages = [buildPage('reports', [2025], 'next'), buildPage('reports', [2025, 2024])];

  expect(listMergedYears(pages)).toEqual([2025, 2024]);
});

it('requests the table whose oldest loaded record is newest', () => {
  const pages = [buildPage('reports', [2020], 'a'), buildPage('corrective_actions', [2024], 'b')];

  expect(findNextPageRequest(pages)).toEqual({ table: 'corrective_actions', cursor: 'b' });
});

it('requests nothing after the last page of every table', () => {
  const pages = [buildPage('reports', [2025], 'next'), buildPage('reports', [2024])];

  expect(findNextPageRequest(pages)).toBeUndefined();
});
