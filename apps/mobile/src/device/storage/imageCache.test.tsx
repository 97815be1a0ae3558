import { Image } from 'expo-image';
import { imageCache } from './imageCache';

function mockClearResult(isCleared: boolean) {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(isCleared);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(isCleared);
}

it('clears the memory cache and the disk cache', async () => {
  mockClearResult(true);

  await imageCache.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('rejects when expo-image reports that it cleared nothing', async () => {
  mockClearResult(false);

  await expect(imageCache.clear()).rejects.toThrow('did not clear its cache');
});
