import { calculateChecksum, type TaggedResponse } from '@toeboard/shared';

/** Copies `value` as HTTP does, so the two sides of a call never share an object. */
export function copyJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns null when `requestEtag` is the ETag of `body`. */
export function tagResponse<Body>(
  body: Body,
  requestEtag: string | null,
): TaggedResponse<Body> | null {
  const etag = `"${calculateChecksum(JSON.stringify(body))}"`;
  return etag === requestEtag ? null : { body, etag };
}
