import { expect } from '@playwright/test';
import type { GalleryFile } from '../support/photos';
import { PageObject } from './PageObject';

/** File paths, or files in memory. */
export type GalleryFiles = string[] | GalleryFile[];

export class ReportFormPage extends PageObject {
  readonly titleInput = this.getInput(this.t('reports.form.title'));
  readonly descriptionInput = this.getInput(this.t('reports.form.description'));
  readonly cameraButton = this.getButton(this.t('media.openCamera'));
  readonly galleryButton = this.getButton(this.t('media.openGallery'));
  readonly thumbnails = this.getThumbnails();

  async pickFromGallery(files: GalleryFiles): Promise<void> {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.galleryButton.click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(files);
  }

  /** Resolves when every file has a thumbnail. */
  async attachFromGallery(files: GalleryFiles): Promise<void> {
    await expect(this.galleryButton).toBeVisible();
    const initialCount = await this.thumbnails.count();
    await this.pickFromGallery(files);
    await expect(this.thumbnails).toHaveCount(initialCount + files.length);
  }

  /** Resolves when the form has closed, which it does once the report is in the stored queue. */
  async submitReport(): Promise<void> {
    await this.pressButton('forms.submit.label');
    await expect(this.titleInput).toBeHidden();
  }
}
