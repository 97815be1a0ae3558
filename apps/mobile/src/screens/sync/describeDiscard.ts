import type { TableRecord } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { listMediaCounts } from '../../i18n/listMediaCounts';
import { createTerms } from '../../i18n/terms';
import { getRecordKind } from '../../store';
import { isUploadItem, isWriteItem } from '../../sync/queueItem';
import { isItemRefused } from '../../sync/retryPolicy';
import {
  describeWrite,
  findInspectionCompletion,
  getRecordNoun,
  isCreation,
  listUnsentMedia,
} from './queuedChanges';
import type { QueuedRecord } from './useQueuedRecord';
import { listWrittenText } from './writtenText';

interface DiscardDescription {
  title: string;
  /** Says what is kept. */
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

/** Each change with its text, then the answers and the files. A new record is listed separately. */
function listLostChanges(
  t: TFunction,
  { items, serverCopy, answerLabels }: QueuedRecord,
): string[] {
  const changes = items.filter(isWriteItem).filter((item) => serverCopy || !isCreation(item));
  const answerCount = findInspectionCompletion(items)?.answers.length;
  return [
    ...changes.flatMap((item) => [
      describeWrite(t, item),
      ...listWrittenText(t, item, answerLabels).map(({ label, text }) =>
        t('sync.discard.textItem', { label, text }),
      ),
    ]),
    ...(answerCount ? [t('drafts.answerCount', { count: answerCount })] : []),
    ...listMediaCounts(t, listUnsentMedia(items, serverCopy)),
  ];
}

function listLostContent(t: TFunction, { table, record }: TableRecord): string[] {
  if (table === 'inspections') return [];
  if (table === 'corrective_actions') {
    return record.description === '' ? [] : [t('sync.discard.descriptionItem')];
  }
  const hasAnswers = record.description !== '' || Object.keys(record.answers).length > 0;
  return hasAnswers ? [t('sync.discard.answersItem')] : [];
}

function describeNewRecordDiscard(
  t: TFunction,
  record: QueuedRecord,
  tableRecord: TableRecord,
): DiscardDescription {
  const noun = getRecordNoun(t, tableRecord.table);
  const type = createTerms(t).getTerm(getRecordKind(tableRecord));
  const uploadedCount = tableRecord.record.media.length - record.items.filter(isUploadItem).length;
  return {
    title: t('sync.discard.recordTitle', { noun }),
    message: [
      t(`sync.discard.${hasUnconfirmedWrite(record) ? 'possiblyReceived' : 'notReceived'}`, {
        noun,
      }),
      ...(uploadedCount > 0 ? [t('sync.discard.uploadedFiles', { count: uploadedCount })] : []),
      t('sync.discard.deleted'),
    ].join(' '),
    items: [
      t('sync.discard.recordItem', { type, title: record.title }),
      ...listLostContent(t, tableRecord),
      ...listLostChanges(t, record),
    ],
  };
}

function describeRemainderDiscard(t: TFunction, record: QueuedRecord): DiscardDescription {
  return {
    title: t('sync.discard.remainderTitle'),
    message: [
      t('sync.discard.received', { title: record.title }),
      ...(hasUnconfirmedWrite(record) ? [t('sync.discard.possiblyApplied')] : []),
    ].join(' '),
    items: listLostChanges(t, record),
  };
}

export function describeDiscard(t: TFunction, record: QueuedRecord): DiscardDescription {
  return record.tableRecord && !record.serverCopy
    ? describeNewRecordDiscard(t, record, record.tableRecord)
    : describeRemainderDiscard(t, record);
}
