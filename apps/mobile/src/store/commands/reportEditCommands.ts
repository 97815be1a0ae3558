import type { Report, ReportPatch } from '@toeboard/shared';
import { buildTransitionOperation, buildUpsertOperation } from '../../sync/queueOperations';
import {
  buildDraftBase,
  buildReportDraftValues,
  diffReportValues,
  type Draft,
  type ReportEditDraft,
} from '../drafts';
import { selectRecordDraft } from '../selectors/draftSelectors';
import { draftActions } from '../slices/draftsSlice';
import type { AppThunk } from '../types';
import { removeEmptyDrafts, requireDraftOfKind } from './draftCommands';
import { submitDraft, type SubmitOutcome } from './recordCommands';

/** Stores `draft`, unless its record has an unfinished one of the same kind. Returns the id to open. */
function startOrResumeDraft(draft: Draft): AppThunk<string> {
  return (dispatch, getState) => {
    dispatch(removeEmptyDrafts());
    const unfinishedDraft = selectRecordDraft(getState(), draft.record_id, draft.kind);
    if (unfinishedDraft) return unfinishedDraft.id;
    dispatch(draftActions.draftSaved(draft));
    return draft.id;
  };
}

export function startReportEditDraft(report: Report): AppThunk<string> {
  return (dispatch, _getState, { generateId, getTimestamp }) =>
    dispatch(
      startOrResumeDraft({
        ...buildDraftBase(generateId(), report.id, getTimestamp()),
        kind: 'report_edit',
        type: report.type,
        template_version: report.template_version,
        values: buildReportDraftValues(report),
        initial_values: buildReportDraftValues(report),
        removed_media_ids: [],
      }),
    );
}

/** Marks an item of the submitted report, so that resubmitting removes it. */
export function removeReportMedia(draftId: string, mediaId: string): AppThunk {
  return (dispatch, getState, { getTimestamp }) => {
    const draft = requireDraftOfKind(getState(), draftId, 'report_edit');
    const removedIds = [...new Set([...draft.removed_media_ids, mediaId])];
    dispatch(
      draftActions.draftSaved({
        ...draft,
        removed_media_ids: removedIds,
        updated_at: getTimestamp(),
      }),
    );
  };
}

function buildEditPatch(draft: ReportEditDraft, answers: Report['answers']): ReportPatch {
  const { initial_values, values, media, removed_media_ids } = draft;
  return {
    ...diffReportValues(initial_values, { ...values, answers }),
    ...(media.length > 0 && { added_media: media }),
    ...(removed_media_ids.length > 0 && { removed_media_ids }),
  };
}

/**
 * Queues the changed fields, if any, then `resubmit`. `answers` replaces the draft's, which hold
 * numbers as typed. `status_version` is the version on screen when the form opened.
 */
export function resubmitReportDraft(
  draftId: string,
  { answers, status_version }: Pick<Report, 'answers' | 'status_version'>,
): AppThunk<Promise<SubmitOutcome>> {
  return submitDraft(draftId, 'report_edit', (draft, now) => {
    const id = draft.record_id;
    const fields = buildEditPatch(draft, answers);
    const resubmission = buildTransitionOperation(
      id,
      { table: 'reports', transition: 'resubmit', status_version },
      now,
    );
    if (Object.keys(fields).length === 0) return [resubmission];
    return [buildUpsertOperation({ table: 'reports', id, fields }), resubmission];
  });
}

export function startReportMediaDraft(reportId: string): AppThunk<string> {
  return (dispatch, _getState, { generateId, getTimestamp }) =>
    dispatch(
      startOrResumeDraft({
        ...buildDraftBase(generateId(), reportId, getTimestamp()),
        kind: 'report_media',
      }),
    );
}

export function submitReportMediaDraft(draftId: string): AppThunk<Promise<SubmitOutcome>> {
  return submitDraft(draftId, 'report_media', ({ record_id, media }) => [
    buildUpsertOperation({ table: 'reports', id: record_id, fields: { added_media: media } }),
  ]);
}
