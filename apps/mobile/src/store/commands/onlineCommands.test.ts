import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { seedOldAction, seedOldReport } from '../../../../../test/support/archiveFixtures';
import { startSignedInApp, type HeadlessApp } from '../../../../../test/support/runtime';
import { getUserId, seedAction } from '../../../../../test/support/workFixtures';
import { compareNewestFirst } from '../selectors/lists';
import { selectOnDemandRecordIds } from '../selectors/openRecordSelectors';
import { selectLinkedActions, selectRecord, selectRecords } from '../selectors/recordSelectors';
import { callBackend, loadRecordWithLinks, pinRecord } from './onlineCommands';

async function openRecord(app: HeadlessApp, recordId: string) {
  const closeRecord = app.store.dispatch(pinRecord(recordId));
  await app.store.dispatch(loadRecordWithLinks(recordId, new AbortController().signal));
  return closeRecord;
}

async function startAppWithOldReport() {
  const app = await startSignedInApp({ user: DEMO_USERS.office });
  const report = seedOldReport(app.backend);
  const action = seedOldAction(app.backend, report);
  seedOldAction(app.backend, seedOldReport(app.backend));
  return { app, report, action };
}

function listCachedIds(app: HeadlessApp) {
  const records = selectRecords(app.state).map(({ record }) => record);
  return records.sort(compareNewestFirst).map(({ id }) => id);
}

describe('callBackend', () => {
  it('refreshes a rejected token and repeats the call', async () => {
    const { app } = await startAppWithOldReport();
    app.backend.injectFault('getInsights', { type: 'status', status: 401 });

    const insights = await app.store.dispatch(
      callBackend((backend, options) => backend.getInsights({}, options)),
    );

    expect(insights.reports?.total_count).toBe(2);
  });
});

describe('a record outside the working set', () => {
  it.each(['report', 'action'] as const)(
    'loads with its link when the %s is opened',
    async (name) => {
      const { app, ...records } = await startAppWithOldReport();

      await openRecord(app, records[name].id);

      expect(listCachedIds(app)).toEqual([records.action.id, records.report.id]);
    },
  );

  it('loads linked actions beyond the first page', async () => {
    const { app, report } = await startAppWithOldReport();
    for (let index = 0; index < 59; index += 1) seedOldAction(app.backend, report);

    await openRecord(app, report.id);

    expect(selectLinkedActions(app.state, report.id)).toHaveLength(60);
  });

  it('stays cached with its action through a refresh while it is open', async () => {
    const { app, report, action } = await startAppWithOldReport();
    await openRecord(app, report.id);

    await app.syncNow();

    expect(listCachedIds(app)).toEqual([action.id, report.id]);
  });

  it('stops counting as loaded on demand once the manifest lists it', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.office });
    const { id } = seedOldReport(app.backend, { status: 'rejected' });
    await openRecord(app, id);
    const previousIds = selectOnDemandRecordIds(app.state);

    seedOldReport(app.backend, { id, status: 'in_review' });
    await app.syncNow();

    expect([previousIds, selectOnDemandRecordIds(app.state)]).toEqual([[id], []]);
  });

  it('is dropped by the first refresh after it is closed', async () => {
    const { app, report } = await startAppWithOldReport();
    const closeRecord = await openRecord(app, report.id);

    closeRecord();
    await app.syncNow();

    expect(listCachedIds(app)).toEqual([]);
  });
});

it('drops an open record that the user may no longer see', async () => {
  const app = await startSignedInApp();
  const action = seedAction(app.backend);
  await openRecord(app, action.id);
  await app.setOnline(false);

  seedAction(app.backend, { id: action.id, owner_id: getUserId(app.backend, 'newWorker') });
  await app.setOnline(true);

  expect(selectRecord(app.state, action.id)).toBeUndefined();
});
