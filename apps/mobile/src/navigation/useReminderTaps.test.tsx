import { act, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../dev/demo';
import { createDemoBackend } from '../../../../dev/fake-backend';
import {
  enqueueReport,
  enterText,
  pressButton,
  renderApp,
  waitForDoubleTapGuard,
  waitForTabTransition,
  type RenderedApp,
} from '../../../../test/support/jest';
import { openReportForm } from '../../../../test/support/jest/reportForm';
import {
  seedAction,
  seedReport,
  seedScaffoldInspection,
} from '../../../../test/support/workFixtures';

const ACTION_DESCRIPTION = 'East edge is open above the walkway.';

async function renderWithAction() {
  const backend = createDemoBackend();
  seedAction(backend);
  return renderApp({ backend });
}

async function renderWithUnsentReport() {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await enqueueReport(app, 'Loose coupler');
  return app;
}

/** Leaves the app, which schedules its reminders, and returns the first one. */
async function leaveApp({ phone }: RenderedApp) {
  await act(async () => phone.setForeground(false));
  return phone.notifications.listScheduled()[0]!;
}

async function tapFirstReminder(app: RenderedApp) {
  const notification = await leaveApp(app);
  await act(async () => {
    app.phone.setForeground(true);
    app.phone.notifications.tapNotification(notification);
  });
  await waitForTabTransition();
}

async function launchFromFirstReminder(app: RenderedApp) {
  const notification = await leaveApp(app);
  screen.unmount();
  app.phone.notifications.tapNotification(notification);
  await app.restartApp();
}

it('opens the record of a reminder', async () => {
  const app = await renderWithAction();

  await tapFirstReminder(app);

  expect(screen.getByText(ACTION_DESCRIPTION)).toBeOnTheScreen();
});

it.each([
  ['My open actions', seedAction],
  ['Inspections due', seedScaffoldInspection],
])('opens %s for a reminder of several records', async (title, seedWork) => {
  const backend = createDemoBackend();
  seedWork(backend);
  seedWork(backend);
  const app = await renderApp({ backend });

  await tapFirstReminder(app);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('opens a report that a background refresh announced', async () => {
  const app = await renderApp({ user: DEMO_USERS.supervisor });
  const { notifications } = app.phone;
  await leaveApp(app);
  seedReport(app.backend);
  await app.restartApp();

  await act(async () => notifications.tapNotification(notifications.listDelivered()[0]!));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

it('opens the Sync tab for unsent work', async () => {
  const app = await renderWithUnsentReport();

  await tapFirstReminder(app);

  expect(screen.getByRole('heading', { name: 'Sync queue' })).toBeOnTheScreen();
});

it('opens the record from a cold start', async () => {
  const app = await renderWithAction();

  await launchFromFirstReminder(app);

  expect(screen.getByText(ACTION_DESCRIPTION)).toBeOnTheScreen();
});

it('opens the Sync tab from a cold start', async () => {
  const app = await renderWithUnsentReport();

  await launchFromFirstReminder(app);

  expect(screen.getByRole('heading', { name: 'Sync queue' })).toBeOnTheScreen();
});

it('does not open the record again at the next start', async () => {
  const app = await renderWithAction();
  await launchFromFirstReminder(app);

  await app.restartApp();

  expect(screen.queryByText(ACTION_DESCRIPTION)).toBeNull();
});

it('adds no second screen for a record that is already open', async () => {
  const app = await renderWithAction();
  await tapFirstReminder(app);

  await tapFirstReminder(app);
  await pressButton('Back');

  expect(screen.queryByText(ACTION_DESCRIPTION)).toBeNull();
});

it("ignores another user's reminder", async () => {
  const workerApp = await renderWithAction();
  const notification = await leaveApp(workerApp);
  screen.unmount();
  const { phone } = await renderApp({ backend: workerApp.backend, user: DEMO_USERS.supervisor });

  await act(async () => phone.notifications.tapNotification(notification));

  expect(screen.queryByText(ACTION_DESCRIPTION)).toBeNull();
});

it.each([
  ['a record', renderWithAction],
  ['the Sync queue', renderWithUnsentReport],
])('keeps a form in progress one step behind %s', async (_subject, renderWithWork) => {
  const app = await renderWithWork();
  await openReportForm();
  await enterText('Title', 'Open edge');

  await tapFirstReminder(app);
  await pressButton('Back');

  expect(screen.getByDisplayValue('Open edge')).toBeOnTheScreen();
});

it("stays on a form that belongs to the reminder's record", async () => {
  const app = await renderWithAction();
  await tapFirstReminder(app);
  await waitForDoubleTapGuard();
  await pressButton('Mark done');

  await tapFirstReminder(app);

  expect(screen.getByRole('heading', { name: 'Mark done' })).toBeOnTheScreen();
});
