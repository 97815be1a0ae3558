import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addMedia, type MediaKind } from '@toeboard/shared';
import { DEMO_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { FakeClock } from '../../../../../dev/fakes/runtime';
import {
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
  buildReportInput,
  generateId,
} from '../../../../../test/support/builders';
import { createDraft, openTab, pressButton, renderApp } from '../../../../../test/support/jest';
import {
  openInspectionsTab,
  pressInspectionCard,
} from '../../../../../test/support/jest/inspectionScreens';
import { listImageProps } from '../../../../../test/support/jest/mediaGestures';
import { attachDraftMedia, selectConfig, submitReportDraft } from '../../store';

const TITLE = 'Loose board';
const BEARER_HEADERS = { Authorization: expect.stringMatching(/^Bearer .+/) };

async function openReportDetail() {
  await openTab('Records');
  await pressButton(new RegExp(TITLE));
}

/** Opens a report with one media item that the worker submitted from another phone. */
async function openRemoteReport(kind: MediaKind, { isUploaded = true } = {}) {
  const serverClock = new FakeClock();
  const backend = createDemoBackend({ getTimeMs: () => serverClock.getTimeMs() });
  const options = { accessToken: (await backend.signIn(DEMO_USERS.worker)).access_token };
  const config = (await backend.getConfig(null, options))!.body;
  const upload = buildMediaUpload({ kind });
  const uploadFile = () =>
    backend.uploadMedia(upload, buildMediaFile(buildMediaBytes(kind)), options);
  if (isUploaded) await uploadFile();
  const media = [{ id: upload.id, kind, duration_ms: kind === 'video' ? 24_000 : null }];
  const fields = buildReportInput(config, { title: TITLE, media });
  await backend.upsertRecord({ table: 'reports', id: upload.parent_id, fields }, options);

  const app = await renderApp({ backend });
  await openReportDetail();
  return { app, serverClock, uploadFile, mediaId: upload.id };
}

async function findImageSource() {
  await waitFor(() => expect(listImageProps()[0]?.source).toBeTruthy());
  return listImageProps()[0]!.source;
}

async function failImageLoad() {
  await findImageSource();
  await act(async () => listImageProps()[0]!.onError());
}

describe('a local photo', () => {
  it('is shown from its file while the report is queued', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    const draftId = await createDraft(app, TITLE);
    const photo = await app.dispatch(
      attachDraftMedia(draftId, app.device.media.files.createPhoto('a')),
    );
    const config = selectConfig(app.getStore().getState())!;
    await app.dispatch(submitReportDraft(draftId, buildReportInput(config, { title: TITLE })));

    await openReportDetail();

    expect(await findImageSource()).toBe(app.phone.files.getUri(photo.relative_path));
  });
});

describe('a remote photo', () => {
  it("loads its thumbnail with the user's token", async () => {
    const { app, mediaId } = await openRemoteReport('photo');

    expect(await findImageSource()).toEqual({
      uri: app.backend.getMediaUrl(mediaId, 'thumbnail'),
      headers: BEARER_HEADERS,
      cacheKey: `${mediaId}-thumbnail`,
    });
  });

  it('loads the original in a viewer that cannot delete or mark up', async () => {
    const { mediaId } = await openRemoteReport('photo');

    await pressButton('Photo 1 of 1');

    expect((await findImageSource()).cacheKey).toBe(`${mediaId}-original`);
    expect(screen.queryByRole('button', { name: /Delete|Mark up/ })).toBeNull();
  });

  it('keeps its source object through a loss of connection', async () => {
    const { app } = await openRemoteReport('photo');
    const initialSource = await findImageSource();

    await app.setAirplaneMode(true);
    await app.setAirplaneMode(false);

    expect(await findImageSource()).toBe(initialSource);
  });

  it('retries with a new token after an error', async () => {
    const { serverClock } = await openRemoteReport('photo');
    const rejectedHeaders = (await findImageSource()).headers;
    // Tokens issued within one second are identical.
    serverClock.advanceTime(1000);

    await failImageLoad();

    const { headers } = await findImageSource();
    expect(headers).toEqual(BEARER_HEADERS);
    expect(headers).not.toEqual(rejectedHeaders);
  });

  it('shows an error tile when the retry fails too', async () => {
    await openRemoteReport('photo');

    await failImageLoad();
    await failImageLoad();

    expect(screen.getByText('Could not load')).toBeOnTheScreen();
  });

  it('replaces the offline tile with the photo on reconnect', async () => {
    const { app } = await openRemoteReport('photo');
    await app.setAirplaneMode(true);
    await failImageLoad();
    await failImageLoad();
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await app.setAirplaneMode(false);

    expect((await findImageSource()).headers).toEqual(BEARER_HEADERS);
  });
});

describe('a remote video', () => {
  it('shows its duration and requests no thumbnail', async () => {
    await openRemoteReport('video');

    expect(screen.getByText('0:24')).toBeOnTheScreen();
    expect(listImageProps()).toEqual([]);
  });

  it("plays with the user's token", async () => {
    const { app, mediaId } = await openRemoteReport('video');

    await pressButton('Video 1 of 1, 0:24');

    expect((await screen.findByLabelText('Video player')).props.source).toEqual({
      uri: app.backend.getMediaUrl(mediaId, 'original'),
      headers: BEARER_HEADERS,
    });
  });

  it('can be tried again after playback fails twice', async () => {
    await openRemoteReport('video');
    await pressButton('Video 1 of 1, 0:24');
    await fireEventAsync(await screen.findByLabelText('Video player'), 'error');
    await fireEventAsync(await screen.findByLabelText('Video player'), 'error');

    await pressButton('Try again');

    expect(await screen.findByLabelText('Video player')).toBeOnTheScreen();
  });
});

it.each(['photo', 'video'] as const)('shows "Not received" for a pending %s', async (kind) => {
  await openRemoteReport(kind, { isUploaded: false });

  expect(screen.getByText('Not received')).toBeOnTheScreen();
});

it('shows a pending photo that arrives while the viewer is open', async () => {
  const { mediaId, uploadFile } = await openRemoteReport('photo', { isUploaded: false });
  await pressButton('Photo 1 of 1, Not received');

  await act(uploadFile);

  expect((await findImageSource()).cacheKey).toBe(`${mediaId}-original`);
});

it("shows an inspection answer's pending photo that arrives while the viewer is open", async () => {
  const { app, inspection } = await openInspectionsTab();
  const answer = {
    id: generateId(),
    inspection_id: inspection.id,
    item_id: 'item-1',
    result: 'pass',
    note: null,
  };
  const [photo] = addMedia([], [{ id: generateId(), kind: 'photo' }], {
    parent_type: 'inspection_answer',
    parent_id: answer.id,
    uploader_id: inspection.assignee_id,
  });
  async function receiveResult(upload_state: 'pending' | 'uploaded') {
    const now = new Date().toISOString();
    const record = {
      ...inspection,
      status: 'completed',
      completed_at: now,
      updated_at: now,
      answers: [answer],
      media: [{ ...photo, upload_state }],
    };
    await act(async () => app.backend.seedRecord({ table: 'inspections', record }));
    await app.syncNow();
  }
  await receiveResult('pending');
  await pressInspectionCard();
  await pressButton('Photo 1 of 1, Not received');

  await receiveResult('uploaded');

  expect((await findImageSource()).cacheKey).toBe(`${photo!.id}-original`);
});
