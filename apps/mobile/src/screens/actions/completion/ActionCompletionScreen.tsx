import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootStackScreenProps } from '../../../navigation/types';
import { MissingDraftScreen } from '../../forms/MissingDraftScreen';
import { useInitialDraft } from '../../forms/useInitialDraft';
import { CompletionForm } from './CompletionForm';

export function ActionCompletionScreen({
  route,
}: RootStackScreenProps<'ActionCompletion'>): ReactElement {
  const { t } = useTranslation();
  const initialDraft = useInitialDraft(route.params.draftId, 'action_completion');
  if (!initialDraft) return <MissingDraftScreen title={t('actions.operations.complete')} />;
  return <CompletionForm key={initialDraft.id} initialDraft={initialDraft} />;
}
