import { exportTableSchema, recordTableSchema } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { parseCsv } from '../support/parseCsv';
import { buildAnswer } from '../support/server/testRecords';
import { buildMinimalTenantFile } from '../support/server/testTenant';
import { BACKENDS, createStaffedTenant } from './backends';
import type { SignedInUser } from './signInUser';

describe.each(BACKENDS)('reporting visibility on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let users: Record<
    'owner' | 'supervisor' | 'otherWorker' | 'otherTenantOffice' | 'officeWithoutModules',
    SignedInUser
  >;

  beforeAll(async () => {
    const file = buildMinimalTenantFile({
      role_modules: { office: [] },
      approval_chains: { incident: [], near_miss: [], observation: [] },
    });
    const { worker, supervisor, office, addUser } = await createStaffedTenant(backend, file);
    await worker.reports.create();
    await worker.actions.create();
    await worker.inspections.transition(await worker.inspections.create(), 'complete', {
      checklist_version: 1,
      answers: [buildAnswer({ result: 'fail', note: 'Bent' })],
    });
    users = {
      owner: worker,
      supervisor,
      otherWorker: await addUser('worker'),
      otherTenantOffice: (await createStaffedTenant(backend, buildMinimalTenantFile())).office,
      officeWithoutModules: office,
    };
  });

  describe.each([
    ['owner', 1],
    ['supervisor', 1],
    ['otherWorker', 0],
    ['otherTenantOffice', 0],
  ] as const)('gives %s %i of the records', (userName, expectedCount) => {
    it.each(recordTableSchema.options)('in a search of %s', async (table) => {
      const query = { owner_id: users.owner.id };
      const page = await backend.client.searchRecords(table, query, users[userName].options);

      expect(page.records).toHaveLength(expectedCount);
    });

    it.each(exportTableSchema.options)('in an export of %s', async (table) => {
      const csv = await backend.client.exportCsv(table, {}, users[userName].options);

      expect(parseCsv(csv)).toHaveLength(expectedCount);
    });
  });

  it.each(['searchRecords', 'exportCsv'] as const)(
    'refuses %s without the module',
    async (methodName) => {
      const result = backend.client[methodName]('reports', {}, users.officeWithoutModules.options);

      await expect(result).rejects.toMatchObject({ status: 403, code: 'module_disabled' });
    },
  );

  it('omits the insights of the modules that the role lacks', async () => {
    const insights = await backend.client.getInsights({}, users.officeWithoutModules.options);

    expect(insights).toMatchObject({ reports: null, actions: null, inspections: null });
  });

  it('refuses insights to a worker', async () => {
    await expect(backend.client.getInsights({}, users.owner.options)).rejects.toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  it("counts none of another tenant's records in insights", async () => {
    expect(await backend.client.getInsights({}, users.otherTenantOffice.options)).toMatchObject({
      reports: { total_count: 0 },
      actions: { raised_count: 0 },
      inspections: { completed_count: 0, failed_items: [] },
    });
  });
});
