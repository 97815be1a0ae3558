import { screen, waitFor } from '@testing-library/react-native';
import {
  enqueueReport,
  enterText,
  openTab,
  pressButton,
  renderApp,
  waitForTabTransition,
  type RenderedApp,
} from '../../../../../test/support/jest';
import {
  openReportForm,
  REPORT_TITLE,
  resumeDraft,
} from '../../../../../test/support/jest/reportForm';
import { CountTileGrid } from '../dashboard/CountTileGrid';

jest.mock('../dashboard/CountTileGrid', () => ({ CountTileGrid: jest.fn() }));

const RENDER_ERROR = new Error('injected render error');
const CRASH_TITLE = 'Something went wrong';

function throwRenderError(): never {
  throw RENDER_ERROR;
}

/** Types a title into a new report, then opens a date picker that throws. */
async function crashReportForm(app: RenderedApp) {
  app.device.DateTimePicker = throwRenderError;
  await openReportForm();
  await enterText('Title', REPORT_TITLE);
  await pressButton('When');
}

async function pressRestart() {
  await pressButton('Restart Toeboard');
  await waitForTabTransition();
}

beforeEach(() => {
  jest.mocked(CountTileGrid).mockReset();
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.mocked(console.error).mockRestore());

describe('after a form crashes', () => {
  it('says that drafts and queued work are safe', async () => {
    await crashReportForm(await renderApp());

    expect(screen.getByText(/Your drafts and queued work are safe/)).toBeVisible();
  });

  it('logs the error', async () => {
    const app = await renderApp();

    await crashReportForm(app);

    expect(app.device.loggedErrors).toEqual([RENDER_ERROR]);
  });

  it('restarts on the Dashboard', async () => {
    await crashReportForm(await renderApp());

    await pressRestart();

    expect(screen.getByText('Example Construction · Field worker')).toBeVisible();
  });

  it('keeps the typed text in the draft', async () => {
    await crashReportForm(await renderApp());

    await pressRestart();
    await resumeDraft();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(REPORT_TITLE);
  });

  it('writes the typed text to storage without a restart', async () => {
    const app = await renderApp();

    await crashReportForm(app);

    await waitFor(() =>
      expect([...app.phone.durableStore.rows.values()]).toContainEqual(
        expect.stringContaining(REPORT_TITLE),
      ),
    );
  });

  it('sends the queue without a restart', async () => {
    const app = await renderApp();
    await app.setAirplaneMode(true);
    await enqueueReport(app, 'Loose board');
    await crashReportForm(app);

    await app.setAirplaneMode(false);

    expect(screen.getByText(CRASH_TITLE)).toBeVisible();
    expect(app.backend.listReports()).toMatchObject([{ title: 'Loose board' }]);
  });
});

describe('when the Dashboard crashes on every render', () => {
  beforeEach(async () => {
    jest.mocked(CountTileGrid).mockImplementation(throwRenderError);
    await renderApp();
  });

  it('shows the crash screen', () => {
    expect(screen.getByText(CRASH_TITLE)).toBeVisible();
  });

  it('opens another tab', async () => {
    await openTab('Sync');

    expect(screen.getByText('Everything is sent')).toBeVisible();
  });

  it('opens a new report', async () => {
    await pressButton('New report');

    expect(screen.getByText('What happened?')).toBeVisible();
  });

  it('shows the Dashboard on retry once the error stops', async () => {
    jest.mocked(CountTileGrid).mockReset();

    await pressButton('Try again');

    expect(screen.getByText('Nothing assigned to you.')).toBeVisible();
  });
});
