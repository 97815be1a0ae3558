import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../../components';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectAction } from '../../../store';
import { useInitialRecord } from '../../forms';
import { MissingActionState } from '../MissingActionState';
import { ActionEditForm } from './ActionEditForm';

export function ActionEditScreen({
  navigation,
  route,
}: RootStackScreenProps<'ActionEdit'>): ReactElement {
  const { actionId } = route.params;
  const { getTerm } = useTerms();
  const initialAction = useInitialRecord(selectAction, actionId);

  if (initialAction) return <ActionEditForm key={actionId} initialAction={initialAction} />;
  return (
    <Screen header={<ScreenHeader title={getTerm('action')} onBack={navigation.goBack} />}>
      <MissingActionState />
    </Screen>
  );
}
