import path from 'node:path';
import {
  assertCanUploadMedia,
  assertMediaSize,
  type MediaUpload,
  type MediaUploadResult,
} from '@toeboard/shared';
import type { Session } from '../auth/session';
import { getUploadLockKeys } from '../db/locks';
import { withLockedTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { attachNewFile } from './attachNewFile';
import { assertFileType, FileInspector } from './fileValidation';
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
  inspector: FileInspector,
): Promise<StoredFile> {
  const fileType = await inspector.detectFileType();
  const lockKeys = getUploadLockKeys({ ...upload, uploader_id: user.id });
  const scope = { tenantId: user.tenant_id, lockKeys };
  return withLockedTenantTransaction(database, scope, async (transaction) => {
    const existingFile = await findFile(transaction, upload.id, user.id);
    if (existingFile) return existingFile;

    assertFileType(fileType, upload.kind);
    const file: StoredFile = {
      ...upload,
      tenant_id: user.tenant_id,
      uploader_id: user.id,
      remote_key: `${user.tenant_id}/${user.id}_${upload.id}.${fileType.ext}`,
      content_type: fileType.mime,
      size_bytes: inspector.sizeBytes,
    };
    await publishFile(temporaryPath, path.join(mediaDirectories.files, file.remote_key));
    const { isListed } = await insertFile(transaction, file);
    if (isListed) await attachNewFile(transaction, file);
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
  const inspector = new FileInspector();
  const { id, remote_key, size_bytes } = await withTemporaryFile(
    dependencies.mediaDirectories,
    inspector.inspectContent(content, upload.kind),
    (temporaryPath) => storeFile(dependencies, session, upload, temporaryPath, inspector),
  );
  return { id, remote_key, size_bytes };
}
