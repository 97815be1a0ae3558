import { test } from './support/tourFixtures';

test('Profile and the password form', async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('worker');
  await phone.openTab('Profile');
  await checkScene('profile', phone.profile.signOutButton);

  await phone.getCard(t('profile.theme.title')).click();
  await checkScene('theme-sheet', phone.getRadio(t('profile.theme.dark')));
  await phone.closeSheet();

  await phone.getCard(t('profile.language')).click();
  await checkScene('language-sheet', phone.getRadio('Español'));
  await phone.closeSheet();

  await phone.pressButton('profile.password.title');
  await checkScene('change-password', phone.getButton(t('profile.password.save')));

  await phone.setAirplaneMode(true);
  await checkScene('change-password-offline', phone.getText(t('profile.password.offline')));

  await phone.setAirplaneMode(false);
  await phone.pressButton('profile.password.save');
  await checkScene('change-password-invalid', phone.getText(t('profile.password.errors.required')));
});
