import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Path } from 'react-native-svg';
import { pressButton, pressRadio } from '../../../../../../test/support/jest';
import {
  createDelay,
  openMediaForm,
  type MediaForm,
} from '../../../../../../test/support/jest/mediaForm';
import { loadPhoto, performGesture } from '../../../../../../test/support/jest/mediaGestures';
import { MARKUP_OUTLINE_COLOR, markupColors } from '../../../theme';

/** Twice the canvas width, so that one point is two photo pixels. */
const PHOTO_WIDTH = Dimensions.get('window').width * 2;

let form: MediaForm;

const drawStroke = (y = 50) =>
  performGesture('Pan', [
    { x: 10, y },
    { x: 110, y },
  ]);

function listStrokes() {
  return screen
    .UNSAFE_queryAllByType(Path)
    .map(({ props }) => ({ path: props.d, color: props.stroke }))
    .filter(({ color }) => color !== MARKUP_OUTLINE_COLOR);
}

beforeEach(async () => {
  form = await openMediaForm();
  await form.pickPhotos(2);
  await pressButton('Photo 1 of 2');
  await pressButton('Mark up');
  await loadPhoto(PHOTO_WIDTH, 1000);
});

describe('drawing', () => {
  it('draws a red pen stroke in photo pixels', async () => {
    await drawStroke();

    expect(listStrokes()).toEqual([{ path: 'M20 100 L220 100', color: markupColors.red }]);
  });

  it('applies the chosen tool and colour to later strokes only', async () => {
    await drawStroke();
    await pressRadio('Circle');
    await pressRadio('Yellow');

    await drawStroke();

    expect(listStrokes()).toEqual([
      { path: 'M20 100 L220 100', color: markupColors.red },
      { path: expect.stringMatching(/^M20 100 A/), color: markupColors.yellow },
    ]);
  });

  it('undoes the latest stroke', async () => {
    await drawStroke(50);
    await drawStroke(80);

    await pressButton('Undo');

    expect(listStrokes()).toMatchObject([{ path: 'M20 100 L220 100' }]);
  });
});

describe('saving', () => {
  beforeEach(() => drawStroke());

  it("replaces the original, in its position, at the photo's resolution", async () => {
    await pressButton('Save mark-up');

    await screen.findByRole('heading', { name: '1 of 2' });
    expect(await form.readAttachedFiles()).toEqual([
      `jpeg(marked up jpeg(photo 1) at ${PHOTO_WIDTH}x1000)`,
      'jpeg(photo 2)',
    ]);
  });

  it('keeps the original when the app is killed during the save', async () => {
    form.devices.processingDelay = createDelay().promise;
    await pressButton('Save mark-up');

    await form.app.restartApp();

    expect(await form.readAttachedFiles()).toEqual(['jpeg(photo 1)', 'jpeg(photo 2)']);
  });

  describe('when a reminder opens another screen during the save', () => {
    beforeEach(async () => {
      const delay = createDelay();
      form.devices.processingDelay = delay.promise;
      await pressButton('Save mark-up');
      await form.tapReminder();
      await delay.resolve();
      await waitFor(async () => expect((await form.readAttachedFiles())[0]).toContain('marked up'));
      await form.app.waitForSync();
    });

    it('keeps that screen open', () => {
      expect(screen.getByRole('heading', { name: 'My open actions' })).toBeVisible();
    });

    it('goes back from that screen to the viewer', async () => {
      await pressButton('Back');

      expect(screen.getByRole('heading', { name: '1 of 2' })).toBeVisible();
    });
  });

  it('keeps the original and the strokes when storage is full', async () => {
    form.app.phone.files.availableBytes = 0;

    await pressButton('Save mark-up');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(await form.readAttachedFiles()).toEqual(['jpeg(photo 1)', 'jpeg(photo 2)']);
    expect(listStrokes()).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('closes without confirmation when nothing is drawn', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
  });

  it('keeps the strokes when the user chooses to keep editing', async () => {
    await drawStroke();
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(listStrokes()).toHaveLength(1);
  });

  it('leaves the photo unchanged when the strokes are discarded', async () => {
    await drawStroke();
    await pressButton('Cancel');

    await pressButton('Discard mark-up');

    expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
    expect(await form.readAttachedFiles()).toEqual(['jpeg(photo 1)', 'jpeg(photo 2)']);
  });
});
