import type { TableRecord } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../dev/demo';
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
} from '../../../../../test/support/workFixtures';
import { enqueueTransition } from '../commands/recordCommands';
import {
  selectActionsToVerify,
  selectApprovals,
  selectListedRecords,
  selectMyOpenActions,
  selectReportsToClose,
  selectReportsToReview,
} from './workSelectors';

function listIds(records: TableRecord[]) {
  return records.map(({ record }) => record.id);
}

function startSupervisorApp() {
  return startSignedInApp({ user: DEMO_USERS.supervisor });
}

describe('selectMyOpenActions', () => {
  it("returns the user's unclosed actions, earliest due date first", async () => {
    const app = await startSignedInApp();
    const overdueAction = seedAction(app.backend, { due_date: getDateFromToday(-1) });
    const laterAction = seedAction(app.backend, { due_date: getDateFromToday(3) });
    seedAction(app.backend, { status: 'closed' });
    seedAction(app.backend, {
      raised_by: getUserId(app.backend, 'worker'),
      owner_id: getUserId(app.backend, 'office'),
    });
    await flushPromises();

    expect(listIds(selectMyOpenActions(app.state))).toEqual([overdueAction.id, laterAction.id]);
  });
});

describe('selectReportsToReview', () => {
  it('drops a report as soon as its approval is queued', async () => {
    const app = await startSupervisorApp();
    const { id, status_version } = seedReport(app.backend);
    const otherReport = seedReport(app.backend);
    await flushPromises();
    await app.setOnline(false);

    await app.store.dispatch(
      enqueueTransition(id, { table: 'reports', transition: 'approve', status_version }),
    );

    expect(listIds(selectReportsToReview(app.state))).toEqual([otherReport.id]);
  });
});

describe('selectActionsToVerify', () => {
  it.each([
    ['supervisor', 'worker', 'office', 1],
    ['supervisor', 'supervisor', 'office', 0],
    ['worker', 'supervisor', 'worker', 1],
    ['worker', 'worker', 'worker', 0],
  ] as const)(
    'for %s, of a done action owned by %s and raised by %s, has length %i',
    async (userName, ownerName, raiserName, expectedCount) => {
      const app = await startSignedInApp({ user: DEMO_USERS[userName] });
      seedAction(app.backend, {
        status: 'done_pending_verification',
        owner_id: getUserId(app.backend, ownerName),
        raised_by: getUserId(app.backend, raiserName),
      });
      await flushPromises();

      expect(selectActionsToVerify(app.state)).toHaveLength(expectedCount);
    },
  );

  it('omits an action that is not marked done', async () => {
    const app = await startSupervisorApp();
    seedAction(app.backend);
    await flushPromises();

    expect(selectActionsToVerify(app.state)).toEqual([]);
  });
});

describe('selectReportsToClose', () => {
  it.each([
    [[], 1],
    [['closed'], 1],
    [['closed', 'open'], 0],
    [['done_pending_verification'], 0],
  ] as const)(
    'with linked actions in statuses %j, has length %i',
    async (statuses, expectedCount) => {
      const app = await startSupervisorApp();
      const report = seedReport(app.backend, { status: 'approved' });
      for (const status of statuses) {
        seedAction(app.backend, { status, source_type: 'report', source_id: report.id });
      }
      await flushPromises();

      expect(selectReportsToClose(app.state)).toHaveLength(expectedCount);
    },
  );

  it('is empty when only the other reviewer role can see actions', async () => {
    const app = await startSupervisorApp();
    seedReport(app.backend, { status: 'approved' });

    app.backend.applyTenant({ ...CONSTRUCTION_TENANT, role_modules: { supervisor: ['reports'] } });
    await app.syncNow();

    expect(selectReportsToClose(app.state)).toEqual([]);
  });
});

describe('a report that an empty approval chain approved', () => {
  const overrides = { status: 'approved' as const, approval_chain: [] };

  function countApprovals({ state }: HeadlessApp) {
    return {
      toReview: selectReportsToReview(state).length,
      toClose: selectReportsToClose(state).length,
    };
  }

  it('is to review while it has no severity and no action', async () => {
    const app = await startSupervisorApp();
    seedReport(app.backend, overrides);
    await flushPromises();

    expect(countApprovals(app)).toEqual({ toReview: 1, toClose: 0 });
  });

  it('is to close once it has a severity', async () => {
    const app = await startSupervisorApp();
    seedReport(app.backend, { ...overrides, likelihood: 1, consequence: 2, risk_score: 2 });
    await flushPromises();

    expect(countApprovals(app)).toEqual({ toReview: 0, toClose: 1 });
  });

  it('is to close once its action is closed', async () => {
    const app = await startSupervisorApp();
    const report = seedReport(app.backend, overrides);
    seedAction(app.backend, { status: 'closed', source_type: 'report', source_id: report.id });
    await flushPromises();

    expect(countApprovals(app)).toEqual({ toReview: 0, toClose: 1 });
  });
});

describe('after the role loses the reports module', () => {
  /** The manifest request fails, so the cache still holds the reports. */
  async function removeReportsModule(app: HeadlessApp) {
    app.backend.applyTenant({ ...CONSTRUCTION_TENANT, modules: ['actions'] });
    app.backend.injectFault('getManifest', { type: 'status', status: 500 }, Infinity);
    await app.syncNow();
  }

  it('selectApprovals omits a cached report', async () => {
    const app = await startSupervisorApp();
    seedReport(app.backend);
    await flushPromises();

    await removeReportsModule(app);

    expect(selectApprovals(app.state)).toEqual([]);
  });

  it('selectListedRecords keeps only the unsent report', async () => {
    const app = await startSignedInApp();
    await app.submitReport();
    app.backend.injectFault('upsertRecord', { type: 'status', status: 403 });
    const unsentReportId = await app.submitReport();

    await removeReportsModule(app);

    expect(listIds(selectListedRecords(app.state))).toEqual([unsentReportId]);
  });
});
