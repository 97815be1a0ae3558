import { buildDraftBase, buildReportDraftValues } from '../drafts';
import { selectCanEditReportAsDraft } from '../selectors/queueSelectors';
import { selectReport } from '../selectors/recordSelectors';
import type { AppThunk } from '../types';
import { CommandError } from './CommandError';
import { listLocalMedia, replaceItemsWithDraft } from './replaceItemsWithDraft';

/** Turns a new report that the server refused back into a draft with the same id, text and media. */
export function editReportAsDraft(reportId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getTimestamp }) => {
    const report = selectReport(getState(), reportId);
    if (!report || !selectCanEditReportAsDraft(getState(), reportId)) {
      throw new CommandError('draft_missing', `report ${reportId} is not a refused new report`);
    }
    await dispatch(
      replaceItemsWithDraft({
        ...buildDraftBase(reportId, reportId, getTimestamp()),
        kind: 'new_report',
        type: report.type,
        template_version: report.template_version,
        values: buildReportDraftValues(report),
        media: listLocalMedia(getState(), report),
      }),
    );
  };
}
