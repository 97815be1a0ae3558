import { useTranslation } from 'react-i18next';
import { useAppSelector, useFocusedSelector, useRecordTitles } from '../../hooks';
import { selectDrafts, selectQueueItemsByRecordId, selectUnreadableWorkCount } from '../../store';

/** Describes everything that exists only on this phone, one line each. */
export function useUnsentWork(): string[] {
  const { t } = useTranslation();
  const { getRecordTitle, getDraftTitle } = useRecordTitles();
  const queuedRecordIds = [...useAppSelector(selectQueueItemsByRecordId).keys()];
  const drafts = useFocusedSelector(selectDrafts);
  const unreadableCount = useAppSelector(selectUnreadableWorkCount);

  const lines: string[] = [
    ...queuedRecordIds.map((id) => t('profile.unsent.queued', { title: getRecordTitle(id) })),
    ...drafts.map((draft) =>
      t('profile.unsent.draft', {
        kind: t(`drafts.kind.${draft.kind}`),
        title: getDraftTitle(draft),
      }),
    ),
  ];
  if (unreadableCount > 0) {
    lines.push(t('common.storage.unreadableTitle', { count: unreadableCount }));
  }
  return lines;
}
