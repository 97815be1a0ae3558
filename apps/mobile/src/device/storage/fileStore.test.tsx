import { File, Paths } from 'expo-file-system';
import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with the library's own in-memory file system.
beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

function createTemporaryFile() {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write(Uint8Array.of(0, 1, 2, 3, 4));
  return file;
}

async function importMediaFile(relativePath = 'media/user/photo.jpg') {
  await fileStore.importFile(createTemporaryFile().uri, relativePath);
  return (await fileStore.openMediaFile(relativePath))!;
}

describe('importFile', () => {
  it('returns the relative path and the size', async () => {
    const storedFile = await fileStore.importFile(
      createTemporaryFile().uri,
      'media/user/photo.jpg',
    );

    expect(storedFile).toEqual({ relativePath: 'media/user/photo.jpg', sizeBytes: 5 });
  });

  it('moves the file from the cache to the document directory', async () => {
    await importMediaFile('media/user/photo.jpg');

    expect(Paths.cache.list()).toEqual([]);
    expect(new File(Paths.document, 'media/user/photo.jpg').exists).toBe(true);
  });

  it('rejects when the source is missing', async () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');

    await expect(fileStore.importFile(uri, 'media/photo.jpg')).rejects.toThrow('does not exist');
  });
});

describe('openMediaFile', () => {
  it('resolves to null for a missing file', async () => {
    expect(await fileStore.openMediaFile('media/missing.jpg')).toBeNull();
  });

  it.each([
    { offset: 1, length: 2, expectedBytes: [1, 2] },
    { offset: 3, length: 10, expectedBytes: [3, 4] },
    { offset: 5, length: 10, expectedBytes: [] },
  ])('reads up to $length bytes at offset $offset', async ({ offset, length, expectedBytes }) => {
    const mediaFile = await importMediaFile();

    expect([...(await mediaFile.readChunk(offset, length))]).toEqual(expectedBytes);
  });

  it('rejects a read after the file is deleted', async () => {
    const mediaFile = await importMediaFile('media/photo.jpg');

    await fileStore.deleteFile('media/photo.jpg');

    await expect(mediaFile.readChunk(0, 1)).rejects.toThrow('does not exist');
  });

  it('describes the form part by its URI, name and content type', async () => {
    const mediaFile = await importMediaFile('media/photo.jpg');

    expect(await mediaFile.toFormPart()).toEqual({
      uri: `${Paths.document.uri}media/photo.jpg`,
      name: 'photo.jpg',
      type: expect.stringContaining('/'),
    });
  });
});

describe('listFiles', () => {
  it('lists only the files directly inside the directory', async () => {
    await importMediaFile('media/photo.jpg');
    await importMediaFile('media/nested/photo.jpg');

    expect(await fileStore.listFiles('media')).toEqual([
      { relativePath: 'media/photo.jpg', sizeBytes: 5 },
    ]);
  });

  it('treats a missing directory as empty', async () => {
    expect(await fileStore.listFiles('missing')).toEqual([]);
  });
});

it('deletes a temporary file', async () => {
  const file = createTemporaryFile();

  await fileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

it('accepts the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile('media/missing.jpg')).resolves.toBeUndefined();
});

it('resolves a relative path against the document directory', () => {
  expect(fileStore.getUri('media/photo.jpg')).toBe(`${Paths.document.uri}media/photo.jpg`);
});

it('reports the free space, not the capacity', async () => {
  expect(await fileStore.getAvailableBytes()).toBe(Paths.availableDiskSpace);
});
