import { ApiError, TransportError } from '../errors';
import { MEBIBYTE } from '../limits';
import type { MediaUpload, MediaUploadResult } from '../schemas/media';
import type { MediaFile, UploadOptions } from './BackendClient';
import type { HttpResponse, HttpTransport } from './httpTransport';
import { assertStatus, createInvalidResponseError, parseUploadResult } from './responses';
import { listUploadFields } from './uploadFields';

/** The most that a cut or a restart makes a resumable upload send again. */
export const UPLOAD_CHUNK_BYTES = MEBIBYTE;

const MAX_CONFLICT_COUNT = 5;
const UPLOADS_PATH = '/media/uploads';
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

interface ResumableUpload {
  transport: HttpTransport;
  upload: MediaUpload;
  file: MediaFile;
  options: UploadOptions;
}

function getUploadPath(upload: MediaUpload): string {
  return `${UPLOADS_PATH}/${encodeURIComponent(upload.id)}`;
}

function parseByteHeader(response: HttpResponse, name: string, min: number, max: number): number {
  const value = Number(response.headers[name]);
  if (Number.isInteger(value) && min <= value && value <= max) return value;
  throw createInvalidResponseError(response, `has ${name} ${value}, expected ${min} to ${max}`);
}

/**
 * Resolves to null at any status but 200. A HEAD response has no body, so the server's refusal
 * looks like a captive portal's. The POST that follows gets a body that tells them apart.
 */
async function getStoredOffset({
  transport,
  upload,
  file,
  options,
}: ResumableUpload): Promise<number | null> {
  const request = { method: 'HEAD', url: getUploadPath(upload), headers: TUS_HEADERS };
  const response = await transport.sendRequest(request, options);
  if (response.status !== 200) return null;
  // Appending to an upload of another length would join two different files.
  const length = parseByteHeader(response, 'upload-length', file.sizeBytes, file.sizeBytes);
  return parseByteHeader(response, 'upload-offset', 0, length);
}

async function createUpload({ transport, upload, file, options }: ResumableUpload): Promise<void> {
  const metadata = listUploadFields(upload).map(([name, value]) => `${name} ${btoa(value)}`);
  const headers = {
    ...TUS_HEADERS,
    'Upload-Length': file.sizeBytes,
    'Upload-Metadata': metadata.join(','),
    // Stops axios from labelling the empty body as a form.
    'Content-Type': false,
  };
  const request = { method: 'POST', url: UPLOADS_PATH, headers };
  assertStatus(await transport.sendRequest(request, options), 201);
}

async function sendChunk(
  { transport, upload, file, options }: ResumableUpload,
  offset: number,
  length: number,
): Promise<HttpResponse> {
  // axios sends the whole buffer behind a typed array, so the chunk is copied to its own buffer.
  const data = new Uint8Array(length > 0 ? await file.readChunk(offset, length) : []).buffer;
  const headers = {
    ...TUS_HEADERS,
    'Upload-Offset': offset,
    'Content-Type': 'application/offset+octet-stream',
  };
  return transport.sendUpload(
    { method: 'PATCH', url: getUploadPath(upload), headers, data },
    { ...options, onProgress: (chunkBytes) => options.onProgress?.(offset + chunkBytes) },
  );
}

/** When the server holds every byte, the final chunk is empty and repeats the server's finish step. */
async function sendRemainingChunks(
  resumableUpload: ResumableUpload,
  startOffset: number,
): Promise<MediaUploadResult> {
  const { upload, file, options } = resumableUpload;
  let offset = startOffset;
  options.onProgress?.(offset);
  while (file.sizeBytes - offset > UPLOAD_CHUNK_BYTES) {
    const response = await sendChunk(resumableUpload, offset, UPLOAD_CHUNK_BYTES);
    assertStatus(response, 204);
    offset = parseByteHeader(response, 'upload-offset', offset + 1, offset + UPLOAD_CHUNK_BYTES);
    options.onProgress?.(offset);
  }
  const finalResponse = await sendChunk(resumableUpload, offset, file.sizeBytes - offset);
  const result = parseUploadResult(finalResponse, upload.id);
  options.onProgress?.(file.sizeBytes);
  return result;
}

/** After the HEAD, another request advanced the upload (409) or the server deleted it (404). */
function isStaleOffsetError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 409 || error.status === 404);
}

/** Sends the file over tus: HEAD, POST if the upload is missing, then one PATCH for each chunk. */
export async function sendResumableUpload(
  resumableUpload: ResumableUpload,
): Promise<MediaUploadResult> {
  for (let conflictCount = 0; conflictCount < MAX_CONFLICT_COUNT; conflictCount++) {
    try {
      const offset = await getStoredOffset(resumableUpload);
      if (offset === null) await createUpload(resumableUpload);
      return await sendRemainingChunks(resumableUpload, offset ?? 0);
    } catch (error) {
      if (!isStaleOffsetError(error)) throw error;
    }
  }
  // Not the last `ApiError`: the server refused nothing, so the caller should retry later.
  const path = getUploadPath(resumableUpload.upload);
  throw new TransportError('invalid_response', `${path}: ${MAX_CONFLICT_COUNT} offset conflicts`);
}
