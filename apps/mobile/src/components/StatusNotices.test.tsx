import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../dev/demo';
import {
  createDraft,
  enqueueReport,
  pressButton,
  renderApp,
  waitForTabTransition,
} from '../../../../test/support/jest';
import { updateReportDraft } from '../store';

const { worker } = DEMO_USERS;

async function renderDisabledAccountWithQueuedReport() {
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await enqueueReport(app, 'Loose board');
  app.backend.setUserActive(worker.email, false);
  await app.setAirplaneMode(false);
  return app;
}

describe('StatusNotices', () => {
  it('shows nothing while the session and the storage are healthy', async () => {
    await renderApp();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('tells a disabled user to contact their administrator', async () => {
    await renderDisabledAccountWithQueuedReport();

    expect(
      screen.getByText('Contact your administrator. Your unsent work is kept on this phone.'),
    ).toBeOnTheScreen();
  });

  it('sends the kept work after the user signs in again', async () => {
    const app = await renderDisabledAccountWithQueuedReport();
    app.backend.setUserActive(worker.email, true);

    await pressButton('Sign in again');
    fireEvent.changeText(await screen.findByLabelText('Password'), worker.password);
    await pressButton('Sign in');
    await waitForTabTransition();
    await screen.findByText('Nothing to send');

    expect(app.backend.listReports()).toMatchObject([{ title: 'Loose board' }]);
  });

  it('counts the stored items that could not be read', async () => {
    const app = await renderApp();
    const draftId = await createDraft(app, 'Loose board');
    const { rows } = app.phone.durableStore;
    const draftKey = [...rows.keys()].find((key) => key.includes(draftId))!;

    rows.set(draftKey, '{');
    await app.restartApp();

    expect(screen.getByText('1 saved item could not be read')).toBeOnTheScreen();
  });

  it('says when a change could not be saved', async () => {
    const app = await renderApp();
    const draftId = await createDraft(app, 'Loose board');

    app.phone.durableStore.injectFailure('multiSet');
    await app.dispatch(updateReportDraft(draftId, { title: 'Loose board on level 2' }));

    expect(await screen.findByText('Your latest changes are not saved')).toBeOnTheScreen();
  });

  it('warns when the storage is nearly full', async () => {
    const app = await renderApp();

    app.phone.files.availableBytes = 1024;
    await app.restartApp();

    expect(await screen.findByText('This phone is nearly full')).toBeOnTheScreen();
  });
});
