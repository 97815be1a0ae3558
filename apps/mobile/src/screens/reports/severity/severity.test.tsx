import { screen } from '@testing-library/react-native';
import { DEMO_USERS, QUARRY_TENANT } from '../../../../../../dev/demo';
import {
  enterText,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
  waitForDoubleTapGuard,
} from '../../../../../../test/support/jest';
import {
  changeTenant,
  openReportForm,
  REPORT_TITLE,
  submitReport,
} from '../../../../../../test/support/jest/reportForm';
import { openReport, readServerReport } from '../../../../../../test/support/jest/reviewFixtures';

const { supervisor } = DEMO_USERS;
const SMALL_MATRIX = { severity_matrix: QUARRY_TENANT.severity_matrix };

async function selectHighSeverity() {
  await pressButton(/Set severity/);
  await pressRadio('Likelihood 4, consequence 3: 12, High');
}

describe('the severity picker in Report detail', () => {
  it("has one cell for each pair of the tenant's levels", async () => {
    await changeTenant(await openReport(supervisor), SMALL_MATRIX);

    await pressButton(/Set severity/);

    expect(screen.getAllByLabelText(/^Likelihood \d, consequence/)).toHaveLength(12);
    expect(screen.getByLabelText('Likelihood 3, consequence 4: 12, Intolerable')).toBeOnTheScreen();
  });

  it('shows the score while offline', async () => {
    const app = await openReport(supervisor);
    await app.setAirplaneMode(true);

    await selectHighSeverity();
    await pressButton('Save severity');

    expect(screen.getByRole('button', { name: /Likelihood 4 × consequence 3/ })).toHaveTextContent(
      /^12High/,
    );
  });

  it('ignores a second tap that lands on Approve under the sheet', async () => {
    const app = await openReport(supervisor);
    await selectHighSeverity();
    await waitForDoubleTapGuard();

    jest.useFakeTimers();
    await pressButton('Save severity');
    await pressButton('Approve');
    jest.useRealTimers();

    expect(await readServerReport(app)).toMatchObject({ risk_score: 12, status: 'in_review' });
  });
});

describe('the severity picker in New report', () => {
  async function renderFormWithSeverity() {
    const app = await renderApp({ user: supervisor });
    await openReportForm();
    await enterText('Title', REPORT_TITLE);
    selectOption('Site', 'Depot');
    await selectHighSeverity();
    await pressButton('Save severity');
    await waitForDoubleTapGuard();
    return app;
  }

  it('is hidden from a worker', async () => {
    await renderApp();

    await openReportForm();

    expect(screen.queryByText('Severity')).not.toBeOnTheScreen();
  });

  it('sends the levels with the report', async () => {
    const app = await renderFormWithSeverity();

    expect(await submitReport(app)).toMatchObject({ likelihood: 4, consequence: 3 });
  });

  it('sends no levels after Remove', async () => {
    const app = await renderFormWithSeverity();

    await pressButton(/Likelihood 4/);
    await pressButton('Remove');
    await waitForDoubleTapGuard();

    expect(await submitReport(app)).toMatchObject({ risk_score: null });
  });

  it('asks for new levels when the matrix no longer has them', async () => {
    await changeTenant(await renderFormWithSeverity(), SMALL_MATRIX);

    await pressButton('Submit');

    expect(await screen.findByText(/Set the severity again/)).toBeOnTheScreen();
  });
});
