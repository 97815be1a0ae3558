import type { Report } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateId } from '../support/builders';
import { BACKENDS, createStaffedTenant } from './backends';
import type { SignedInUser } from './signInUser';

function buildConflict(record: Report) {
  return { status: 409, code: 'record_conflict', serverCopy: { table: 'reports', record } };
}

describe.each(BACKENDS)('conflicts on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let worker: SignedInUser, supervisor: SignedInUser;
  beforeAll(async () => {
    ({ worker, supervisor } = await createStaffedTenant(backend));
  });

  it('returns 409 with the server copy for a second approval', async () => {
    const report = await worker.reports.create();
    const approvedReport = await supervisor.reports.transition(report, 'approve');

    const result = supervisor.reports.transition(report, 'approve');

    await expect(result).rejects.toMatchObject(buildConflict(approvedReport));
  });

  it('refuses an approval made before the report was rejected and resubmitted', async () => {
    const report = await worker.reports.create();
    const rejectedReport = await supervisor.reports.transition(report, 'reject', {
      reason: 'Vague',
    });
    const resubmittedReport = await worker.reports.transition(rejectedReport, 'resubmit');

    const result = supervisor.reports.transition(report, 'approve');

    await expect(result).rejects.toMatchObject(buildConflict(resubmittedReport));
  });

  it('refuses a status_version that is ahead of the record', async () => {
    const report = await worker.reports.create();

    const result = supervisor.reports.transition({ ...report, status_version: 1 }, 'approve');

    await expect(result).rejects.toMatchObject(buildConflict(report));
  });

  it('approves once, with no conflict, when the response is lost and the call is retried', async () => {
    const [report, key] = [await worker.reports.create(), generateId()];
    const approvedReport = await supervisor.reports.transition(report, 'approve', {}, key);

    expect(await supervisor.reports.transition(report, 'approve', {}, key)).toEqual(approvedReport);
  });

  it('accepts a transition after a field edit', async () => {
    const report = await worker.reports.create();
    await supervisor.reports.upsert(report.id, { likelihood: 4, consequence: 3 });

    const approvedReport = await supervisor.reports.transition(report, 'approve');

    expect(approvedReport).toMatchObject({ status: 'approved', risk_score: 12 });
  });

  it('checks visibility before the version', async () => {
    const report = await supervisor.reports.create();

    const result = worker.reports.transition({ ...report, status_version: 9 }, 'approve');

    await expect(result).rejects.toMatchObject({ status: 404 });
  });

  it('checks the version before the permission', async () => {
    const report = await worker.reports.create();

    const result = worker.reports.transition({ ...report, status_version: 9 }, 'approve');

    await expect(result).rejects.toMatchObject(buildConflict(report));
  });

  it.each([
    ['reports', 'actions'],
    ['actions', 'inspections'],
    ['inspections', 'reports'],
  ] as const)('refuses an id of %s for a new record in %s', async (table, otherTable) => {
    const { id } = await worker[table].create();

    await expect(worker[otherTable].create({ id })).rejects.toMatchObject({ status: 404 });
  });

  it('does not find a record whose transition names another table', async () => {
    const result = supervisor.actions.transition(await worker.reports.create(), 'close');

    await expect(result).rejects.toMatchObject({ status: 404 });
  });
});
