import { File, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileSharing } from './fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

let sharedFiles: File[];

function createCacheFile(relativePath: string, content: string) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function sharePdf(html = '<p>Report</p>', controller = new AbortController()) {
  return fileSharing.sharePdf('Incident.pdf', html, controller.signal);
}

// The printed file holds its print options, so that a test can read them back.
beforeEach(() => {
  sharedFiles = [];
  for (const entry of Paths.cache.list()) entry.delete();
  jest.mocked(shareAsync).mockImplementation(async (uri) => void sharedFiles.push(new File(uri)));
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: createCacheFile('Print/random.pdf', JSON.stringify(options)).uri,
    numberOfPages: 1,
  }));
});

it('shares a PDF under its name, replacing an earlier copy', async () => {
  await sharePdf('first');
  await sharePdf('second');

  expect(sharedFiles[1]!.name).toBe('Incident.pdf');
  expect(await sharedFiles[1]!.text()).toContain('second');
});

it('sets the page margins in the one way that the platform reads', async () => {
  await sharePdf();

  const options = JSON.parse(await sharedFiles[0]!.text());
  expect('margins' in options).toBe(Platform.OS === 'ios');
  expect(options.html.includes('@page')).toBe(Platform.OS === 'android');
});

it("prints at 100% on Android, whatever the phone's font size", async () => {
  await sharePdf();

  const options = JSON.parse(await sharedFiles[0]!.text());
  expect(options.textZoom).toBe(Platform.OS === 'android' ? 100 : undefined);
});

it('deletes a PDF instead of sharing it after an abort', async () => {
  const controller = new AbortController();
  controller.abort();

  await sharePdf('', controller);

  expect(sharedFiles).toEqual([]);
  expect(new File(Paths.cache, 'Print/random.pdf').exists).toBe(false);
});

it('writes a CSV file as UTF-8 with its byte-order mark', async () => {
  await fileSharing.shareCsv('Reports.csv', '\uFEFFł');

  expect([...(await sharedFiles[0]!.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc5, 0x82]);
});

it('deletes every shared file', async () => {
  await sharePdf();
  await fileSharing.shareCsv('Reports.csv', 'Title');

  await fileSharing.deleteSharedFiles();

  expect(Paths.cache.list()).toEqual([]);
});

describe('encodePhoto', () => {
  /** Returns the bitmaps that have not been released. */
  function mockImageLibraries() {
    const bitmaps = new Set(['decoded', 'rendered']);
    const decodedImage = { release: () => bitmaps.delete('decoded') };
    const renderedImage = {
      saveAsync: async () => ({ uri: createCacheFile('photo.jpg', '').uri, base64: 'QUJD' }),
      release: () => bitmaps.delete('rendered'),
    };
    const context = { renderAsync: async () => renderedImage, release: () => undefined };
    jest.spyOn(Image, 'loadAsync').mockResolvedValue(decodedImage as unknown as ImageRef);
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValue(context as unknown as ImageManipulatorContext);
    return bitmaps;
  }

  it('returns a JPEG data URI', async () => {
    mockImageLibraries();

    const dataUri = await fileSharing.encodePhoto({ uri: 'file:///photo.jpg' }, 640);

    expect(dataUri).toBe('data:image/jpeg;base64,QUJD');
  });

  it('leaves no bitmap or temporary file', async () => {
    const bitmaps = mockImageLibraries();

    await fileSharing.encodePhoto({ uri: 'file:///photo.jpg' }, 640);

    expect([...bitmaps, ...Paths.cache.list()]).toEqual([]);
  });
});
