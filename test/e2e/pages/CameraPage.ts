import { expect } from '@playwright/test';
import { PageObject } from './PageObject';

/** Each method captures one item and returns to the form. */
export class CameraPage extends PageObject {
  async takePhoto(): Promise<void> {
    await this.pressButton('media.camera.shutter.photo');
    await this.pressButton('common.done');
  }

  async recordVideo(): Promise<void> {
    await this.getRadio(this.t('media.camera.mode.video')).click();
    await this.pressButton('media.camera.shutter.video');
    await expect(this.page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
    await this.pressButton('media.camera.stopRecording');
    await this.pressButton('common.done');
  }
}
