import { PageObject } from './PageObject';

/** The Inspections tab, and the detail screen of a planned inspection. */
export class InspectionsPage extends PageObject {
  async startAdHocRun(checklistName: string): Promise<void> {
    await this.pressButton('inspections.adHoc');
    await this.selectChecklistAndSite(checklistName);
    await this.pressButton('inspections.form.start');
  }

  async startScheduledRun(checklistName: string): Promise<void> {
    await this.getCard(checklistName).click();
    await this.pressButton('inspections.detail.start');
  }

  /** The inspection is due today. */
  async scheduleInspection(checklistName: string, assigneeName: string): Promise<void> {
    await this.pressButton('inspections.list.schedule');
    await this.selectChecklistAndSite(checklistName);
    await this.selectOption('inspections.form.assignee', assigneeName);
    await this.pressButton('inspections.form.save');
  }

  /** Ends on the inspection's detail screen. */
  async cancelInspection(checklistName: string, reason: string): Promise<void> {
    await this.getCard(checklistName).click();
    await this.pressButton('inspections.cancel.label');
    await this.getInput(this.t('forms.reason.label')).fill(reason);
    await this.pressButton('inspections.cancel.confirm');
  }

  private async selectChecklistAndSite(checklistName: string): Promise<void> {
    await this.selectOption('inspections.form.checklist', checklistName);
    await this.selectOption('terms.site', 'North Yard');
  }
}
