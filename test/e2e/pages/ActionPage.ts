import { expect } from '@playwright/test';
import { PageObject } from './PageObject';

/** The detail screen of an action, and the forms that raise and complete one. */
export class ActionPage extends PageObject {
  readonly titleInput = this.getInput(this.t('reports.form.title'));
  readonly completionNoteInput = this.getInput(this.t('actions.completion.note'));
  readonly verifyButton = this.getButton(this.t('actions.operations.verify'));

  /** Starts and ends on a screen that has a "Raise action" button. The action is due tomorrow. */
  async raiseAction(title: string, ownerName: string): Promise<void> {
    await this.pressButton('actions.raise');
    await this.titleInput.fill(title);
    await this.selectOption('actions.form.owner', ownerName);
    await this.getRadio(this.t('actions.duePresets.tomorrow')).click();
    await this.pressButton('actions.form.submit');
    await expect(this.titleInput).toBeHidden();
  }

  async startCompletion(note: string): Promise<void> {
    await this.pressButton('actions.operations.complete');
    await this.completionNoteInput.fill(note);
  }

  async submitCompletion(): Promise<void> {
    await this.pressButton('forms.submit.label');
    await expect(this.completionNoteInput).toBeHidden();
  }
}
