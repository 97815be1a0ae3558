import type { TaggedResponse } from '@toeboard/shared';

/** Copies `value` as HTTP does, so the two sides of a call never share an object. */
export function copyJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** FNV-1a, because Node, Jest and browsers share no synchronous hash function. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** Returns null when `requestEtag` is the ETag of `body`. */
export function tagResponse<Body>(
  body: Body,
  requestEtag: string | null,
): TaggedResponse<Body> | null {
  const etag = `"${hashText(JSON.stringify(body))}"`;
  return etag === requestEtag ? null : { body, etag };
}
