import { LIMITS, listPageRecords } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { generateId } from '../support/builders';
import { BACKENDS, createTestTenant } from './backends';

describe.each(BACKENDS)('the working set on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  it('lists each record in the manifest with its updated_at', async () => {
    const { worker } = await createTestTenant(backend);
    const { id, updated_at } = await worker.reports.create();

    const manifest = await backend.client.getManifest(null, worker.options);

    expect(manifest!.body.entries).toEqual([{ table: 'reports', id, updated_at }]);
  });

  it("keeps the manifest's ETag when only a hidden record changes", async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const otherWorker = await addUser('worker');
    await worker.reports.create();
    const { etag } = (await backend.client.getManifest(null, worker.options))!;

    await otherWorker.reports.create();

    expect(await backend.client.getManifest(etag, worker.options)).toBeNull();
  });

  it('returns a new manifest after a listed record changes', async () => {
    const { worker } = await createTestTenant(backend);
    const { id } = await worker.reports.create();
    const { etag } = (await backend.client.getManifest(null, worker.options))!;

    const { updated_at } = await worker.reports.upsert(id, {
      media: [{ id: generateId(), kind: 'photo' }],
    });

    const manifest = await backend.client.getManifest(etag, worker.options);
    expect(manifest!.body.entries).toMatchObject([{ id, updated_at }]);
  });

  it('returns only the requested ids that exist', async () => {
    const { worker } = await createTestTenant(backend);
    const report = await worker.reports.create();
    await worker.reports.create();

    const page = await backend.client.getWorkingSet(
      { ids: [generateId(), report.id] },
      worker.options,
    );

    expect(page).toEqual({
      reports: [report],
      inspections: [],
      corrective_actions: [],
      next_cursor: null,
    });
  });

  it('returns no records for an empty list of ids', async () => {
    const { worker } = await createTestTenant(backend);
    await worker.reports.create();

    const page = await backend.client.getWorkingSet({ ids: [] }, worker.options);

    expect(listPageRecords(page)).toEqual([]);
  });

  it('refuses more ids than the limit', async () => {
    const { worker } = await createTestTenant(backend);
    const ids = Array.from({ length: LIMITS.idsPerRequest + 1 }, generateId);

    const result = backend.client.getWorkingSet({ ids }, worker.options);

    await expect(result).rejects.toMatchObject({
      status: 400,
      fields: { ids: expect.any(String) },
    });
  });

  it('refuses a cursor that no response returned', async () => {
    const { worker } = await createTestTenant(backend);

    const result = backend.client.getWorkingSet({ cursor: 'unknown' }, worker.options);

    await expect(result).rejects.toMatchObject({
      status: 400,
      fields: { cursor: expect.any(String) },
    });
  });

  it('returns each of 101 records once across two pages', async () => {
    const { worker } = await createTestTenant(backend);
    const ids = Array.from({ length: 101 }, generateId);
    await Promise.all(ids.map((id) => worker.reports.create({ id })));

    const firstPage = await backend.client.getWorkingSet({}, worker.options);
    const secondPage = await backend.client.getWorkingSet(
      { cursor: firstPage.next_cursor! },
      worker.options,
    );

    const receivedIds = [...firstPage.reports, ...secondPage.reports].map(({ id }) => id);
    expect(receivedIds.sort()).toEqual(ids.sort());
    expect(secondPage.next_cursor).toBeNull();
  });
});
