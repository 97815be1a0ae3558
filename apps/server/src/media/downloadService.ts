import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createApiError } from '@toeboard/shared';
import type { Session } from '../auth/session';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { loadVisibleRecords } from '../records/recordReadService';
import { selectListings, type MediaListing } from './mediaRepository';
import { getModifiedTimeMs, publishFile, withTemporaryFile } from './mediaStorage';
import { renderThumbnail } from './thumbnail';

export interface Download {
  directory: string;
  relativePath: string;
  contentType: string;
}

/** Only the first visible listing counts, so a later use of the id cannot stand in for its file. */
function findVisibleListing(
  { database }: Dependencies,
  session: Session,
  id: string,
): Promise<MediaListing | undefined> {
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => {
    for (const listing of await selectListings(transaction, id)) {
      const { record_type, record_id } = listing;
      const records = await loadVisibleRecords(transaction, session, record_type, [record_id]);
      if (records.length > 0) return listing;
    }
    return undefined;
  });
}

export async function getOriginal(
  dependencies: Dependencies,
  session: Session,
  id: string,
): Promise<Download> {
  const listing = await findVisibleListing(dependencies, session, id);
  if (!listing?.remote_key || !listing.content_type) {
    throw createApiError('not_found', `no media file with id ${id}`);
  }
  return {
    directory: dependencies.mediaDirectories.files,
    relativePath: listing.remote_key,
    contentType: listing.content_type,
  };
}

/** Renders the thumbnail on its first request, and keeps it on disk. */
export async function getThumbnail(
  dependencies: Dependencies,
  session: Session,
  id: string,
): Promise<Download> {
  const original = await getOriginal(dependencies, session, id);
  if (!original.contentType.startsWith('image/')) {
    throw createApiError('not_found', `media ${id} is not a photo, so it has no thumbnail`);
  }
  const { mediaDirectories } = dependencies;
  const relativePath = `${original.relativePath}.jpg`;
  const thumbnailPath = path.join(mediaDirectories.thumbnails, relativePath);
  const isCached = (await getModifiedTimeMs(thumbnailPath)) !== undefined;
  if (!isCached) {
    const photo = await readFile(path.join(original.directory, original.relativePath));
    await withTemporaryFile(mediaDirectories, await renderThumbnail(photo), (temporaryPath) =>
      publishFile(temporaryPath, thumbnailPath),
    );
  }
  return { directory: mediaDirectories.thumbnails, relativePath, contentType: 'image/jpeg' };
}
