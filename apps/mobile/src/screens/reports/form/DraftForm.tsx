import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen, ScreenHeader } from '../../../components';
import { useTerms } from '../../../i18n';
import { DraftMediaField } from '../../media';
import { ReportFormFields } from '../fields/ReportFormFields';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftFormFooter } from './DraftFormFooter';
import { DraftSaveStatus } from './DraftSaveStatus';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';
import { useDraftSubmission } from './useDraftSubmission';
import { useEmptyDraftCleanup } from './useEmptyDraftCleanup';

export function DraftForm(props: DraftFormOptions): ReactElement {
  const { initialDraft, templateFields, sites } = props;
  const draftId = initialDraft.id;
  const navigation = useNavigation();
  const { getTerm } = useTerms();
  const form = useDraftForm(props);
  const submission = useDraftSubmission(form, props);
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
      footer={<DraftFormFooter draftId={draftId} submission={submission} />}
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
