import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { useAppSelector, useCurrentTime } from '../../hooks';
import { joinDetails, listMediaCounts, useFormatters } from '../../i18n';
import { selectRetryTimeMs } from '../../store';
import { isUploadItem, type QueueItem } from '../../sync/queueItem';
import { formatRetryDelay } from './formatRetryDelay';
import { selectAttemptedItem, selectHasConflict, selectWaitReason } from './queueCardSelectors';
import { summarizeChanges } from './queuedChanges';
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

function Caption({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="caption" tone="neutral">
      {children}
    </AppText>
  );
}

/** The text under a card's title: what is waiting, then its progress or its attempts. */
export function QueueCardDetails({ record }: { record: QueuedRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useFormatters();
  const attemptedItem = useAppSelector((state) => selectAttemptedItem(state, record.id));
  const hasConflict = useAppSelector((state) => selectHasConflict(state, record.id));
  const { activeItem, items } = record;
  const uploads = items.filter(isUploadItem).map((item) => item.payload);
  const [firstItem] = items;

  return (
    <>
      <Caption>
        {joinDetails([
          summarizeChanges(t, items),
          firstItem && formatTimeOrDate(firstItem.created_at),
          ...listMediaCounts(t, uploads),
        ])}
      </Caption>
      {activeItem && (
        <Caption>
          {isUploadItem(activeItem) ? (
            <UploadProgressText item={activeItem} />
          ) : (
            t('sync.card.sending')
          )}
        </Caption>
      )}
      {!activeItem && attemptedItem && !hasConflict && (
        <Caption>
          <AttemptDetails item={attemptedItem} />
        </Caption>
      )}
    </>
  );
}
