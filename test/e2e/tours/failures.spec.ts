import { failRequests, stallRequests } from '../support/networkFaults';
import { test } from './support/tourFixtures';

test('a server that fails or does not answer', async ({ openPhone, tenant, checkScene, t }) => {
  const phone = await openPhone();
  await failRequests(phone, '/{mine/manifest,insights}*', 503, 'service_unavailable');
  await phone.signIn(await tenant.createUser('supervisor'));
  await checkScene('dashboard-load-failed', phone.getText(t('records.loadFailed.title')));

  await phone.pressButton('insights.title');
  await checkScene('insights-load-failed', phone.getText(t('insights.failed')));

  await stallRequests(phone, '/insights*');
  await phone.pressButton('common.tryAgain');
  await checkScene('insights-loading', phone.getText(t('insights.loading')));
  await phone.goBack();

  await phone.openTab('Records');
  await checkScene('records-load-failed', phone.getText(t('records.loadFailed.title')));

  await phone.setAirplaneMode(true);
  await checkScene('records-offline', phone.getText(t('records.offline.message')));
});

test('a phone whose storage fails', async ({ phone, checkScene, t }) => {
  phone.errorLog.allowConsoleError(/injected (read|write) failure|could not list the rows/);
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('injected write failure');
    };
  });
  await phone.startNearMiss('Coupler fell from level 3');
  await phone.pressButton('forms.submit.label');
  await checkScene('report-form-storage-full', phone.getText(t('forms.submit.storageFailed')));

  await phone.setAirplaneMode(true);
  await phone.page.addInitScript(() => indexedDB.deleteDatabase('toeboard-cache'));
  await phone.restartApp();
  await phone.dashboard.newReportButton.click();
  await checkScene('new-report-no-configuration', phone.getText(t('common.noConfiguration')));

  await phone.page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function () {
      if (this.transaction.db.name === 'toeboard-durable') throw new Error('injected read failure');
      return getAllKeys.call(this);
    };
  });
  await phone.restartApp();
  await checkScene('storage-error', phone.getText(t('common.storage.errorTitle')));
});

test('a disabled account', async ({ phone, server, worker, checkScene, t }) => {
  phone.errorLog.allowConsoleError(/status of 40[13]/);
  await server.setUserActive(worker.email, false);
  await phone.restartApp();
  await checkScene(
    'dashboard-account-disabled',
    phone.getButton(t('common.sessionEnded.signInAgain')),
  );

  await phone.pressButton('common.sessionEnded.signInAgain');
  await checkScene('sign-in-account-disabled', phone.signInForm.signInButton);
});

test('a screen that throws', async ({ phone, checkScene, t }) => {
  phone.errorLog.allowConsoleError(/injected render failure/);
  await phone.page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error('injected render failure');
      },
    });
  });
  await phone.openTab('Profile');
  await checkScene('crash-in-tab', phone.getText(t('common.crash.title')));

  await phone.openReportForm('near_miss');
  await checkScene('crash', phone.getButton(t('common.crash.restart')));
});
