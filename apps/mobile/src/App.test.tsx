import { screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../dev/demo';
import { createDemoBackend } from '../../../dev/fake-backend';
import { FakeClock, FakePhone } from '../../../dev/fakes/runtime';
import { DAY_MS } from '../../../test/support/durations';
import { pressButton, renderApp, waitForTabTransition } from '../../../test/support/jest';

describe('App', () => {
  it('opens offline on a cached session', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);

    await app.restartApp();

    expect(screen.getByText('Example Construction · Field worker')).toBeOnTheScreen();
  });

  it('asks the same user to sign in after the cached session expired', async () => {
    const backend = createDemoBackend();
    const clock = new FakeClock();
    const app = await renderApp({ backend, phone: new FakePhone({ backend, clock }) });
    await app.setAirplaneMode(true);

    clock.shiftDate(91 * DAY_MS);
    await app.restartApp();

    expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(DEMO_USERS.worker.email);
  });

  it('opens on retry after the storage was unreadable at start', async () => {
    const app = await renderApp();
    app.phone.secureStore.isLocked = true;
    await app.restartApp();

    app.phone.secureStore.isLocked = false;
    await pressButton('Try again');
    await waitForTabTransition();

    expect(await screen.findByText('Nothing assigned to you.')).toBeOnTheScreen();
  });
});
