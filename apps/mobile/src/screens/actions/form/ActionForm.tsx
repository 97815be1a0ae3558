import { canRaiseAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectHasModule, selectUser, submitActionDraft, type ActionDraft } from '../../../store';
import { DraftFormScreen } from '../../forms/DraftFormScreen';
import { DraftMediaField } from '../../media';
import { SourceCard } from '../SourceCard';
import { useAutosavedForm } from '../useAutosavedForm';
import { ActionFields } from './ActionFields';

export function ActionForm({ initialDraft }: { initialDraft: ActionDraft }): ReactElement {
  const { id: draftId, source_type, source_id } = initialDraft;
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const isAllowed = useAppSelector(
    (state) => selectHasModule(state, 'actions') && canRaiseAction(selectUser(state), source_type),
  );
  const { form, submission } = useAutosavedForm(
    initialDraft,
    submitActionDraft,
    t('actions.form.success', { action: getTerm('action') }),
  );

  return (
    <DraftFormScreen
      draftId={draftId}
      submission={submission}
      submitCount={form.formState.submitCount}
      title={t('actions.form.heading', { action: getInlineTerm('action') })}
      submitLabel={t('actions.form.submit')}
      disabledReason={isAllowed ? undefined : t('actions.notAllowed')}
    >
      {source_id !== null && <SourceCard sourceType={source_type} sourceId={source_id} />}
      <ActionFields form={form} isLinked={source_id !== null} />
      <DraftMediaField draftId={draftId} />
    </DraftFormScreen>
  );
}
