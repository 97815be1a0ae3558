import type { Report } from '@toeboard/shared';
import {
  buildDraftBase,
  buildReportDraftValues,
  type DraftMedia,
  type ReportDraft,
} from '../drafts';
import type { RootState } from '../rootReducer';
import { selectCanEditAsDraft } from '../selectors/queueSelectors';
import { selectReport } from '../selectors/recordSelectors';
import { selectLocalMediaFile } from '../selectors/storageSelectors';
import { draftActions } from '../slices/draftsSlice';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { flushDrafts } from './draftCommands';
import { discardRecordItems } from './queueCommands';

function listLocalMedia(state: RootState, report: Report): DraftMedia[] {
  return report.media.flatMap(({ id, kind, duration_ms }) => {
    const file = selectLocalMediaFile(state, id);
    if (!file) return [];
    return [
      { id, kind, duration_ms, relative_path: file.relativePath, size_bytes: file.sizeBytes },
    ];
  });
}

function buildDraft(report: Report, media: DraftMedia[], now: string): ReportDraft {
  const { id, type, template_version } = report;
  return {
    ...buildDraftBase(id, id, now),
    kind: 'new_report',
    type,
    template_version,
    values: buildReportDraftValues(report),
    media,
  };
}

/**
 * Turns a new report that the server refused back into a draft with the same id, text and media.
 * The draft is stored before the queue items are removed, so an interruption loses nothing.
 */
export function editReportAsDraft(reportId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getTimestamp }) => {
    const report = selectReport(getState(), reportId);
    if (!report || !selectCanEditAsDraft(getState(), reportId)) {
      throw new CommandError('draft_missing', `report ${reportId} is not a refused new report`);
    }
    dispatch(
      draftActions.draftSaved(
        buildDraft(report, listLocalMedia(getState(), report), getTimestamp()),
      ),
    );
    try {
      await dispatch(flushDrafts());
      await dispatch(discardRecordItems(reportId));
    } catch (error) {
      dispatch(draftActions.draftsRemoved([reportId]));
      throw error;
    }
  };
}
