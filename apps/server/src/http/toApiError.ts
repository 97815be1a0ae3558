import { ApiError, createApiError, createValidationError, LIMITS } from '@toeboard/shared';
import type { FastifyError } from 'fastify';
import { isDatabaseUnavailableError } from '../db/connectionErrors';

/** Converts a refusal by Fastify or one of its plugins. */
function convertClientError({ statusCode, message }: Partial<FastifyError>): ApiError | undefined {
  switch (statusCode) {
    case 400:
      return createValidationError({ body: message ?? 'is malformed' });
    case 412:
      return createValidationError({ headers: 'If-Match or If-Unmodified-Since does not hold' });
    case 413:
      return createApiError(
        'payload_too_large',
        `body exceeds the JSON limit of ${LIMITS.jsonBodyBytes} bytes`,
      );
    case 415:
      return createApiError('unsupported_media_type', 'Content-Type is not valid for this route');
    case 416:
      return createApiError('range_not_satisfiable', 'Range lies outside the file');
    default:
      return undefined;
  }
}

/** The error that a client is shown for `error`. An unexpected error's details are withheld. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = error instanceof Error && convertClientError(error);
  if (clientError) return clientError;
  if (isDatabaseUnavailableError(error)) {
    return createApiError('service_unavailable', 'database is unavailable');
  }
  return createApiError('internal_error', 'unexpected server error');
}
