import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAppStore, useDevice, useToast } from '../../hooks';
import { CommandError, logError, selectDraft } from '../../store';
import { useWaitForMedia } from './useWaitForMedia';

type FailureReason = 'mediaFailed' | 'storageFailed' | 'unexpectedError';

export interface DraftSubmission {
  isSubmitting: boolean;
  /** Why the last attempt failed, unless a field shows the reason. */
  failureMessage: string | null;
  /** Never rejects. On any failure, the form stays open with its content. */
  submitDraft: () => Promise<void>;
}

/** Runs `validateAndEnqueue` once for any number of quick taps, after the draft's media is attached. */
export function useDraftSubmission(
  draftId: string,
  validateAndEnqueue: () => Promise<void>,
): DraftSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { haptics } = useDevice();
  const { showToast } = useToast();
  const waitForMedia = useWaitForMedia(draftId);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // Further taps can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function showFailure(reason: FailureReason): void {
    haptics.playFeedback('error');
    const message = t(`forms.submit.${reason}`);
    setFailureMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function submitAfterMedia(): Promise<void> {
    const isMediaComplete = await waitForMedia();
    // During the wait, the user can delete the draft or open another screen.
    if (!selectDraft(store.getState(), draftId)) return;
    if (!navigation.isFocused()) {
      return showToast({ variant: 'error', message: t('forms.submit.formLeft') });
    }
    if (!isMediaComplete) return showFailure('mediaFailed');
    await validateAndEnqueue();
  }

  async function submitDraft(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setFailureMessage(null);
    Keyboard.dismiss();
    try {
      await submitAfterMedia();
    } catch (error) {
      const isStorageFailure = error instanceof CommandError && error.code === 'storage_failed';
      if (!isStorageFailure) store.dispatch(logError(error));
      showFailure(isStorageFailure ? 'storageFailed' : 'unexpectedError');
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { isSubmitting, failureMessage, submitDraft };
}
