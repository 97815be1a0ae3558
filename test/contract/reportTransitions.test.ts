import { beforeAll, describe, expect, it } from 'vitest';
import { BACKENDS, createStaffedTenant } from './backends';
import type { SignedInUser } from './signInUser';

const REJECTION = { reason: 'Name the scaffold' };

function buildChains(...steps: ('supervisor' | 'office')[]) {
  return { approval_chains: { incident: steps, near_miss: steps, observation: steps } };
}

describe.each(BACKENDS)('report transitions on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let worker: SignedInUser, supervisor: SignedInUser, office: SignedInUser;
  beforeAll(async () => {
    const chains = buildChains('supervisor', 'office');
    ({ worker, supervisor, office } = await createStaffedTenant(backend, chains));
  });

  async function createReportAtStepOne() {
    return supervisor.reports.transition(await worker.reports.create(), 'approve');
  }

  async function createApprovedReportWithAction() {
    const report = await office.reports.transition(await createReportAtStepOne(), 'approve');
    const action = await office.actions.create({ source_type: 'report', source_id: report.id });
    return { report, action };
  }

  it('stays in review after the first of two approvals', async () => {
    const report = await createReportAtStepOne();

    expect(report).toMatchObject({ status: 'in_review', approval_step: 1, status_version: 1 });
  });

  it('is approved by the last step', async () => {
    const report = await office.reports.transition(await createReportAtStepOne(), 'approve');

    expect(report).toMatchObject({ status: 'approved', status_version: 2 });
  });

  it("records who rejected a report, why, and at the device's time", async () => {
    const at = '2020-03-15T09:30:00.000Z';
    const report = await worker.reports.create();

    await supervisor.reports.transition(report, 'reject', { ...REJECTION, transitioned_at: at });

    const { reject_reason, status_events } = await worker.reports.get(report.id);
    expect(reject_reason).toBe(REJECTION.reason);
    expect(status_events[1]).toMatchObject({
      ...REJECTION,
      from_status: 'in_review',
      to_status: 'rejected',
      actor_id: supervisor.id,
      at,
    });
  });

  it.each([undefined, '', ' \n '])('refuses a rejection with the reason %j', async (reason) => {
    const result = supervisor.reports.transition(await worker.reports.create(), 'reject', {
      reason,
    });

    await expect(result).rejects.toMatchObject({ fields: { reason: expect.any(String) } });
  });

  it('restarts a resubmitted report at step 0', async () => {
    const report = await office.reports.transition(
      await createReportAtStepOne(),
      'reject',
      REJECTION,
    );

    expect(await worker.reports.transition(report, 'resubmit')).toMatchObject({
      status: 'in_review',
      approval_step: 0,
      reject_reason: null,
    });
  });

  it('keeps the chain that a report was submitted under', async () => {
    const tenant = await createStaffedTenant(backend, buildChains('supervisor'));
    const report = await tenant.worker.reports.create();
    await tenant.updateTenant(buildChains('office'));

    const { status } = await tenant.supervisor.reports.transition(report, 'approve');

    expect(status).toBe('approved');
  });

  it("takes the tenant's current chain on resubmit", async () => {
    const tenant = await createStaffedTenant(backend, buildChains('supervisor'));
    const { reports } = tenant.supervisor;
    const report = await reports.transition(await reports.create(), 'reject', REJECTION);
    await tenant.updateTenant(buildChains('office'));

    expect((await reports.transition(report, 'resubmit')).approval_chain).toEqual(['office']);
  });

  it('refuses to close a report with an open action', async () => {
    const { report } = await createApprovedReportWithAction();

    await expect(office.reports.transition(report, 'close')).rejects.toMatchObject({ status: 409 });
  });

  it('refuses to close a report whose action is done but not verified', async () => {
    const { report, action } = await createApprovedReportWithAction();
    await office.actions.transition(action, 'complete', { completion_note: 'Fitted' });

    await expect(office.reports.transition(report, 'close')).rejects.toMatchObject({ status: 409 });
  });

  it('closes a report after its last action closes', async () => {
    const { report, action } = await createApprovedReportWithAction();
    await supervisor.actions.transition(action, 'close', { reason: 'Scaffold removed' });

    expect((await office.reports.transition(report, 'close')).status).toBe('closed');
  });
});
