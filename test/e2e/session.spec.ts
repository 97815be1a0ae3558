import { expect, test } from './support/fixtures';

const TITLE = 'Coupler fell from level 3';

test.beforeEach('queue a report offline', async ({ phone }) => {
  await phone.setAirplaneMode(true);
  await phone.submitNearMiss(TITLE);
});

test.describe('a disabled account', () => {
  test.beforeEach(async ({ phone, server, worker }) => {
    phone.errorLog.allowConsoleError(/status of 40[13]/);
    await server.setUserActive(worker.email, false);
    await phone.setAirplaneMode(false);
    await expect(phone.getText('Your account has been disabled')).toBeVisible();
  });

  test('keeps its queue across a restart', async ({ phone, tenant }) => {
    await phone.restartApp();

    await expect(phone.getText(/^Contact your administrator/)).toBeVisible();
    await expect(phone.dashboard.getCount('Sync queue')).toHaveText('1');
    expect(await tenant.listReports()).toEqual([]);
  });

  test('sends its queue once it is enabled again', async ({ phone, server, tenant, worker }) => {
    await server.setUserActive(worker.email, true);

    await phone.getButton('Sign in again').click();
    await phone.signIn(worker);
    await phone.waitUntilSynced(TITLE);

    expect(await tenant.listReports()).toMatchObject([{ title: TITLE }]);
  });
});

test.describe('sign-out with a queued report', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openTab('Profile');
    await phone.profile.signOutButton.click();
  });

  test('asks for confirmation and names the report', async ({ phone }) => {
    await expect(phone.profile.dataLossDialog).toContainText(`Waiting to sync: ${TITLE}`);
  });

  test('keeps the report when cancelled', async ({ phone }) => {
    await phone.profile.cancelSignOutButton.click();

    await phone.openTab('Records');
    await expect(phone.getCard(TITLE)).toContainText('Queued');
  });

  test('deletes the report when confirmed', async ({ phone, tenant, worker }) => {
    await phone.profile.confirmSignOutButton.click();
    await expect(phone.signInForm.signInButton).toBeVisible();
    await phone.setAirplaneMode(false);
    await phone.signIn(worker);

    await phone.openTab('Records');
    await expect(phone.getText('No records yet')).toBeVisible();
    expect(await tenant.listReports()).toEqual([]);
  });
});
