import { isReviewer } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectConfig, selectHasModule, selectUser } from '../../../store';
import { DraftFormScreen, useEmptyDraftCleanup } from '../../forms';
import { DraftMediaField } from '../../media';
import { ReportFormFields } from '../fields/ReportFormFields';
import { SeverityField } from '../severity/SeverityField';
import { useReportForm, type ReportFormProps } from './useReportForm';
import { useReportSubmission } from './useReportSubmission';

export function NewReportForm(props: ReportFormProps): ReactElement {
  const { initialDraft, templateFields, sites } = props;
  const draftId = initialDraft.id;
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const hasReportsModule = useAppSelector((state) => selectHasModule(state, 'reports'));
  const config = useAppSelector(selectConfig);
  const canSetSeverity = isReviewer(useAppSelector(selectUser).role);
  const [isSeverityOpen, setIsSeverityOpen] = useState(false);
  const form = useReportForm(props);
  const submission = useReportSubmission(form, props);
  useEmptyDraftCleanup(draftId);

  return (
    <DraftFormScreen
      draftId={draftId}
      submission={submission}
      title={getTerm(initialDraft.type)}
      submitCount={form.formState.submitCount}
      disabledReason={hasReportsModule ? undefined : t('reports.noModule.title')}
      tapGuard={{ contentKey: String(isSeverityOpen) }}
    >
      <DraftMediaField draftId={draftId} />
      <FormProvider {...form}>
        <ReportFormFields
          sites={sites}
          templateFields={templateFields}
          shouldLocateOnMount={!initialDraft.values.has_requested_location}
        />
        {canSetSeverity && config && (
          <SeverityField
            matrix={config.severity_matrix}
            isSheetOpen={isSeverityOpen}
            setIsSheetOpen={setIsSeverityOpen}
          />
        )}
      </FormProvider>
    </DraftFormScreen>
  );
}
