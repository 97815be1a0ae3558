import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks';
import { startActionDraft, type ActionDraftSource } from '../../store';

/** Returns a function that opens the action form, which goes back to the calling screen. */
export function useRaiseAction(): (source?: ActionDraftSource) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (source) => navigation.navigate('ActionForm', { draftId: dispatch(startActionDraft(source)) }),
    [navigation, dispatch],
  );
}
