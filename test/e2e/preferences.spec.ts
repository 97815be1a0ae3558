import { expect, test } from './support/fixtures';

test('keeps the language chosen on Sign-in after a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Español').click();

  await phone.restartApp();

  await expect(phone.getButton('Iniciar sesión')).toBeVisible();
});

test('keeps the dark theme after a restart', async ({ openPhone, worker }) => {
  const phone = await openPhone();
  await phone.signIn(worker);
  await phone.openTab('Profile');
  await phone.getCard('Theme').click();
  await phone.getRadio('Dark').click();

  await phone.restartApp();

  await expect(phone.getText('Nothing assigned to you.')).toHaveCSS('color', 'rgb(255, 255, 255)');
});
