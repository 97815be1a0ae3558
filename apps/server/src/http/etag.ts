import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const conditionalHeadersSchema = z.object({ 'if-none-match': z.string().optional() });

/** Sends `body` as JSON with an ETag, or 304 when the request's If-None-Match lists that ETag. */
export function sendWithEtag(reply: FastifyReply, body: object): FastifyReply {
  const json = JSON.stringify(body);
  const etag = `"${createHash('sha256').update(json).digest('base64url')}"`;
  reply.header('etag', etag);
  // A substring match also accepts the W/ prefix that a compressing proxy adds.
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json').send(json);
}
