import {
  assertCanUploadMedia,
  assertMediaSize,
  attachFiles,
  mediaUploadSchema,
  parseInput,
  UPLOAD_CHUNK_BYTES,
  type Actor,
  type Media,
  type MediaFile,
  type MediaUpload,
  type RuleContext,
  type UploadedFile,
} from '@toeboard/shared';
import { encodeDataUrl } from './dataUrl';

export interface StoredMedia extends UploadedFile {
  bytes: Uint8Array;
}

export interface Transfer {
  upload: MediaUpload;
  file: MediaFile;
  isResumable: boolean;
  onProgress?: (sentBytes: number) => void;
  /** Throws when the network fails before `byteCount` more bytes arrive. */
  sendBytes: (byteCount: number) => void;
}

interface PartialUpload {
  bytes: Uint8Array;
  offset: number;
}

function getFileKey(upload: MediaUpload, actor: Actor): string {
  return `${actor.tenant_id}/${actor.id}/${upload.id}`;
}

export class MediaStore {
  private readonly filesByKey = new Map<string, StoredMedia>();
  private readonly partialUploadsByKey = new Map<string, PartialUpload>();
  private readonly urlsById = new Map<string, string>();

  listFiles(): StoredMedia[] {
    return [...this.filesByKey.values()];
  }

  async receiveFile(transfer: Transfer, { actor, config }: RuleContext): Promise<StoredMedia> {
    const upload = parseInput(mediaUploadSchema, transfer.upload);
    assertCanUploadMedia(actor, config.tenant, upload);
    assertMediaSize(upload.kind, transfer.file.sizeBytes);

    const bytes = await this.receiveBytes(getFileKey(upload, actor), transfer);
    return this.saveFile(upload, actor, bytes);
  }

  /** Returns the first file that `actor` stored under the id. */
  saveFile(upload: MediaUpload, actor: Actor, bytes: Uint8Array): StoredMedia {
    const key = getFileKey(upload, actor);
    const file = this.filesByKey.get(key) ?? {
      ...upload,
      uploader_id: actor.id,
      remote_key: key,
      size_bytes: bytes.length,
      bytes,
    };
    this.filesByKey.set(key, file);
    return file;
  }

  /** Returns `media` with each item whose file has arrived marked as uploaded. */
  attachFiles(media: Media[]): Media[] {
    return attachFiles(media, this.listFiles());
  }

  /** A missing file gives an empty data URL, which fails to load as a 404 would. */
  getUrl(mediaId: string): string {
    const file = this.listFiles().find(({ id }) => id === mediaId);
    if (!file) return 'data:,';
    const url = this.urlsById.get(mediaId) ?? encodeDataUrl(file.kind, file.bytes);
    this.urlsById.set(mediaId, url);
    return url;
  }

  private async receiveBytes(key: string, transfer: Transfer): Promise<Uint8Array> {
    const { file, isResumable, onProgress, sendBytes } = transfer;
    const resumedUpload = isResumable ? this.partialUploadsByKey.get(key) : undefined;
    const partialUpload = resumedUpload ?? { bytes: new Uint8Array(file.sizeBytes), offset: 0 };
    if (isResumable) this.partialUploadsByKey.set(key, partialUpload);

    const { bytes } = partialUpload;
    onProgress?.(partialUpload.offset);
    while (partialUpload.offset < bytes.length) {
      const { offset } = partialUpload;
      const length = Math.min(UPLOAD_CHUNK_BYTES, bytes.length - offset);
      const chunk = await file.readChunk(offset, length);
      sendBytes(length);
      bytes.set(chunk, offset);
      partialUpload.offset = offset + length;
      onProgress?.(partialUpload.offset);
    }
    return bytes;
  }
}
