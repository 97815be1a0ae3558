import { expect, test } from './support/fixtures';

test('acceptance 1: New user sign-in', async ({ openPhone, worker }) => {
  const phone = await openPhone();

  await phone.signInForm.submitCredentials(worker);

  await expect(phone.getText('Nothing assigned to you.')).toBeVisible();
  await expect(phone.dashboard.getCount('My open actions')).toHaveText('0');
  await expect(phone.dashboard.getCount('Inspections due')).toHaveText('0');
  await expect(phone.dashboard.getCount('Sync queue')).toHaveText('0');
});

test('shows the account error for an unknown e-mail', async ({ openPhone, worker }) => {
  const phone = await openPhone();
  phone.errorLog.allowConsoleError(/\/auth\/login .* status of 401/);

  await phone.signInForm.submitCredentials({ ...worker, email: 'unknown@example.com' });

  await expect(phone.getText('Account not found or disabled')).toBeVisible();
});

test('shows the account error for a disabled account', async ({ openPhone, server, worker }) => {
  await server.setUserActive(worker.email, false);
  const phone = await openPhone();
  phone.errorLog.allowConsoleError(/\/auth\/login .* status of 403/);

  await phone.signInForm.submitCredentials(worker);

  await expect(phone.getText('Account not found or disabled')).toBeVisible();
});

test('shows the connection error for a first sign-in offline', async ({ openPhone, worker }) => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);

  await phone.signInForm.submitCredentials(worker);

  await expect(phone.getText('No connection — sign in once online')).toBeVisible();
});
