import { act, screen } from '@testing-library/react-native';
import { QUARRY_USERS } from '../../../../dev/demo';
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../../../test/support/jest';
import { darkTheme } from '../theme/colors';

async function choosePreference(rowTitle: 'Theme' | 'Language', optionName: string) {
  await openTab('Profile');
  await pressButton(new RegExp(`^${rowTitle}`));
  await pressRadio(optionName);
}

describe('the theme', () => {
  it('recolours the open screen', async () => {
    await renderApp();

    await choosePreference('Theme', 'Dark');

    expect(screen.getByText('Change password')).toHaveStyle({ color: darkTheme.colors.text });
  });

  it('applies to the native views', async () => {
    const { device } = await renderApp();

    await choosePreference('Theme', 'Dark');

    expect(device.appearance).toEqual({
      colorScheme: 'dark',
      backgroundColor: darkTheme.colors.page,
    });
  });

  it('reports a failed save', async () => {
    const { device } = await renderApp();
    device.preferenceStorage.isFailing = true;

    await choosePreference('Theme', 'Dark');

    expect(screen.getByText(/^Your choice could not be saved/)).toBeOnTheScreen();
  });
});

describe('the language', () => {
  it('translates Profile without leaving it', async () => {
    await renderApp();

    await choosePreference('Language', 'Español');

    expect(screen.getByText('Cambiar contraseña')).toBeVisible();
  });

  it("keeps the tenant's terminology", async () => {
    await renderApp({ user: QUARRY_USERS.supervisor });

    await choosePreference('Language', 'Español');

    expect(screen.getByText('Shift boss')).toBeVisible();
  });

  it('still applies after sign-out', async () => {
    await renderApp();
    await choosePreference('Language', 'Español');

    await pressButton('Cerrar sesión');

    expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeVisible();
  });

  it("follows a change of the phone's language", async () => {
    const { device } = await renderApp();

    act(() => device.setSystemLocale({ languageCodes: ['es'] }));

    expect(screen.getByText('No tiene nada asignado.')).toBeVisible();
  });
});

describe('the language switch on Sign-in', () => {
  it('keeps the typed text', async () => {
    await renderApp({ user: null });
    await enterText('E-mail', 'worker@example.com');

    await pressButton('Español');

    expect(screen.getByLabelText('Correo electrónico')).toHaveDisplayValue('worker@example.com');
  });

  it('translates a visible validation error', async () => {
    await renderApp({ user: null });
    await pressButton('Sign in');

    await pressButton('Español');

    expect(screen.getByText('Escriba su contraseña')).toBeVisible();
  });
});
