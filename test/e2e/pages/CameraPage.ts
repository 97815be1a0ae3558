import { expect } from '@playwright/test';
import { PageObject } from './PageObject';

/** Each method captures one item and returns to the form. */
export class CameraPage extends PageObject {
  async takePhoto(): Promise<void> {
    await this.getButton('Take photo').click();
    await this.getButton('Done').click();
  }

  async recordVideo(): Promise<void> {
    await this.page.getByRole('radio', { name: 'Video' }).click();
    await this.getButton('Start recording').click();
    await expect(this.page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
    await this.getButton('Stop recording').click();
    await this.getButton('Done').click();
  }
}
