import http from 'node:http';
import { text } from 'node:stream/consumers';
import type { MediaUpload } from '@toeboard/shared';
import { buildPatchHeaders, encodeForm, FORM_HEADERS } from './testMedia';
import type { TestUser } from './testTenant';

interface PartialRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

/** Sends the first half of `body` and stalls. `response` is undefined if the connection is lost. */
export function startPartialRequest(
  user: TestUser,
  { method, path, headers, body }: PartialRequest,
) {
  const authorization = `Bearer ${user.accessToken}`;
  const request = http.request(user.url + path, {
    method,
    headers: { authorization, 'content-length': body.length, ...headers },
  });
  const response = new Promise<{ status?: number; text: string } | undefined>((resolve) => {
    request.on('error', () => resolve(undefined));
    request.on('response', async (message) =>
      resolve({ status: message.statusCode, text: await text(message) }),
    );
  });
  const splitOffset = Math.floor(body.length / 2);
  request.write(body.subarray(0, splitOffset));
  return {
    response,
    sendRemainder: () => request.end(body.subarray(splitOffset)),
    closeConnection: () => request.destroy(),
  };
}

export function startPartialUpload(user: TestUser, upload: MediaUpload, file: Buffer) {
  const body = encodeForm({ ...upload, file });
  return startPartialRequest(user, { method: 'POST', path: '/media', headers: FORM_HEADERS, body });
}

export function startPartialPatch(user: TestUser, id: string, body: Buffer) {
  const path = `/media/uploads/${id}`;
  return startPartialRequest(user, { method: 'PATCH', path, headers: buildPatchHeaders(0), body });
}
