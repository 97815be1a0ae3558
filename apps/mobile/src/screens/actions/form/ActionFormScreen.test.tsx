import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../../dev/demo';
import { createDemoBackend } from '../../../../../../dev/fake-backend';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../../../test/support/jest';
import { findServerAction } from '../../../../../../test/support/jest/actionFixtures';
import {
  ACTION_TITLE,
  getDateFromToday,
  seedReport,
} from '../../../../../../test/support/workFixtures';

async function openReport(backend) {
  const report = seedReport(backend, {}, DEMO_USERS.supervisor);
  const app = await renderApp({ backend, user: DEMO_USERS.supervisor });
  await openTab('Records');
  await pressButton(new RegExp(report.title));
  return { app, report };
}

async function openFormFromReport(backend = createDemoBackend()) {
  const result = await openReport(backend);
  await pressButton(/^Raise /);
  return result;
}

function createBackend(tenantOverrides) {
  const backend = createDemoBackend();
  backend.applyTenant({ ...CONSTRUCTION_TENANT, ...tenantOverrides });
  return backend;
}

async function fillRequiredFields() {
  await enterText('Title', ACTION_TITLE);
  selectOption('Owner', 'Demo Worker');
  fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));
}

describe('raising an action from a report', () => {
  it('links it to the report and its site', async () => {
    const { app, report } = await openFormFromReport();
    await fillRequiredFields();
    await pressButton('Raise');
    await app.waitForSync();
    expect(findServerAction(app.backend)).toMatchObject({
      source_id: report.id,
      site_id: report.site_id,
      due_date: getDateFromToday(1),
    });
  });

  it('lists it on the report while offline', async () => {
    const { app } = await openFormFromReport();
    await app.setAirplaneMode(true);
    await fillRequiredFields();
    await pressButton('Raise');
    expect(await screen.findByText('Demo Worker · Due tomorrow')).toBeOnTheScreen();
  });

  it('names each missing field', async () => {
    await openFormFromReport();
    await enterText('Title', '');
    await pressButton('Raise');
    expect(await screen.findByText('Enter a title of at least 3 characters')).toBeOnTheScreen();
    expect(screen.getByText('Choose who will do it')).toBeOnTheScreen();
    expect(screen.getByText('Choose a due date')).toBeOnTheScreen();
  });

  it('offers no date before today in the picker', async () => {
    const { app } = await openFormFromReport();
    await pressButton('Due date');
    expect(app.device.dateTimePicker.getProps().minimumDate).toEqual(
      dayjs().startOf('day').toDate(),
    );
  });

  it('sends the calendar date that was picked', async () => {
    const { app } = await openFormFromReport();
    await fillRequiredFields();
    await pressButton('Due date');
    act(() => app.device.dateTimePicker.confirm(new Date(2099, 2, 15, 23, 30)));
    await pressButton('Raise');
    await app.waitForSync();
    expect(findServerAction(app.backend).due_date).toBe('2099-03-15');
  });

  it('leaves no draft when the form is left untouched', async () => {
    const { app } = await openFormFromReport();
    await pressButton('Back');
    expect(app.getStore().getState().drafts.entities).toEqual({});
  });

  it('resumes an unfinished form', async () => {
    await openFormFromReport();
    await enterText('Title', ACTION_TITLE);
    await pressButton('Back');
    await pressButton('Raise action');
    expect(screen.getByDisplayValue(ACTION_TITLE)).toBeOnTheScreen();
  });
});

describe('raising an action on its own', () => {
  it('lets a worker choose its site', async () => {
    const app = await renderApp();
    const [site] = app.backend.getTenantConfig(CONSTRUCTION_TENANT.slug).sites;
    await pressButton(/My open actions/);
    await pressButton('Raise action');
    await fillRequiredFields();
    selectOption('Site', site.name);
    await pressButton('Raise');
    await app.waitForSync();
    expect(findServerAction(app.backend)).toMatchObject({ source_type: 'none', site_id: site.id });
  });
});

describe("the tenant's configuration", () => {
  it('supplies the term in the form title', async () => {
    await openFormFromReport(createBackend({ terminology: { action: 'Task' } }));
    expect(screen.getByRole('heading', { name: 'New task' })).toBeOnTheScreen();
  });

  it('hides the Raise button from a role without the module', async () => {
    await openReport(createBackend({ role_modules: { supervisor: ['reports'] } }));
    expect(screen.queryByRole('button', { name: 'Raise action' })).toBeNull();
  });

  it('excludes an owner whose role lacks the module', async () => {
    await openFormFromReport(createBackend({ role_modules: { worker: ['reports'] } }));
    expect(() => selectOption('Owner', 'Demo Worker')).toThrow('has no option');
  });

  it('excludes an owner whose account is disabled', async () => {
    const backend = createDemoBackend();
    backend.setUserActive(DEMO_USERS.worker.email, false);
    await openFormFromReport(backend);
    expect(() => selectOption('Owner', 'Demo Worker')).toThrow('has no option');
  });
});
