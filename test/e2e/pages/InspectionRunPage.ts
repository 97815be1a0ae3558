import { expect, type Locator } from '@playwright/test';
import { CameraPage } from './CameraPage';
import { PageObject } from './PageObject';

export class InspectionRunPage extends PageObject {
  readonly finishButton = this.getButton('Finish');
  readonly goToNextButton = this.getButton(/Go to next$/);

  getItem(itemNumber: number): Locator {
    const resultButtons = this.page.getByRole('radiogroup', {
      name: new RegExp(`^${itemNumber}\\. `),
    });
    return this.page.getByRole('listitem').filter({ has: resultButtons });
  }

  async answerItem(itemNumber: number, result: 'Pass' | 'Fail' | 'N/A'): Promise<void> {
    await this.getItem(itemNumber).getByRole('radio', { name: result }).click();
  }

  async passItems(firstNumber: number, lastNumber: number): Promise<void> {
    for (let itemNumber = firstNumber; itemNumber <= lastNumber; itemNumber += 1) {
      await this.answerItem(itemNumber, 'Pass');
    }
  }

  async enterNote(itemNumber: number, note: string): Promise<void> {
    await this.getItem(itemNumber).getByRole('textbox').fill(note);
  }

  /** The item's note and photo controls must be showing. */
  async addPhoto(itemNumber: number): Promise<void> {
    const item = this.getItem(itemNumber);
    const thumbnails = item.getByRole('button', { name: /^Photo \d+ of/ });
    const initialCount = await thumbnails.count();
    await item.getByRole('button', { name: 'Photo', exact: true }).click();
    await new CameraPage(this.page).takePhoto();
    await expect(thumbnails).toHaveCount(initialCount + 1);
  }
}
