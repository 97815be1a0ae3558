import { useNavigation } from '@react-navigation/native';
import { canRaiseAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, ScreenHeader } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectHasModule, selectUser, submitActionDraft, type ActionDraft } from '../../../store';
import {
  DeleteDraftButton,
  DraftFormFooter,
  DraftSaveStatus,
  SaveFailureNotice,
} from '../../forms';
import { DraftMediaField } from '../../media';
import { SourceCard } from '../SourceCard';
import { useAutosavedForm } from '../useAutosavedForm';
import { ActionFields } from './ActionFields';

export function ActionForm({ initialDraft }: { initialDraft: ActionDraft }): ReactElement {
  const { id: draftId, source_type, source_id } = initialDraft;
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const isAllowed = useAppSelector(
    (state) => selectHasModule(state, 'actions') && canRaiseAction(selectUser(state), source_type),
  );
  const { form, submission } = useAutosavedForm(
    initialDraft,
    submitActionDraft,
    t('actions.form.success', { action: getTerm('action') }),
  );

  return (
    <FormScreen
      submitCount={form.formState.submitCount}
      header={
        <ScreenHeader
          title={t('actions.form.heading', { action: getInlineTerm('action') })}
          onBack={navigation.goBack}
          trailing={<DraftSaveStatus draftId={draftId} />}
        />
      }
      footer={
        <DraftFormFooter
          draftId={draftId}
          submission={submission}
          submitLabel={t('actions.form.submit')}
          disabledReason={isAllowed ? undefined : t('actions.notAllowed')}
        />
      }
    >
      <SaveFailureNotice />
      {source_id !== null && <SourceCard sourceType={source_type} sourceId={source_id} />}
      <ActionFields control={form.control} isLinked={source_id !== null} />
      <DraftMediaField draftId={draftId} />
      <DeleteDraftButton draftId={draftId} />
    </FormScreen>
  );
}
