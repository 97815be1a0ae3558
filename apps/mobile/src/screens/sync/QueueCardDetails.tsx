import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useCurrentTime } from '../../hooks';
import { joinDetails, listMediaCounts, useFormatters } from '../../i18n';
import { selectRetryTimeMs } from '../../store';
import { isUploadItem, type QueueItem } from '../../sync/queueItem';
import { isItemInConflict } from '../../sync/retryPolicy';
import { formatRetryDelay } from './formatRetryDelay';
import { selectAttemptedItem, selectWaitReason } from './queueCardSelectors';
import { UploadProgressText } from './UploadProgress';
import type { QueuedRecord } from './useQueuedRecord';

function RetryCountdown({ prefix, retryTimeMs }: { prefix: string; retryTimeMs: number }): string {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime(1000);
  return joinDetails([prefix, formatRetryDelay(t, retryTimeMs - currentTimeMs)]);
}

function AttemptDetails({ item }: { item: QueueItem }): ReactElement | string {
  const { t } = useTranslation();
  const waitReason = useAppSelector((state) => selectWaitReason(state, item));
  const retryTimeMs = useAppSelector((state) => selectRetryTimeMs(state, item.id));
  const attempts = t('sync.card.attempts', { count: item.attempts });
  if (waitReason === 'queue_order' && retryTimeMs !== undefined) {
    return <RetryCountdown prefix={attempts} retryTimeMs={retryTimeMs} />;
  }
  return joinDetails([attempts, t(`sync.card.waitReason.${waitReason}`)]);
}

/** The text under a card's title: its progress, or else its attempts, or else its contents. */
export function QueueCardDetails({ record }: { record: QueuedRecord }): ReactElement | string {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useFormatters();
  const attemptedItem = useAppSelector((state) => selectAttemptedItem(state, record.id));
  const { activeItem, items } = record;

  if (activeItem && isUploadItem(activeItem)) return <UploadProgressText item={activeItem} />;
  if (activeItem) return t('sync.card.sending');
  if (attemptedItem && !items.some(isItemInConflict))
    return <AttemptDetails item={attemptedItem} />;
  const uploads = items.filter(isUploadItem).map((item) => item.payload);
  const [firstItem] = items;
  return joinDetails([
    firstItem && formatTimeOrDate(firstItem.created_at),
    ...listMediaCounts(t, uploads),
  ]);
}
