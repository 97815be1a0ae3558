import { recordTableSchema, type RecordTable } from '@toeboard/shared';
import { expect, it } from 'vitest';
import { DEFAULT_FILTER, type RecordFilter } from '../recordFilter';
import { buildServerSearch } from './serverSearch';

function buildSearch(changes: Partial<RecordFilter>) {
  return buildServerSearch({ ...DEFAULT_FILTER, ...changes }, recordTableSchema.options);
}

it.each<[Partial<RecordFilter>, RecordTable[]]>([
  [{}, ['reports', 'inspections', 'corrective_actions']],
  [{ kind: 'incident' }, ['reports']],
  [{ kind: 'action' }, ['corrective_actions']],
  [{ status: 'closed' }, ['reports', 'corrective_actions']],
  [{ isOverdueOnly: true }, ['inspections', 'corrective_actions']],
  [{ severityLabel: 'High' }, ['reports']],
  [{ status: 'draft' }, []],
])('searches for %j in %j', (changes, expectedTables) => {
  expect(buildSearch(changes).tables).toEqual(expectedTables);
});

it('sends no parameter for an unused filter', () => {
  expect(buildSearch({ scope: 'everyone', searchText: '  ' }).filter).toEqual({});
});

it('translates each filter to its parameter', () => {
  const { filter } = buildSearch({
    kind: 'incident',
    status: 'closed',
    ownerId: 'owner',
    siteId: 'site',
    severityLabel: 'High',
    period: { start_date: '2026-01-01' },
    searchText: ' hand ',
  });

  expect(filter).toEqual({
    is_mine: true,
    type: 'incident',
    status: 'closed',
    owner_id: 'owner',
    site_id: 'site',
    severity_label: 'High',
    start_date: '2026-01-01',
    search_text: 'hand',
  });
});
