import { stat } from 'node:fs/promises';
import path from 'node:path';
import {
  assertCanUploadMedia,
  assertMediaSize,
  type MediaUpload,
  type MediaUploadResult,
} from '@toeboard/shared';
import { fileTypeFromFile } from 'file-type';
import type { Session } from '../auth/session';
import { lockMediaFile } from '../db/locks';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { attachNewFile } from './attachment';
import { assertFileType, enforceSizeLimit } from './fileValidation';
import { findFile, insertFile, type StoredFile } from './mediaRepository';
import { publishFile, withTemporaryFile } from './mediaStorage';

type FileStorage = Pick<Dependencies, 'database' | 'mediaDirectories'>;
type Uploader = Pick<Session, 'user' | 'config'>;

export interface IncomingFile {
  upload: MediaUpload;
  /** A lower bound on the file's size, known before any of it is read. */
  minSizeBytes: number;
  content: AsyncIterable<Uint8Array>;
}

/** The checks that need none of the file's bytes. */
export function assertUploadAllowed(
  { user, config }: Uploader,
  upload: MediaUpload,
  minSizeBytes: number,
): void {
  assertCanUploadMedia(user, config.tenant, upload);
  assertMediaSize(upload.kind, minSizeBytes);
}

/**
 * The file is in place before its row commits. A crash between the two leaves a file that no route
 * serves, and that the client's retry overwrites.
 */
async function storeFile(
  { database, mediaDirectories }: FileStorage,
  { user }: Uploader,
  upload: MediaUpload,
  temporaryPath: string,
): Promise<StoredFile> {
  const fileType = await fileTypeFromFile(temporaryPath);
  const { size } = await stat(temporaryPath);
  return withTenantTransaction(database, user.tenant_id, async (transaction) => {
    await lockMediaFile(transaction, { ...upload, uploader_id: user.id });
    const existingFile = await findFile(transaction, upload.id, user.id);
    if (existingFile) return existingFile;

    assertFileType(fileType, upload.kind);
    const file: StoredFile = {
      ...upload,
      tenant_id: user.tenant_id,
      uploader_id: user.id,
      remote_key: `${user.tenant_id}/${user.id}_${upload.id}.${fileType.ext}`,
      content_type: fileType.mime,
      size_bytes: size,
    };
    await publishFile(temporaryPath, path.join(mediaDirectories.files, file.remote_key));
    await insertFile(transaction, file);
    await attachNewFile(transaction, file);
    return file;
  });
}

/** Stores a file from either upload route. No database connection is held while it streams. */
export async function receiveFile(
  dependencies: FileStorage,
  session: Uploader,
  { upload, minSizeBytes, content }: IncomingFile,
): Promise<MediaUploadResult> {
  assertUploadAllowed(session, upload, minSizeBytes);
  const { id, remote_key, size_bytes } = await withTemporaryFile(
    dependencies.mediaDirectories,
    enforceSizeLimit(content, upload.kind),
    (temporaryPath) => storeFile(dependencies, session, upload, temporaryPath),
  );
  return { id, remote_key, size_bytes };
}
