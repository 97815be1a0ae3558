import { act, screen } from '@testing-library/react-native';
import { CONSTRUCTION_TENANT } from '../../../../../../dev/demo';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../../../test/support/jest';
import {
  changeTenant,
  getSiteId,
  openReportForm,
  renderFilledForm,
  REPORT_TITLE,
  setLocationResult,
  submitReport,
} from '../../../../../../test/support/jest/reportForm';

const RIVERSIDE_FIX = { lat: 53.41, lng: -2.99, accuracyMeters: 10 };

describe('the title', () => {
  it('keeps a paste over the limit and shows the limit before Submit', async () => {
    await renderFilledForm();

    await enterText('Title', 'a'.repeat(130));

    expect(screen.getByText('130 of 120')).toBeVisible();
    expect(screen.getByText('Shorten this to 120 characters or fewer')).toBeVisible();
  });

  it('counts an emoji as one character', async () => {
    const app = await renderFilledForm();

    await enterText('Title', '🚧'.repeat(120));

    expect((await submitReport(app)).title).toBe('🚧'.repeat(120));
  });

  it('changes without re-rendering the other controls', async () => {
    await renderFilledForm();
    const labels = ['Camera', 'Description', 'When', 'Edit location', 'Yes', 'Submit'];
    const previousProps = labels.map((label) => screen.getByLabelText(label).props);

    await enterText('Title', 'Another title');

    const rerenderedLabels = labels.filter(
      (label, index) => screen.getByLabelText(label).props !== previousProps[index],
    );
    expect(rerenderedLabels).toEqual([]);
  });
});

describe('the time', () => {
  it('defaults to the time at which the form opened', async () => {
    const startTimeMs = Date.now();

    const report = await submitReport(await renderFilledForm());

    expect(Date.parse(report.occurred_at)).toBeGreaterThanOrEqual(startTimeMs);
    expect(Date.parse(report.occurred_at)).toBeLessThanOrEqual(Date.now());
  });

  it('is submitted as picked', async () => {
    const app = await renderFilledForm();

    await pressButton('When');
    await act(async () => app.device.dateTimePicker.confirm(new Date('2026-03-15T09:12:00Z')));

    expect((await submitReport(app)).occurred_at).toBe('2026-03-15T09:12:00.000Z');
  });

  it('cannot be picked in the future', async () => {
    const app = await renderFilledForm();

    await pressButton('When');

    expect(app.device.dateTimePicker.getProps()?.maximumDate?.getTime()).toBeLessThanOrEqual(
      Date.now(),
    );
  });
});

describe('the site', () => {
  async function renderSecondForm() {
    const app = await renderApp();
    await openReportForm();
    await enterText('Title', 'Earlier report');
    selectOption('Site', 'Depot');
    await submitReport(app);
    await openReportForm();
    await enterText('Title', REPORT_TITLE);
    return app;
  }

  it('is the last one used while there is no fix', async () => {
    const app = await renderSecondForm();

    expect((await submitReport(app)).site_id).toBe(getSiteId(app, 'Depot'));
  });

  it('becomes the nearest one when a fix arrives', async () => {
    const app = await renderSecondForm();

    await setLocationResult(app, { status: 'fix', fix: RIVERSIDE_FIX });

    expect((await submitReport(app)).site_id).toBe(getSiteId(app, 'Riverside'));
  });

  it("stays the user's choice when a fix arrives", async () => {
    const app = await renderSecondForm();
    selectOption('Site', 'North Yard');

    await setLocationResult(app, { status: 'fix', fix: RIVERSIDE_FIX });

    expect((await submitReport(app)).site_id).toBe(getSiteId(app, 'North Yard'));
  });

  it('is marked and kept after its retirement', async () => {
    const app = await renderFilledForm();

    await changeTenant(app, {
      sites: CONSTRUCTION_TENANT.sites.filter(({ name }) => name !== 'North Yard'),
    });

    expect(screen.getByText('No longer in use')).toBeVisible();
    expect((await submitReport(app)).site_id).toBe(getSiteId(app, 'North Yard'));
  });
});
