import { getMediaFixturePath } from '../support/builders';
import { expect, test } from './support/fixtures';

const REPORT_TITLE = 'Coupler fell from level 3';
const ACTION_TITLE = 'Fit toe board on level 3';
const NOTE = 'New board fitted and clipped at both ends.';

test('acceptance 9: Owner cannot close', async ({ phone, openPhone, tenant, worker }) => {
  const supervisor = await tenant.createUser('supervisor');
  const supervisorPhone = await openPhone(supervisor);
  await supervisorPhone.getCard('My open actions').click();
  await supervisorPhone.action.raiseAction(ACTION_TITLE, worker.name);
  await phone.openRecord(ACTION_TITLE);

  await phone.action.startCompletion(NOTE);
  await phone.action.submitCompletion();

  await expect
    .poll(() => tenant.listActions())
    .toMatchObject([{ status: 'done_pending_verification' }]);
  await expect(phone.getText('Awaiting verification')).toBeVisible();
  await expect(phone.getText(/will verify and close it/)).toBeVisible();
  await expect(phone.getButton(/close/i)).toHaveCount(0);
});

test('delivers an action that was raised and marked done offline, after a restart', async ({
  phone,
  tenant,
  worker,
}) => {
  await phone.setAirplaneMode(true);
  await phone.getCard('My open actions').click();
  await phone.action.raiseAction(ACTION_TITLE, worker.name);
  await phone.getCard(ACTION_TITLE).click();
  await phone.action.startCompletion(NOTE);
  await phone.reportForm.attachFromGallery([getMediaFixturePath('scaffold-day.jpg')]);
  await phone.action.submitCompletion();

  await phone.restartApp();
  await expect(phone.dashboard.offlineBanner).toHaveText('Offline — 1 items waiting');
  await phone.setAirplaneMode(false);

  await phone.waitUntilSynced(ACTION_TITLE);
  expect(await tenant.listActions()).toMatchObject([{ completion_note: NOTE }]);
  expect(await tenant.listMedia()).toMatchObject([{ upload_state: 'uploaded' }]);
});

test('syncs the closing of the last action and then its report, both done offline', async ({
  phone,
  openPhone,
  tenant,
  worker,
}) => {
  await phone.submitNearMiss(REPORT_TITLE);
  const supervisorPhone = await openPhone(await tenant.createUser('supervisor'));
  await supervisorPhone.getCard('Approvals waiting').click();
  await supervisorPhone.getCard(REPORT_TITLE).click();
  await supervisorPhone.reportDetail.approveButton.click();
  await supervisorPhone.action.raiseAction(ACTION_TITLE, worker.name);
  await phone.openRecord(ACTION_TITLE);
  await phone.action.startCompletion(NOTE);
  await phone.action.submitCompletion();
  await supervisorPhone.getCard(ACTION_TITLE).click();
  await expect(supervisorPhone.action.verifyButton).toBeVisible();

  await supervisorPhone.setAirplaneMode(true);
  await supervisorPhone.action.verifyButton.click();
  await supervisorPhone.getCard('Raised from').click();
  await supervisorPhone.reportDetail.closeButton.click();
  await expect(supervisorPhone.getText('Queued')).toBeVisible();
  expect(await tenant.listActions()).toMatchObject([{ status: 'done_pending_verification' }]);
  await supervisorPhone.setAirplaneMode(false);

  await expect(supervisorPhone.getText('Synced')).toBeVisible();
  expect(await tenant.listActions()).toMatchObject([{ status: 'closed' }]);
  expect(await tenant.listReports()).toMatchObject([{ status: 'closed' }]);
});
