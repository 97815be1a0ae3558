import path from 'node:path';
import {
  createApiError,
  mediaUploadSchema,
  parseInput,
  type MediaUploadResult,
} from '@toeboard/shared';
import { FileStore } from '@tus/file-store';
import { ERRORS, MemoryLocker, Server, type Upload } from '@tus/server';
import type { Session } from '../auth/session';
import type { Dependencies } from '../dependencies';
import { replaceWithSparseFile } from './mediaStorage';
import { assertUploadAllowed, receiveFile } from './uploadService';

export const TUS_PATH = '/media/uploads';

/** How long a PATCH on a dead connection may delay the request that resumes its upload. */
const LOCK_DRAIN_TIMEOUT_MS = 250;

export type TusHandler = (session: Session, mediaId: string, request: Request) => Promise<Response>;

function isMissingUploadError(error: unknown): boolean {
  return error === ERRORS.FILE_NOT_FOUND || error === ERRORS.FILE_NO_LONGER_EXISTS;
}

/** @tus/server throws plain objects with a status code and a text body. */
function convertTusError(
  error: Error | { status_code: number; body: string },
  mediaId: string,
): Error {
  if (!('status_code' in error)) return error;
  if (isMissingUploadError(error)) {
    return createApiError('not_found', `no upload with id ${mediaId}`);
  }
  if (error === ERRORS.INVALID_OFFSET || error === ERRORS.ABORTED) {
    return createApiError('upload_conflict', 'Upload-Offset is not current; read it with HEAD');
  }
  if (error.status_code === 413) {
    return createApiError('payload_too_large', 'body extends beyond Upload-Length');
  }
  return createApiError('service_unavailable', `upload was not stored: ${error.body.trim()}`);
}

export function createTusHandler(dependencies: Dependencies): TusHandler {
  const { mediaDirectories } = dependencies;
  const datastore = new FileStore({ directory: mediaDirectories.uploads });
  const locker = new MemoryLocker();

  /** A second POST would otherwise truncate the bytes received so far. */
  async function assertUploadIsNew(uploadId: string): Promise<void> {
    try {
      await datastore.getUpload(uploadId);
    } catch (error) {
      if (isMissingUploadError(error)) return;
      throw error;
    }
    throw createApiError('upload_conflict', 'upload already exists; read its offset with HEAD');
  }

  /** Opens the file on the first read, so a refusal before then leaves nothing to close. */
  async function* readUpload(uploadId: string): AsyncIterable<Uint8Array> {
    yield* datastore.read(uploadId);
  }

  /**
   * The store reads an upload's offset from its file's length. That length is kept, so after a lost
   * response the client resends nothing, and its empty PATCH gets the first result again.
   */
  async function finishUpload(session: Session, upload: Upload): Promise<MediaUploadResult> {
    const result = await receiveFile(dependencies, session, {
      upload: parseInput(mediaUploadSchema, upload.metadata),
      minSizeBytes: upload.offset,
      content: readUpload(upload.id),
    });
    const uploadPath = path.join(mediaDirectories.uploads, upload.id);
    await replaceWithSparseFile(mediaDirectories, uploadPath, upload.offset);
    return result;
  }

  // A Server holds no state of its own, so each request gets one whose hooks know its session.
  return (session, mediaId, request) => {
    // With the user's id in the name, nobody can reach another user's upload.
    const uploadId = `${session.user.id}_${mediaId}`;
    const server = new Server({
      path: TUS_PATH,
      datastore,
      locker,
      lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
      namingFunction: () => uploadId,
      getFileIdFromRequest: () => uploadId,
      generateUrl: () => `${TUS_PATH}/${mediaId}`,
      onUploadCreate: async (_request, { metadata, size = 0 }) => {
        assertUploadAllowed(session, parseInput(mediaUploadSchema, metadata), size);
        await assertUploadIsNew(uploadId);
        return {};
      },
      onUploadFinish: async (_request, upload) => ({
        status_code: 200,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(await finishUpload(session, upload)),
      }),
      // Rethrowing hands the error to the app's error handler.
      onResponseError: (_request, error) => {
        throw convertTusError(error, mediaId);
      },
    });
    return server.handleWeb(request);
  };
}
