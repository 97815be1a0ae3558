import { useMemo, type ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../../components';
import { useAppStore } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectAction } from '../../../store';
import { MissingActionState } from '../MissingActionState';
import { ActionEditForm } from './ActionEditForm';

export function ActionEditScreen({
  navigation,
  route,
}: RootStackScreenProps<'ActionEdit'>): ReactElement {
  const { actionId } = route.params;
  const { getTerm } = useTerms();
  const store = useAppStore();
  // Read without subscribing, so that a colleague's edit is not mistaken for this user's change.
  const initialAction = useMemo(() => selectAction(store.getState(), actionId), [store, actionId]);

  if (initialAction) return <ActionEditForm key={actionId} initialAction={initialAction} />;
  return (
    <Screen header={<ScreenHeader title={getTerm('action')} onBack={navigation.goBack} />}>
      <MissingActionState />
    </Screen>
  );
}
