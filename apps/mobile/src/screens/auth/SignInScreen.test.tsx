import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../dev/demo';
import { pressButton, renderApp, waitForTabTransition } from '../../../../../test/support/jest';

const { newWorker } = DEMO_USERS;

async function submitCredentials({ email, password }) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
  await waitForTabTransition();
}

describe('SignInScreen', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ user: null });
  });

  it('opens the Dashboard for valid credentials', async () => {
    await submitCredentials(newWorker);

    expect(await screen.findByText('Nothing assigned to you.')).toBeOnTheScreen();
  });

  it('names each empty field', async () => {
    await submitCredentials({ email: ' ', password: '' });

    expect(screen.getByText('Enter your e-mail')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it.each([
    ['an unknown e-mail', { email: 'unknown@example.com' }],
    ['a wrong password', { password: newWorker.password.toUpperCase() }],
  ])('asks the user to check both fields after %s', async (_caseName, overrides) => {
    await submitCredentials({ ...newWorker, ...overrides });

    expect(await screen.findByText('Account not found or disabled')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Check both your e-mail and your password.*administrator/),
    ).toBeOnTheScreen();
  });

  it('refuses a disabled account', async () => {
    app.backend.setUserActive(newWorker.email, false);

    await submitCredentials(newWorker);

    expect(await screen.findByText('Account not found or disabled')).toBeOnTheScreen();
  });

  it.each([
    [{ type: 'drop_request' }, 'No connection — sign in once online'],
    [{ type: 'captive_portal' }, 'No connection — sign in once online'],
    [{ type: 'status', status: 429 }, 'Too many attempts'],
    [{ type: 'status', status: 503 }, 'Sign-in is not available right now'],
  ])('explains the fault %j', async (fault, expectedMessage) => {
    app.backend.injectFault('signIn', fault);

    await submitCredentials(newWorker);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says when the session cannot be stored', async () => {
    app.phone.secureStore.isLocked = true;

    await submitCredentials(newWorker);

    expect(await screen.findByText('This phone could not save your sign-in')).toBeOnTheScreen();
  });

  it('keeps the credentials for a retry after a failure', async () => {
    app.backend.injectFault('signIn', { type: 'drop_request' });
    await submitCredentials(newWorker);

    await pressButton('Sign in');
    await waitForTabTransition();

    expect(await screen.findByText('Nothing assigned to you.')).toBeOnTheScreen();
  });

  it('masks the password until the user reveals it', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
