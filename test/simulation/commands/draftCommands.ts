import assert from 'node:assert/strict';
import { LIMITS } from '@toeboard/shared';
import fc from 'fast-check';
import {
  attachDraftMedia,
  flushDrafts,
  removeDraftMedia,
  selectConfig,
  selectDraft,
  selectDraftOfKind,
  startReportDraft,
  submitReportDraft,
  updateReportDraft,
} from '../../../apps/mobile/src/store';
import {
  defineRecordCommand,
  defineSessionCommand,
  startRecordTask,
  type SessionContext,
} from './Command';
import { captureMedia, mediaNameArbitrary, type MediaName } from './media';
import { catchStorageFailure, recordWrite } from './outcomes';

const INCIDENT_ANSWERS = { treatment: 'None', work_stopped: false, immediate_action: 'Cordon' };

/** A kill can leave behind the draft of a report that was sent. Users do not work on that one. */
function listDraftIds({ state, ledger, simulation }: SessionContext): string[] {
  return Object.keys(state.drafts.entities).filter(
    (id) => ledger.draftsById.has(id) && !simulation.network.deliveredRecordIds.has(id),
  );
}

async function attachMedia(context: SessionContext, draftId: string, mediaName: MediaName) {
  const { store, ledger } = context;
  if (selectDraft(store.getState(), draftId)!.media.length === LIMITS.mediaPerParent) return;
  const source = captureMedia(context, mediaName);
  const attached = await catchStorageFailure(store.dispatch(attachDraftMedia(draftId, source)));
  if (attached && (await catchStorageFailure(store.dispatch(flushDrafts())))) {
    ledger.draftsById.get(draftId)!.mediaIds.add(attached.value.id);
  }
}

async function submitDraft(context: SessionContext, draftId: string, tapCount = 1) {
  const { store, ledger, phone } = context;
  const draft = selectDraftOfKind(store.getState(), draftId, 'new_report')!;
  const { title, occurred_at } = draft.values;
  const description = `Submission ${ledger.generateUniqueNumber()}`;
  const site_id = selectConfig(store.getState())!.sites[0]!.id;
  const fields = { title, description, occurred_at, site_id, answers: INCIDENT_ANSWERS };
  const uploads = draft.media.map(({ id, relative_path }) => ({
    mediaId: id,
    bytes: phone.device.files.documents.get(relative_path)!.bytes,
  }));
  const isQueued = await recordWrite(
    context,
    {
      recordId: draftId,
      effect: { type: 'create', title, description },
      uploads,
      matchesPayload: (payload) => 'description' in payload && payload.description === description,
    },
    (dispatch) =>
      Promise.all(
        Array.from({ length: tapCount }, () => dispatch(submitReportDraft(draftId, fields))),
      ),
  );
  if (isQueued) ledger.draftsById.delete(draftId);
  else
    assert.equal(
      selectDraft(store.getState(), draftId),
      draft,
      'a failed submit changed the draft',
    );
}

async function fillDraft(
  context: SessionContext,
  draftId: string,
  { media, isSubmitted }: { media: MediaName[]; isSubmitted: boolean },
) {
  const { store, ledger, origin } = context;
  const title = `Report ${ledger.generateUniqueNumber()}`;
  store.dispatch(updateReportDraft(draftId, { title }));
  if (!(await catchStorageFailure(store.dispatch(flushDrafts())))) return;
  ledger.draftsById.set(draftId, { ...origin, title, mediaIds: new Set() });
  for (const mediaName of media) await attachMedia(context, draftId, mediaName);
  if (isSubmitted) await submitDraft(context, draftId);
}

const newReport = defineSessionCommand(
  {
    name: 'newReport',
    weight: 16,
    parameters: {
      media: fc.array(mediaNameArbitrary, { maxLength: 2 }),
      isSubmitted: fc.constantFrom(true, true, false),
    },
  },
  (context, parameters) => {
    if (!selectConfig(context.state)) return false;
    const draftId = context.store.dispatch(startReportDraft('incident'));
    startRecordTask(context, draftId, fillDraft(context, draftId, parameters));
    return true;
  },
);

const attach = defineRecordCommand(
  {
    name: 'attachMedia',
    weight: 3,
    parameters: { mediaName: mediaNameArbitrary },
    listRecordIds: listDraftIds,
  },
  (context, draftId, { mediaName }) => attachMedia(context, draftId, mediaName),
);

const remove = defineRecordCommand(
  {
    name: 'removeMedia',
    weight: 3,
    parameters: {},
    listRecordIds: (context) =>
      listDraftIds(context).filter((id) => selectDraft(context.state, id)!.media.length > 0),
  },
  async ({ store, state, ledger }, draftId) => {
    const mediaId = selectDraft(state, draftId)!.media[0]!.id;
    ledger.draftsById.get(draftId)!.mediaIds.delete(mediaId);
    store.dispatch(removeDraftMedia(draftId, mediaId));
  },
);

const submit = defineRecordCommand(
  {
    name: 'submit',
    weight: 12,
    parameters: { tapCount: fc.integer({ min: 1, max: 3 }) },
    listRecordIds: (context) => (selectConfig(context.state) ? listDraftIds(context) : []),
  },
  (context, draftId, { tapCount }) => submitDraft(context, draftId, tapCount),
);

export const DRAFT_COMMANDS = [newReport, attach, remove, submit];
