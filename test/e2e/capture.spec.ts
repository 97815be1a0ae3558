import { getMediaFixturePath } from '../support/builders';
import { expect, test } from './support/fixtures';

const TITLE = 'Coupler fell from level 3';
const PHOTO_PATH = getMediaFixturePath('scaffold.png');

test('acceptance 4: Media limit', async ({ phone }) => {
  await phone.startNearMiss(TITLE);
  await phone.reportForm.attachFromGallery(Array.from({ length: 10 }, () => PHOTO_PATH));
  let hasGalleryOpened = false;
  phone.page.on('filechooser', () => (hasGalleryOpened = true));

  await phone.reportForm.galleryButton.click();

  await expect(phone.getText(/^You can add up to 10 photos and videos/)).toBeVisible();
  await expect(phone.reportForm.thumbnails).toHaveCount(10);
  expect(hasGalleryOpened).toBe(false);
});

test('submits a near miss with a photo in six taps plus the title', async ({ phone, tenant }) => {
  const pointerEvents = await phone.page.evaluateHandle(() => {
    const events: PointerEvent[] = [];
    window.addEventListener('pointerdown', (event) => events.push(event), { capture: true });
    return events;
  });

  await phone.startNearMiss(TITLE);
  await phone.reportForm.cameraButton.click();
  await phone.camera.takePhoto();
  await phone.reportForm.submitReport();

  expect(await pointerEvents.evaluate((events) => events.length)).toBe(6);
  await phone.waitUntilSynced(TITLE);
  expect(await tenant.listMedia()).toMatchObject([{ kind: 'photo', upload_state: 'uploaded' }]);
});

test('restores an automatically saved draft after a restart', async ({ phone }) => {
  const description = 'Landed inside the barrier.';
  await phone.startNearMiss(TITLE);
  await phone.reportForm.descriptionInput.fill(description);
  await phone.reportForm.attachFromGallery([PHOTO_PATH]);
  await expect(phone.getText('Draft saved')).toBeVisible();

  await phone.restartApp();
  await phone.getCard(TITLE).click();

  await expect(phone.reportForm.titleInput).toHaveValue(TITLE);
  await expect(phone.reportForm.descriptionInput).toHaveValue(description);
  await expect(phone.reportForm.thumbnails.locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('shows a toast between the header and the main action', async ({ phone }) => {
  await phone.startNearMiss(TITLE);

  await phone.reportForm.pickFromGallery([
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('a') },
  ]);

  const toast = (await phone.page.getByRole('alert').boundingBox())!;
  const backButton = (await phone.getButton('Back').boundingBox())!;
  const submitButton = (await phone.getButton('Submit').boundingBox())!;
  expect(toast.y).toBeGreaterThan(backButton.y + backButton.height);
  expect(toast.y + toast.height).toBeLessThan(submitButton.y);
});
