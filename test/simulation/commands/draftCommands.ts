import assert from 'node:assert/strict';
import fc from 'fast-check';
import {
  flushDrafts,
  removeDraftMedia,
  selectConfig,
  selectDraft,
  selectDraftOfKind,
  startReportDraft,
  submitReportDraft,
  updateReportDraft,
} from '../../../apps/mobile/src/store';
import { INCIDENT_ANSWERS } from '../backends/tenantFile';
import {
  commandFaultArbitrary,
  defineRecordCommand,
  defineSessionCommand,
  planCommandFault,
  startRecordTask,
  type SessionContext,
} from './Command';
import { attachMedia, listDraftUploads, mediaNameArbitrary, type MediaName } from './media';
import { catchStorageFailure, recordWrites, repeatCommand } from './outcomes';

/** A kill can leave behind the draft of a report that was sent. Users do not work on that one. */
function listDraftIds({ state, ledger, simulation }: SessionContext): string[] {
  return Object.keys(state.drafts.entities).filter(
    (id) => ledger.draftsById.has(id) && !simulation.network.hasDelivered(id),
  );
}

async function attachAndSave(context: SessionContext, draftId: string, mediaName: MediaName) {
  const mediaId = await attachMedia(context, draftId, mediaName);
  if (mediaId && (await catchStorageFailure(context.store.dispatch(flushDrafts())))) {
    context.ledger.draftsById.get(draftId)!.mediaIds.add(mediaId);
  }
}

async function submitDraft(context: SessionContext, draftId: string, tapCount = 1) {
  const { store, ledger } = context;
  const draft = selectDraftOfKind(store.getState(), draftId, 'new_report')!;
  const { title, occurred_at } = draft.values;
  const description = `Submission ${ledger.generateUniqueNumber()}`;
  const site_id = selectConfig(store.getState())!.sites[0]!.id;
  const fields = { title, description, occurred_at, site_id, answers: INCIDENT_ANSWERS };
  const effect = { type: 'create', values: { title, description } } as const;
  const isQueued = await recordWrites(
    context,
    [{ recordId: draftId, effect, uploads: listDraftUploads(context, draftId) }],
    repeatCommand(submitReportDraft(draftId, fields), tapCount),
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
  for (const mediaName of media) await attachAndSave(context, draftId, mediaName);
  if (isSubmitted) await submitDraft(context, draftId);
}

const newReport = defineSessionCommand(
  {
    name: 'newReport',
    weight: 16,
    parameters: {
      media: fc.array(mediaNameArbitrary, { maxLength: 2 }),
      isSubmitted: fc.constantFrom(true, true, false),
      fault: commandFaultArbitrary,
    },
  },
  (context, parameters) => {
    if (!selectConfig(context.state)) return false;
    planCommandFault(context, parameters.fault);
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
  (context, draftId, { mediaName }) => attachAndSave(context, draftId, mediaName),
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
