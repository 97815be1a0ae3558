import { ApiError, TransportError } from '@toeboard/shared';
import type { RuntimeDependencies } from '../store/dependencies';
import { MissingFileError } from './retryPolicy';
import { SessionEndedError } from './tokenManager';

const EXPECTED_ERROR_CLASSES = [ApiError, TransportError, SessionEndedError, MissingFileError];

export function isExpectedError(error: unknown): boolean {
  return EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass);
}

/** Failed calls are routine in the field, so only other errors reach the log. */
export function logUnexpectedError(
  { logError }: Pick<RuntimeDependencies, 'logError'>,
  error: unknown,
): void {
  if (!isExpectedError(error)) logError(error);
}
