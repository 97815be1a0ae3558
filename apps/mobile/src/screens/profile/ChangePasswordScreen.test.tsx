import { screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../dev/demo';
import { enterText, openTab, pressButton, renderApp } from '../../../../../test/support/jest';

const { email, password: CURRENT_PASSWORD } = DEMO_USERS.worker;
const NEW_PASSWORD = `${CURRENT_PASSWORD}-2`;

async function openForm() {
  const app = await renderApp();
  await openTab('Profile');
  await pressButton('Change password');
  return app;
}

async function submitForm(
  currentPassword = CURRENT_PASSWORD,
  newPassword = NEW_PASSWORD,
  confirmation = newPassword,
) {
  await enterText('Current password', currentPassword);
  await enterText('New password', newPassword);
  await enterText('Repeat new password', confirmation);
  await pressButton('Save new password');
}

it('changes the password and says that other devices are signed out', async () => {
  const { backend } = await openForm();

  await submitForm();

  expect(await screen.findByText('Your other devices have been signed out.')).toBeOnTheScreen();
  await expect(backend.signIn({ email, password: NEW_PASSWORD })).resolves.toHaveProperty(
    'access_token',
  );
});

it.each([
  ['Enter your current password', '', NEW_PASSWORD, NEW_PASSWORD],
  ['This is not your current password', `${CURRENT_PASSWORD}?`, NEW_PASSWORD, NEW_PASSWORD],
  ['Use at least 8 characters', CURRENT_PASSWORD, 'x'.repeat(7), 'x'.repeat(7)],
  [
    'Choose a different password from your current one',
    CURRENT_PASSWORD,
    CURRENT_PASSWORD,
    CURRENT_PASSWORD,
  ],
  ['This does not match the new password', CURRENT_PASSWORD, NEW_PASSWORD, `${NEW_PASSWORD}?`],
])('shows "%s"', async (expectedError, currentPassword, newPassword, confirmation) => {
  await openForm();

  await submitForm(currentPassword, newPassword, confirmation);

  expect(await screen.findByText(expectedError)).toBeVisible();
});

it.each([
  ['Too many attempts', { type: 'status', status: 429 }],
  ['Could not confirm the change', { type: 'drop_response' }],
] as const)('shows "%s" and keeps what was typed', async (expectedTitle, fault) => {
  const { backend } = await openForm();
  backend.injectFault('changePassword', fault);

  await submitForm();

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

it('is disabled offline, with the reason', async () => {
  const app = await openForm();

  await app.setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Save new password' })).toBeDisabled();
  expect(screen.getByText('You need a connection to change your password.')).toBeVisible();
});
