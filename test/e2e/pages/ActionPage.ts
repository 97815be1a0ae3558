import { expect } from '@playwright/test';
import { PageObject } from './PageObject';

/** The detail screen of an action, and the forms that raise and complete one. */
export class ActionPage extends PageObject {
  readonly titleInput = this.page.getByRole('textbox', { name: 'Title' });
  readonly completionNoteInput = this.page.getByRole('textbox', { name: 'Work done' });
  readonly verifyButton = this.getButton('Verify and close');

  /** Starts and ends on a screen that has a "Raise action" button. The action is due tomorrow. */
  async raiseAction(title: string, ownerName: string): Promise<void> {
    await this.getButton('Raise action').click();
    await this.titleInput.fill(title);
    await this.page.getByRole('combobox', { name: 'Owner' }).selectOption({ label: ownerName });
    await this.page.getByRole('radio', { name: 'Tomorrow' }).click();
    await this.getButton('Raise').click();
    await expect(this.titleInput).toBeHidden();
  }

  async startCompletion(note: string): Promise<void> {
    await this.getButton('Mark done').click();
    await this.completionNoteInput.fill(note);
  }

  async submitCompletion(): Promise<void> {
    await this.getButton('Submit').click();
    await expect(this.completionNoteInput).toBeHidden();
  }
}
