import { describe, expect, it } from 'vitest';
import { DEMO_USERS, type UserInput } from '../../../../../dev/demo';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import { editReportAsDraft, selectDraft, updateReportDraft } from '..';

const SEVERITY = { likelihood: 4, consequence: 3 };

async function startDraftWithSeverity(user: UserInput) {
  const app = await startSignedInApp({ user });
  const draftId = await app.createDraft();
  app.store.dispatch(updateReportDraft(draftId, { severity: SEVERITY }));
  return { app, draftId };
}

describe('the severity in a new report draft', () => {
  it.each([
    ['supervisor', 12],
    ['office', 12],
    ['worker', null],
  ] as const)('submitted with the role %s gives the risk score %s', async (role, expectedScore) => {
    const { app, draftId } = await startDraftWithSeverity(DEMO_USERS[role]);

    await app.submitDraft(draftId);
    await flushPromises();

    expect(app.backend.listReports()).toMatchObject([{ risk_score: expectedScore }]);
  });

  it('is kept when a refused report becomes a draft again', async () => {
    const { app, draftId } = await startDraftWithSeverity(DEMO_USERS.supervisor);
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    await app.submitDraft(draftId);
    await flushPromises();

    await app.store.dispatch(editReportAsDraft(draftId));

    expect(selectDraft(app.state, draftId)).toMatchObject({ values: { severity: SEVERITY } });
  });
});
