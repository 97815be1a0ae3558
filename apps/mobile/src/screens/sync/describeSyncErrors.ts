import type { ErrorCode, TemplateField, TransportErrorCode } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { isUploadItem, isWriteItem, type QueueItem, type SyncError } from '../../sync/queueItem';
import { isItemFailed } from '../../sync/retryPolicy';
import { findFieldLabel } from './fieldLabels';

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

interface SyncErrorContext {
  /** One record's queue items. */
  items: QueueItem[];
  isReceived: boolean;
  templateFields: TemplateField[];
}

/** "this report", "a video", or "2 photos" for uploads of one kind that have the same error. */
function describeSubject(t: TFunction, item: QueueItem, items: QueueItem[]): string {
  if (isWriteItem(item)) return t('sync.subject.report');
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
  templateFields: TemplateField[],
): string[] {
  const labels = Object.keys(fields)
    .map((path) => findFieldLabel(t, path, templateFields))
    .filter((label) => label !== undefined)
    .map((label) => t('sync.field.quoted', { label }));
  if (labels.length === 0) return [];
  return [t('sync.checkFields', { fields: [...new Set(labels)].join(', ') })];
}

function describeDelivery(t: TFunction, { items, isReceived }: SyncErrorContext): string {
  if (isReceived) return t('sync.delivery.received');
  const failedItems = items.filter(isItemFailed);
  const haveOnlyUploadsFailed = failedItems.length > 0 && failedItems.every(isUploadItem);
  return t(haveOnlyUploadsFailed ? 'sync.delivery.unaffected' : 'sync.delivery.kept');
}

/** Describes each distinct error, then the state of the report. Null when no item has an error. */
export function describeSyncErrors(t: TFunction, context: SyncErrorContext): string | null {
  const { items, templateFields } = context;
  const sentences = items.flatMap((item) => {
    const error = item.last_error;
    if (!error) return [];
    // A newer server can send a code that this release does not know.
    const messageKey = MESSAGE_KEY_BY_CODE.get(error.code) ?? 'server';
    return [
      t(`sync.error.${messageKey}`, { subject: describeSubject(t, item, items) }),
      ...describeInvalidFields(t, error, templateFields),
    ];
  });
  if (sentences.length === 0) return null;
  return [...new Set(sentences), describeDelivery(t, context)].join(' ');
}
