import { describe, expect, it } from 'vitest';
import { CHECKLIST_NAME, startAnsweredRun } from '../../../../../test/support/inspectionFixtures';
import {
  getFirstAnswerId,
  startAppWithInspection,
} from '../../../../../test/support/runtime/inspectionFlows';
import { finishInspectionRun, selectAnswerSource } from '..';

describe('selectAnswerSource', () => {
  it('names the run of an unfinished answer', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));

    expect(selectAnswerSource(app.state, getFirstAnswerId(app, runId))).toEqual({
      inspectionId: inspection.id,
      runId,
      checklistName: CHECKLIST_NAME,
      itemNumber: 1,
      itemText: 'Item 1',
    });
  });

  it('names only the inspection once the run is finished', async () => {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    const answerId = getFirstAnswerId(app, runId);

    await app.store.dispatch(finishInspectionRun(runId));

    expect(selectAnswerSource(app.state, answerId)).toMatchObject({
      inspectionId: inspection.id,
      runId: null,
      itemNumber: 1,
    });
  });
});
