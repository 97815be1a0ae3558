import type { ErrorCode, TransportErrorCode } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { isUploadItem, isWriteItem, type QueueItem, type SyncError } from '../../sync/queueItem';
import { isItemFailed, isItemInConflict } from '../../sync/retryPolicy';
import { findFieldLabel, type AnswerLabels } from './fieldLabels';
import { getRecordNoun } from './queuedChanges';

type KnownErrorCode = ErrorCode | TransportErrorCode | 'file_missing' | 'unexpected';

const MESSAGE_KEY_BY_CODE = new Map(
  Object.entries({
    validation_failed: 'invalid',
    invalid_credentials: 'signIn',
    invalid_token: 'signIn',
    account_disabled: 'accountDisabled',
    forbidden: 'forbidden',
    module_disabled: 'moduleDisabled',
    not_found: 'notFound',
    request_timeout: 'timeout',
    record_conflict: 'conflict',
    upload_conflict: 'interrupted',
    payload_too_large: 'tooLarge',
    unsupported_media_type: 'unsupportedFormat',
    range_not_satisfiable: 'interrupted',
    rate_limited: 'busy',
    internal_error: 'server',
    service_unavailable: 'unavailable',
    no_response: 'noResponse',
    timeout: 'timeout',
    aborted: 'interrupted',
    invalid_response: 'invalidResponse',
    file_missing: 'fileMissing',
    unexpected: 'unexpected',
  } as const satisfies Record<KnownErrorCode, string>),
);

/** "this report", "a video", or "2 photos" for uploads of one kind that have the same error. */
function describeSubject(t: TFunction, item: QueueItem, items: QueueItem[]): string {
  if (isWriteItem(item)) return t('sync.subject.record', { noun: getRecordNoun(t, item.table) });
  const { kind } = item.payload;
  const similarUploads = items
    .filter(isUploadItem)
    .filter((upload) => upload.payload.kind === kind)
    .filter((upload) => upload.last_error?.code === item.last_error?.code);
  return t(`sync.subject.${kind}`, { count: similarUploads.length });
}

function describeInvalidFields(
  t: TFunction,
  { fields = {} }: SyncError,
  answerLabels: AnswerLabels,
): string[] {
  const labels = Object.keys(fields)
    .map((path) => findFieldLabel(t, path, answerLabels))
    .filter((label) => label !== undefined)
    .map((label) => t('sync.field.quoted', { label }));
  if (labels.length === 0) return [];
  return [t('sync.checkFields', { fields: [...new Set(labels)].join(', ') })];
}

/** Only the assignee may complete a record, and a worker stops seeing one that is reassigned. */
function isReassigned({ op, payload }: QueueItem, { code }: SyncError): boolean {
  const isCompletion = op === 'transition' && payload.transition === 'complete';
  return isCompletion && (code === 'forbidden' || code === 'not_found');
}

function getDeliveryState(items: QueueItem[]): 'received' | 'unaffected' | 'kept' {
  if (!items.some(isWriteItem)) return 'received';
  const failedItems = items.filter(isItemFailed);
  return failedItems.length > 0 && failedItems.every(isUploadItem) ? 'unaffected' : 'kept';
}

/**
 * Describes each distinct error of one record's `items`, then the state of the record. Null when no
 * item has an error.
 */
export function describeSyncErrors(
  t: TFunction,
  items: QueueItem[],
  answerLabels: AnswerLabels,
): string | null {
  const itemWithError = items.find((item) => item.last_error !== null);
  if (!itemWithError) return null;
  if (items.some(isItemInConflict)) return t('sync.error.conflict');

  const sentences = items.flatMap((item) => {
    const error = item.last_error;
    if (!error) return [];
    // A newer server can send a code that this release does not know.
    const messageKey = MESSAGE_KEY_BY_CODE.get(error.code) ?? 'server';
    return [
      t(`sync.error.${isReassigned(item, error) ? 'reassigned' : messageKey}`, {
        subject: describeSubject(t, item, items),
      }),
      ...describeInvalidFields(t, error, answerLabels),
    ];
  });
  const delivery = t(`sync.delivery.${getDeliveryState(items)}`, {
    noun: getRecordNoun(t, itemWithError.table),
  });
  return [...new Set(sentences), delivery].join(' ');
}
