import { openAsBlob } from 'node:fs';
import { createHttpBackendClient } from '@toeboard/shared';
import { WebSocket } from 'ws';
import {
  attachDraftMedia,
  selectConfig,
  selectIsSyncIdle,
  selectSyncState,
  startReportDraft,
  submitReportDraft,
  type AppStore,
  type Clock,
  type MediaSource,
  type RootState,
  type Runtime,
} from '../../apps/mobile/src/store';
import { waitUntil } from '../../apps/mobile/src/store/waitUntil';
import { FakePhone } from '../../dev/fakes/runtime';
import { createBlobMediaFile } from '../../dev/fakes/runtime/createBlobMediaFile';
import { buildReportInput } from '../support/builders';
import { requireStore } from '../support/requireStore';

interface Account {
  url: string;
  email: string;
  password: string;
}

const STATE_TIMEOUT_MS = 60_000;

/** The real runtime and HTTP client on a fake phone, signed in to a real server. */
export class ConnectedApp {
  private runtime: Runtime;

  private constructor(readonly phone: FakePhone) {
    this.runtime = phone.launchApp();
  }

  static async signIn({ url, email, password }: Account, clock?: Clock): Promise<ConnectedApp> {
    const backend = createHttpBackendClient({ baseUrl: url, WebSocket });
    const app = new ConnectedApp(new FakePhone({ backend, clock }));
    await app.runtime.signIn({ email, password });
    await app.waitForState(selectIsSyncIdle);
    return app;
  }

  get store(): AppStore {
    return requireStore(this.runtime);
  }

  /** Kills the app without letting it save, and launches it again. */
  async restartApp(): Promise<void> {
    this.runtime = this.phone.launchApp();
    await this.runtime.start();
  }

  waitForState(predicate: (state: RootState) => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      const timeoutError = new Error(`${predicate} is false after ${STATE_TIMEOUT_MS} ms`);
      const timer = setTimeout(reject, STATE_TIMEOUT_MS, timeoutError);
      void waitUntil(this.store, predicate)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  waitUntilSynced(recordId: string): Promise<void> {
    return this.waitForState((state) => selectSyncState(state, recordId) === 'synced');
  }

  /** Makes the file at `path` the phone's only media file, which uploads then read from disk. */
  async openVideoFromDisk(path: string): Promise<MediaSource> {
    const file = createBlobMediaFile(await openAsBlob(path));
    const { files } = this.phone;
    files.openMediaFile = async (relativePath) => (files.documents.has(relativePath) ? file : null);
    const uri = files.createTemporaryFile(new Uint8Array(), { sizeBytes: file.sizeBytes });
    return { uri, kind: 'video' };
  }

  async createDraft(media: MediaSource[] = []): Promise<string> {
    const draftId = this.store.dispatch(startReportDraft('near_miss'));
    for (const source of media) await this.store.dispatch(attachDraftMedia(draftId, source));
    return draftId;
  }

  async submitDraft(draftId: string): Promise<void> {
    const fields = buildReportInput(selectConfig(this.store.getState())!);
    await this.store.dispatch(submitReportDraft(draftId, fields));
  }

  async submitReport(media: MediaSource[] = []): Promise<string> {
    const reportId = await this.createDraft(media);
    await this.submitDraft(reportId);
    return reportId;
  }
}
