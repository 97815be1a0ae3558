import { getMediaFixturePath } from '../support/builders';
import { expect, test } from './support/fixtures';

const TITLE = 'Coupler fell from level 3';
const PHOTO_PATH = getMediaFixturePath('scaffold-day.jpg');
const VIDEO_PATH = getMediaFixturePath('scaffold.mp4');

test.beforeEach(({ phone }) => {
  // A resumable upload starts with a HEAD request, which returns 404 for a new upload.
  phone.errorLog.allowConsoleError(/\/media\/uploads\/.* status of 404/);
});

test('shows the photo and plays the video of an offline report on another phone', async ({
  openPhone,
  phone,
  worker,
}) => {
  await phone.setAirplaneMode(true);
  await phone.submitNearMiss(TITLE, [PHOTO_PATH, VIDEO_PATH]);
  await phone.setAirplaneMode(false);
  await phone.waitUntilSynced(TITLE);

  const otherPhone = await openPhone(worker);
  await otherPhone.openRecord(TITLE);

  const photo = otherPhone.getButton('Photo 1 of 2').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await otherPhone.getButton(/^Video 2 of 2/).click();
  await expect.poll(() => otherPhone.mediaViewer.getPlaybackSeconds()).toBeGreaterThan(1);
});

test('plays a video from the camera on another phone', async ({ openPhone, phone, worker }) => {
  await phone.startNearMiss(TITLE);
  await phone.reportForm.cameraButton.click();
  await phone.camera.recordVideo();
  await phone.reportForm.submitReport();
  await phone.waitUntilSynced(TITLE);

  const otherPhone = await openPhone(worker);
  await otherPhone.openRecord(TITLE);
  await otherPhone.getButton(/^Video 1 of 1/).click();

  await expect.poll(() => otherPhone.mediaViewer.getPlaybackSeconds()).toBeGreaterThan(0);
});
