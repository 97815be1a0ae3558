import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../../hooks';
import { deleteDraft } from '../../store';
import { selectHasDraftContent } from './selectHasDraftContent';

/** Deletes the draft if it is empty when the user leaves the screen, by any button or gesture. */
export function useEmptyDraftCleanup(draftId: string): void {
  const navigation = useNavigation();
  const store = useAppStore();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (selectHasDraftContent(store.getState(), draftId)) return;
        void store.dispatch(deleteDraft(draftId));
      }),
    [navigation, store, draftId],
  );
}
