import {
  findLatestTemplate,
  reportInputSchema,
  type ReportInput,
  type ReportType,
} from '@toeboard/shared';
import type { QueueOperation } from '../../sync/queueItem';
import type { ReportDraft, ReportDraftValues } from '../draft';
import { selectDraft, selectMediaProcessingCount } from '../selectors/draftSelectors';
import { selectIsRecordSubmitted } from '../selectors/recordSelectors';
import { selectConfig } from '../selectors/sessionSelectors';
import { draftActions } from '../slices/draftsSlice';
import { metadataActions } from '../slices/metadataSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { deleteDraft, removeEmptyDrafts, requireDraft } from './draftCommands';
import { enqueueItems } from './queueCommands';

/** The validated form. The draft supplies the rest of the report. */
export type ReportFields = Omit<ReportInput, 'type' | 'template_version' | 'media' | 'created_at'>;

/** `duplicate`: an earlier call submitted the draft or is still doing so, and reports the outcome. */
export type SubmitOutcome = 'queued' | 'duplicate';

/** Creates a draft on the latest template of `type`, and returns its id. */
export function startReportDraft(type: ReportType): AppThunk<string> {
  return (dispatch, getState, { generateId, getTimestamp }) => {
    const config = selectConfig(getState());
    const template = config && findLatestTemplate(config, type);
    if (!template) throw new CommandError('config_missing', `no cached template for type ${type}`);
    const now = getTimestamp();
    const draft: ReportDraft = {
      id: generateId(),
      kind: 'new_report',
      type,
      template_version: template.version,
      values: {
        title: '',
        description: '',
        occurred_at: now,
        site_id: null,
        is_site_chosen: false,
        location: null,
        has_requested_location: false,
        answers: {},
      },
      media: [],
      is_gallery_open: false,
      updated_at: now,
    };
    dispatch(removeEmptyDrafts());
    dispatch(draftActions.draftSaved(draft));
    return draft.id;
  };
}

/** Does nothing once the draft is gone, so a late GPS fix cannot recreate it. */
export function updateReportDraft(draftId: string, changes: Partial<ReportDraftValues>): AppThunk {
  return (dispatch, getState, { getTimestamp }) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) return;
    const values = { ...draft.values, ...changes };
    dispatch(draftActions.draftSaved({ ...draft, values, updated_at: getTimestamp() }));
  };
}

function buildSubmitOperations(
  draft: ReportDraft,
  fields: ReportFields,
  now: string,
): QueueOperation[] {
  const target = { table: 'reports', record_id: draft.id, partition_key: draft.id } as const;
  const uploads = draft.media.map(({ id, kind, relative_path, size_bytes }): QueueOperation => ({
    ...target,
    op: 'upload_media',
    payload: { id, kind, parent_type: 'report', parent_id: draft.id, relative_path, size_bytes },
  }));
  const payload = reportInputSchema.parse({
    ...fields,
    type: draft.type,
    template_version: draft.template_version,
    media: draft.media,
    created_at: now,
  });
  return [...uploads, { ...target, op: 'upsert', payload }];
}

/** Queues the report, then deletes its draft. If it rejects, the draft is intact and nothing is queued. */
export function submitReportDraft(
  draftId: string,
  fields: ReportFields,
): AppThunk<Promise<SubmitOutcome>> {
  return async (dispatch, getState, { getTimestamp }) => {
    if (selectIsRecordSubmitted(getState(), draftId)) return 'duplicate';
    if (selectMediaProcessingCount(getState(), draftId) > 0) {
      throw new CommandError(
        'media_processing',
        `draft ${draftId} has media that is not attached yet`,
      );
    }
    const draft = requireDraft(getState(), draftId);
    await dispatch(enqueueItems(buildSubmitOperations(draft, fields, getTimestamp())));
    dispatch(metadataActions.metadataChanged({ last_site_id: fields.site_id }));
    await dispatch(deleteDraft(draftId));
    return 'queued';
  };
}
