import { expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import {
  attachPhoto,
  findServerAction,
  startFilledActionDraft,
} from '../../../../../test/support/runtime/actionFlows';
import { seedReport } from '../../../../../test/support/workFixtures';
import { editActionAsDraft, enqueueTransition, selectDrafts, submitActionDraft } from '..';

async function raiseActionFromReport(app) {
  const report = seedReport(app.backend);
  const source = { sourceType: 'report', sourceId: report.id, siteId: report.site_id } as const;
  const actionId = startFilledActionDraft(app, { description: 'East edge' }, source);
  await attachPhoto(app, actionId);
  await app.store.dispatch(submitActionDraft(actionId));
  await flushPromises();
  return actionId;
}

async function startAppWithRefusedAction() {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
  app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
  return { app, actionId: await raiseActionFromReport(app) };
}

it('keeps the id, text, link and media across a restart', async () => {
  const { app, actionId } = await startAppWithRefusedAction();

  await app.store.dispatch(editActionAsDraft(actionId));
  await app.restartApp();

  expect(selectDrafts(app.state)).toMatchObject([
    {
      id: actionId,
      source_type: 'report',
      values: { description: 'East edge' },
      media: [{ kind: 'photo' }],
    },
  ]);
});

it('delivers the action without its link when the role may not raise it from a report', async () => {
  const app = await startSignedInApp({ user: DEMO_USERS.worker });
  const actionId = await raiseActionFromReport(app);

  await app.store.dispatch(editActionAsDraft(actionId));
  await app.store.dispatch(submitActionDraft(actionId));
  await flushPromises();

  expect(findServerAction(app, actionId)).toMatchObject({
    source_type: 'none',
    media: [{ upload_state: 'uploaded' }],
  });
});

it('refuses an action that has a queued completion', async () => {
  const { app, actionId } = await startAppWithRefusedAction();
  await app.store.dispatch(
    enqueueTransition(actionId, {
      table: 'corrective_actions',
      transition: 'complete',
      status_version: 0,
      completion_note: 'Fitted',
    }),
  );

  await expect(app.store.dispatch(editActionAsDraft(actionId))).rejects.toMatchObject({
    code: 'draft_missing',
  });
});
