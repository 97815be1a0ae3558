import { expect } from '@playwright/test';
import type { Credentials, ReportType } from '@toeboard/shared';
import { APP_VIEW_PATH, setAirplaneMode } from '../../support/browser';
import { BrowserErrorLog } from '../support/BrowserErrorLog';
import { ActionPage } from './ActionPage';
import { CameraPage } from './CameraPage';
import { DashboardPage } from './DashboardPage';
import { InspectionRunPage } from './InspectionRunPage';
import { InspectionsPage } from './InspectionsPage';
import { MediaViewerPage } from './MediaViewerPage';
import { PageObject } from './PageObject';
import { ProfilePage } from './ProfilePage';
import { RecordsPage } from './RecordsPage';
import { ReportDetailPage } from './ReportDetailPage';
import { ReportFormPage, type GalleryFiles } from './ReportFormPage';
import { SignInPage } from './SignInPage';
import { SyncQueuePage } from './SyncQueuePage';

/** The app in one browser context: its screens, and the flows that span several of them. */
export class Phone extends PageObject {
  readonly errorLog = new BrowserErrorLog(this.page);
  readonly signInForm = new SignInPage(this.page, this.t);
  readonly dashboard = new DashboardPage(this.page, this.t);
  readonly records = new RecordsPage(this.page, this.t);
  readonly reportDetail = new ReportDetailPage(this.page, this.t);
  readonly reportForm = new ReportFormPage(this.page, this.t);
  readonly action = new ActionPage(this.page, this.t);
  readonly inspections = new InspectionsPage(this.page, this.t);
  readonly inspectionRun = new InspectionRunPage(this.page, this.t);
  readonly camera = new CameraPage(this.page, this.t);
  readonly mediaViewer = new MediaViewerPage(this.page, this.t);
  readonly syncQueue = new SyncQueuePage(this.page, this.t);
  readonly profile = new ProfilePage(this.page, this.t);

  async startApp(): Promise<void> {
    await this.page.goto(APP_VIEW_PATH);
  }

  /** Discards all state in memory. Storage and airplane mode persist. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await setAirplaneMode(this.page, isOn);
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.signInForm.submitCredentials(credentials);
    await expect(this.dashboard.newReportButton).toBeVisible();
  }

  async openTab(name: 'Dashboard' | 'Records' | 'Inspections' | 'Sync' | 'Profile'): Promise<void> {
    const labelKey = name === 'Inspections' ? 'terms.inspections' : `common.tabs.${name}`;
    await this.page.getByRole('tab', { name: this.t(labelKey) }).click();
  }

  async goBack(): Promise<void> {
    await this.pressButton('common.back');
  }

  async closeSheet(): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.locator(this.getButton(this.t('common.close'))).click();
    await expect(sheet).toBeHidden();
  }

  /** Does nothing if the toast has already timed out. */
  async dismissToast(): Promise<void> {
    const dismissButton = this.getButton(this.t('common.dismiss'));
    await dismissButton.evaluateAll(([button]: HTMLElement[]) => button?.click());
  }

  async openRecord(title: string): Promise<void> {
    await this.openTab('Records');
    await this.getCard(title).click();
  }

  /** Starts on the Dashboard. */
  async openReportForm(type: ReportType): Promise<void> {
    await this.dashboard.newReportButton.click();
    await this.getCard(this.t(`reports.typeDescriptions.${type}`)).click();
  }

  /** From the Dashboard to a form that is ready to submit. */
  async startNearMiss(title: string): Promise<void> {
    await this.openReportForm('near_miss');
    await this.reportForm.titleInput.fill(title);
    // The form selects the nearest site once the location fix arrives.
    await expect(this.getText(this.t('reports.location.captured'))).toBeVisible();
  }

  /** Starts and ends on the Dashboard. */
  async submitNearMiss(title: string, galleryFiles?: GalleryFiles): Promise<void> {
    await this.startNearMiss(title);
    if (galleryFiles) await this.reportForm.attachFromGallery(galleryFiles);
    await this.reportForm.submitReport();
  }

  /** Ends on My records. */
  async waitUntilSynced(title: string): Promise<void> {
    await this.openTab('Records');
    await expect(this.getCard(title)).toContainText('Synced');
  }
}
