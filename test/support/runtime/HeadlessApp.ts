import type { MediaKind, ReportPatch } from '@toeboard/shared';
import { onTestFinished } from 'vitest';
import {
  attachDraftMedia,
  enqueueUpdate,
  requestSync,
  selectConfig,
  selectQueueItems,
  selectSyncState,
  startReportDraft,
  submitReportDraft,
  updateReportDraft,
  type AppStore,
  type RootState,
  type Runtime,
} from '../../../apps/mobile/src/store';
import { DEMO_USERS, type UserInput } from '../../../dev/demo';
import { createDemoBackend, type FakeBackend } from '../../../dev/fake-backend';
import { FakeClock, FakePhone } from '../../../dev/fakes/runtime';
import { buildMediaBytes } from '../builders';
import { requireStore } from '../requireStore';
import { flushPromises } from './promises';

interface DraftOptions {
  title?: string;
  media?: MediaKind[];
  mediaSizeBytes?: number;
}

/** The real runtime on a fake phone, a fake backend and a fake clock, without any screen. */
export class HeadlessApp {
  readonly phone: FakePhone;
  runtime: Runtime;

  constructor(
    readonly backend: FakeBackend,
    readonly clock: FakeClock,
  ) {
    this.phone = new FakePhone({ backend, clock });
    this.runtime = this.phone.launchApp();
    onTestFinished(() => this.phone.killApp());
  }

  get store(): AppStore {
    return requireStore(this.runtime);
  }

  get state(): RootState {
    return this.store.getState();
  }

  get queueItems() {
    return selectQueueItems(this.state);
  }

  getSyncState(recordId: string) {
    return selectSyncState(this.state, recordId);
  }

  listServerTitles() {
    return this.backend.listReports().map((report) => report.title);
  }

  async signIn(user: UserInput) {
    await this.runtime.start();
    await this.runtime.signIn(user);
    await flushPromises();
  }

  /** Kills the app without letting it save, and launches it again. */
  async restartApp() {
    this.runtime = this.phone.launchApp();
    await this.runtime.start();
    await flushPromises();
  }

  async setOnline(isOnline: boolean) {
    this.backend.setReachable(isOnline);
    this.phone.setNetworkOnline(isOnline);
    await flushPromises();
  }

  async setForeground(isForeground: boolean) {
    this.phone.setForeground(isForeground);
    await flushPromises();
  }

  async syncNow() {
    this.store.dispatch(requestSync());
    await flushPromises();
  }

  async advanceTime(durationMs: number) {
    this.clock.advanceTime(durationMs);
    await flushPromises();
  }

  async createDraft({
    title = 'Loose coupler',
    media = [],
    mediaSizeBytes = 1024,
  }: DraftOptions = {}) {
    const draftId = this.store.dispatch(startReportDraft('near_miss'));
    this.store.dispatch(updateReportDraft(draftId, { title }));
    for (const [index, kind] of media.entries()) {
      const uri = this.phone.files.createTemporaryFile(
        buildMediaBytes(kind, mediaSizeBytes, `${draftId}${index}`),
      );
      await this.store.dispatch(attachDraftMedia(draftId, { uri, kind }));
    }
    return draftId;
  }

  submitDraft(draftId: string, title = 'Loose coupler') {
    const fields = {
      title,
      description: '',
      answers: {},
      occurred_at: new Date(this.clock.getTimeMs()).toISOString(),
      site_id: selectConfig(this.state)!.sites[0]!.id,
    };
    return this.store.dispatch(submitReportDraft(draftId, fields));
  }

  async submitReport(options: DraftOptions = {}) {
    const reportId = await this.createDraft(options);
    await this.submitDraft(reportId, options.title);
    await flushPromises();
    return reportId;
  }

  async patchReport(reportId: string, fields: ReportPatch) {
    await this.store.dispatch(enqueueUpdate({ table: 'reports', id: reportId, fields }));
    await flushPromises();
  }

  /** Signs `user` in on a second phone that uses the same backend. */
  async startOtherApp(user: UserInput) {
    const otherApp = new HeadlessApp(this.backend, this.clock);
    await otherApp.signIn(user);
    return otherApp;
  }
}

export async function startSignedInApp({ user = DEMO_USERS.worker, isOnline = true } = {}) {
  const startTimeMs = Date.now();
  const clock = new FakeClock(startTimeMs);
  const backend = createDemoBackend({ getTimeMs: () => startTimeMs + clock.getElapsedMs() });
  const app = new HeadlessApp(backend, clock);
  await app.signIn(user);
  await app.setOnline(isOnline);
  return app;
}
