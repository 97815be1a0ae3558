import { useNavigation } from '@react-navigation/native';
import { isReviewer } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DoubleTapGuard, FormScreen, ScreenHeader } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectConfig, selectHasModule, selectUser } from '../../../store';
import {
  DeleteDraftButton,
  DraftFormFooter,
  DraftSaveStatus,
  SaveFailureNotice,
  useEmptyDraftCleanup,
} from '../../forms';
import { DraftMediaField } from '../../media';
import { ReportFormFields } from '../fields/ReportFormFields';
import { SeverityField } from '../severity/SeverityField';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';
import { useReportSubmission } from './useReportSubmission';

export function DraftForm(props: DraftFormOptions): ReactElement {
  const { initialDraft, templateFields, sites } = props;
  const draftId = initialDraft.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTerm } = useTerms();
  const hasReportsModule = useAppSelector((state) => selectHasModule(state, 'reports'));
  const config = useAppSelector(selectConfig);
  const canSetSeverity = isReviewer(useAppSelector(selectUser).role);
  const [isSeverityOpen, setIsSeverityOpen] = useState(false);
  const form = useDraftForm(props);
  const submission = useReportSubmission(form, props);
  useEmptyDraftCleanup(draftId);

  return (
    <FormScreen
      submitCount={form.formState.submitCount}
      header={
        <ScreenHeader
          title={getTerm(initialDraft.type)}
          onBack={navigation.goBack}
          trailing={<DraftSaveStatus draftId={draftId} />}
        />
      }
      footer={
        <DoubleTapGuard contentKey={String(isSeverityOpen)}>
          <DraftFormFooter
            draftId={draftId}
            submission={submission}
            disabledReason={hasReportsModule ? undefined : t('reports.noModule.title')}
          />
        </DoubleTapGuard>
      }
    >
      <SaveFailureNotice />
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
      <DeleteDraftButton draftId={draftId} />
    </FormScreen>
  );
}
