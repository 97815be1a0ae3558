import { expect, it, vi } from 'vitest';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../dev/demo';
import { startSignedInApp } from '../../../../test/support/runtime';
import { selectConfig, selectReport } from '../store';

async function refreshAndSave(app) {
  await app.setForeground(true);
  await app.setForeground(false);
}

async function startAppWithSavedCache() {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
  const reportId = await app.submitReport();
  await refreshAndSave(app);
  const { rows } = app.phone.cacheStore;
  const findKey = (keyPart) => [...rows.keys()].find((key) => key.includes(keyPart));
  return { app, reportId, rows, findKey };
}

it.each(['getConfig', 'getManifest'])('gets no body from %s after a restart', async (name) => {
  const { app } = await startAppWithSavedCache();
  const method = vi.spyOn(app.backend, name);
  await app.restartApp();
  expect(method).toHaveNthResolvedWith(1, null);
});

it('reloads a record whose row was lost', async () => {
  const { app, reportId, rows, findKey } = await startAppWithSavedCache();
  rows.delete(findKey(`/records/${reportId}`));
  await app.restartApp();
  expect(selectReport(app.state, reportId)).toBeDefined();
});

it('reloads a record whose row is older than the stored ETag', async () => {
  const { app, reportId, rows, findKey } = await startAppWithSavedCache();
  const key = findKey(`/records/${reportId}`);
  const staleRow = rows.get(key);
  await app.patchReport(reportId, { likelihood: 4, consequence: 3 });
  await refreshAndSave(app);
  rows.set(key, staleRow);
  await app.restartApp();
  expect(selectReport(app.state, reportId).risk_score).toBe(12);
});

it('reloads a configuration with a corrupt row', async () => {
  const { app, rows, findKey } = await startAppWithSavedCache();
  rows.set(findKey('/config/checklist/'), '{"format_ver');
  await app.restartApp();
  expect(selectConfig(app.state)).toEqual(app.backend.getTenantConfig(CONSTRUCTION_TENANT.slug));
});

it('reloads a configuration whose row is older than the stored ETag', async () => {
  const { app, rows, findKey } = await startAppWithSavedCache();
  const key = findKey('/config/base');
  const staleRow = rows.get(key);
  app.backend.applyTenant({ ...CONSTRUCTION_TENANT, name: 'Renamed' });
  await refreshAndSave(app);
  rows.set(key, staleRow);
  await app.restartApp();
  expect(selectConfig(app.state).tenant.name).toBe('Renamed');
});
