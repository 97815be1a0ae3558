import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { TransportError, type TransportErrorCode } from '../errors';
import type { RequestOptions, UploadOptions } from './BackendClient';
import { startStallTimer } from './stallTimer';

export type HttpRequest = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'headers' | 'data' | 'timeout'
>;
export type HttpResponse = AxiosResponse<unknown>;

/** Both functions resolve at any status, and reject with a `TransportError` without a response. */
export interface HttpTransport {
  /** Times out `timeoutMs` after the start. */
  sendRequest: (request: HttpRequest, options?: RequestOptions) => Promise<HttpResponse>;
  /** Times out `timeoutMs` after the last progress. `onProgress` counts the bytes of the body. */
  sendUpload: (request: HttpRequest, options: UploadOptions) => Promise<HttpResponse>;
}

export function createTransportError(
  code: TransportErrorCode,
  { method = 'GET', url }: HttpRequest,
  problem: string,
): TransportError {
  return new TransportError(code, `${method.toUpperCase()} ${url}: ${problem}`);
}

function classifyAxiosError(error: unknown, request: HttpRequest): unknown {
  if (!axios.isAxiosError(error)) return error;
  if (error.code === 'ERR_CANCELED') return createTransportError('aborted', request, 'aborted');
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'no_response';
  return createTransportError(code, request, error.message);
}

export function createHttpTransport(baseUrl: string, timeoutMs: number): HttpTransport {
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    // Not `fetch`: Expo's implementation rejects `{ uri }` form parts.
    adapter: ['xhr', 'http'],
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
    // These two apply only in Node, where following redirects keeps each request body in memory.
    maxRedirects: 0,
    proxy: false,
  });

  async function sendRequest(
    request: AxiosRequestConfig,
    options?: RequestOptions,
  ): Promise<HttpResponse> {
    const authorization = options && { Authorization: `Bearer ${options.accessToken}` };
    const headers = { ...request.headers, ...authorization };
    try {
      return await instance.request({ ...request, headers, signal: options?.signal });
    } catch (error) {
      throw classifyAxiosError(error, request);
    }
  }

  async function sendUpload(request: HttpRequest, options: UploadOptions): Promise<HttpResponse> {
    const stallTimer = startStallTimer(timeoutMs, options.signal);
    const onUploadProgress = ({ loaded }: { loaded: number }): void => {
      // axios can deliver a last, throttled progress event after the request has ended.
      if (!stallTimer.isRunning()) return;
      stallTimer.restart();
      options.onProgress?.(loaded);
    };
    try {
      return await sendRequest(
        { ...request, timeout: 0, onUploadProgress },
        { ...options, signal: stallTimer.signal },
      );
    } catch (error) {
      if (!stallTimer.hasExpired()) throw error;
      throw createTransportError('timeout', request, `no progress for ${timeoutMs} ms`);
    } finally {
      stallTimer.stop();
    }
  }

  return { sendRequest, sendUpload };
}
