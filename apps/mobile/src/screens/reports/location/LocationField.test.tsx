import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../../../test/support/jest';
import {
  getSiteId,
  openReportForm,
  renderFilledForm,
  REPORT_TITLE,
  setLocationResult,
  submitReport,
} from '../../../../../../test/support/jest/reportForm';

const LATER_RESULT = { status: 'fix', fix: { lat: 51.5, lng: -0.12, accuracyMeters: 20 } } as const;

async function renderFormWithoutFix() {
  const app = await renderApp();
  await openReportForm();
  selectOption('Site', 'Depot');
  await enterText('Title', REPORT_TITLE);
  return app;
}

async function saveCoordinates(latitude: string, longitude: string) {
  await enterText('Latitude', latitude);
  await enterText('Longitude', longitude);
  await pressButton('Save location');
}

it('shows a fix with its accuracy', async () => {
  await renderFilledForm();

  expect(screen.getByText('53.4808, -2.2426 · within 6 m')).toBeVisible();
});

it('submits with the site alone when GPS never returns a fix', async () => {
  const app = await renderFormWithoutFix();

  expect(await submitReport(app)).toMatchObject({
    site_id: getSiteId(app, 'Depot'),
    lat: null,
    lng: null,
  });
});

it.each([
  ['denied', 'Location is off'],
  ['unavailable', 'Location not found'],
] as const)('says that the site alone is used when the result is %s', async (status, title) => {
  const app = await renderFormWithoutFix();

  await setLocationResult(app, { status });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText('The site alone will be used')).toBeVisible();
});

it('keeps entered coordinates when a late fix arrives', async () => {
  const app = await renderFormWithoutFix();
  await pressButton('Add location');
  await saveCoordinates('53.5', '-2.25');

  await setLocationResult(app, LATER_RESULT);

  expect(await submitReport(app)).toMatchObject({ lat: 53.5, lng: -2.25 });
});

it('keeps a removal when a late fix arrives', async () => {
  const app = await renderFormWithoutFix();
  await pressButton('Add location');
  await pressButton('Remove location');

  await setLocationResult(app, LATER_RESULT);

  expect(await submitReport(app)).toMatchObject({ lat: null, lng: null });
});

it('removes a captured location', async () => {
  const app = await renderFilledForm();

  await pressButton('Edit location');
  await pressButton('Remove location');

  expect(await submitReport(app)).toMatchObject({ lat: null, lng: null });
});

it('refuses a latitude out of range', async () => {
  await renderFilledForm();

  await pressButton('Edit location');
  await saveCoordinates('91', '0');

  expect(await screen.findByText('Enter -90 to 90')).toBeVisible();
});

it('takes no fix for a resumed draft', async () => {
  const app = await renderFormWithoutFix();
  await pressButton('Back');
  await setLocationResult(app, LATER_RESULT);

  await pressButton(new RegExp(`^${REPORT_TITLE}`));

  expect(screen.getByText('No location')).toBeVisible();
});

it('takes another fix on request', async () => {
  const app = await renderFilledForm();
  await setLocationResult(app, LATER_RESULT);

  await pressButton('Edit location');
  await pressButton('Use my current location');

  expect(await screen.findByText('51.5000, -0.1200 · within 20 m')).toBeVisible();
});

it('keeps the location when a requested fix fails', async () => {
  const app = await renderFilledForm();
  await setLocationResult(app, { status: 'unavailable' });

  await pressButton('Edit location');
  await pressButton('Use my current location');

  expect(await screen.findByText('Location not updated')).toBeVisible();
  expect(screen.getByText(/53.4808, -2.2426/)).toBeVisible();
});

describe('typed coordinates', () => {
  async function enterCoordinates() {
    await renderApp();
    await openReportForm();
    await pressButton('Add location');
    await enterText('Latitude', '53.4');
    await enterText('Longitude', '-2.9');
  }

  it('need a confirmation before the sheet discards them', async () => {
    await enterCoordinates();

    await pressButton('Close');

    expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
  });

  it('keep an otherwise empty draft', async () => {
    await enterCoordinates();
    await pressButton('Save location');

    await pressButton('Back');

    expect(await screen.findByText('No title yet')).toBeOnTheScreen();
  });
});
