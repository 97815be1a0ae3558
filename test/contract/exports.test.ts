import { formatReference, type ExportTable, type SearchFilter } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { parseCsv } from '../support/parseCsv';
import { buildAnswer } from '../support/server/testRecords';
import { buildMinimalTenantFile } from '../support/server/testTenant';
import { BACKENDS, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

function buildTemplates(key: string, label: string) {
  const near_miss = [{ key, label, kind: 'text' as const, required: false }];
  return { form_templates: { incident: [], near_miss, observation: [] } };
}

describe.each(BACKENDS)('CSV exports on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  async function exportRows(user: SignedInUser, table: ExportTable, filter: SearchFilter = {}) {
    return parseCsv(await backend.client.exportCsv(table, filter, user.options));
  }

  it('has a byte-order mark and a header line even without records', async () => {
    const { worker } = await createTestTenant(backend);

    const csv = await backend.client.exportCsv('reports', {}, worker.options);

    expect(csv).toMatch(/^\ufeff"reference","id",.*\r\n$/);
  });

  it("gives a report's reference, names and date in the tenant's time zone", async () => {
    const { worker } = await createTestTenant(
      backend,
      buildMinimalTenantFile({ time_zone: 'Asia/Tokyo' }),
    );
    const { id, site_id } = await worker.reports.create({ occurred_at: '2020-03-15T20:00:00Z' });

    expect(await exportRows(worker, 'reports')).toMatchObject([
      {
        id,
        reference: formatReference(id),
        date: '2020-03-16',
        site_id,
        site_name: 'Depot',
        author_name: worker.name,
      },
    ]);
  });

  it('preserves quotes, separators, line breaks and non-Latin text', async () => {
    const { worker } = await createTestTenant(backend);
    const description = ' "Loose", he said;\r\n脚手架\nسقالة\r🔥 ';
    await worker.reports.create({ description });

    expect(await exportRows(worker, 'reports')).toMatchObject([{ description }]);
  });

  it.each(['=1+1', '+44 161', '-2 m', '@SUM(A1)', '\t=1'])(
    'keeps %j as text',
    async (description) => {
      const { worker } = await createTestTenant(backend);
      await worker.reports.create({ description });

      expect(await exportRows(worker, 'reports')).toMatchObject([
        { description: `'${description}` },
      ]);
    },
  );

  it('keeps a header that looks like a formula as text', async () => {
    const { worker } = await createTestTenant(backend, buildTemplates('slope', '+/- slope'));
    await worker.reports.create({ answers: { slope: 'Steep' } });

    expect(await exportRows(worker, 'reports')).toMatchObject([
      { "'+/- slope (near_miss.slope)": 'Steep' },
    ]);
  });

  it('keeps a negative number as a number', async () => {
    const { worker } = await createTestTenant(backend);
    await worker.reports.create({ lat: 0, lng: -2.24 });

    expect(await exportRows(worker, 'reports')).toMatchObject([{ lat: '0', lng: '-2.24' }]);
  });

  it('has a column for each field of every template version', async () => {
    const { worker, updateTenant } = await createTestTenant(
      backend,
      buildTemplates('cause', 'Cause'),
    );
    await worker.reports.create({ answers: { cause: 'Ice' } });
    await updateTenant(buildTemplates('weather', 'Weather'));
    await worker.reports.create({ template_version: 2, answers: { weather: 'Rain' } });

    const rows = await exportRows(worker, 'reports');

    const cells = rows.map((row) => [
      row['Cause (near_miss.cause)'],
      row['Weather (near_miss.weather)'],
    ]);
    expect(cells.sort()).toEqual([
      ['', 'Rain'],
      ['Ice', ''],
    ]);
  });

  it('applies the search filters', async () => {
    const { worker } = await createTestTenant(backend);
    await worker.actions.create({ title: 'Replace shackle' });
    await worker.actions.create({ title: 'Replace sling', due_date: '2020-03-15' });

    expect(await exportRows(worker, 'corrective_actions', { search_text: 'sling' })).toMatchObject([
      { title: 'Replace sling', is_overdue: 'true', owner_name: worker.name },
    ]);
  });

  it.each<[ExportTable, object]>([
    ['inspections', { status: 'completed', pass_count: '0', fail_count: '1' }],
    ['inspection_answers', { item_text: 'Rungs sound', result: 'fail', note: 'Bent' }],
  ])('describes a completed inspection in %s', async (table, expectedCells) => {
    const { worker } = await createTestTenant(backend, buildMinimalTenantFile());
    await worker.inspections.transition(await worker.inspections.create(), 'complete', {
      checklist_version: 1,
      answers: [buildAnswer({ result: 'fail', note: 'Bent' })],
    });

    expect(await exportRows(worker, table)).toMatchObject([
      { checklist_name: 'Ladder', ...expectedCells },
    ]);
  });
});
