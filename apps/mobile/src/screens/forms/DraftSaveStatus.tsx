import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components';
import { useAppSelector, useAppStore } from '../../hooks';
import {
  flushDrafts,
  selectDraft,
  selectHasUnsavedWork,
  selectMediaProcessingCount,
} from '../../store';
import { selectHasDraftContent } from './selectHasDraftContent';

const FLUSH_DEBOUNCE_MS = 600;

/** True from a change to the draft until a write that includes it has succeeded or failed. */
function useIsWritePending(draftId: string): boolean {
  const store = useAppStore();
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    let latestDraft = selectDraft(store.getState(), draftId);
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function flushLatestDraft(): Promise<void> {
      const flushedDraft = latestDraft;
      // A failure is reported through `selectHasUnsavedWork`.
      await store.dispatch(flushDrafts()).catch(() => undefined);
      if (flushedDraft === latestDraft) setIsPending(false);
    }

    const unsubscribe = store.subscribe(() => {
      const draft = selectDraft(store.getState(), draftId);
      if (draft === latestDraft) return;
      latestDraft = draft;
      setIsPending(true);
      clearTimeout(timer);
      timer = setTimeout(() => void flushLatestDraft(), FLUSH_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, draftId]);

  return isPending;
}

export function DraftSaveStatus({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const hasContent = useAppSelector((state) => selectHasDraftContent(state, draftId));
  const hasWriteFailed = useAppSelector(selectHasUnsavedWork);
  const isWritePending = useIsWritePending(draftId);
  const isProcessingMedia = useAppSelector(
    (state) => selectMediaProcessingCount(state, draftId) > 0,
  );

  if (!hasContent) return null;
  if (hasWriteFailed) {
    return <IconLabel icon="alert-circle" tone="danger" label={t('forms.draft.status.failed')} />;
  }
  if (isWritePending || isProcessingMedia) {
    return (
      <IconLabel
        icon="ellipsis-horizontal-circle-outline"
        tone="neutral"
        label={t('forms.draft.status.saving')}
      />
    );
  }
  return (
    <IconLabel
      icon="checkmark-circle-outline"
      tone="neutral"
      label={t('forms.draft.status.saved')}
    />
  );
}
