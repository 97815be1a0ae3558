import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../../components';
import { useAppSelector, useAppStore, useQueuedFeedback } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectDraft, selectReport, submitReportMediaDraft } from '../../../store';
import {
  DeleteDraftButton,
  DraftFormFooter,
  DraftSaveStatus,
  SaveFailureNotice,
  useDraftSubmission,
  useEmptyDraftCleanup,
} from '../../forms';
import { selectHasDraftContent } from '../../forms/selectHasDraftContent';
import { EditHeading } from './EditHeading';
import { ReportMediaField } from './ReportMediaField';
import { useEditDisabledReason } from './useEditDisabledReason';

/** The author adds photos and video to a submitted report. */
export function ReportMediaScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReportMedia'>): ReactElement {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const showQueuedFeedback = useQueuedFeedback();
  // Read without subscribing, because the screen outlives the draft during its exit transition.
  const reportId = useMemo(
    () => selectDraft(store.getState(), draftId)?.record_id ?? '',
    [store, draftId],
  );
  const report = useAppSelector((state) => selectReport(state, reportId));
  const hasNewMedia = useAppSelector((state) => selectHasDraftContent(state, draftId));
  const disabledReason = useEditDisabledReason(reportId, 'add_media');
  useEmptyDraftCleanup(draftId);

  const submission = useDraftSubmission(draftId, async () => {
    if ((await store.dispatch(submitReportMediaDraft(draftId))) === 'duplicate') return;
    showQueuedFeedback(t('reports.media.added'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('reports.media.title')}
          onBack={navigation.goBack}
          trailing={<DraftSaveStatus draftId={draftId} />}
        />
      }
      footer={
        <DraftFormFooter
          draftId={draftId}
          submission={submission}
          disabledReason={disabledReason ?? (hasNewMedia ? undefined : t('reports.media.empty'))}
        />
      }
    >
      <SaveFailureNotice />
      {report && <EditHeading title={report.title} message={t('reports.media.message')} />}
      <ReportMediaField draftId={draftId} />
      <DeleteDraftButton draftId={draftId} />
    </Screen>
  );
}
