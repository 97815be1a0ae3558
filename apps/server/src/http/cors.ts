import type { FastifyCorsOptions } from '@fastify/cors';

const TUS_HEADERS = ['Tus-Resumable', 'Upload-Length', 'Upload-Metadata', 'Upload-Offset'];
const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

/** A request from an origin outside `allowedOrigins` gets no CORS header at all. */
export function createCorsOptions(allowedOrigins: string[]): FastifyCorsOptions {
  return {
    origin: (origin, callback) => callback(null, allowedOrigins.includes(origin ?? '')),
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH'],
    allowedHeaders: [
      'Authorization',
      'Content-Type',
      'Idempotency-Key',
      'If-None-Match',
      'Range',
      ...TUS_HEADERS,
    ],
    exposedHeaders: [
      'Accept-Ranges',
      'Content-Range',
      'ETag',
      'Location',
      'Retry-After',
      ...TUS_HEADERS,
    ],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  };
}
