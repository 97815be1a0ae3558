import { expect, type Locator } from '@playwright/test';
import type { InspectionAnswer } from '@toeboard/shared';
import { CameraPage } from './CameraPage';
import { PageObject } from './PageObject';

export class InspectionRunPage extends PageObject {
  readonly finishButton = this.getButton(this.t('inspections.run.finish'));
  readonly goToNextButton = this.getCard(this.t('inspections.run.goToNext'));

  getItem(itemNumber: number): Locator {
    const resultButtons = this.page.getByRole('radiogroup', {
      name: new RegExp(`^${itemNumber}\\. `),
    });
    return this.page.getByRole('listitem').filter({ has: resultButtons });
  }

  async answerItem(itemNumber: number, result: InspectionAnswer['result']): Promise<void> {
    const name = this.t(`inspections.result.${result}`);
    await this.getItem(itemNumber).getByRole('radio', { name, exact: true }).click();
  }

  async passItems(firstNumber: number, lastNumber: number): Promise<void> {
    for (let itemNumber = firstNumber; itemNumber <= lastNumber; itemNumber += 1) {
      await this.answerItem(itemNumber, 'pass');
    }
  }

  async enterNote(itemNumber: number, note: string): Promise<void> {
    await this.getItem(itemNumber).getByRole('textbox').fill(note);
  }

  /** The item's note and photo controls must be showing. */
  async addPhoto(itemNumber: number): Promise<void> {
    const item = this.getItem(itemNumber);
    const thumbnails = item.locator(this.getThumbnails());
    const initialCount = await thumbnails.count();
    await item.getByRole('button', { name: this.t('inspections.run.photo'), exact: true }).click();
    await new CameraPage(this.page, this.t).takePhoto();
    await expect(thumbnails).toHaveCount(initialCount + 1);
  }
}
