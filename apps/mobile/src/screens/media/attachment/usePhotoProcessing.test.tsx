import { screen, waitFor } from '@testing-library/react-native';
import { MEBIBYTE } from '@toeboard/shared';
import {
  pressButton,
  waitForDoubleTapGuard,
  type RenderedApp,
} from '../../../../../../test/support/jest';
import { createDelay } from '../../../../../../test/support/jest/mediaForm';
import { listImageProps } from '../../../../../../test/support/jest/mediaGestures';
import {
  renderFilledForm,
  resumeDraft,
  submitReport,
} from '../../../../../../test/support/jest/reportForm';

let app: RenderedApp;
let processingDelay: ReturnType<typeof createDelay>;

beforeEach(async () => {
  app = await renderFilledForm();
  processingDelay = createDelay();
  app.device.media.processingDelay = processingDelay.promise;
});

/** The photos wait for `processingDelay`. Later processing does not. */
async function takePhotos(count: number) {
  await pressButton('Camera');
  for (let index = 0; index < count; index += 1) await pressButton('Take photo');
  await pressButton('Done');
  await waitForDoubleTapGuard();
  app.device.media.processingDelay = Promise.resolve();
}

async function submitAndReadUploads() {
  await submitReport(app);
  return app.backend.listMedia().map(({ bytes }) => new TextDecoder().decode(bytes));
}

it('keeps only the processed copy of a photo', async () => {
  await takePhotos(1);

  await processingDelay.resolve();

  await waitFor(() =>
    expect([...app.phone.files.documents.keys()]).toEqual([expect.stringMatching(/\.jpg$/)]),
  );
});

it('accepts an original that exceeds the upload limit for photos', async () => {
  const bytes = new TextEncoder().encode('raw');
  const uri = app.phone.files.createTemporaryFile(bytes, { sizeBytes: 30 * MEBIBYTE });
  app.device.media.gallery.nextSelection = [{ kind: 'photo', uri }];
  await pressButton('Gallery');

  await processingDelay.resolve();

  expect(await submitAndReadUploads()).toEqual(['jpeg(raw)']);
});

describe('when the app is killed during processing', () => {
  beforeEach(async () => {
    await takePhotos(2);
    await app.restartApp();
    await resumeDraft();
  });

  it('submits every photo, processed and in order', async () => {
    expect(await submitAndReadUploads()).toEqual(['jpeg(camera photo 1)', 'jpeg(camera photo 2)']);
  });

  it('shows the original downscaled in the viewer', async () => {
    await pressButton('Photo 1 of 2');

    expect(listImageProps()[0]).toMatchObject({ contentFit: 'contain', allowDownscaling: true });
  });

  it('offers no mark-up on the original', async () => {
    await pressButton('Photo 1 of 2');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark up' })).toBeNull();
  });
});

describe('when storage is too full for the processed copy', () => {
  beforeEach(async () => {
    await takePhotos(1);
    app.phone.files.availableBytes = 0;
    await processingDelay.resolve();
  });

  it('says that the photo is kept', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Photo kept.*storage is full/);
  });

  it('does not submit the original', async () => {
    await pressButton('Submit');

    expect(await screen.findByText(/^Not submitted/)).toBeVisible();
    expect(app.backend.listReports()).toEqual([]);
  });

  it('submits the photo after space is freed', async () => {
    app.phone.files.availableBytes = 1024 * MEBIBYTE;

    expect(await submitAndReadUploads()).toEqual(['jpeg(camera photo 1)']);
  });
});

it('submits a camera photo whose first processing attempt failed', async () => {
  await takePhotos(1);

  await processingDelay.reject('out of memory');

  expect(await submitAndReadUploads()).toEqual(['jpeg(camera photo 1)']);
});
