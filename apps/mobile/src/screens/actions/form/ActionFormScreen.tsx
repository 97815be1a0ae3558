import type { ReactElement } from 'react';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { MissingDraftScreen } from '../../forms/MissingDraftScreen';
import { useInitialDraft } from '../../forms/useInitialDraft';
import { ActionForm } from './ActionForm';

export function ActionFormScreen({ route }: RootStackScreenProps<'ActionForm'>): ReactElement {
  const { getTerm } = useTerms();
  const initialDraft = useInitialDraft(route.params.draftId, 'new_action');
  if (!initialDraft) return <MissingDraftScreen title={getTerm('action')} />;
  return <ActionForm key={initialDraft.id} initialDraft={initialDraft} />;
}
