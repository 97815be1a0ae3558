import {
  findLatestTemplate,
  isReviewer,
  type ReportInput,
  type ReportType,
} from '@toeboard/shared';
import { buildUpsertOperation } from '../../sync/queueOperations';
import { buildDraftBase, type ReportDraft, type ReportDraftValues } from '../drafts';
import { selectDraft } from '../selectors/draftSelectors';
import { selectConfig, selectUser } from '../selectors/sessionSelectors';
import { draftActions } from '../slices/draftsSlice';
import { metadataActions } from '../slices/metadataSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { removeEmptyDrafts, updateDraftValues } from './draftCommands';
import { submitDraft, type SubmitOutcome } from './recordCommands';

/** The validated form. The draft supplies the rest of the report. */
export type ReportFields = Omit<ReportInput, 'type' | 'template_version' | 'media' | 'created_at'>;

/** Creates a draft on the latest template of `type`, and returns its id. */
export function startReportDraft(type: ReportType): AppThunk<string> {
  return (dispatch, getState, { generateId, getTimestamp }) => {
    const config = selectConfig(getState());
    const template = config && findLatestTemplate(config, type);
    if (!template) throw new CommandError('config_missing', `no cached template for type ${type}`);
    const now = getTimestamp();
    const reportId = generateId();
    const draft: ReportDraft = {
      ...buildDraftBase(reportId, reportId, now),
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
        severity: null,
      },
    };
    dispatch(removeEmptyDrafts());
    dispatch(draftActions.draftSaved(draft));
    return draft.id;
  };
}

export function updateReportDraft(draftId: string, changes: Partial<ReportDraftValues>): AppThunk {
  return (dispatch, getState) => {
    const kind = selectDraft(getState(), draftId)?.kind;
    if (kind !== 'new_report' && kind !== 'report_edit') return;
    dispatch(updateDraftValues(draftId, kind, changes));
  };
}

export function submitReportDraft(
  draftId: string,
  fields: ReportFields,
): AppThunk<Promise<SubmitOutcome>> {
  return async (dispatch, getState) => {
    // The user's role can change while the draft is stored.
    const canSetSeverity = isReviewer(selectUser(getState()).role);
    const outcome = await dispatch(
      submitDraft(draftId, 'new_report', ({ type, template_version, media, values }, now) => [
        buildUpsertOperation({
          table: 'reports',
          id: draftId,
          fields: {
            ...fields,
            ...(canSetSeverity && values.severity),
            type,
            template_version,
            media,
            created_at: now,
          },
        }),
      ]),
    );
    dispatch(metadataActions.metadataChanged({ last_site_id: fields.site_id }));
    return outcome;
  };
}
