import { PageObject } from './PageObject';

export class MediaViewerPage extends PageObject {
  /** The video's `currentTime`. */
  getPlaybackSeconds(): Promise<number> {
    return this.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  }

  /** In the mark-up editor, drags from near a corner of the photo to its centre. */
  async drawArrow(): Promise<void> {
    await this.getRadio(this.t('media.markup.tool.arrow')).click();
    // The stroke layer appears once the photo has loaded, and passes touches to its parent.
    const strokeLayer = this.page.locator('svg').filter({ visible: true });
    await strokeLayer.dragTo(strokeLayer, {
      force: true,
      sourcePosition: { x: 60, y: 60 },
      steps: 10,
    });
  }
}
