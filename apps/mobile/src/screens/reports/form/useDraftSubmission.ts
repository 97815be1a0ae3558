import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAppStore, useDevice, useToast } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { CommandError, logError, selectDraft, submitReportDraft } from '../../../store';
import { buildReportFields, type ReportFormValues } from '../fields/reportFormValues';
import { useDeliveryToasts } from './useDeliveryToasts';
import type { DraftFormOptions } from './useDraftForm';
import { useWaitForMedia } from './useWaitForMedia';

type FailureReason = 'mediaFailed' | 'storageFailed' | 'unexpectedError';

export interface DraftSubmission {
  isSubmitting: boolean;
  /** Why the last attempt failed, unless a field shows the reason. */
  failureMessage: string | null;
  /** Never rejects. On any failure, the form stays open with its content. */
  submitDraft: () => Promise<void>;
}

export function useDraftSubmission(
  form: UseFormReturn<ReportFormValues>,
  { initialDraft, templateFields }: DraftFormOptions,
): DraftSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'ReportForm'>['navigation']>();
  const store = useAppStore();
  const { haptics, getDecimalSeparator } = useDevice();
  const { showToast } = useToast();
  const showDeliveryToasts = useDeliveryToasts(initialDraft.id, initialDraft.type);
  const waitForMedia = useWaitForMedia(initialDraft.id);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // Further taps can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function showFailure(reason: FailureReason): void {
    haptics.playFeedback('error');
    const message = t(`reports.submit.${reason}`);
    setFailureMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function enqueueReport(values: ReportFormValues): Promise<void> {
    const fields = buildReportFields(values, templateFields, getDecimalSeparator());
    const outcome = await store.dispatch(submitReportDraft(initialDraft.id, fields));
    if (outcome === 'duplicate') return;
    haptics.playFeedback('success');
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Dashboard' });
    void showDeliveryToasts();
  }

  async function validateAndEnqueue(): Promise<void> {
    const isMediaComplete = await waitForMedia();
    // During the wait, the user can delete the draft or open another screen.
    if (!selectDraft(store.getState(), initialDraft.id)) return;
    if (!navigation.isFocused()) {
      return showToast({ variant: 'error', message: t('reports.submit.formLeft') });
    }
    if (!isMediaComplete) return showFailure('mediaFailed');
    await form.handleSubmit(enqueueReport, () => haptics.playFeedback('error'))();
  }

  async function submitDraft(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setFailureMessage(null);
    Keyboard.dismiss();
    try {
      await validateAndEnqueue();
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
