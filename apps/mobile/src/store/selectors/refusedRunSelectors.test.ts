import { expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import {
  answerChecklistItem,
  cancelInspection,
  finishInspectionRun,
  selectConfig,
  selectInspection,
  selectRunChecklist,
  sendAsAdHoc,
  startAdHocRun,
} from '..';

it('resends an ad hoc run whose inspection was cancelled before its answers arrived', async () => {
  const app = await startSignedInApp();
  const { checklists, sites } = selectConfig(app.state);
  const runId = app.store.dispatch(
    startAdHocRun({ checklist_id: checklists[0].id, site_id: sites[0].id }),
  );
  for (const item of selectRunChecklist(app.state, runId).items) {
    await app.store.dispatch(answerChecklistItem(runId, item.id, 'pass'));
  }
  app.backend.injectFault('transitionRecord', { type: 'timeout' });
  await app.store.dispatch(finishInspectionRun(runId));
  const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
  const inspection = selectInspection(supervisorApp.state, runId);
  await supervisorApp.store.dispatch(cancelInspection(inspection, 'Never finished'));
  await flushPromises();
  await app.advanceTime(5_000);

  await app.store.dispatch(sendAsAdHoc(runId));
  await flushPromises();

  const statuses = app.backend.listRecords().map(({ record }) => record.status);
  expect([statuses, app.queueItems]).toEqual([['cancelled', 'completed'], []]);
});
