import type { FileSharing, PhotoSource } from '../../../apps/mobile/src/store/dependencies';

export class FakeFileSharing implements FileSharing {
  /** The shared files that are still on the phone, oldest first. A PDF's content is its HTML. */
  readonly files: { fileName: string; content: string }[] = [];
  /** `encodePhoto` rejects a source for which this returns false. */
  canLoadPhoto: (source: PhotoSource) => boolean = () => true;
  /** The minimum length of the data URIs that `encodePhoto` returns. */
  encodedPhotoLength = 0;
  isStorageFull = false;

  /** The data URI names its source and size instead of holding pixels. */
  async encodePhoto(source: PhotoSource, longEdgePixels: number): Promise<string> {
    if (!this.canLoadPhoto(source)) throw new Error(`could not load ${source.uri}`);
    return `data:,${source.uri}@${longEdgePixels}`.padEnd(this.encodedPhotoLength, '=');
  }

  async sharePdf(fileName: string, html: string, signal: AbortSignal): Promise<void> {
    if (!signal.aborted) this.writeFile(fileName, html);
  }

  async shareCsv(fileName: string, text: string): Promise<void> {
    this.writeFile(fileName, text);
  }

  async deleteSharedFiles(): Promise<void> {
    this.files.length = 0;
  }

  private writeFile(fileName: string, content: string): void {
    if (this.isStorageFull) throw new Error('ENOSPC: no space left on device');
    this.files.push({ fileName, content });
  }
}
