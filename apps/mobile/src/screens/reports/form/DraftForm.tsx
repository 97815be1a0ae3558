import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, ScreenHeader } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectHasModule } from '../../../store';
import {
  DeleteDraftButton,
  DraftFormFooter,
  DraftSaveStatus,
  SaveFailureNotice,
  useEmptyDraftCleanup,
} from '../../forms';
import { DraftMediaField } from '../../media';
import { ReportFormFields } from '../fields/ReportFormFields';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';
import { useReportSubmission } from './useReportSubmission';

export function DraftForm(props: DraftFormOptions): ReactElement {
  const { initialDraft, templateFields, sites } = props;
  const draftId = initialDraft.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTerm } = useTerms();
  const hasReportsModule = useAppSelector((state) => selectHasModule(state, 'reports'));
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
        <DraftFormFooter
          draftId={draftId}
          submission={submission}
          disabledReason={hasReportsModule ? undefined : t('reports.noModule.title')}
        />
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
      </FormProvider>
      <DeleteDraftButton draftId={draftId} />
    </FormScreen>
  );
}
