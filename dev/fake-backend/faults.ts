import { ApiError, TransportError, type BackendClient, type ErrorCode } from '@toeboard/shared';

export type MethodName = Exclude<keyof BackendClient, 'getMediaUrl'>;

/** The backend refuses the request. `code` defaults to the usual one for `status`. */
export interface StatusFault {
  type: 'status';
  status: number;
  code?: string;
  message?: string;
}

export type Fault =
  /** The request never reaches the backend. */
  | { type: 'drop_request' }
  /** The backend handles the request, and its response is lost. */
  | { type: 'drop_response' }
  /** The request never reaches the backend, and the client's timeout expires. */
  | { type: 'timeout' }
  /** Something other than the backend answers. */
  | { type: 'captive_portal' }
  | StatusFault
  /** The connection is cut when an upload has sent more than `afterBytes` in this call. */
  | { type: 'cut'; afterBytes: number }
  /** The request stays in flight until the promise resolves or the call is aborted. */
  | { type: 'delay'; until: Promise<unknown> };

const DEFAULT_CODE_BY_STATUS: Record<number, ErrorCode> = {
  400: 'validation_failed',
  401: 'invalid_token',
  403: 'forbidden',
  404: 'not_found',
  408: 'request_timeout',
  409: 'upload_conflict',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
  503: 'service_unavailable',
};

export function createStatusError({ status, code, message }: StatusFault): ApiError {
  const error = {
    code: code ?? DEFAULT_CODE_BY_STATUS[status] ?? 'internal_error',
    message: message ?? `injected fault with status ${status}`,
  };
  return new ApiError(status, { error });
}

/** Throws the error of a fault that stops a request before the backend handles it. */
export function throwRequestFault(fault: Fault | undefined, methodName: MethodName): void {
  switch (fault?.type) {
    case 'drop_request':
      throw new TransportError('no_response', `${methodName} request was dropped`);
    case 'timeout':
      throw new TransportError('timeout', `${methodName} timed out`);
    case 'captive_portal':
      throw new TransportError('invalid_response', `${methodName} received an HTML page`);
    case 'status':
      throw createStatusError(fault);
  }
}
