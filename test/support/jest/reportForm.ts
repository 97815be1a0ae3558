import { act, waitFor } from '@testing-library/react-native';
import type { TemplateField } from '@toeboard/shared';
import type { LocationResult } from '../../../apps/mobile/src/device/location/LocationProvider';
import { CONSTRUCTION_TENANT, type TenantFile } from '../../../dev/demo';
import { enterText, pressButton } from './interactions';
import { renderApp, type RenderedApp } from './renderApp';

export const REPORT_TITLE = 'Coupler fell from level 3';

export async function setLocationResult(app: RenderedApp, result: LocationResult) {
  await act(async () => app.device.location.setResult(result));
}

/** Changes the demo tenant on the backend, and lets the app refresh its configuration. */
export async function changeTenant(app: RenderedApp, changes: Partial<TenantFile>) {
  app.backend.applyTenant({ ...CONSTRUCTION_TENANT, ...changes });
  await app.syncNow();
}

export async function changeNearMissTemplate(app: RenderedApp, fields: TemplateField[]) {
  await changeTenant(app, {
    form_templates: { ...CONSTRUCTION_TENANT.form_templates, near_miss: fields },
  });
}

/** Goes from the Dashboard to an empty form. */
export async function openReportForm(typeName = 'Near miss') {
  await pressButton('New report');
  await pressButton(new RegExp(`^${typeName}`));
}

/** Goes from the Dashboard to the draft titled `REPORT_TITLE`. */
export async function resumeDraft() {
  await pressButton('New report');
  await pressButton(new RegExp(`^${REPORT_TITLE}`));
}

/** Opens a near miss with `fields` as its template, a title, and a fix at North Yard. */
export async function renderFilledForm(fields?: TemplateField[]) {
  const app = await renderApp();
  if (fields) await changeNearMissTemplate(app, fields);
  await openReportForm();
  await setLocationResult(app, {
    status: 'fix',
    fix: { lat: 53.4808, lng: -2.2426, accuracyMeters: 6 },
  });
  await enterText('Title', REPORT_TITLE);
  return app;
}

/** Presses Submit, and returns the report once the backend has it. */
export async function submitReport(app: RenderedApp) {
  const previousCount = app.backend.listReports().length;
  await pressButton('Submit');
  await waitFor(() => expect(app.backend.listReports()).toHaveLength(previousCount + 1));
  await app.waitForSync();
  return app.backend.listReports()[previousCount]!;
}

export function getSiteId(app: RenderedApp, siteName: string) {
  const { sites } = app.backend.getTenantConfig(CONSTRUCTION_TENANT.slug);
  return sites.find(({ name }) => name === siteName)!.id;
}
