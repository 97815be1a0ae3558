import { addDays, getLocalDate, type Inspection } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { DAY_MS } from '../../../../../test/support/durations';
import {
  applyChecklist,
  CHECKLIST_NAME,
  seedCompletion,
  seedConflict,
  seedInspection,
  startAnsweredRun,
} from '../../../../../test/support/inspectionFixtures';
import { raiseAction } from '../../../../../test/support/runtime/actionFlows';
import { startAppWithInspection } from '../../../../../test/support/runtime/inspectionFlows';
import {
  finishInspectionRun,
  getDueGroup,
  getInspectionStatus,
  selectActiveChecklists,
  selectDueInspections,
  selectInspection,
  selectUnactionedFailures,
} from '..';

const TODAY = getLocalDate(Date.now());

it.each([
  ['2027-03-24', 'overdue'],
  ['2027-03-25', 'today'],
  ['2027-03-26', 'soon'],
  ['2027-04-01', 'soon'],
  ['2027-04-02', 'later'],
])('groups an inspection due on %s as %s on 25 March', (scheduled_for, expectedGroup) => {
  const inspection = { status: 'planned', scheduled_for } as Inspection;

  expect(getDueGroup(inspection, '2027-03-25')).toBe(expectedGroup);
});

it.each([
  ['planned', '2027-03-25', false, 'planned'],
  ['planned', '2027-03-25', true, 'in_progress'],
  ['planned', '2027-03-24', true, 'overdue'],
  ['completed', '2027-03-24', false, 'completed'],
  ['cancelled', '2027-03-24', true, 'cancelled'],
])(
  'shows status %s, due on %s, with run %s as %s on 25 March',
  (status, scheduled_for, hasRun, expectedStatus) => {
    const inspection = { status, scheduled_for } as Inspection;

    expect(getInspectionStatus(inspection, '2027-03-25', hasRun)).toBe(expectedStatus);
  },
);

it('offers only the latest version of each active checklist', async () => {
  const { app } = await startAppWithInspection();
  applyChecklist(app.backend, 4);
  await app.syncNow();

  expect(selectActiveChecklists(app.state)).toMatchObject([{ name: CHECKLIST_NAME, version: 2 }]);
});

describe('selectDueInspections', () => {
  it('lists those that are overdue or due within 7 days, earliest first', async () => {
    const { app } = await startAppWithInspection();
    for (const dayCount of [8, 7, -3])
      seedInspection(app.backend, { scheduled_for: addDays(TODAY, dayCount) });
    await app.syncNow();

    const dueDates = selectDueInspections(app.state, TODAY).map(
      ({ scheduled_for }) => scheduled_for,
    );

    expect(dueDates).toEqual([addDays(TODAY, -3), TODAY, addDays(TODAY, 7)]);
  });

  it("omits another user's inspection", async () => {
    const { app, inspection } = await startAppWithInspection(DEMO_USERS.supervisor);
    seedInspection(app.backend);
    await app.syncNow();

    expect(selectDueInspections(app.state, TODAY)).toEqual([inspection]);
  });

  it('omits an inspection whose completion was refused after a reassignment', async () => {
    const { app, inspection } = await startAppWithInspection();
    await app.setOnline(false);
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    await app.store.dispatch(finishInspectionRun(runId));
    seedConflict(app.backend, inspection, 'reassigned');

    await app.setOnline(true);

    expect(selectDueInspections(app.state, TODAY)).toEqual([]);
  });
});

describe('selectUnactionedFailures', () => {
  async function startAppWithFailures() {
    const { app, inspection } = await startAppWithInspection();
    seedCompletion(app.backend, inspection, ['fail', 'fail', 'pass']);
    await app.syncNow();
    return { app, inspection: selectInspection(app.state, inspection.id)! };
  }

  it('counts the failed items that have no action', async () => {
    const { app, inspection } = await startAppWithFailures();

    await raiseAction(
      app,
      {},
      {
        sourceType: 'inspection_answer',
        sourceId: inspection.answers[0]!.id,
        siteId: inspection.site_id,
      },
    );

    expect(selectUnactionedFailures(app.state, TODAY)).toEqual([{ inspection, itemCount: 1 }]);
  });

  it('lists a run that synced 20 days after it was finished', async () => {
    const { app, inspection } = await startAppWithInspection();
    await app.setOnline(false);
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    await app.store.dispatch(finishInspectionRun(runId));

    await app.advanceTime(20 * DAY_MS);
    await app.setOnline(true);

    expect(selectUnactionedFailures(app.state, addDays(TODAY, 20))).toMatchObject([
      { itemCount: 1 },
    ]);
  });

  it('omits an inspection that was completed more than 14 days ago', async () => {
    const { app } = await startAppWithFailures();

    expect(selectUnactionedFailures(app.state, addDays(TODAY, 15))).toEqual([]);
  });
});
