import { describe, expect, it } from 'vitest';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../dev/demo';
import { HOUR_MS } from '../../../../test/support/durations';
import { flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { raiseAction } from '../../../../test/support/runtime/actionFlows';
import {
  enqueueUpdate,
  selectAction,
  selectConfig,
  selectMetadata,
  selectRecords,
  selectReport,
  startActionCompletion,
} from '../store';

const TENANT_WITHOUT_REPORTS = { ...CONSTRUCTION_TENANT, modules: ['actions'] };

describe('configuration', () => {
  it('refreshes on foreground', async () => {
    const app = await startSignedInApp();
    app.backend.applyTenant({ ...CONSTRUCTION_TENANT, name: 'Renamed' });
    await app.setForeground(true);
    expect(selectConfig(app.state)?.tenant.name).toBe('Renamed');
  });

  it('records the refresh time when nothing changed', async () => {
    const app = await startSignedInApp();
    app.clock.shiftDate(HOUR_MS);
    await app.setForeground(true);
    expect(Date.parse(selectMetadata(app.state).config_refreshed_at)).toBe(app.clock.getTimeMs());
  });

  it('is complete after an offline restart', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.restartApp();
    expect(selectConfig(app.state)).toEqual(app.backend.getTenantConfig(CONSTRUCTION_TENANT.slug));
  });
});

describe('records', () => {
  it('loads a working set that needs several requests', async () => {
    const app = await startSignedInApp();
    for (let index = 0; index < 101; index += 1) await app.submitReport();
    const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
    expect(selectRecords(supervisorApp.state)).toHaveLength(101);
  });

  it('loads on foreground a change that was made in the background', async () => {
    const app = await startSignedInApp();
    const reportId = await app.submitReport();
    await app.setForeground(false);
    const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
    await supervisorApp.patchReport(reportId, { likelihood: 4, consequence: 3 });
    await app.setForeground(true);
    expect(selectReport(app.state, reportId)?.risk_score).toBe(12);
  });

  it('drops a record that the manifest no longer lists', async () => {
    const app = await startSignedInApp();
    await app.submitReport();
    app.backend.applyTenant(TENANT_WITHOUT_REPORTS);
    await app.setForeground(true);
    expect(selectRecords(app.state)).toEqual([]);
  });

  it('keeps an unlisted record that has a queue item', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('uploadMedia', { type: 'status', status: 413 });
    await app.submitReport({ media: ['photo'] });
    app.backend.applyTenant(TENANT_WITHOUT_REPORTS);
    await app.setForeground(true);
    expect(selectRecords(app.state)).toHaveLength(1);
  });

  it('drops a reassigned action that has only a completion draft', async () => {
    const app = await startSignedInApp();
    const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
    const id = await raiseAction(supervisorApp);
    app.store.dispatch(startActionCompletion(selectAction(app.state, id)));
    const fields = { owner_id: app.backend.getUser(DEMO_USERS.office.email).id };
    await supervisorApp.store.dispatch(enqueueUpdate({ table: 'corrective_actions', id, fields }));
    await flushPromises();
    expect(selectRecords(app.state)).toEqual([]);
  });

  it('repeats a failed refresh after 30 s', async () => {
    const app = await startSignedInApp();
    await app.submitReport();
    app.backend.injectFault('getManifest', { type: 'timeout' }, Infinity);
    const supervisorApp = await app.startOtherApp(DEMO_USERS.supervisor);
    const countAfterFailure = selectRecords(supervisorApp.state).length;
    app.backend.clearFaults();
    await app.advanceTime(30_000);
    expect([countAfterFailure, selectRecords(supervisorApp.state).length]).toEqual([0, 1]);
  });
});
