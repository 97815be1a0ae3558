import { screen, waitFor } from '@testing-library/react-native';
import { MEBIBYTE } from '@toeboard/shared';
import { createDraft, enterText, pressButton } from '../../../../../test/support/jest';
import {
  createDelay,
  openMediaForm,
  type MediaForm,
} from '../../../../../test/support/jest/mediaForm';
import { listImageProps } from '../../../../../test/support/jest/mediaGestures';

const LIMIT_MESSAGE = 'You can add up to 10 photos and videos. Delete one to add another.';
const STORAGE_MESSAGE = "This phone's storage is full. Free up some space, then try again.";

let form: MediaForm;

beforeEach(async () => {
  form = await openMediaForm();
});

describe('picking from the gallery', () => {
  it('attaches photos and videos in selection order', async () => {
    const { files } = form.devices;

    await form.pickItems([files.createPhoto('a'), files.createVideo('b'), files.createPhoto('c')]);

    expect(await form.readAttachedFiles()).toEqual(['jpeg(a)', 'b', 'jpeg(c)']);
    expect(screen.getByText('3 of 10')).toBeOnTheScreen();
  });

  it.each(['heic', 'png', 'jpg'])('stores a %s photo as a processed JPEG', async (extension) => {
    await form.pickItems([form.devices.files.createPhoto('original', extension)]);

    expect(await form.readAttachedFiles()).toEqual(['jpeg(original)']);
    expect(form.getDraft().media[0]!.relative_path).toMatch(/\.jpg$/);
  });

  it('leaves nothing in the cache directory', async () => {
    await form.pickItems([
      form.devices.files.createPhoto('a'),
      form.devices.files.createVideo('b'),
    ]);

    expect(form.app.phone.files.temporaryFiles.size).toBe(0);
  });

  it('shows a video with its duration and poster', async () => {
    await form.pickItems([form.devices.files.createVideo('clip', { durationMs: 18_000 })]);

    expect(screen.getByText('0:18')).toBeOnTheScreen();
    await waitFor(() => expect(listImageProps()[0]?.source.uri).toMatch(/\.mp4#poster$/));
  });

  it('changes nothing when the user cancels', async () => {
    await form.pickItems([]);

    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens one picker for two quick presses', async () => {
    form.devices.gallery.nextSelection = new Promise(() => {});

    await pressButton('Gallery');
    await pressButton('Gallery');

    expect(form.devices.gallery.selectionLimits).toHaveLength(1);
  });

  it('reports a picker that fails', async () => {
    const delay = createDelay();
    form.devices.gallery.nextSelection = delay.promise.then(() => []);
    await pressButton('Gallery');

    await delay.reject('download failed');

    expect(await screen.findByText(/download it to this phone first/)).toBeOnTheScreen();
  });

  it('shows a placeholder for each item that is still being processed', async () => {
    const { devices } = form;
    devices.processingDelay = createDelay().promise;
    devices.gallery.nextSelection = [
      devices.files.createPhoto('a'),
      devices.files.createPhoto('b'),
    ];

    await pressButton('Gallery');

    expect(screen.getAllByText('Adding…')).toHaveLength(2);
  });
});

describe('limits', () => {
  it('limits the selection to the free slots', async () => {
    await form.pickPhotos(3);

    await form.pickItems([]);

    expect(form.devices.gallery.selectionLimits).toEqual([10, 7]);
  });

  it.each(['Camera', 'Gallery'])('blocks an eleventh item from the %s', async (source) => {
    await form.pickPhotos(10);

    await pressButton(source);

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(form.devices.gallery.selectionLimits).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Close camera' })).toBeNull();
  });

  it('keeps the first ten when a picker ignores the selection limit', async () => {
    await form.pickPhotos(12);

    expect((await form.readAttachedFiles()).at(-1)).toBe('jpeg(photo 10)');
    expect(screen.getByRole('alert')).toHaveTextContent(`2 items were not added${LIMIT_MESSAGE}`);
  });

  it.each([
    ['a 90 s video', { durationMs: 90_000 }, /up to 60 seconds/],
    ['a 140 MB video', { sizeBytes: 140 * MEBIBYTE }, /up to 100 MB/],
  ])('refuses %s, names the limit and keeps the other items', async (_name, options, message) => {
    const { files } = form.devices;

    await form.pickItems([
      files.createPhoto('a'),
      files.createVideo('b', options),
      files.createPhoto('c'),
    ]);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await form.readAttachedFiles()).toEqual(['jpeg(a)', 'jpeg(c)']);
  });

  it.each([
    ['an unsupported file', () => ({ kind: 'unsupported' }) as const],
    ['a photo that cannot be decoded', () => form.devices.files.createPhoto('')],
  ])('refuses %s and keeps the other items', async (_name, createItem) => {
    await form.pickItems([createItem(), form.devices.files.createPhoto('b')]);

    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(await form.readAttachedFiles()).toEqual(['jpeg(b)']);
  });
});

describe('full storage', () => {
  it('reports the refused item and keeps the text and earlier media', async () => {
    await enterText('Title', 'Loose board');
    await form.pickPhotos(1);
    form.app.phone.files.availableBytes = 0;

    await form.pickItems([form.devices.files.createPhoto('refused')]);

    expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loose board');
    expect(await form.readAttachedFiles()).toEqual(['jpeg(photo 1)']);
  });

  it('names storage as the cause when the encoder fails on a full disk', async () => {
    const delay = createDelay();
    form.devices.processingDelay = delay.promise;
    form.devices.gallery.nextSelection = [form.devices.files.createPhoto('a')];
    await pressButton('Gallery');
    form.app.phone.files.availableBytes = 0;

    await delay.reject('image write failed');

    expect(await screen.findByText(STORAGE_MESSAGE)).toBeOnTheScreen();
  });

  it('stays on the form when the draft cannot be stored before the camera opens', async () => {
    form.app.phone.durableStore.injectFailure('multiSet');
    await enterText('Title', 'Loose board');

    await pressButton('Camera');

    expect(await screen.findByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loose board');
  });
});

describe('when the app is killed', () => {
  it.each(['Camera', 'Gallery'])(
    'keeps the text and earlier media with the %s open',
    async (source) => {
      await form.pickPhotos(1);
      form.devices.gallery.nextSelection = new Promise(() => {});
      await enterText('Title', 'Loose board');
      await pressButton(source);

      await form.app.restartApp();
      await pressButton('New report');
      await pressButton(/^Loose board/);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loose board');
      expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    },
  );

  it('attaches a recovered pick to the draft that opened the gallery', async () => {
    const { gallery, files } = form.devices;
    gallery.nextSelection = new Promise(() => {});
    await pressButton('Gallery');
    await createDraft(form.app, 'A more recent draft');
    gallery.pendingSelection = [files.createPhoto('recovered')];

    await form.app.restartApp();

    expect(await screen.findByText(/1 item from your gallery was added/)).toBeOnTheScreen();
    expect(await form.readAttachedFiles()).toEqual(['jpeg(recovered)']);
  });
});
