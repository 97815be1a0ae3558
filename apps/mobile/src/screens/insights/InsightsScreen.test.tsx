import { screen } from '@testing-library/react-native';
import { CONSTRUCTION_TENANT, DEMO_USERS, type TenantFile } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { seedOldReport } from '../../../../../test/support/archiveFixtures';
import { pressButton, pressRadio, renderApp, selectOption } from '../../../../../test/support/jest';
import { getDateFromToday, seedAction } from '../../../../../test/support/workFixtures';

/** One incident in the default period, and a report and an overdue action from before it. */
function renderOfficeApp(tenantChanges: Partial<TenantFile> = {}) {
  const backend = createDemoBackend();
  backend.applyTenant({ ...CONSTRUCTION_TENANT, ...tenantChanges });
  const { sites } = backend.getTenantConfig(CONSTRUCTION_TENANT.slug);
  const site_id = sites.find(({ name }) => name === 'North Yard')!.id;
  seedOldReport(backend, { type: 'incident', site_id, likelihood: 4, consequence: 3 }, 2);
  const { created_at } = seedOldReport(backend, {}, 200);
  seedAction(backend, { created_at, due_date: getDateFromToday(-5) });
  return renderApp({ backend, user: DEMO_USERS.office });
}

it('is not offered to a worker', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: 'Insights' })).toBeNull();
});

it('describes its totals and charts to screen readers', async () => {
  await renderOfficeApp();

  await pressButton('Insights');

  expect(await screen.findByLabelText('Reports: 1, In this period')).toBeVisible();
  expect(screen.getByLabelText('Overdue actions: 1, 1 raised earlier')).toBeVisible();
  expect(screen.getByLabelText(/^Incident: 1 report\. Week of .*: 1$/)).toBeVisible();
  expect(screen.getByLabelText('Likelihood 4, consequence 3, High: 1 report')).toBeVisible();
});

it('filters by period', async () => {
  await renderOfficeApp();
  await pressButton('Insights');

  await pressButton('Period: Last 12 weeks');
  await pressRadio('All time');

  expect(await screen.findByLabelText('Reports: 2, In this period')).toBeVisible();
});

it('shows an empty state for a site without records', async () => {
  await renderOfficeApp();
  await pressButton('Insights');

  selectOption('Site', 'Depot');

  expect(await screen.findByText('Nothing in this period')).toBeVisible();
});

it('omits the modules that the role lacks', async () => {
  await renderOfficeApp({ role_modules: { office: ['reports'] } });

  await pressButton('Insights');

  expect(await screen.findByText('Reports per week')).toBeVisible();
  expect(screen.queryByText(/actions|inspections/i)).toBeNull();
});

it('loads automatically on reconnect', async () => {
  const app = await renderOfficeApp();
  await app.setAirplaneMode(true);
  await pressButton('Insights');
  expect(screen.getByText('Insights need a connection')).toBeVisible();

  await app.setAirplaneMode(false);

  expect(await screen.findByText('Reports per week')).toBeVisible();
});

it('retries a failed load', async () => {
  const app = await renderOfficeApp();
  app.backend.injectFault('getInsights', { type: 'status', status: 500 });
  await pressButton('Insights');

  await pressButton('Try again');

  expect(await screen.findByText('Reports per week')).toBeVisible();
});

describe('the list behind an action total', () => {
  async function openInsights() {
    const backend = createDemoBackend();
    const { sites } = backend.getTenantConfig(CONSTRUCTION_TENANT.slug);
    const site_id = sites.find(({ name }) => name === 'Depot')!.id;
    const due_date = getDateFromToday(-5);
    seedAction(backend, { title: 'Record A', due_date });
    seedAction(backend, { title: 'Record B', due_date: getDateFromToday(5), site_id });
    seedAction(backend, { title: 'Record C', due_date, status: 'closed' });
    await renderApp({ backend, user: DEMO_USERS.office });
    await pressButton('Insights');
  }

  function listTitles() {
    return screen.getAllByText(/^Record [A-Z]$/).map(({ props }) => props.children);
  }

  it.each([
    [/^Open actions: 2/, ['Record A', 'Record B']],
    [/^Overdue actions: 1/, ['Record A']],
  ])('for %s has %j', async (label, expectedTitles) => {
    await openInsights();

    await pressButton(label);

    expect(listTitles()).toEqual(expectedTitles);
  });

  it('keeps the site filter', async () => {
    await openInsights();
    selectOption('Site', 'Depot');

    await pressButton(/^Open actions: 1/);

    expect(listTitles()).toEqual(['Record B']);
  });
});
