import { useEffect } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import { useAppDispatch, useDevice } from '../../hooks';
import { updateDraftValues, type ActionCompletionDraft, type ActionDraft } from '../../store';
import {
  useDraftSubmission,
  useEmptyDraftCleanup,
  useEnqueueDraft,
  type DraftSubmission,
  type SubmitCommand,
} from '../forms';

type FormDraft = ActionDraft | ActionCompletionDraft;

interface AutosavedForm<Draft extends FormDraft> {
  form: UseFormReturn<Draft['values']>;
  submission: DraftSubmission;
}

/** A form that writes each change to its draft, and closes once the draft is queued. */
export function useAutosavedForm<Draft extends FormDraft>(
  { id, kind, values: initialValues }: Draft,
  buildCommand: (draftId: string) => SubmitCommand,
  successTitle: string,
): AutosavedForm<Draft> {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const enqueueDraft = useEnqueueDraft(successTitle);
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

  const submission = useDraftSubmission(
    id,
    form.handleSubmit(
      () => enqueueDraft(buildCommand(id)),
      () => haptics.playFeedback('error'),
    ),
  );
  return { form, submission };
}
