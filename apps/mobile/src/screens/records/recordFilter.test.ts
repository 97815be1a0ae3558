import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { buildAction } from '../../../../../test/support/builders';
import {
  flushPromises,
  startSignedInApp,
  type HeadlessApp,
} from '../../../../../test/support/runtime';
import {
  buildUserContext,
  getDateFromToday,
  getUserId,
  seedAction,
  seedReport,
  seedScaffoldInspection,
  startScaffoldRun,
} from '../../../../../test/support/workFixtures';
import { selectConfig } from '../../store';
import { recordActions } from '../../store/slices/recordsSlice';
import { DEFAULT_FILTER, filterRecordRows, type RecordFilter } from './recordFilter';
import { selectRecordRows } from './recordRows';

async function listRows(app: HeadlessApp, filter: Partial<RecordFilter> = {}) {
  await flushPromises();
  const rows = selectRecordRows(app.state, getDateFromToday(0));
  return filterRecordRows(
    rows,
    { ...DEFAULT_FILTER, scope: 'everyone', ...filter },
    selectConfig(app.state),
  );
}

async function listKinds(app: HeadlessApp, filter: Partial<RecordFilter>) {
  return (await listRows(app, filter)).map(({ kind }) => kind).sort();
}

/** A supervisor's app with one row of each kind. */
async function startAppWithEachKind() {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
  await app.createDraft();
  seedReport(app.backend, { type: 'incident', severity_label: 'High' });
  seedReport(app.backend, { type: 'observation', status: 'approved' }, DEMO_USERS.office);
  seedAction(app.backend, { due_date: getDateFromToday(-1) });
  seedScaffoldInspection(app.backend, { scheduled_for: getDateFromToday(-1) });
  return app;
}

describe('filters', () => {
  it.each<[Partial<RecordFilter>, string[]]>([
    [{}, ['action', 'incident', 'inspection', 'near_miss', 'observation']],
    [{ scope: 'mine' }, ['action', 'near_miss']],
    [{ kind: 'inspection' }, ['inspection']],
    [{ status: 'draft' }, ['near_miss']],
    [{ status: 'approved' }, ['observation']],
    [{ status: 'overdue' }, ['action', 'inspection']],
    [{ isOverdueOnly: true }, ['action', 'inspection']],
    [{ isOverdueOnly: true, status: 'open' }, ['action']],
    [{ severityLabel: 'High' }, ['incident']],
    [{ searchText: 'scaffold' }, ['inspection']],
    [{ searchText: 'loose' }, ['near_miss']],
  ])('%j matches %j', async (filter, expectedKinds) => {
    expect(await listKinds(await startAppWithEachKind(), filter)).toEqual(expectedKinds);
  });

  it('matches an owner to their reports, actions and inspections', async () => {
    const app = await startAppWithEachKind();

    const kinds = await listKinds(app, { ownerId: getUserId(app.backend, 'worker') });

    expect(kinds).toEqual(['action', 'incident', 'inspection']);
  });
});

describe('search', () => {
  it.each([
    ['CAFE', 1],
    ['stéps', 1],
    ['  steps   café ', 1],
    ['lukasz', 1],
    ["o'neil", 1],
    ['north yard', 1],
    ['demo worker', 1],
    ['7F3A-9C21', 1],
    ['7f3a9c21', 1],
    ['café roof', 0],
    ['.*', 0],
  ])('for "%s" has length %i', async (searchText, expectedCount) => {
    const app = await startSignedInApp();
    seedReport(app.backend, {
      id: '7f3a9c21-0000-4000-8000-000000000000',
      title: 'Ice on the Café steps',
      description: 'Łukasz and O’Neil slipped.',
    });

    expect(await listRows(app, { searchText })).toHaveLength(expectedCount);
  });

  it('finds one record among 5,000', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const context = buildUserContext(app.backend);
    const records = Array.from({ length: 5000 }, (_, index) => ({
      table: 'corrective_actions' as const,
      record: buildAction(context, { title: `Sling S${index}` }),
    }));
    app.store.dispatch(recordActions.recordsReceived(records));

    expect(await listRows(app, { searchText: 's4321' })).toMatchObject([
      { id: records[4321]!.record.id },
    ]);
  });
});

describe('order', () => {
  it('sorts an inspection by its completion time, and a future one last', async () => {
    const app = await startSignedInApp();
    const expectedRecords = [
      seedScaffoldInspection(app.backend, {
        status: 'completed',
        created_at: '2020-01-01T00:00:00.000Z',
        completed_at: new Date().toISOString(),
      }),
      seedReport(app.backend, { created_at: '2021-01-01T00:00:00.000Z' }),
      seedScaffoldInspection(app.backend, { scheduled_for: getDateFromToday(1) }),
    ];

    expect(await listRows(app)).toMatchObject(expectedRecords.map(({ id }) => ({ id })));
  });

  it('sorts a cancelled future inspection after the planned ones', async () => {
    const app = await startSignedInApp();
    seedScaffoldInspection(app.backend, {
      status: 'cancelled',
      scheduled_for: getDateFromToday(1),
    });
    seedScaffoldInspection(app.backend, { scheduled_for: getDateFromToday(2) });

    expect((await listRows(app)).map((row) => row.status)).toEqual(['planned', 'cancelled']);
  });
});

describe('an unfinished run', () => {
  it.each([
    ['planned', ['in_progress']],
    ['cancelled', ['in_progress', 'cancelled']],
  ] as const)(
    'of a %s inspection gives rows with statuses %j',
    async (status, expectedStatuses) => {
      const app = await startSignedInApp();

      await app.store.dispatch(startScaffoldRun(seedScaffoldInspection(app.backend, { status })));

      expect((await listRows(app)).map((row) => row.status)).toEqual(expectedStatuses);
    },
  );
});

it('filters by site', async () => {
  const app = await startSignedInApp();
  const siteId = selectConfig(app.state)!.sites[1]!.id;
  seedReport(app.backend);
  seedAction(app.backend, { site_id: siteId });

  expect(await listKinds(app, { siteId })).toEqual(['action']);
});

it("filters by the day that a report happened in the tenant's time zone", async () => {
  const app = await startSignedInApp();
  seedReport(app.backend, { occurred_at: '2026-07-01T22:30:00.000Z' });
  seedReport(app.backend, { occurred_at: '2026-07-01T23:30:00.000Z', type: 'incident' });
  const period = { start_date: '2026-07-02', end_date: '2026-07-02' };

  expect(await listKinds(app, { period })).toEqual(['incident']);
});
