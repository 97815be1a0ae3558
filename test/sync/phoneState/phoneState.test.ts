import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { FORMAT_VERSION } from '../../../apps/mobile/src/storage/rowFormat';
import {
  retryRecordItems,
  selectFailedRecordIds,
  selectIsCacheIncomplete,
  selectUnreadableWorkCount,
} from '../../../apps/mobile/src/store';
import { FakeClock } from '../../../dev/fakes/runtime';
import { DAY_MS } from '../../support/durations';
import { HeadlessApp } from '../../support/runtime';
import { createBackend, FIXTURE_DIRECTORY, restorePhone, type PhoneStateFixture } from './fixture';

const FORMAT_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_value, index) => index + 1);

describe.each(FORMAT_VERSIONS)('an app update on a phone with stored format %i', (version) => {
  /** Starts the current code offline, a day after the capture. */
  async function startUpdatedApp() {
    const json = await readFile(`${FIXTURE_DIRECTORY}/format-${version}.json`, 'utf8');
    const fixture: PhoneStateFixture = JSON.parse(json);
    const clock = new FakeClock(Date.parse(fixture.captured_at) + DAY_MS);
    const app = new HeadlessApp(createBackend(fixture.server, clock), clock);
    await restorePhone(app.phone, fixture.phone);
    await app.setOnline(false);
    await app.restartApp();
    return { app, ...fixture };
  }

  async function retryAndReconnect(app: HeadlessApp) {
    for (const id of selectFailedRecordIds(app.state)) app.store.dispatch(retryRecordItems(id));
    await app.setOnline(true);
  }

  it('reads every row', async () => {
    const { app } = await startUpdatedApp();
    expect([
      app.phone.loggedErrors,
      selectUnreadableWorkCount(app.state),
      selectIsCacheIncomplete(app.state),
    ]).toEqual([[], 0, false]);
  });

  it('keeps every queue item in order', async () => {
    const { app, expected } = await startUpdatedApp();
    expect(app.queueItems.map(({ id }) => id)).toEqual(expected.queue_item_ids);
  });

  it('still shows the refused report as failed', async () => {
    const { app } = await startUpdatedApp();
    expect(selectFailedRecordIds(app.state)).toHaveLength(1);
  });

  it('keeps every draft', async () => {
    const { app, expected } = await startUpdatedApp();
    expect(Object.values(app.state.drafts.entities)).toMatchObject(expected.drafts);
  });

  it('deletes no file', async () => {
    const { app, phone } = await startUpdatedApp();
    expect([...app.phone.files.documents.keys()]).toEqual(Object.keys(phone.files));
  });

  it('delivers every queue item without a new sign-in', async () => {
    const { app, expected } = await startUpdatedApp();
    await retryAndReconnect(app);
    const serverRecords = app.backend.listRecords().map(({ record }) => record);
    expect([app.queueItems, serverRecords]).toMatchObject([[], expected.server_records]);
  });

  it('uploads the stored bytes', async () => {
    const { app, phone } = await startUpdatedApp();
    const uploads = app.queueItems.filter((item) => item.op === 'upload_media');
    await retryAndReconnect(app);
    expect(
      app.backend.listMedia().map(({ bytes }) => Buffer.from(bytes).toString('base64')),
    ).toEqual(uploads.map(({ payload }) => phone.files[payload.relative_path]));
  });
});
