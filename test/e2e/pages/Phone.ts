import { expect } from '@playwright/test';
import type { Credentials } from '@toeboard/shared';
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

/** The app in one browser context: its screens, and the flows that span several of them. */
export class Phone extends PageObject {
  readonly errorLog = new BrowserErrorLog(this.page);
  readonly signInForm = new SignInPage(this.page);
  readonly dashboard = new DashboardPage(this.page);
  readonly records = new RecordsPage(this.page);
  readonly reportDetail = new ReportDetailPage(this.page);
  readonly reportForm = new ReportFormPage(this.page);
  readonly action = new ActionPage(this.page);
  readonly inspections = new InspectionsPage(this.page);
  readonly inspectionRun = new InspectionRunPage(this.page);
  readonly camera = new CameraPage(this.page);
  readonly mediaViewer = new MediaViewerPage(this.page);
  readonly profile = new ProfilePage(this.page);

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
    await this.page.getByRole('tab', { name }).click();
  }

  async openRecord(title: string): Promise<void> {
    await this.openTab('Records');
    await this.getCard(title).click();
  }

  /** From the Dashboard to a form that is ready to submit. */
  async startNearMiss(title: string): Promise<void> {
    await this.dashboard.newReportButton.click();
    await this.getCard('Near miss').click();
    await this.reportForm.titleInput.fill(title);
    // The form selects the nearest site once the location fix arrives.
    await expect(this.getText(/^Location captured/)).toBeVisible();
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
