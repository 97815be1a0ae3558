import { SEARCH_PAGE_SIZE, type RecordTable, type SearchQuery } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateId } from '../support/builders';
import { buildAnswer } from '../support/server/testRecords';
import { buildMinimalTenantFile } from '../support/server/testTenant';
import { BACKENDS, createStaffedTenant, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

const MARCH_15 = { start_date: '2020-03-15', end_date: '2020-03-15' };

describe.each(BACKENDS)('search filters on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let worker: SignedInUser;
  let office: SignedInUser;
  let labelById: Map<string, string>;

  beforeAll(async () => {
    const file = buildMinimalTenantFile({ time_zone: 'Pacific/Pago_Pago' });
    ({ worker, office } = await createStaffedTenant(backend, file));
    const scheduleInspection = (scheduled_for: string) =>
      office.inspections.create({ kind: 'scheduled', scheduled_for });
    // The zone is UTC-11, so 15 March starts at 11:00 UTC.
    const recordByLabel = {
      unrated: await worker.reports.create({ occurred_at: '2020-03-15T10:59:59.999Z' }),
      low: await office.reports.create({
        occurred_at: '2020-03-15T11:00:00Z',
        likelihood: 2,
        consequence: 2,
      }),
      high: await office.reports.create({
        occurred_at: '2020-03-16T11:00:00Z',
        type: 'observation',
        likelihood: 4,
        consequence: 3,
      }),
      overdueAction: await office.actions.create({
        owner_id: worker.id,
        due_date: '2020-04-01',
        created_at: '2020-03-16T10:00:00Z',
      }),
      futureAction: await worker.actions.create({ due_date: '2999-01-01' }),
      overdue: await scheduleInspection('2020-03-15'),
      planned: await scheduleInspection('2999-01-01'),
      completed: await worker.inspections.transition(
        await worker.inspections.create(),
        'complete',
        { checklist_version: 1, answers: [buildAnswer()], transitioned_at: '2020-03-16T10:00:00Z' },
      ),
    };
    labelById = new Map(Object.entries(recordByLabel).map(([label, { id }]) => [id, label]));
  });

  async function searchLabels(table: RecordTable, query: SearchQuery) {
    const page = await backend.client.searchRecords(table, query, office.options);
    return page.records.map(({ record }) => labelById.get(record.id));
  }

  it.each<[RecordTable, SearchQuery, string[]]>([
    ['reports', {}, ['high', 'low', 'unrated']],
    ['reports', { status: 'in_review' }, ['low', 'unrated']],
    ['reports', { type: 'observation' }, ['high']],
    ['reports', { min_risk_score: 12 }, ['high']],
    ['reports', { max_risk_score: 4 }, ['low']],
    ['reports', { severity_label: 'High' }, ['high']],
    ['reports', { is_mine: true }, ['high', 'low']],
    ['reports', { is_mine: false }, ['unrated']],
    ['reports', { is_overdue: true }, []],
    ['reports', MARCH_15, ['low']],
    ['reports', { start_date: '2020-03-15' }, ['high', 'low']],
    ['reports', { end_date: '2020-03-14' }, ['unrated']],
    ['reports', { is_mine: true, type: 'near_miss', search_text: 'coupler' }, ['low']],
    ['corrective_actions', { status: 'open' }, ['futureAction', 'overdueAction']],
    ['corrective_actions', { status: 'overdue' }, ['overdueAction']],
    ['corrective_actions', { is_overdue: false }, ['futureAction']],
    ['corrective_actions', { is_mine: true }, ['overdueAction']],
    ['corrective_actions', { type: 'incident' }, []],
    ['corrective_actions', MARCH_15, ['overdueAction']],
    ['inspections', { is_overdue: true }, ['overdue']],
    ['inspections', { is_overdue: false }, ['planned', 'completed']],
    ['inspections', { status: 'planned' }, ['planned']],
    ['inspections', MARCH_15, ['completed', 'overdue']],
    ['inspections', { start_date: '2020-03-16' }, ['planned']],
  ])('%s with %j gives %j', async (table, query, expectedLabels) => {
    expect(await searchLabels(table, query)).toEqual(expectedLabels);
  });

  it.each<[RecordTable, string[]]>([
    ['reports', ['unrated']],
    ['corrective_actions', ['futureAction', 'overdueAction']],
    ['inspections', ['completed']],
  ])('filters %s by owner', async (table, expectedLabels) => {
    expect(await searchLabels(table, { owner_id: worker.id })).toEqual(expectedLabels);
  });

  it('filters by site', async () => {
    expect(await searchLabels('reports', { site_id: office.config.sites[0]!.id })).toHaveLength(3);
    expect(await searchLabels('reports', { site_id: generateId() })).toEqual([]);
  });

  it.each<[SearchQuery, string]>([
    [{ cursor: 'unknown' }, 'cursor'],
    [{ site_id: 'depot' }, 'site_id'],
    [{ min_risk_score: 1.5 }, 'min_risk_score'],
    [{ start_date: '2020-02-30' }, 'start_date'],
    [{ start_date: '2020-03-02', end_date: '2020-03-01' }, 'end_date'],
  ])('refuses %j', async (query, field) => {
    await expect(searchLabels('reports', query)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('pages through equal times once each while a newer record arrives', async () => {
    const { worker: author } = await createTestTenant(backend);
    const reports = await Promise.all(
      Array.from({ length: SEARCH_PAGE_SIZE + 1 }, () => author.reports.create()),
    );

    const firstPage = await backend.client.searchRecords('reports', {}, author.options);
    await author.reports.create({ occurred_at: '2999-01-01T00:00:00Z' });
    const cursor = firstPage.next_cursor!;
    const lastPage = await backend.client.searchRecords('reports', { cursor }, author.options);

    const ids = [...firstPage.records, ...lastPage.records].map(({ record }) => record.id);
    expect(ids.sort()).toEqual(reports.map(({ id }) => id).sort());
    expect(lastPage.next_cursor).toBeNull();
  });
});
