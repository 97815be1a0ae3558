import type { z } from 'zod';
import type { ErrorResponse } from './schemas/errorResponse';
import type { TableRecord } from './schemas/records';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_disabled: 403,
  forbidden: 403,
  module_disabled: 403,
  not_found: 404,
  request_timeout: 408,
  record_conflict: 409,
  upload_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
export type FieldErrors = Record<string, string>;

/** Bounds the size of the response to a request with thousands of invalid fields. */
const MAX_REPORTED_FIELD_COUNT = 20;

/** An error in the API's format. Rules throw it, the server sends it, and clients rethrow it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors | undefined;

  constructor(status: number, { error }: ErrorResponse) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** A transition that is no longer valid. Its response carries the server's copy of the record. */
export class ConflictError extends ApiError {
  readonly serverCopy: TableRecord;

  constructor(message: string, serverCopy: TableRecord) {
    super(STATUS_BY_ERROR_CODE.record_conflict, { error: { code: 'record_conflict', message } });
    this.serverCopy = serverCopy;
  }

  override toResponse(): ErrorResponse & Pick<TableRecord, 'record'> {
    return { ...super.toResponse(), record: this.serverCopy.record };
  }
}

export function createApiError(code: ErrorCode, message: string, fields?: FieldErrors): ApiError {
  return new ApiError(STATUS_BY_ERROR_CODE[code], { error: { code, message, fields } });
}

export function createValidationError(fields: FieldErrors): ApiError {
  const entries = Object.entries(fields).slice(0, MAX_REPORTED_FIELD_COUNT);
  const message = entries.map(([path, problem]) => `${path}: ${problem}`).join('; ');
  return createApiError('validation_failed', message, Object.fromEntries(entries));
}

/** The same error for an unknown account and a wrong password, so that neither reveals the other. */
export function createInvalidCredentialsError(): ApiError {
  return createApiError('invalid_credentials', 'email or password is incorrect');
}

/** A 400, because a client takes a 401 to mean that its access token has expired. */
export function createWrongCurrentPasswordError(): ApiError {
  return createValidationError({ current_password: 'is incorrect' });
}

/** Throws a `validation_failed` error unless `fields` is empty. */
export function assertNoFieldErrors(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) throw createValidationError(fields);
}

/** Parses `input`, or throws a `validation_failed` error that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const entries = result.error.issues.map(({ path, message }) => [
    path.join('.') || 'body',
    message,
  ]);
  throw createValidationError(Object.fromEntries(entries));
}

export type TransportErrorCode = 'no_response' | 'timeout' | 'aborted' | 'invalid_response';

/**
 * A call that produced no answer from a Toeboard server, so its effect is unknown. A response whose
 * body is not this API's JSON, such as a captive portal's page, is `invalid_response` at any status.
 */
export class TransportError extends Error {
  override readonly name = 'TransportError';
  readonly code: TransportErrorCode;

  constructor(code: TransportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
