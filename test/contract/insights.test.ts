import type { InsightsQuery } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { buildAnswer } from '../support/server/testRecords';
import { buildMinimalTenantFile } from '../support/server/testTenant';
import { BACKENDS, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

const ITEMS = [
  { id: 'feet', text: 'Feet fitted' },
  { id: 'rungs', text: 'Rungs sound' },
];

async function completeInspection(
  user: SignedInUser,
  fields: object,
  completedAt: string,
  failedItemIds: string[] = [],
) {
  await user.inspections.transition(await user.inspections.create(fields), 'complete', {
    checklist_version: 1,
    transitioned_at: completedAt,
    answers: ITEMS.map(({ id }) =>
      buildAnswer({
        item_id: id,
        result: failedItemIds.includes(id) ? 'fail' : 'pass',
        note: 'Worn',
      }),
    ),
  });
}

describe.each(BACKENDS)('insights on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  /** In March, a day in this tenant starts at 11:00 UTC of the day before. */
  async function createAucklandTenant() {
    const { worker, addUser } = await createTestTenant(
      backend,
      buildMinimalTenantFile({
        time_zone: 'Pacific/Auckland',
        sites: ['depot', 'quay'].map((key) => ({ key, name: key, lat: 0, lng: 0 })),
        checklists: [{ key: 'ladder', name: 'Ladder', items: ITEMS }],
      }),
    );
    const office = await addUser('office');
    const getInsights = (query: InsightsQuery = {}) =>
      backend.client.getInsights(query, office.options);
    return { worker, office, getInsights };
  }

  it("counts reports by type in weeks that start on the tenant's Monday", async () => {
    const { worker, getInsights } = await createAucklandTenant();
    await worker.reports.create({ occurred_at: '2020-03-15T10:59:59Z' });
    await worker.reports.create({ occurred_at: '2020-03-15T11:00:00Z' });
    await worker.reports.create({ occurred_at: '2020-03-20T00:00:00Z', type: 'observation' });

    expect((await getInsights()).reports?.weeks).toEqual([
      { week_start: '2020-03-09', counts: { incident: 0, near_miss: 1, observation: 0 } },
      { week_start: '2020-03-16', counts: { incident: 0, near_miss: 1, observation: 1 } },
    ]);
  });

  it('counts reports by matrix cell', async () => {
    const { office, getInsights } = await createAucklandTenant();
    await office.reports.create();
    await office.reports.create({ likelihood: 4, consequence: 3 });
    await office.reports.create({ likelihood: 4, consequence: 3, type: 'observation' });
    await office.reports.create({ likelihood: 3, consequence: 4 });

    expect((await getInsights()).reports).toMatchObject({
      total_count: 4,
      unrated_count: 1,
      matrix_cells: [
        { likelihood: 3, consequence: 4, report_count: 1 },
        { likelihood: 4, consequence: 3, report_count: 2 },
      ],
    });
  });

  it('counts the actions of the period apart from earlier ones', async () => {
    const { worker, office, getInsights } = await createAucklandTenant();
    const raiseAction = (date: string, due_date: string) =>
      worker.actions.create({ created_at: `${date}T00:00:00Z`, due_date });
    await raiseAction('2020-02-10', '2020-05-01');
    await raiseAction('2020-03-10', '2020-05-01');
    await raiseAction('2020-03-10', '2999-01-01');
    await raiseAction('2020-04-10', '2020-05-01');
    const duplicate = await raiseAction('2020-03-10', '2020-05-01');
    await office.actions.transition(duplicate, 'close', { reason: 'Duplicate' });

    const { actions } = await getInsights({ start_date: '2020-03-01', end_date: '2020-03-31' });

    expect(actions).toEqual({
      raised_count: 3,
      open_count: 2,
      overdue_count: 1,
      earlier_open_count: 1,
      earlier_overdue_count: 1,
    });
  });

  it("counts an inspection as on time until the end of the tenant's day", async () => {
    const { office, getInsights } = await createAucklandTenant();
    const scheduled = { kind: 'scheduled', scheduled_for: '2020-03-15' };
    await completeInspection(office, scheduled, '2020-03-15T10:59:59Z');
    await completeInspection(office, scheduled, '2020-03-15T11:00:00Z');
    await completeInspection(office, { kind: 'ad_hoc' }, '2020-03-15T11:00:00Z');
    await office.inspections.create(scheduled);
    const cancelled = await office.inspections.create(scheduled);
    await office.inspections.transition(cancelled, 'cancel', { reason: 'Site closed' });

    expect((await getInsights()).inspections).toMatchObject({
      completed_count: 3,
      on_time_count: 1,
      late_count: 1,
      overdue_count: 1,
    });
  });

  it('ranks checklist items by their failures', async () => {
    const { worker, getInsights } = await createAucklandTenant();
    await completeInspection(worker, {}, '2020-03-15T00:00:00Z', ['feet', 'rungs']);
    await completeInspection(worker, {}, '2020-03-16T00:00:00Z', ['rungs']);

    expect((await getInsights()).inspections?.failed_items).toMatchObject([
      { checklist_name: 'Ladder', item_text: 'Rungs sound', fail_count: 2 },
      { checklist_name: 'Ladder', item_text: 'Feet fitted', fail_count: 1 },
    ]);
  });

  it('counts only the records of the period and the site', async () => {
    const { worker, getInsights } = await createAucklandTenant();
    for (const { id: site_id } of worker.config.sites) {
      for (const time of ['2020-03-15T10:59:59Z', '2020-03-15T11:00:00Z']) {
        await worker.reports.create({ site_id, occurred_at: time });
        await worker.actions.create({ site_id, created_at: time });
        await completeInspection(worker, { site_id }, time, ['feet']);
      }
    }

    const insights = await getInsights({
      start_date: '2020-03-16',
      site_id: worker.config.sites[0]!.id,
    });

    expect(insights).toMatchObject({
      reports: { total_count: 1 },
      actions: { raised_count: 1 },
      inspections: { completed_count: 1, failed_items: [{ fail_count: 1 }] },
    });
  });
});
