import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppSelector, useRecordTitles } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectRefusedRun } from '../../store';
import { isItemFailed, isItemInConflict } from '../../sync/retryPolicy';
import { describeSyncErrors } from './describeSyncErrors';
import { selectBlockingRecordId } from './queueCardSelectors';
import { useOpenActionsText } from './useOpenActionsText';
import type { QueuedRecord } from './useQueuedRecord';

/** Says why a record is not being sent. Renders nothing while it only awaits its turn. */
export function QueueCardNotice({ record }: { record: QueuedRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const { getRecordTitle } = useRecordTitles();
  const { id, items, answerLabels } = record;
  const blockingRecordId = useAppSelector((state) => selectBlockingRecordId(state, id));
  const runConflict = useAppSelector((state) => selectRefusedRun(state, id)?.conflict);
  const openActionsText = useOpenActionsText(id);
  const errorText = describeSyncErrors(t, items, answerLabels);

  if (errorText === null) {
    if (blockingRecordId === undefined) return null;
    const title = getRecordTitle(blockingRecordId);
    return <Notice tone="warning" message={t('sync.card.blocked', { title })} />;
  }
  if (runConflict) {
    const reason = t(`inspections.conflict.${runConflict}`, {
      inspection: getInlineTerm('inspection'),
    });
    return (
      <Notice
        tone="danger"
        title={t('sync.error.conflict')}
        message={t('sync.card.runRefused', { reason })}
      />
    );
  }
  if (openActionsText) return <Notice tone="danger" {...openActionsText} />;
  if (items.some(isItemInConflict)) {
    return <Notice tone="danger" title={errorText} message={t('sync.card.notApplied')} />;
  }
  return <Notice tone={items.some(isItemFailed) ? 'danger' : 'warning'} message={errorText} />;
}
