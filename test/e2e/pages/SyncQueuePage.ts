import type { Locator } from '@playwright/test';
import { PageObject } from './PageObject';

export class SyncQueuePage extends PageObject {
  getUploadProgress(title: string): Locator {
    return this.page.getByLabel(this.t('sync.card.progressLabel', { title }));
  }

  async pressCardButton(buttonName: 'discard' | 'editAsDraft', title: string): Promise<void> {
    const action = this.t(`sync.actions.${buttonName}`);
    await this.getButton(this.t('sync.actions.label', { action, title })).click();
  }
}
