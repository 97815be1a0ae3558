import type {
  CapturedPhoto,
  CapturedVideo,
} from '../../../apps/mobile/src/device/media/MediaDevices';
import type { FakeFileStore } from '../runtime/FakeFileStore';

interface VideoOptions {
  durationMs?: number;
  sizeBytes?: number;
}

/** A fake media file holds text that describes its origin, such as `jpeg(camera photo 1)`. */
export class FakeMediaFiles {
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  createPhoto(content: string, extension = 'jpg'): CapturedPhoto {
    const bytes = new TextEncoder().encode(content);
    return { kind: 'photo', uri: this.fileStore.createTemporaryFile(bytes, { extension }) };
  }

  createVideo(
    content: string,
    { durationMs = 18_000, sizeBytes }: VideoOptions = {},
  ): CapturedVideo {
    const bytes = new TextEncoder().encode(content);
    const uri = this.fileStore.createTemporaryFile(bytes, { extension: 'mp4', sizeBytes });
    return { kind: 'video', uri, durationMs };
  }

  readContent(uri: string): string {
    const { temporaryFiles, documents, documentDirectoryUri } = this.fileStore;
    const file = temporaryFiles.get(uri) ?? documents.get(uri.replace(documentDirectoryUri, ''));
    if (!file) throw new Error(`no file at ${uri}`);
    return new TextDecoder().decode(file.bytes);
  }
}
