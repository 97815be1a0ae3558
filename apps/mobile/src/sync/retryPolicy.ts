import { ApiError, TransportError } from '@toeboard/shared';
import type { QueueItem, SyncError } from './queueItem';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 2 * 60_000, 10 * 60_000];
const STEADY_RETRY_DELAY_MS = 30 * 60_000;

/** These 4xx statuses ask for a retry and refuse nothing. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** An item shows as failed from this many failures on. */
export const FAILED_ATTEMPT_COUNT = 5;

export class MissingFileError extends Error {
  override readonly name = 'MissingFileError';
}

export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? STEADY_RETRY_DELAY_MS;
}

export function isItemRefused(item: QueueItem): boolean {
  return item.last_error?.is_retryable === false;
}

/** True when someone else changed the record first. */
export function isItemInConflict(item: QueueItem): boolean {
  return isItemRefused(item) && item.last_error?.code === 'record_conflict';
}

export function isItemFailed(item: QueueItem): boolean {
  return isItemRefused(item) || item.attempts >= FAILED_ATTEMPT_COUNT;
}

export function classifySyncError(error: unknown): SyncError {
  if (error instanceof ApiError) {
    const { code, message, fields, status } = error;
    const isRetryable = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
    return { code, message, fields, is_retryable: isRetryable };
  }
  if (error instanceof TransportError) {
    return { code: error.code, message: error.message, is_retryable: true };
  }
  if (error instanceof MissingFileError) {
    return { code: 'file_missing', message: error.message, is_retryable: false };
  }
  return { code: 'unexpected', message: String(error), is_retryable: true };
}
