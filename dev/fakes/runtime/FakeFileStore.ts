import { MEBIBYTE, type MediaFile } from '@toeboard/shared';
import type { FileStore, StoredFile } from '../../../apps/mobile/src/store/dependencies';

interface FakeFile {
  bytes: Uint8Array;
  sizeBytes: number;
}

export class FakeFileStore implements FileStore {
  /** The document directory, by relative path. */
  readonly documents = new Map<string, FakeFile>();
  /** The cache directory, by URI. */
  readonly temporaryFiles = new Map<string, FakeFile>();
  documentDirectoryUri = 'file:///documents/';
  /** `importFile` rejects a file that is larger than this. */
  availableBytes = 8192 * MEBIBYTE;
  private temporaryFileCount = 0;

  /** Returns the file's URI. `sizeBytes` lets a test declare a large file without allocating it. */
  createTemporaryFile(
    bytes: Uint8Array,
    { extension = 'jpg', sizeBytes = bytes.length } = {},
  ): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}.${extension}`;
    this.temporaryFiles.set(uri, { bytes, sizeBytes });
    return uri;
  }

  async importFile(sourceUri: string, relativePath: string): Promise<StoredFile> {
    const file = this.temporaryFiles.get(sourceUri);
    if (!file) throw new Error(`no temporary file at ${sourceUri}`);
    if (file.sizeBytes > this.availableBytes) throw new Error('ENOSPC: no space left on device');
    this.temporaryFiles.delete(sourceUri);
    this.documents.set(relativePath, file);
    return { relativePath, sizeBytes: file.sizeBytes };
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.temporaryFiles.delete(uri);
  }

  getUri(relativePath: string): string {
    return this.documentDirectoryUri + relativePath;
  }

  async openMediaFile(relativePath: string): Promise<MediaFile | null> {
    const file = this.documents.get(relativePath);
    if (!file) return null;
    return {
      sizeBytes: file.sizeBytes,
      readChunk: async (offset, length) =>
        new Uint8Array(file.bytes.subarray(offset, offset + length)),
      toFormPart: async () => new Blob([new Uint8Array(file.bytes)]),
    };
  }

  async listFiles(directory: string): Promise<StoredFile[]> {
    return [...this.documents]
      .filter(([relativePath]) => relativePath.startsWith(`${directory}/`))
      .map(([relativePath, { sizeBytes }]) => ({ relativePath, sizeBytes }));
  }

  async deleteFile(relativePath: string): Promise<void> {
    this.documents.delete(relativePath);
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }
}
