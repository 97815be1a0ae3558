import { randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { MediaUpload } from '@toeboard/shared';
import { buildMediaBytes } from '../builders';
import { sendRequest } from './httpClient';
import { createReport, type TestUser } from './testTenant';
import { waitUntil } from './waitUntil';

const BOUNDARY = 'toeboard-test-boundary';

export const FORM_HEADERS = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
export const TUS_HEADERS = { 'tus-resumable': '1.0.0' };

/** Random bytes that start as a JPEG does. They cannot be decoded. */
export function generatePhotoBytes(sizeBytes = 2048) {
  return Buffer.from(buildMediaBytes('photo', sizeBytes, randomUUID()));
}

export function generateVideoBytes(sizeBytes = 4096) {
  return Buffer.from(buildMediaBytes('video', sizeBytes, randomUUID()));
}

/** Encodes `parts` in order as a multipart form. A Buffer becomes a file part. */
export function encodeForm(parts: Record<string, string | Buffer>) {
  const chunks = Object.entries(parts).flatMap(([name, value]) => {
    const filename = typeof value === 'string' ? '' : '; filename="upload.bin"';
    const header = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${filename}`;
    return [`${header}\r\n\r\n`, value, '\r\n'];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--`].map((chunk) => Buffer.from(chunk)));
}

export function postForm(user: TestUser, form: Buffer) {
  return sendRequest(user, 'POST', '/media', { body: new Uint8Array(form), headers: FORM_HEADERS });
}

export function uploadFile(user: TestUser, upload: MediaUpload, file: Buffer) {
  return postForm(user, encodeForm({ ...upload, file }));
}

export function downloadFile(user: TestUser, id: string, headers: Record<string, string> = {}) {
  return sendRequest(user, 'GET', `/media/${id}`, { headers });
}

/** Creates the report that `upload` names as its parent, with `upload` in its media list. */
export function createParentReport(user: TestUser, { id, kind, parent_id }: MediaUpload) {
  return createReport(user, { id: parent_id, media: [{ id, kind }] });
}

export function encodeTusMetadata(values: Record<string, string>) {
  return Object.entries(values)
    .map(([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`)
    .join(',');
}

export function createTusUpload(
  user: TestUser,
  upload: MediaUpload,
  sizeBytes: number,
  headers: Record<string, string> = {},
) {
  return sendRequest(user, 'POST', '/media/uploads', {
    headers: {
      ...TUS_HEADERS,
      'upload-length': String(sizeBytes),
      'upload-metadata': encodeTusMetadata(upload),
      ...headers,
    },
  });
}

export function headTusUpload(user: TestUser, id: string) {
  return sendRequest(user, 'HEAD', `/media/uploads/${id}`, { headers: TUS_HEADERS });
}

export async function getTusOffset(user: TestUser, id: string) {
  return Number((await headTusUpload(user, id)).headers.get('upload-offset') ?? NaN);
}

export function buildPatchHeaders(offset: number) {
  const contentType = 'application/offset+octet-stream';
  return { ...TUS_HEADERS, 'content-type': contentType, 'upload-offset': String(offset) };
}

export function patchTusUpload(user: TestUser, id: string, offset: number, chunk: Buffer) {
  return sendRequest(user, 'PATCH', `/media/uploads/${id}`, {
    body: new Uint8Array(chunk),
    headers: buildPatchHeaders(offset),
  });
}

/** Lists the paths of the files under one subdirectory of the media directory. */
export async function listMediaFiles(server: { mediaDirectory: string }, subdirectory: string) {
  const directory = path.join(server.mediaDirectory, subdirectory);
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Watches the upload's file, because a HEAD request would interrupt the PATCH in progress. */
export function waitForTusBytes(server: { mediaDirectory: string }, id: string, sizeBytes: number) {
  return waitUntil(async () => {
    const filePath = (await listMediaFiles(server, 'uploads')).find((name) => name.endsWith(id));
    return (await stat(filePath!)).size === sizeBytes;
  });
}

export function waitForTemporaryFileCount(server: { mediaDirectory: string }, fileCount: number) {
  return waitUntil(async () => (await listMediaFiles(server, 'temporary')).length === fileCount);
}
