import type { IncomingMessage } from 'node:http';
import { PassThrough } from 'node:stream';
import { createApiError, createValidationError, LIMITS, type ApiError } from '@toeboard/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { toApiError } from './toApiError';

const MAX_DISCARDED_BYTES = 2 * LIMITS.videoBytes;

/** Reads the rest of the body without keeping it. Leaving the loop early closes the connection. */
async function discardBody(request: IncomingMessage): Promise<void> {
  request.unpipe();
  let discardedBytes = 0;
  for await (const chunk of request) {
    discardedBytes += chunk.length;
    if (discardedBytes > MAX_DISCARDED_BYTES) break;
  }
}

/**
 * Phones and browsers read no response until they have sent the whole body, and would report a
 * closed connection as a network fault. So the error is written at once, but the response ends
 * only when the request does.
 */
function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  const json = JSON.stringify(error.toResponse());
  reply.code(error.status).type('application/json; charset=utf-8');
  const request = reply.request.raw;
  if (request.complete || request.destroyed) return reply.send(json);

  const response = new PassThrough();
  const endResponse = (): PassThrough => response.end();
  response.write(json);
  discardBody(request).then(endResponse, endResponse);
  return reply.header('content-length', Buffer.byteLength(json)).send(response);
}

export function handleError(
  error: Error & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, apiError.message);
  else request.log.info({ code: apiError.code }, 'request refused');
  // A plugin's error can carry headers, such as the Content-Range of a 416.
  return sendError(reply.headers(error.headers ?? {}), apiError);
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendError(reply, createApiError('not_found', `no ${request.method} route at this path`));
}

export function handleInvalidUrl(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return sendError(reply, createValidationError({ url: 'path is malformed or too long' }));
}
