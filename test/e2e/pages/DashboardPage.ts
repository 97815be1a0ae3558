import type { Locator } from '@playwright/test';
import { PageObject } from './PageObject';

export class DashboardPage extends PageObject {
  readonly newReportButton = this.getButton(this.t('common.newReport'));
  readonly offlineBanner = this.getButton(/Offline/).getByText(/^Offline/);

  /** The number on the tile with `label`. */
  getCount(label: string): Locator {
    return this.getCard(label).getByText(/^\d+$/);
  }
}
