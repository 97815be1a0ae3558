import type { KeyValueStore, RuntimeDependencies } from '../store/dependencies';
import { listKeys } from './readRows';
import { getMediaDirectory, getUserKeyPrefix } from './userPaths';

async function removeUserRows(store: KeyValueStore, userId: string): Promise<void> {
  const keys = await listKeys(store, getUserKeyPrefix(userId));
  if (keys.length > 0) await store.multiRemove(keys);
}

/** Rows go before files, so an interruption never leaves a queue item without its file. */
export async function removeUserData(
  userId: string,
  dependencies: RuntimeDependencies,
): Promise<void> {
  const { durableStore, cacheStore, files, imageCache, sharing } = dependencies;
  await removeUserRows(durableStore, userId);
  await removeUserRows(cacheStore, userId);
  for (const { relativePath } of await files.listFiles(getMediaDirectory(userId))) {
    await files.deleteFile(relativePath);
  }
  await sharing.deleteSharedFiles();
  await imageCache.clear();
}
