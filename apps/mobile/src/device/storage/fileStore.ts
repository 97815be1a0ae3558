import type { MediaFile } from '@toeboard/shared';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../../store/dependencies';

function getDocumentFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** `File.slice` loads the whole file, so a range is read through a handle. */
function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function createMediaFile(file: File): MediaFile {
  return {
    sizeBytes: file.size,
    readChunk: async (offset, length) => readRange(file, offset, length),
    // Android refuses to send a file part that has no content type.
    toFormPart: async () => ({
      uri: file.uri,
      name: file.name,
      type: file.type || 'application/octet-stream',
    }),
  };
}

export const fileStore: FileStore = {
  importFile: async (sourceUri, relativePath) => {
    const destination = getDocumentFile(relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
    return { relativePath, sizeBytes: destination.size };
  },
  deleteTemporaryFile: async (uri) => deleteFileIfPresent(new File(uri)),
  getUri: (relativePath) => getDocumentFile(relativePath).uri,
  openMediaFile: async (relativePath) => {
    const file = getDocumentFile(relativePath);
    return file.exists ? createMediaFile(file) : null;
  },
  listFiles: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ relativePath: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
  },
  deleteFile: async (relativePath) => deleteFileIfPresent(getDocumentFile(relativePath)),
  getAvailableBytes: async () => Paths.availableDiskSpace,
};
