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

test.describe('in Spanish at 320 pt', () => {
  test.use({ locale: 'es-MX', viewport: { width: 320, height: 693 } });

  test("keeps a form's two buttons in one row", async ({ phone }) => {
    await phone.startNearMiss('Tabla suelta');

    const saveBox = await phone.getButton('Guardar borrador').boundingBox();
    const submitBox = await phone.getButton('Enviar').boundingBox();

    expect(saveBox!.y).toBe(submitBox!.y);
  });
});
