import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import { useAppDispatch, useDevice, useQueuedFeedback } from '../../hooks';
import {
  updateDraftValues,
  type ActionCompletionDraft,
  type ActionDraft,
  type AppThunk,
  type SubmitOutcome,
} from '../../store';
import { useDraftSubmission, useEmptyDraftCleanup, type DraftSubmission } from '../forms';

type FormDraft = ActionDraft | ActionCompletionDraft;

interface AutosavedForm<Draft extends FormDraft> {
  form: UseFormReturn<Draft['values']>;
  submission: DraftSubmission;
}

/** A form that writes each change to its draft, and closes once `submitCommand` has queued it. */
export function useAutosavedForm<Draft extends FormDraft>(
  { id, kind, values: initialValues }: Draft,
  submitCommand: (draftId: string) => AppThunk<Promise<SubmitOutcome>>,
  successTitle: string,
): AutosavedForm<Draft> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const showQueuedFeedback = useQueuedFeedback();
  const form = useForm<Draft['values']>({
    defaultValues: initialValues as DefaultValues<Draft['values']>,
  });
  const { subscribe } = form;
  useEmptyDraftCleanup(id);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(updateDraftValues(id, kind, { ...values })),
      }),
    [subscribe, dispatch, id, kind],
  );

  async function enqueueDraft(): Promise<void> {
    if ((await dispatch(submitCommand(id))) === 'duplicate') return;
    showQueuedFeedback(successTitle);
    if (navigation.isFocused()) navigation.goBack();
  }

  const submission = useDraftSubmission(
    id,
    form.handleSubmit(enqueueDraft, () => haptics.playFeedback('error')),
  );
  return { form, submission };
}
