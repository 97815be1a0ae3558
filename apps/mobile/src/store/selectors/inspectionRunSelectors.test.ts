import { expect, it } from 'vitest';
import { startAnsweredRun } from '../../../../../test/support/inspectionFixtures';
import {
  getFirstAnswerId,
  startAppWithInspection,
} from '../../../../../test/support/runtime/inspectionFlows';
import { selectIncompleteItemIndexes, updateAnswerNote } from '..';

it('counts an unanswered item and a failed item without a note as incomplete', async () => {
  const { app, inspection } = await startAppWithInspection();
  const runId = await app.store.dispatch(startAnsweredRun(inspection, ['fail', 'pass']));
  app.store.dispatch(updateAnswerNote(getFirstAnswerId(app, runId), ''));

  expect(selectIncompleteItemIndexes(app.state, runId)).toEqual([0, 2]);
});
