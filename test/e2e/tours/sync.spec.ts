import { getMediaFixturePath } from '../../support/builders';
import { failRequests, stallRequests } from '../support/networkFaults';
import { expect, test } from './support/tourFixtures';

const TITLE = 'Coupler fell from level 3';

test('work that is queued offline', async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('supervisor');
  await phone.pressButton('reminders.offer.decline');
  await phone.setAirplaneMode(true);
  await phone.submitNearMiss(TITLE, [getMediaFixturePath('scaffold-day.jpg')]);
  await phone.dismissToast();
  await phone.openReportForm('incident');
  await phone.reportForm.titleInput.fill('Cut hand on banding strap');
  await phone.getRadio('First aid').click();
  await phone.getRadio(t('reports.form.yes')).click();
  await phone.getInput('Immediate action taken').fill('Dressed the cut.');
  await phone.reportForm.submitReport();
  await checkScene('warning-toast', phone.getText(t('reports.delivery.waiting.title')));

  await phone.dismissToast();
  await checkScene('dashboard-offline', phone.getText(t('common.offline.waiting', { count: 2 })));

  await phone.openTab('Profile');
  await phone.profile.signOutButton.click();
  await checkScene('sign-out-dialog', phone.profile.dataLossDialog);
  await phone.profile.cancelSignOutButton.click();

  await phone.openRecord(TITLE);
  await checkScene('report-queued', phone.getText(t('reportDetail.history.unsentTitle')));
  await phone.goBack();

  await phone.openTab('Sync');
  await checkScene('sync-offline', phone.getText(t('sync.offline.title')));

  await phone.syncQueue.pressCardButton('discard', TITLE);
  await checkScene('discard-dialog', phone.getButton(t('sync.discard.keep')));
  await phone.pressButton('sync.discard.keep');

  await stallRequests(phone, '/media');
  await phone.setAirplaneMode(false);
  await checkScene('sync-uploading', phone.syncQueue.getUploadProgress(TITLE));
});

test('work that the server refuses', async ({ openDemoPhone, server, checkScene, t }) => {
  const reviewedTitle = 'Loading bay gate left open on level 3';
  const phone = await openDemoPhone('supervisor');
  phone.errorLog.allowConsoleError(/\/transition .*409/);
  await failRequests(phone, '/records/reports/*', 403, 'forbidden');
  await phone.pressButton('reminders.offer.decline');
  await phone.setAirplaneMode(true);
  await phone.submitNearMiss(TITLE);
  await phone.openRecord(TITLE);
  await phone.action.raiseAction('Fit a toe board on level 3', 'Demo Worker');
  await phone.dismissToast();
  await phone.setAirplaneMode(false);
  await checkScene('report-refused', phone.getButton(t('forms.openQueue')));
  await phone.goBack();

  await phone.openTab('Dashboard');
  await checkScene('dashboard-failed-sync', phone.getText(t('dashboard.upNext.failed_sync')));

  await phone.getCard(t('dashboard.approvals.label')).click();
  await phone.getCard(reviewedTitle).click();
  // Simulates another reviewer's transition that arrives just before this one.
  await phone.page.route('**/transition', async (route) => {
    const recordId = route.request().url().split('/').at(-2);
    await server.query('update reports set status_version = status_version + 1 where id = $1', [
      recordId,
    ]);
    await route.fallback();
  });
  await phone.reportDetail.approveButton.click();
  await expect(phone.getText(t('sync.error.conflict'))).toBeVisible();
  await phone.dismissToast();
  await checkScene('report-conflict', phone.getText(t('sync.error.conflict')));
  await phone.goBack();
  await phone.goBack();

  await phone.getCard(t('dashboard.queue.label')).click();
  await checkScene('sync-failed', phone.getText(t('sync.needsAttention')));

  await phone.syncQueue.pressCardButton('editAsDraft', TITLE);
  await checkScene('edit-as-draft-dialog', phone.getText(t('sync.editAsDraft.title')));
});
