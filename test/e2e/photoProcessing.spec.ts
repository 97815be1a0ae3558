import { expect, test } from './support/fixtures';
import { buildPhoto, describePhoto } from './support/photos';

const TITLE = 'Coupler fell from level 3';
/** The short edge is small only to keep the processing quick. */
const LARGE_SIZE = { width: 3200, height: 400 };
const LANDSCAPE = { format: 'jpeg', exifOrientation: 1, width: 2048, height: 256 };
const PORTRAIT = { format: 'jpeg', exifOrientation: 1, width: 256, height: 2048 };

const EXPECTED_PHOTO_BY_EXIF_ORIENTATION = new Map([
  [1, { ...LANDSCAPE, quadrantColors: ['red', 'green', 'blue', 'white'] }],
  [2, { ...LANDSCAPE, quadrantColors: ['green', 'red', 'white', 'blue'] }],
  [3, { ...LANDSCAPE, quadrantColors: ['white', 'blue', 'green', 'red'] }],
  [4, { ...LANDSCAPE, quadrantColors: ['blue', 'white', 'red', 'green'] }],
  [5, { ...PORTRAIT, quadrantColors: ['red', 'blue', 'green', 'white'] }],
  [6, { ...PORTRAIT, quadrantColors: ['blue', 'red', 'white', 'green'] }],
  [7, { ...PORTRAIT, quadrantColors: ['white', 'green', 'blue', 'red'] }],
  [8, { ...PORTRAIT, quadrantColors: ['green', 'white', 'red', 'blue'] }],
]);

test('delivers large photos upright at 2048 px in every EXIF orientation', async ({
  phone,
  tenant,
}) => {
  const orientations = [...EXPECTED_PHOTO_BY_EXIF_ORIENTATION.keys()];
  const sourcePhotos = await Promise.all(
    orientations.map((exifOrientation) => buildPhoto({ ...LARGE_SIZE, exifOrientation })),
  );

  await phone.submitNearMiss(TITLE, sourcePhotos);
  await phone.waitUntilSynced(TITLE);

  const photos = await Promise.all((await tenant.readMediaFiles()).map(describePhoto));
  expect(photos).toEqual([...EXPECTED_PHOTO_BY_EXIF_ORIENTATION.values()]);
});

test('delivers a PNG as a JPEG', async ({ phone, tenant }) => {
  await phone.submitNearMiss(TITLE, [await buildPhoto({ ...LARGE_SIZE, format: 'png' })]);
  await phone.waitUntilSynced(TITLE);

  const [file] = await tenant.readMediaFiles();
  expect(await describePhoto(file!)).toMatchObject(LANDSCAPE);
});

test('does not enlarge a 600 px photo', async ({ phone, tenant }) => {
  await phone.submitNearMiss(TITLE, [await buildPhoto({ width: 600, height: 400 })]);
  await phone.waitUntilSynced(TITLE);

  const [file] = await tenant.readMediaFiles();
  expect(await describePhoto(file!)).toMatchObject({ width: 600, height: 400 });
});
