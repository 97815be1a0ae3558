import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { selectReport, submitReportMediaDraft, type Draft } from '../../../store';
import {
  DraftFormScreen,
  useDraftSubmission,
  useEmptyDraftCleanup,
  useEnqueueDraft,
} from '../../forms';
import { selectHasDraftContent } from '../../forms/selectHasDraftContent';
import { EditHeading } from './EditHeading';
import { ReportMediaField } from './ReportMediaField';
import { useDraftDisabledReason } from './useDraftDisabledReason';

/** The author adds photos and video to a submitted report. */
export function MediaForm({ initialDraft }: { initialDraft: Draft }): ReactElement {
  const { id: draftId, record_id: reportId } = initialDraft;
  const { t } = useTranslation();
  const enqueueDraft = useEnqueueDraft(t('reportDetail.history.edits.add_media'));
  const report = useAppSelector((state) => selectReport(state, reportId));
  const hasNewMedia = useAppSelector((state) => selectHasDraftContent(state, draftId));
  const disabledReason = useDraftDisabledReason(initialDraft, 'add_media');
  useEmptyDraftCleanup(draftId);

  const submission = useDraftSubmission(draftId, () =>
    enqueueDraft(submitReportMediaDraft(draftId)),
  );

  return (
    <DraftFormScreen
      draftId={draftId}
      submission={submission}
      title={t('reports.media.title')}
      submitCount={0}
      disabledReason={disabledReason ?? (hasNewMedia ? undefined : t('reports.media.empty'))}
    >
      {report && <EditHeading title={report.title} message={t('reports.media.message')} />}
      <ReportMediaField draftId={draftId} />
    </DraftFormScreen>
  );
}
