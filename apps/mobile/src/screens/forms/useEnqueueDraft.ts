import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useQueuedFeedback } from '../../hooks';
import type { AppThunk, SubmitOutcome } from '../../store';

export type SubmitCommand = AppThunk<Promise<SubmitOutcome>>;

/** Returns a function that runs `command`, shows a toast headed `successTitle` and closes the form. */
export function useEnqueueDraft(successTitle: string): (command: SubmitCommand) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showQueuedFeedback = useQueuedFeedback();

  return async function enqueueDraft(command) {
    if ((await dispatch(command)) === 'duplicate') return;
    showQueuedFeedback(successTitle);
    if (navigation.isFocused()) navigation.goBack();
  };
}
