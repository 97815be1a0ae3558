import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const conditionalHeadersSchema = z.object({ 'if-none-match': z.string().optional() });

/** 132 bits of the SHA-256 digest. */
const ETAG_LENGTH = 22;

/** A 304 has no body for the security headers to protect, and they would quadruple its size. */
const NOT_MODIFIED_HEADERS = /^(etag|cache-control|vary|connection|access-control-.*)$/;

function sendNotModified(reply: FastifyReply): FastifyReply {
  for (const name of Object.keys(reply.getHeaders())) {
    if (!NOT_MODIFIED_HEADERS.test(name)) reply.removeHeader(name);
  }
  return reply.code(304).send();
}

/** Sends `body` as JSON with an ETag, or 304 when the request's If-None-Match lists that ETag. */
export function sendWithEtag(reply: FastifyReply, body: object): FastifyReply {
  const json = JSON.stringify(body);
  const etag = `"${createHash('sha256').update(json).digest('base64url').slice(0, ETAG_LENGTH)}"`;
  reply.header('etag', etag);
  // A substring match also accepts the W/ prefix that a compressing proxy adds.
  if (reply.request.headers['if-none-match']?.includes(etag)) return sendNotModified(reply);
  return reply.type('application/json').send(json);
}
