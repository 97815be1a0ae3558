import { act, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { buildReportInput } from '../../../../../../test/support/builders';
import { pressButton } from '../../../../../../test/support/jest';
import { openMediaForm, type MediaForm } from '../../../../../../test/support/jest/mediaForm';
import {
  listImageProps,
  loadPhoto,
  performGesture,
} from '../../../../../../test/support/jest/mediaGestures';
import { selectConfig, submitReportDraft } from '../../../store';

let form: MediaForm;

const swipeLeft = () => performGesture('Pan', [{ translationX: -500, velocityX: 0 }]);
const tapTwice = () => performGesture('Tap', [{ x: 100, y: 100 }]);
const pinchOut = () => performGesture('Pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

beforeEach(async () => {
  form = await openMediaForm();
});

describe('viewing', () => {
  beforeEach(async () => {
    const { files } = form.devices;
    await form.pickItems([files.createPhoto('a'), files.createVideo('b'), files.createPhoto('c')]);
  });

  it('opens at the pressed item', async () => {
    await pressButton('Photo 3 of 3');

    expect(screen.getByRole('heading')).toHaveTextContent('3 of 3');
  });

  it('moves to the next item on a swipe', async () => {
    await pressButton('Photo 1 of 3');

    await swipeLeft();

    expect(screen.getByRole('heading')).toHaveTextContent('2 of 3');
  });

  it.each([
    ['a double tap', tapTwice],
    ['a pinch', pinchOut],
  ])('stays on a photo that %s has zoomed', async (_name, zoomIn) => {
    await pressButton('Photo 1 of 3');
    await loadPhoto(2048, 1536);
    await zoomIn();

    await swipeLeft();

    expect(screen.getByRole('heading')).toHaveTextContent('1 of 3');
  });

  it('swipes again after a second double tap', async () => {
    await pressButton('Photo 1 of 3');
    await loadPhoto(2048, 1536);
    await tapTwice();
    await tapTwice();

    await swipeLeft();

    expect(screen.getByRole('heading')).toHaveTextContent('2 of 3');
  });

  it('plays a video from its local file', async () => {
    await pressButton(/^Video 2 of 3/);

    const uri = form.app.phone.files.getUri(form.getDraft().media[1]!.relative_path);
    expect(screen.getByLabelText('Video player').props.source).toEqual({ uri });
  });

  it('stops a video whose page is no longer current', async () => {
    await pressButton(/^Video 2 of 3/);

    await pressButton('Photo 3 of 3');

    expect(screen.queryByLabelText('Video player', { includeHiddenElements: true })).toBeNull();
  });

  it('stops a video when a reminder opens another screen', async () => {
    await pressButton(/^Video 2 of 3/);

    await form.tapReminder();

    expect(screen.queryByLabelText('Video player', { includeHiddenElements: true })).toBeNull();
  });

  it('restores the dark status bar when a reminder opens another screen', async () => {
    await pressButton('Photo 1 of 3');

    await form.tapReminder();

    expect(screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style)).toEqual(['dark']);
  });

  it('explains a local photo that cannot be opened', async () => {
    await pressButton('Photo 1 of 3');

    await act(async () => listImageProps()[0]!.onError());

    expect(screen.getByText('The file on this phone is missing or damaged.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deletePhoto(label: string) {
    await pressButton(label);
    await pressButton('Delete');
    await pressButton('Delete photo');
  }

  it('sends only the two photos that remain of three', async () => {
    const { app } = form;
    await form.pickPhotos(3);
    await deletePhoto('Photo 2 of 3');
    await pressButton('Close');

    const fields = buildReportInput(selectConfig(app.getStore().getState())!);
    await app.dispatch(submitReportDraft(form.getDraft().id, fields));
    await app.waitForSync();

    const contents = app.backend.listMedia().map(({ bytes }) => new TextDecoder().decode(bytes));
    expect(contents).toEqual(['jpeg(photo 1)', 'jpeg(photo 3)']);
  });

  it("removes the deleted photo's file", async () => {
    await form.pickPhotos(3);

    await deletePhoto('Photo 2 of 3');

    const expectedPaths = form.getDraft().media.map(({ relative_path }) => relative_path);
    expect(expectedPaths).toHaveLength(2);
    await waitFor(() => expect([...form.app.phone.files.documents.keys()]).toEqual(expectedPaths));
  });

  it('keeps the photo when the confirmation is cancelled', async () => {
    await form.pickPhotos(1);
    await pressButton('Photo 1 of 1');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await form.readAttachedFiles()).toEqual(['jpeg(photo 1)']);
  });

  it('shows the previous item after the last one is deleted', async () => {
    await form.pickPhotos(3);

    await deletePhoto('Photo 3 of 3');

    expect(screen.getByRole('heading')).toHaveTextContent('2 of 2');
  });

  it('returns to the form after the only item is deleted', async () => {
    await form.pickPhotos(1);

    await deletePhoto('Photo 1 of 1');

    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
  });
});
