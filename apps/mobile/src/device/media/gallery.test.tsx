import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { gallery } from './gallery';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const launchPicker = launchImageLibraryAsync as jest.Mock;
const getPendingResult = getPendingResultAsync as jest.Mock;

const CANCELLED_RESULT = { canceled: true, assets: null };
const PHOTO_ASSET = { type: 'image', uri: 'file:///a.heic' };

describe('pickMedia', () => {
  it('opens an ordered selection of photos and videos up to selectionLimit', async () => {
    launchPicker.mockResolvedValue(CANCELLED_RESULT);

    await gallery.pickMedia(7);

    expect(launchPicker).toHaveBeenLastCalledWith({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 7,
      quality: 1,
    });
  });

  it('returns the items in order, with durations in whole milliseconds', async () => {
    const videoAsset = { type: 'video', uri: 'file:///b.mov', duration: 18_033.4 };
    launchPicker.mockResolvedValue({ canceled: false, assets: [videoAsset, PHOTO_ASSET] });

    expect(await gallery.pickMedia(10)).toEqual([
      { kind: 'video', uri: 'file:///b.mov', durationMs: 18_033 },
      { kind: 'photo', uri: 'file:///a.heic' },
    ]);
  });

  it.each([
    ['a file of unknown type', { type: null, uri: 'content://documents/1' }],
    ['a video of unknown duration', { type: 'video', uri: 'file:///b.mp4', duration: null }],
  ])('marks %s as unsupported', async (_name, asset) => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await gallery.pickMedia(10)).toEqual([{ kind: 'unsupported' }]);
  });

  it('returns no items when the user cancels', async () => {
    launchPicker.mockResolvedValue(CANCELLED_RESULT);

    expect(await gallery.pickMedia(10)).toEqual([]);
  });

  it('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(new Error('copy failed'));

    await expect(gallery.pickMedia(10)).rejects.toThrow('copy failed');
  });

  it('rejects a selectionLimit of 0', async () => {
    await expect(gallery.pickMedia(0)).rejects.toThrow('selectionLimit must be at least 1');
  });
});

describe('recoverPendingPick', () => {
  it('returns the pending selection', async () => {
    getPendingResult.mockResolvedValue({ canceled: false, assets: [PHOTO_ASSET] });

    expect(await gallery.recoverPendingPick()).toEqual([{ kind: 'photo', uri: 'file:///a.heic' }]);
  });

  it.each([null, CANCELLED_RESULT])('returns no items for the result %j', async (result) => {
    getPendingResult.mockResolvedValue(result);

    expect(await gallery.recoverPendingPick()).toEqual([]);
  });

  it('rejects when the pending pick failed', async () => {
    getPendingResult.mockResolvedValue({ code: 'ERR_READ', message: 'unreadable' });

    await expect(gallery.recoverPendingPick()).rejects.toThrow('ERR_READ');
  });
});
