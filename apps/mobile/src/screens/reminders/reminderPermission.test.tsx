import { act, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../dev/demo';
import { createDemoBackend, type FakeBackend } from '../../../../../dev/fake-backend';
import { FakePhone } from '../../../../../dev/fakes/runtime';
import { generateId } from '../../../../../test/support/builders';
import { enqueueReport, openTab, pressButton, renderApp } from '../../../../../test/support/jest';
import { seedAction, seedReport } from '../../../../../test/support/workFixtures';
import type { NotificationPermission } from '../../store';

const OFFER_TITLE = 'Get reminders';

function renderWithPermission(
  permission: NotificationPermission,
  seedWork?: (backend: FakeBackend) => void,
  user = DEMO_USERS.worker,
) {
  const backend = createDemoBackend();
  seedWork?.(backend);
  const phone = new FakePhone({ backend, generateId });
  phone.notifications.setPermission(permission);
  return renderApp({ backend, phone, user });
}

describe('the offer on the Dashboard', () => {
  it('is absent while the user has nothing to be reminded of', async () => {
    await renderWithPermission('undetermined');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('appears for an assignment, without a prompt', async () => {
    const { phone } = await renderWithPermission('undetermined', seedAction);

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    expect(phone.notifications.getState().permission).toBe('undetermined');
  });

  it('appears for an approval', async () => {
    await renderWithPermission('undetermined', seedReport, DEMO_USERS.supervisor);

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('appears for work that is queued offline', async () => {
    const app = await renderWithPermission('undetermined');
    await app.setAirplaneMode(true);

    await enqueueReport(app, 'Loose coupler');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it.each(['granted', 'denied'] as const)('is absent when permission is %s', async (permission) => {
    await renderWithPermission(permission, seedAction);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('requests the permission on Turn on', async () => {
    const { phone } = await renderWithPermission('undetermined', seedAction);

    await pressButton('Turn on');

    expect(phone.notifications.getState().permission).toBe('granted');
  });

  it('disappears after a denial that leaves the permission undetermined', async () => {
    const { phone } = await renderWithPermission('undetermined', seedAction);
    phone.notifications.answerPrompt = () => 'undetermined';

    await pressButton('Turn on');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderWithPermission('undetermined', seedAction);

    await pressButton('Not now');
    await act(async () => app.phone.setForeground(false));
    await app.restartApp();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('the row in Profile', () => {
  it('turns reminders on', async () => {
    await renderWithPermission('undetermined');
    await openTab('Profile');

    await pressButton(/Off · Tap to turn on/);

    expect(screen.getByText('On · Change in phone settings')).toBeOnTheScreen();
  });

  it.each(['granted', 'denied'] as const)(
    'opens the settings when permission is %s',
    async (permission) => {
      const { device } = await renderWithPermission(permission);
      await openTab('Profile');

      await pressButton(/Reminders/);

      expect(device.isSettingsOpen).toBe(true);
    },
  );

  it('shows a change in the settings when the user returns', async () => {
    const app = await renderWithPermission('granted');
    await openTab('Profile');

    await act(async () => app.phone.setForeground(false));
    app.phone.notifications.setPermission('denied');
    await act(async () => app.phone.setForeground(true));

    expect(screen.getByText('Off · Turn on in phone settings')).toBeOnTheScreen();
  });
});
