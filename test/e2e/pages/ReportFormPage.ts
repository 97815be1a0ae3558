import { expect } from '@playwright/test';
import type { GalleryFile } from '../support/photos';
import { PageObject } from './PageObject';

/** File paths, or files in memory. */
export type GalleryFiles = string[] | GalleryFile[];

export class ReportFormPage extends PageObject {
  readonly titleInput = this.page.getByRole('textbox', { name: 'Title' });
  readonly descriptionInput = this.page.getByRole('textbox', { name: 'Description' });
  readonly cameraButton = this.getButton('Camera');
  readonly galleryButton = this.getButton('Gallery');
  readonly thumbnails = this.getButton(/^(Photo|Video) \d+ of \d+/);

  async attachFromGallery(files: GalleryFiles): Promise<void> {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.galleryButton.click();
    const fileChooser = await fileChooserPromise;
    const initialCount = await this.thumbnails.count();
    await fileChooser.setFiles(files);
    await expect(this.thumbnails).toHaveCount(initialCount + files.length);
  }

  /** Resolves when the form has closed, which it does once the report is in the stored queue. */
  async submitReport(): Promise<void> {
    await this.getButton('Submit').click();
    await expect(this.titleInput).toBeHidden();
  }
}
