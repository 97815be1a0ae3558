import type { Report } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { listMediaCounts } from '../../i18n/listMediaCounts';
import { createTerms } from '../../i18n/terms';
import { isUploadItem, isWriteItem } from '../../sync/queueItem';
import { isItemRefused } from '../../sync/retryPolicy';
import type { QueuedRecord } from './useQueuedRecord';

interface DiscardDescription {
  title: string;
  /** Says what stays on the server. */
  message: string;
  /** Everything that the user loses. */
  items: string[];
}

/** The server may have applied a write that is in flight, or that failed without a refusal. */
function hasUnconfirmedWrite({ items, activeItem }: QueuedRecord): boolean {
  return items
    .filter(isWriteItem)
    .some((item) => item === activeItem || (item.attempts > 0 && !isItemRefused(item)));
}

function describeReportDiscard(
  t: TFunction,
  record: QueuedRecord,
  report: Report,
): DiscardDescription {
  const uploadedCount = report.media.length - record.items.filter(isUploadItem).length;
  const hasAnswers = report.description !== '' || Object.keys(report.answers).length > 0;
  const type = createTerms(t).getTerm(report.type);
  return {
    title: t('sync.discard.reportTitle'),
    message: [
      t(hasUnconfirmedWrite(record) ? 'sync.discard.possiblyReceived' : 'sync.discard.notReceived'),
      ...(uploadedCount > 0 ? [t('sync.discard.uploadedFiles', { count: uploadedCount })] : []),
      t('sync.discard.deleted'),
    ].join(' '),
    items: [
      t('sync.discard.reportItem', { type, title: report.title }),
      ...(hasAnswers ? [t('sync.discard.answersItem')] : []),
      ...listMediaCounts(t, report.media),
    ],
  };
}

function describeRemainderDiscard(
  t: TFunction,
  { title, items }: QueuedRecord,
): DiscardDescription {
  const uploads = items.filter(isUploadItem).map((item) => item.payload);
  return {
    title: t('sync.discard.remainderTitle'),
    message: t('sync.discard.received', { title }),
    items: [
      ...(items.some(isWriteItem) ? [t('sync.discard.changesItem')] : []),
      ...listMediaCounts(t, uploads),
    ],
  };
}

export function describeDiscard(t: TFunction, record: QueuedRecord): DiscardDescription {
  return record.report && !record.isReceived
    ? describeReportDiscard(t, record, record.report)
    : describeRemainderDiscard(t, record);
}
