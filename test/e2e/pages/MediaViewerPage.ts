import { PageObject } from './PageObject';

export class MediaViewerPage extends PageObject {
  /** The video's `currentTime`. */
  getPlaybackSeconds(): Promise<number> {
    return this.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  }
}
