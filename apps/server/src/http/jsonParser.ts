import { createApiError, LIMITS } from '@toeboard/shared';
import type { FastifyInstance } from 'fastify';

const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);
const OPENING_BRACKET = '['.charCodeAt(0);
const OPENING_BRACE = '{'.charCodeAt(0);

/** Counts array items and object keys without parsing. An empty array or object counts as one. */
export function countJsonEntries(json: Buffer): number {
  let entryCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === BACKSLASH) index += 1;
    if (byte === QUOTE) isInString = !isInString;
    if (isInString) continue;
    if (byte === COMMA || byte === OPENING_BRACKET || byte === OPENING_BRACE) entryCount += 1;
  }
  return entryCount;
}

/**
 * Applies `LIMITS.jsonEntryCount` before Fastify's own parser. The size limit alone admits a million
 * small objects, which take 90 MiB to parse and block every other request meanwhile.
 */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (countJsonEntries(body) <= LIMITS.jsonEntryCount) {
        return parseJson(request, body.toString(), done);
      }
      const message = `body exceeds the JSON limit of ${LIMITS.jsonEntryCount} array items and object keys`;
      done(createApiError('payload_too_large', message));
    },
  );
}
