import * as idb from 'idb-keyval';
import type { FileStore } from '../../../apps/mobile/src/store/dependencies';
import { createBlobMediaFile } from '../../fakes/runtime/createBlobMediaFile';

/** An empty document, which fails to load as an image or a video like a missing file does. */
const MISSING_FILE_URI = 'data:,';

function getDirectory(relativePath: string): string {
  return relativePath.split('/').slice(0, -1).join('/');
}

/** Reads the index of stored files first, because `getUri` is synchronous. */
export async function loadIndexedDbFileStore(databaseName: string): Promise<FileStore> {
  const store = idb.createStore(databaseName, 'files');
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();

  function indexFile(relativePath: string, blob: Blob): void {
    filesByPath.set(relativePath, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const [relativePath, blob] of await idb.entries<string, Blob>(store)) {
    indexFile(relativePath, blob);
  }

  return {
    importFile: async (sourceUri, relativePath) => {
      const response = await fetch(sourceUri);
      const blob = await response.blob();
      await idb.set(relativePath, blob, store);
      indexFile(relativePath, blob);
      URL.revokeObjectURL(sourceUri);
      return { relativePath, sizeBytes: blob.size };
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    getUri: (relativePath) => filesByPath.get(relativePath)?.uri ?? MISSING_FILE_URI,
    openMediaFile: async (relativePath) => {
      const file = filesByPath.get(relativePath);
      return file ? createBlobMediaFile(file.blob) : null;
    },
    listFiles: async (directory) =>
      [...filesByPath]
        .filter(([relativePath]) => getDirectory(relativePath) === directory)
        .map(([relativePath, { blob }]) => ({ relativePath, sizeBytes: blob.size })),
    deleteFile: async (relativePath) => {
      await idb.del(relativePath, store);
      const file = filesByPath.get(relativePath);
      if (file) URL.revokeObjectURL(file.uri);
      filesByPath.delete(relativePath);
    },
    getAvailableBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
