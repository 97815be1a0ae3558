import { ImageManipulator } from 'expo-image-manipulator';
import type { Size } from './MediaDevices';
import { processPhoto } from './processPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Like the native module, it decodes a file to its upright size. */
function installManipulator(uprightSize: Size, failingStep?: 'decode' | 'save') {
  const liveObjects = new Set<object>();
  const savedImages: object[] = [];

  function trackObject(members: object) {
    liveObjects.add(members);
    return { ...members, release: () => liveObjects.delete(members) };
  }

  function createImage({ width, height }: Size) {
    async function saveAsync(options: object) {
      if (failingStep === 'save') throw new Error('save failed');
      savedImages.push({ width, height, ...options });
      return { uri: 'file:///cache/output.jpg' };
    }
    return trackObject({ width, height, saveAsync });
  }

  (ImageManipulator.manipulate as jest.Mock).mockImplementation((source: string | Size) => {
    let size = typeof source === 'string' ? uprightSize : source;
    return trackObject({
      resize: (targetSize: Size) => (size = targetSize),
      async renderAsync() {
        if (failingStep === 'decode') throw new Error('decode failed');
        return createImage(size);
      },
    });
  });

  return { liveObjects, savedImages };
}

const CAMERA_SIZE = { width: 4032, height: 3024 };

describe('processPhoto', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [3000, 3000, 2048, 2048],
    [2049, 1000, 2048, 1000],
    [20_000, 2, 2048, 1],
    [2048, 1536, 2048, 1536],
    [600, 450, 600, 450],
  ])('saves an upright %i x %i photo as %i x %i', async (width, height, ...expectedSize) => {
    const { savedImages } = installManipulator({ width, height });

    await processPhoto('file:///cache/input.jpg');

    expect(savedImages).toMatchObject([{ width: expectedSize[0], height: expectedSize[1] }]);
  });

  it.each(['heic', 'png', 'jpg'])('re-encodes a small %s as JPEG at 0.8', async (extension) => {
    const { savedImages } = installManipulator({ width: 600, height: 450 });

    const uri = await processPhoto(`file:///cache/input.${extension}`);

    expect(uri).toBe('file:///cache/output.jpg');
    expect(savedImages).toMatchObject([{ format: 'jpeg', compress: 0.8 }]);
  });

  it('releases every native object', async () => {
    const { liveObjects } = installManipulator(CAMERA_SIZE);

    await processPhoto('file:///cache/input.jpg');

    expect(liveObjects.size).toBe(0);
  });

  it.each(['decode', 'save'] as const)(
    'releases every native object when %s fails',
    async (step) => {
      const { liveObjects } = installManipulator(CAMERA_SIZE, step);

      await expect(processPhoto('file:///cache/input.jpg')).rejects.toThrow(`${step} failed`);
      expect(liveObjects.size).toBe(0);
    },
  );
});
