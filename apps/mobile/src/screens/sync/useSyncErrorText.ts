import { useTranslation } from 'react-i18next';
import { describeSyncErrors } from './describeSyncErrors';
import { useQueuedRecord } from './useQueuedRecord';

/** The record's sync errors as text for the user, or null when it has none. */
export function useSyncErrorText(recordId: string): string | null {
  const { t } = useTranslation();
  const { items, answerLabels } = useQueuedRecord(recordId);
  return describeSyncErrors(t, items, answerLabels);
}
