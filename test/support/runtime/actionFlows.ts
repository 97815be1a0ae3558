import {
  attachDraftMedia,
  startActionDraft,
  submitActionDraft,
  updateDraftValues,
  type ActionDraftSource,
  type ActionDraftValues,
} from '../../../apps/mobile/src/store';
import { DEMO_USERS } from '../../../dev/demo';
import { buildMediaBytes } from '../builders';
import type { HeadlessApp } from './HeadlessApp';
import { flushPromises } from './promises';

type Overrides = Partial<ActionDraftValues>;

/** A valid draft whose owner is the demo worker. */
export function startFilledActionDraft(
  app: HeadlessApp,
  overrides: Overrides = {},
  source?: ActionDraftSource,
) {
  const draftId = app.store.dispatch(startActionDraft(source));
  app.store.dispatch(
    updateDraftValues(draftId, 'new_action', {
      title: 'Fit toe board',
      owner_id: app.backend.getUser(DEMO_USERS.worker.email).id,
      due_date: '2099-03-15',
      ...overrides,
    }),
  );
  return draftId;
}

export async function raiseAction(
  app: HeadlessApp,
  overrides: Overrides = {},
  source?: ActionDraftSource,
) {
  const actionId = startFilledActionDraft(app, overrides, source);
  await app.store.dispatch(submitActionDraft(actionId));
  await flushPromises();
  return actionId;
}

export async function attachPhoto(app: HeadlessApp, draftId: string) {
  const uri = app.phone.files.createTemporaryFile(buildMediaBytes('photo', 1024));
  await app.store.dispatch(attachDraftMedia(draftId, { uri, kind: 'photo' }));
}

export function findServerAction(app: HeadlessApp, actionId: string) {
  return app.backend
    .listRecords()
    .filter((tableRecord) => tableRecord.table === 'corrective_actions')
    .find(({ record }) => record.id === actionId)?.record;
}
