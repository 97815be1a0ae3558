import { randomUUID } from 'node:crypto';
import { test } from './support/tourFixtures';

const UNKNOWN_USER = { email: 'unknown@example.com', password: randomUUID() };

test('sign-in and its errors', async ({ openPhone, checkScene, t }) => {
  const phone = await openPhone();
  phone.errorLog.allowConsoleError(/\/auth\/login .* status of 401/);
  await checkScene('sign-in', phone.signInForm.signInButton);

  await phone.signInForm.signInButton.click();
  await checkScene('sign-in-invalid', phone.getText(t('auth.emailRequired')));

  await phone.signInForm.submitCredentials(UNKNOWN_USER);
  await checkScene('sign-in-refused', phone.getText(t('auth.errors.credentials.title')));

  await phone.setAirplaneMode(true);
  await phone.signInForm.submitCredentials(UNKNOWN_USER);
  await checkScene('sign-in-offline', phone.getText(t('auth.errors.connection.title')));
});
