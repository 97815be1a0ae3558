import { getMediaFixturePath } from '../support/builders';
import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/networkFaults';
import { describePhoto } from './support/photos';

const TITLE = 'Coupler fell from level 3';
const DAY_PHOTO_PATH = getMediaFixturePath('scaffold-day.jpg');
const DUSK_PHOTO_PATH = getMediaFixturePath('scaffold-dusk.jpg');

test('acceptance 2: Offline report', async ({ phone }) => {
  await phone.setAirplaneMode(true);

  await phone.submitNearMiss(TITLE, [DAY_PHOTO_PATH, DUSK_PHOTO_PATH]);

  await expect(phone.dashboard.offlineBanner).toHaveText('Offline — 1 items waiting');
  await phone.openTab('Records');
  await expect(phone.getCard(TITLE)).toContainText('Queued');
});

test('acceptance 3: Automatic sync', async ({ phone, tenant }) => {
  await phone.setAirplaneMode(true);
  await phone.submitNearMiss(TITLE, [DAY_PHOTO_PATH, DUSK_PHOTO_PATH]);
  await phone.openTab('Records');
  await expect(phone.getCard(TITLE)).toContainText('Queued');

  await phone.setAirplaneMode(false);

  await expect(phone.getCard(TITLE)).toContainText('Synced', { timeout: 60_000 });
  const reports = await tenant.listReports();
  expect(reports).toMatchObject([{ type: 'near_miss', title: TITLE }]);
  const expectedMedia = { parent_id: reports[0]!.id, remote_key: expect.any(String) };
  expect(await tenant.listMedia()).toMatchObject([expectedMedia, expectedMedia]);
});

test('delivers an offline report and its two photos after a restart', async ({ phone, tenant }) => {
  await phone.setAirplaneMode(true);
  await phone.startNearMiss(TITLE);
  await phone.reportForm.cameraButton.click();
  await phone.camera.takePhoto();
  await expect(phone.reportForm.thumbnails).toHaveCount(1);
  await phone.reportForm.attachFromGallery([DAY_PHOTO_PATH]);
  await phone.reportForm.submitReport();

  await phone.restartApp();
  await expect(phone.dashboard.offlineBanner).toHaveText('Offline — 1 items waiting');
  expect(await tenant.listReports()).toEqual([]);
  await phone.setAirplaneMode(false);
  await phone.waitUntilSynced(TITLE);

  expect(await tenant.listReports()).toMatchObject([{ title: TITLE, status: 'in_review' }]);
  expect(await tenant.countStoredFiles()).toBe(2);
  const photos = await Promise.all((await tenant.readMediaFiles()).map(describePhoto));
  expect(photos).toMatchObject([
    { format: 'jpeg', width: 1280, height: 720 },
    { format: 'jpeg', width: 1600, height: 1200 },
  ]);
});

test('stores one report when the response to its upsert is lost', async ({
  phone,
  server,
  tenant,
}) => {
  const upsertStatuses = await dropNextResponse(phone, server.url, 'PUT /records/reports/');

  await phone.submitNearMiss(TITLE);
  await phone.waitUntilSynced(TITLE);

  expect(upsertStatuses).toEqual([200, 200]);
  expect(await tenant.listReports()).toMatchObject([{ title: TITLE }]);
});

test("raises a supervisor's approval count with no manual refresh", async ({
  openPhone,
  phone,
  tenant,
}) => {
  const supervisorPhone = await openPhone(await tenant.createUser('supervisor'));
  const approvalCount = supervisorPhone.dashboard.getCount('Approvals waiting');
  await expect(approvalCount).toHaveText('0');

  await phone.submitNearMiss(TITLE);

  await expect(approvalCount).toHaveText('1');
});
