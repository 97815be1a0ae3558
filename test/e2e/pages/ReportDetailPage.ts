import { expect } from '@playwright/test';
import { PageObject } from './PageObject';

export class ReportDetailPage extends PageObject {
  readonly approveButton = this.getButton('Approve');
  readonly closeButton = this.getButton('Close report');
  readonly severityCard = this.getButton(/Likelihood.*×/);

  async setSeverity(likelihood: number, consequence: number): Promise<void> {
    await this.severityCard.click();
    const cellName = `Likelihood ${likelihood}, consequence ${consequence}`;
    await this.page.getByRole('radio', { name: cellName }).click();
    await this.getButton('Save severity').click();
  }

  async rejectReport(reason: string): Promise<void> {
    await this.getButton('Reject').click();
    await this.page.getByRole('textbox', { name: 'Reason' }).fill(reason);
    await this.getButton('Reject report').click();
  }

  async resubmitWithTitle(title: string): Promise<void> {
    const titleInput = this.page.getByRole('textbox', { name: 'Title' });
    await this.getButton('Edit and resubmit').click();
    await titleInput.fill(title);
    await this.getButton('Resubmit').click();
    await expect(titleInput).toBeHidden();
  }
}
