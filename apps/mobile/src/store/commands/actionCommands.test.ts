import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../../dev/demo';
import { generateId } from '../../../../../test/support/builders';
import { flushPromises, startSignedInApp } from '../../../../../test/support/runtime';
import {
  attachPhoto,
  findServerAction,
  raiseAction,
  startFilledActionDraft,
} from '../../../../../test/support/runtime/actionFlows';
import {
  enqueueActionEdit,
  enqueueTransition,
  enqueueUpdate,
  flushDrafts,
  selectAction,
  selectConfig,
  selectDrafts,
  startActionCompletion,
  startActionDraft,
  submitActionCompletion,
  submitActionDraft,
  updateDraftValues,
} from '..';

function buildAnswerSource(app) {
  const siteId = selectConfig(app.state).sites[0].id;
  return { sourceType: 'inspection_answer', sourceId: generateId(), siteId, title: 'Toe boards' };
}

/** A supervisor's action that the worker owns, cached on both phones. */
async function startAppsWithAction() {
  const app = await startSignedInApp();
  const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
  return { app, supervisorApp, actionId: await raiseAction(supervisorApp) };
}

function writeCompletionNote(app, actionId) {
  const draftId = app.store.dispatch(startActionCompletion(selectAction(app.state, actionId)));
  app.store.dispatch(
    updateDraftValues(draftId, 'action_completion', { completion_note: 'Fitted' }),
  );
  return draftId;
}

describe('startActionDraft', () => {
  it('lists no draft for a prefilled form without input', async () => {
    const app = await startSignedInApp();
    app.store.dispatch(startActionDraft(buildAnswerSource(app)));
    expect(selectDrafts(app.state)).toEqual([]);
  });

  it('resumes the unfinished draft of the same source after a restart', async () => {
    const app = await startSignedInApp();
    const source = buildAnswerSource(app);
    const draftId = startFilledActionDraft(app, { title: 'Refit the board' }, source);
    await app.store.dispatch(flushDrafts());
    await app.restartApp();
    expect(app.store.dispatch(startActionDraft(source))).toBe(draftId);
    expect(selectDrafts(app.state)).toMatchObject([{ values: { title: 'Refit the board' } }]);
  });

  it('starts a second draft for an action with no source', async () => {
    const app = await startSignedInApp();
    const firstDraftId = startFilledActionDraft(app);
    expect(app.store.dispatch(startActionDraft())).not.toBe(firstDraftId);
  });

  it('returns one draft for two consecutive calls', async () => {
    const app = await startSignedInApp();
    expect(app.store.dispatch(startActionDraft())).toBe(app.store.dispatch(startActionDraft()));
  });
});

describe('submitActionDraft', () => {
  it('delivers an action that was raised offline, with its photo', async () => {
    const app = await startSignedInApp({ isOnline: false });
    const actionId = startFilledActionDraft(app);
    await attachPhoto(app, actionId);
    await app.store.dispatch(submitActionDraft(actionId));
    await app.setOnline(true);
    expect(findServerAction(app, actionId)).toMatchObject({
      status: 'open',
      media: [{ upload_state: 'uploaded' }],
    });
  });

  it('links an answer that the server has not received', async () => {
    const app = await startSignedInApp();
    const source = buildAnswerSource(app);
    const actionId = await raiseAction(app, {}, source);
    expect(findServerAction(app, actionId)).toMatchObject({
      source_id: source.sourceId,
      site_id: source.siteId,
    });
  });

  it('keeps the draft when the queue cannot be stored', async () => {
    const app = await startSignedInApp();
    const draftId = startFilledActionDraft(app);
    await app.store.dispatch(flushDrafts());
    app.phone.durableStore.injectFailure('multiSet');
    await expect(app.store.dispatch(submitActionDraft(draftId))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(selectDrafts(app.state)).toMatchObject([{ id: draftId }]);
  });
});

describe('enqueueActionEdit', () => {
  it("keeps a colleague's concurrent change to another field", async () => {
    const { app, supervisorApp, actionId } = await startAppsWithAction();
    const officeApp = await app.startOtherApp(DEMO_USERS.office);
    const action = selectAction(supervisorApp.state, actionId);
    await officeApp.store.dispatch(
      enqueueActionEdit(actionId, action, { ...action, title: 'Refit the board' }),
    );
    await supervisorApp.store.dispatch(
      enqueueActionEdit(actionId, action, { ...action, due_date: '2099-04-01' }),
    );
    await flushPromises();
    expect(findServerAction(app, actionId)).toMatchObject({
      title: 'Refit the board',
      due_date: '2099-04-01',
    });
  });
});

describe('startActionCompletion', () => {
  it('resumes the note with the status_version now on screen', async () => {
    const { app, actionId } = await startAppsWithAction();
    const draftId = writeCompletionNote(app, actionId);
    const action = { ...selectAction(app.state, actionId), status_version: 2 };
    app.store.dispatch(startActionCompletion(action));
    expect(selectDrafts(app.state)).toMatchObject([
      { id: draftId, status_version: 2, values: { completion_note: 'Fitted' } },
    ]);
  });

  it('keeps the note when the action is reassigned', async () => {
    const { app, supervisorApp, actionId } = await startAppsWithAction();
    writeCompletionNote(app, actionId);
    await app.store.dispatch(flushDrafts());
    const fields = { owner_id: app.backend.getUser(DEMO_USERS.office.email).id };
    await supervisorApp.store.dispatch(
      enqueueUpdate({ table: 'corrective_actions', id: actionId, fields }),
    );
    await flushPromises();
    await app.restartApp();
    expect(selectDrafts(app.state)).toMatchObject([{ values: { completion_note: 'Fitted' } }]);
  });
});

describe('submitActionCompletion', () => {
  it('delivers the note and the photo that were given offline', async () => {
    const { app, actionId } = await startAppsWithAction();
    await app.setOnline(false);
    const draftId = writeCompletionNote(app, actionId);
    await attachPhoto(app, draftId);
    await app.store.dispatch(submitActionCompletion(draftId));
    await app.setOnline(true);
    expect(findServerAction(app, actionId)).toMatchObject({
      status: 'done_pending_verification',
      completion_note: 'Fitted',
      media: [{ upload_state: 'uploaded' }],
    });
  });

  it('sends the status_version from when the note was started', async () => {
    const { app, supervisorApp, actionId } = await startAppsWithAction();
    const draftId = writeCompletionNote(app, actionId);
    const closure = { table: 'corrective_actions', transition: 'close', reason: 'Duplicate' };
    await supervisorApp.store.dispatch(
      enqueueTransition(actionId, { ...closure, status_version: 0 }),
    );
    await flushPromises();
    await app.store.dispatch(submitActionCompletion(draftId));
    await flushPromises();
    expect(app.queueItems).toMatchObject([
      { payload: { status_version: 0 }, last_error: { code: 'record_conflict' } },
    ]);
  });
});
