import type { Locator, Page } from '@playwright/test';
import type { Translator } from '../support/createTranslator';

export abstract class PageObject {
  constructor(
    readonly page: Page,
    readonly t: Translator,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string): Locator {
    return this.page.getByRole('radio', { name });
  }

  getInput(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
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

  getThumbnails(): Locator {
    const labelPatterns = ['photo', 'video'].map((kind) =>
      this.t(`media.itemLabel.${kind}`, { position: '\\d+', total: '\\d+' }),
    );
    return this.getButton(new RegExp(`^(${labelPatterns.join('|')})`));
  }

  async pressButton(labelKey: string): Promise<void> {
    await this.getButton(this.t(labelKey)).click();
  }

  async selectOption(labelKey: string, optionLabel: string): Promise<void> {
    const select = this.page.getByRole('combobox', { name: this.t(labelKey) });
    await select.selectOption({ label: optionLabel });
  }
}
