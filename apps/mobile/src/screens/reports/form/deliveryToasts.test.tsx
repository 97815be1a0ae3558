import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../../dev/demo';
import { enterText, pressButton, renderApp } from '../../../../../../test/support/jest';
import {
  changeTenant,
  openReportForm,
  renderFilledForm,
  REPORT_TITLE,
} from '../../../../../../test/support/jest/reportForm';

const URGENT_WARNING =
  /Nobody has received it yet. If it is urgent, tell your supervisor directly./;

async function renderIncidentForm() {
  const app = await renderApp();
  await changeTenant(app, {
    sites: [{ key: 'depot', name: 'Depot', lat: 0, lng: 0 }],
    form_templates: { incident: [], near_miss: [], observation: [] },
  });
  await openReportForm('Incident');
  await enterText('Title', REPORT_TITLE);
  return app;
}

it('says that an offline near miss is only on the phone, without a warning', async () => {
  const app = await renderFilledForm();
  await app.setAirplaneMode(true);

  await pressButton('Submit');

  expect(await screen.findByText('Saved on this phone')).toBeVisible();
  expect(screen.queryByText(URGENT_WARNING)).toBeNull();
});

it('does not say "sent" while the request is in flight', async () => {
  const app = await renderFilledForm();
  app.backend.injectFault('upsertRecord', { type: 'delay', until: new Promise(() => undefined) });

  await pressButton('Submit');

  expect(await screen.findByText('Sending it now.')).toBeVisible();
});

it('warns that nobody has received an offline incident', async () => {
  const app = await renderIncidentForm();
  await app.setAirplaneMode(true);

  await pressButton('Submit');

  expect(await screen.findByText(URGENT_WARNING)).toBeVisible();
});

it('warns when the phone is online but the first attempt for an incident fails', async () => {
  const app = await renderIncidentForm();
  app.backend.injectFault('upsertRecord', { type: 'captive_portal' }, Infinity);

  await pressButton('Submit');

  expect(await screen.findByText(URGENT_WARNING)).toBeVisible();
});

it('replaces the warning with a confirmation when the incident arrives', async () => {
  const app = await renderIncidentForm();
  await app.setAirplaneMode(true);
  await pressButton('Submit');
  await screen.findByText(URGENT_WARNING);

  await app.setAirplaneMode(false);

  await waitForElementToBeRemoved(() => screen.getByText('Report sent'));
  expect(screen.queryByText(URGENT_WARNING)).toBeNull();
});

describe('after the session has ended', () => {
  async function disableAccount(app) {
    app.backend.setUserActive(DEMO_USERS.worker.email, false);
    await app.syncNow();
  }

  it('says that a report is sent only after the next sign-in', async () => {
    await disableAccount(await renderFilledForm());

    await pressButton('Submit');

    expect(await screen.findByText('It will be sent after you sign in again.')).toBeVisible();
  });

  it('warns that nobody has received an incident', async () => {
    await disableAccount(await renderIncidentForm());

    await pressButton('Submit');

    expect(await screen.findByText(URGENT_WARNING)).toBeVisible();
  });
});
