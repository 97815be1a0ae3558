import { expect } from '@playwright/test';
import { PageObject } from './PageObject';

export class ReportDetailPage extends PageObject {
  readonly approveButton = this.getButton(this.t('reportDetail.footer.approve'));
  readonly closeButton = this.getButton(this.t('reportDetail.footer.close'));
  readonly severityCard = this.getButton(/ × /);

  async setSeverity(likelihood: number, consequence: number): Promise<void> {
    await this.severityCard.click();
    await this.selectSeverityCell(likelihood, consequence);
    await this.pressButton('reports.severity.save');
  }

  async selectSeverityCell(likelihood: number, consequence: number): Promise<void> {
    const values = { likelihood, consequence, score: likelihood * consequence, label: '' };
    await this.getRadio(this.t('reports.severity.cell', values)).click();
  }

  async rejectReport(reason: string): Promise<void> {
    await this.pressButton('reportDetail.footer.reject');
    await this.getInput(this.t('forms.reason.label')).fill(reason);
    await this.pressButton('reportDetail.reject.confirm');
  }

  async resubmitWithTitle(title: string): Promise<void> {
    const titleInput = this.getInput(this.t('reports.form.title'));
    await this.pressButton('reportDetail.footer.resubmit');
    await titleInput.fill(title);
    await this.pressButton('reports.resubmit.label');
    await expect(titleInput).toBeHidden();
  }
}
