import { describe, expect, it } from 'vitest';
import { buildReportInput, generateId } from '../support/builders';
import { BACKENDS, createTestTenant } from './backends';

describe.each(BACKENDS)('idempotency on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  it('changes nothing when a PUT is repeated without a key', async () => {
    const { worker } = await createTestTenant(backend);
    const report = await worker.reports.create();

    expect(await worker.reports.create({ id: report.id })).toEqual(report);
  });

  it('creates one record with one status event from five parallel PUTs', async () => {
    const { worker } = await createTestTenant(backend);
    const [id, key] = [generateId(), generateId()];
    const input = buildReportInput(worker.config);

    const reports = await Promise.all(
      Array.from({ length: 5 }, () => worker.reports.upsert(id, input, key)),
    );

    const storedReport = await worker.reports.get(id);
    expect(reports).toEqual(Array(5).fill(storedReport));
    expect(storedReport.status_events).toHaveLength(1);
  });

  it('returns the current record for a replayed key, and undoes no later change', async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const supervisor = await addUser('supervisor');
    const { id } = await worker.reports.create();
    const key = generateId();
    await supervisor.reports.upsert(id, { likelihood: 1, consequence: 1 }, key);
    const currentReport = await supervisor.reports.upsert(id, { likelihood: 5 }, generateId());

    const report = await supervisor.reports.upsert(id, { likelihood: 1, consequence: 1 }, key);

    expect(report).toEqual(currentReport);
  });

  it('acknowledges a replayed key after the module was removed', async () => {
    const { worker, updateTenant } = await createTestTenant(backend);
    const [id, key] = [generateId(), generateId()];
    const report = await worker.reports.upsert(id, buildReportInput(worker.config), key);

    await updateTenant({ modules: ['actions'] });

    expect(await worker.reports.upsert(id, buildReportInput(worker.config), key)).toEqual(report);
  });

  it('repeats the first response to a user who can no longer see the record', async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const supervisor = await addUser('supervisor');
    const action = await supervisor.actions.create({ owner_id: worker.id });
    const [completion, key] = [{ completion_note: 'Fitted' }, generateId()];
    const firstResponse = await worker.actions.transition(action, 'complete', completion, key);
    await supervisor.actions.upsert(action.id, { owner_id: supervisor.id, description: 'Private' });

    const response = await worker.actions.transition(action, 'complete', completion, key);

    expect(response).toEqual(firstResponse);
  });

  it('accepts the key of a refused request again', async () => {
    const { worker } = await createTestTenant(backend);
    const [id, key] = [generateId(), generateId()];
    const input = buildReportInput(worker.config);
    await expect(
      worker.reports.upsert(id, { ...input, site_id: generateId() }, key),
    ).rejects.toThrow();

    expect(await worker.reports.upsert(id, input, key)).toMatchObject(input);
  });

  it("does not treat another user's key as a replay", async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const otherWorker = await addUser('worker');
    const [id, key] = [generateId(), generateId()];
    await worker.reports.upsert(id, buildReportInput(worker.config), key);

    await expect(otherWorker.reports.upsert(id, {}, key)).rejects.toMatchObject({ status: 404 });
  });
});
