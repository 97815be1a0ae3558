import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { generateId } from '../../../../../test/support/builders';
import {
  flushPromises,
  startSignedInApp,
  type HeadlessApp,
} from '../../../../../test/support/runtime';
import {
  getDateFromToday,
  getUserId,
  seedAction,
  seedReport,
  seedScaffoldInspection,
  startScaffoldRun,
} from '../../../../../test/support/workFixtures';
import { answerChecklistItem, startInspectionRun } from '../../store';
import { selectUpNextItems } from './upNextItems';

async function listItems(app: HeadlessApp) {
  await flushPromises();
  return selectUpNextItems(app.state, getDateFromToday(0));
}

async function listReasons(app: HeadlessApp) {
  return (await listItems(app)).map(({ reason }) => reason);
}

/** Returns the id of the failed answer. */
function seedFailedInspection({ backend }: HeadlessApp) {
  const id = generateId();
  const answer = {
    id: generateId(),
    inspection_id: id,
    item_id: 'ladder',
    result: 'fail',
    note: 'Not tied',
  } as const;
  seedScaffoldInspection(backend, {
    id,
    status: 'completed',
    completed_at: new Date().toISOString(),
    answers: [answer],
  });
  return answer.id;
}

describe('selectUpNextItems', () => {
  it('sorts failed, rejected and reopened records first, then drafts, then due records', async () => {
    const app = await startSignedInApp();
    seedAction(app.backend, { due_date: getDateFromToday(-3) });
    await app.store.dispatch(startScaffoldRun(seedScaffoldInspection(app.backend)));
    await app.createDraft();
    seedAction(app.backend, { status: 'reopened' });
    seedReport(app.backend, { status: 'rejected' });
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    await app.submitReport();

    expect(await listItems(app)).toMatchObject([
      { reason: 'failed_sync' },
      { reason: 'rejected' },
      { reason: 'reopened' },
      { draft: { kind: 'inspection_run' } },
      { draft: { kind: 'new_report' } },
      { reason: 'due' },
    ]);
  });

  it('orders actions and inspections together by due date', async () => {
    const app = await startSignedInApp();
    const expectedRecords = [
      seedAction(app.backend, { due_date: getDateFromToday(-2) }),
      seedScaffoldInspection(app.backend, { scheduled_for: getDateFromToday(-1) }),
      seedAction(app.backend, { due_date: getDateFromToday(1) }),
    ];

    expect(await listItems(app)).toMatchObject(expectedRecords.map(({ id }) => ({ recordId: id })));
  });

  it("sorts a reviewer's decisions between today's work and later work", async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    const owner_id = getUserId(app.backend, 'supervisor');
    seedAction(app.backend, { owner_id, due_date: getDateFromToday(1) });
    seedAction(app.backend, { owner_id });
    seedReport(app.backend);
    seedFailedInspection(app);

    expect(await listReasons(app)).toEqual(['due', 'unactioned_failure', 'to_review', 'due']);
  });

  it('puts an incident to review before overdue work', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    const owner_id = getUserId(app.backend, 'supervisor');
    seedAction(app.backend, { owner_id, due_date: getDateFromToday(-3) });
    seedReport(app.backend, { type: 'incident' });

    expect(await listReasons(app)).toEqual(['to_review', 'due']);
  });

  it.each([
    ['open', ['to_reassign']],
    ['done_pending_verification', ['to_verify']],
    ['closed', []],
  ] as const)("lists a disabled user's %s action as %j", async (status, expectedReasons) => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    seedAction(app.backend, { status });

    app.backend.setUserActive(DEMO_USERS.worker.email, false);
    await app.syncNow();

    expect(await listReasons(app)).toEqual(expectedReasons);
  });

  it('omits an action that its owner has marked done', async () => {
    const app = await startSignedInApp();
    seedAction(app.backend, { status: 'done_pending_verification' });

    expect(await listReasons(app)).toEqual([]);
  });

  it("omits other users' rejected reports and inspections", async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    seedReport(app.backend, { status: 'rejected' });
    seedScaffoldInspection(app.backend);

    expect(await listReasons(app)).toEqual([]);
  });

  it('omits a failed item that has an action', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
    seedAction(app.backend, {
      source_type: 'inspection_answer',
      source_id: seedFailedInspection(app),
    });

    expect(await listReasons(app)).toEqual([]);
  });

  it('omits failed items for a worker', async () => {
    const app = await startSignedInApp();
    seedFailedInspection(app);

    expect(await listReasons(app)).toEqual([]);
  });

  it('returns the same array after a further answer in a run', async () => {
    const app = await startSignedInApp();
    const inspection = seedScaffoldInspection(app.backend);
    await app.store.dispatch(startScaffoldRun(inspection));
    const previousItems = await listItems(app);

    const runId = app.store.dispatch(startInspectionRun(inspection));
    await app.store.dispatch(answerChecklistItem(runId, 'toe-boards', 'pass'));

    expect(await listItems(app)).toBe(previousItems);
  });
});
