import { screen } from '@testing-library/react-native';
import { QUARRY_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { createDraft, pressButton, renderApp } from '../../../../../test/support/jest';
import {
  changeTenant,
  REPORT_TITLE,
  resumeDraft,
} from '../../../../../test/support/jest/reportForm';

async function renderWithoutConfig() {
  const backend = createDemoBackend();
  backend.injectFault('getConfig', { type: 'drop_request' }, Infinity);
  const app = await renderApp({ backend });
  await pressButton('New report');
  return app;
}

it("names the report types in the tenant's terminology", async () => {
  await renderApp({ user: QUARRY_USERS.worker });

  await pressButton('New report');

  expect(screen.getAllByRole('button', { name: /^(Accident|Close call|Hazard)/ })).toHaveLength(3);
});

it('offers no form while no configuration is cached', async () => {
  await renderWithoutConfig();

  expect(screen.getByText("Connect once to load your organisation's forms")).toBeVisible();
  expect(screen.queryByText('Near miss')).toBeNull();
});

it('offers the forms once a retry has loaded the configuration', async () => {
  const app = await renderWithoutConfig();
  app.backend.clearFaults();

  await pressButton('Try again');

  expect(await screen.findByText('Near miss')).toBeVisible();
});

it('explains that the reports module is disabled', async () => {
  const app = await renderApp();
  await pressButton('New report');

  await changeTenant(app, { modules: ['actions'] });

  expect(screen.getByText('Reporting is not turned on for you')).toBeVisible();
  expect(screen.queryByText('Near miss')).toBeNull();
});

it('resumes a draft', async () => {
  await createDraft(await renderApp(), REPORT_TITLE);

  await resumeDraft();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(REPORT_TITLE);
});

it.each([
  ['Delete draft', 0],
  ['Keep draft', 1],
])('after "%s" in the confirmation, lists %d drafts', async (buttonName, draftCount) => {
  await createDraft(await renderApp(), REPORT_TITLE);
  await pressButton('New report');

  await pressButton(`Delete draft: ${REPORT_TITLE}`);
  await pressButton(buttonName);

  expect(screen.queryAllByText(REPORT_TITLE)).toHaveLength(draftCount);
});
