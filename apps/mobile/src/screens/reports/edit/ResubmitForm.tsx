import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useDevice, useLocale } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { removeReportMedia, resubmitReportDraft, selectReport } from '../../../store';
import {
  DraftFormScreen,
  useDraftSubmission,
  useEmptyDraftCleanup,
  useEnqueueDraft,
  useInitialRecord,
} from '../../forms';
import { parseAnswers } from '../fields/answerValues';
import { ReportFormFields } from '../fields/ReportFormFields';
import type { ReportFormValues } from '../fields/reportFormValues';
import { useReportForm, type ReportFormProps } from '../form/useReportForm';
import { RejectionNotice } from '../RejectionNotice';
import { ReportMediaField } from './ReportMediaField';
import { useDraftDisabledReason } from './useDraftDisabledReason';

/** The author's edit of a rejected report. */
export function ResubmitForm(props: ReportFormProps): ReactElement {
  const { initialDraft, templateFields, sites } = props;
  const draftId = initialDraft.id;
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const { decimalSeparator } = useLocale();
  const enqueueDraft = useEnqueueDraft(t('reportDetail.history.resubmit'));
  const initialReport = useInitialRecord(selectReport, initialDraft.record_id);
  const disabledReason = useDraftDisabledReason(initialDraft, 'content');
  const form = useReportForm(props);
  useEmptyDraftCleanup(draftId);

  async function enqueueResubmission(values: ReportFormValues): Promise<void> {
    if (!initialReport) throw new Error(`report ${initialDraft.record_id} is not cached`);
    const { status_version } = initialReport;
    const answers = parseAnswers(templateFields, values.answers, decimalSeparator);
    await enqueueDraft(resubmitReportDraft(draftId, { answers, status_version }));
  }

  const submission = useDraftSubmission(
    draftId,
    form.handleSubmit(enqueueResubmission, () => haptics.playFeedback('error')),
  );

  return (
    <DraftFormScreen
      draftId={draftId}
      submission={submission}
      title={t('reports.resubmit.title', { type: getInlineTerm(initialDraft.type) })}
      submitCount={form.formState.submitCount}
      submitLabel={t('reports.resubmit.label')}
      disabledReason={initialReport ? disabledReason : t('reportDetail.missing.title')}
      tapGuard={{ contentKey: draftId, isInitiallyBlocked: true }}
    >
      {initialReport && <RejectionNotice report={initialReport} />}
      <ReportMediaField
        draftId={draftId}
        onRemove={(mediaId) => dispatch(removeReportMedia(draftId, mediaId))}
      />
      <FormProvider {...form}>
        <ReportFormFields
          sites={sites}
          templateFields={templateFields}
          shouldLocateOnMount={false}
        />
      </FormProvider>
    </DraftFormScreen>
  );
}
