import { describe, expect, it } from 'vitest';
import { generateId } from '../support/builders';
import { BACKENDS, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

const NOT_FOUND = { status: 404, code: 'not_found' };

describe.each(BACKENDS)('visibility on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  async function expectReportHidden(user: SignedInUser, id: string) {
    const { client } = backend;
    await expect(user.reports.get(id)).rejects.toMatchObject(NOT_FOUND);
    expect((await client.getWorkingSet({ ids: [id] }, user.options)).reports).toEqual([]);
    expect((await client.getWorkingSet({}, user.options)).reports).toEqual([]);
    expect((await client.getManifest(null, user.options))!.body.entries).toEqual([]);
  }

  it("acceptance 11: a worker who queries another worker's report id gets no data", async () => {
    const { worker, addUser } = await createTestTenant(backend);

    const { id } = await worker.reports.create();

    await expectReportHidden(await addUser('worker'), id);
  });

  it("hides a report from another tenant's office user", async () => {
    const { worker } = await createTestTenant(backend);
    const otherTenant = await createTestTenant(backend);

    const { id } = await worker.reports.create();

    await expectReportHidden(await otherTenant.addUser('office'), id);
  });

  it("hides a worker's own report after their role loses the module", async () => {
    const { worker, updateTenant } = await createTestTenant(backend);
    const { id } = await worker.reports.create();

    await updateTenant({ role_modules: { worker: ['actions'] } });

    await expectReportHidden(worker, id);
  });

  it.each(['supervisor', 'office'] as const)(
    "shows a worker's report to the role %s",
    async (role) => {
      const { worker, addUser } = await createTestTenant(backend);
      const reviewer = await addUser(role);

      const report = await worker.reports.create();

      expect(await reviewer.reports.get(report.id)).toEqual(report);
    },
  );

  it('returns 404 for an id that does not exist', async () => {
    const { worker } = await createTestTenant(backend);

    await expect(worker.reports.get(generateId())).rejects.toMatchObject(NOT_FOUND);
  });

  it.each(['inspections', 'corrective_actions'] as const)(
    "returns 404 for a report's id in %s",
    async (table) => {
      const { worker } = await createTestTenant(backend);
      const { id } = await worker.reports.create();

      await expect(backend.client.getRecord(table, id, worker.options)).rejects.toMatchObject(
        NOT_FOUND,
      );
    },
  );

  it("returns 404 for a PUT to another worker's report", async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const otherWorker = await addUser('worker');
    const { id } = await worker.reports.create();

    await expect(otherWorker.reports.create({ id })).rejects.toMatchObject(NOT_FOUND);
  });

  it("returns 404 for a PUT to another tenant's report", async () => {
    const { worker } = await createTestTenant(backend);
    const otherTenant = await createTestTenant(backend);
    const { id } = await worker.reports.create();

    await expect(otherTenant.worker.reports.create({ id })).rejects.toMatchObject(NOT_FOUND);
  });

  it("refuses a report at another tenant's site", async () => {
    const { worker } = await createTestTenant(backend);
    const otherTenant = await createTestTenant(backend);

    const result = worker.reports.create({ site_id: otherTenant.worker.config.sites[0]!.id });

    await expect(result).rejects.toMatchObject({ fields: { site_id: expect.any(String) } });
  });

  it('refuses a new report when the tenant lacks the module', async () => {
    const { worker } = await createTestTenant(backend, { modules: ['inspections'] });

    await expect(worker.reports.create()).rejects.toMatchObject({
      status: 403,
      code: 'module_disabled',
    });
  });
});
