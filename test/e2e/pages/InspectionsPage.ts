import { PageObject } from './PageObject';

/** The Inspections tab, and the detail screen of a planned inspection. */
export class InspectionsPage extends PageObject {
  async startAdHocRun(checklistName: string): Promise<void> {
    await this.getButton('Ad hoc').click();
    await this.selectChecklistAndSite(checklistName);
    await this.getButton('Start').click();
  }

  async startScheduledRun(checklistName: string): Promise<void> {
    await this.getCard(checklistName).click();
    await this.getButton('Start inspection').click();
  }

  /** The inspection is due today. */
  async scheduleInspection(checklistName: string, assigneeName: string): Promise<void> {
    await this.getButton('Schedule').click();
    await this.selectChecklistAndSite(checklistName);
    await this.selectOption('Assigned to', assigneeName);
    await this.getButton('Save').click();
  }

  /** Ends on the inspection's detail screen. */
  async cancelInspection(checklistName: string, reason: string): Promise<void> {
    await this.getCard(checklistName).click();
    await this.getButton('Cancel this inspection').click();
    await this.page.getByRole('textbox', { name: 'Reason' }).fill(reason);
    await this.getButton('Cancel inspection').click();
  }

  private async selectChecklistAndSite(checklistName: string): Promise<void> {
    await this.selectOption('Checklist', checklistName);
    await this.selectOption('Site', 'North Yard');
  }

  private async selectOption(name: string, label: string): Promise<void> {
    await this.page.getByRole('combobox', { name }).selectOption({ label });
  }
}
