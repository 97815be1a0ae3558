import type { Locator, Page } from '@playwright/test';

export abstract class PageObject {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Skips the hidden screens that the stack navigator keeps mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A pressable card or row that shows `title`. */
  getCard(title: string): Locator {
    const titleText = this.page.getByText(title, { exact: true });
    return this.page.getByRole('button').filter({ has: titleText });
  }
}
