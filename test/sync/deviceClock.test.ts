import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { FakeClock } from '../../dev/fakes/runtime';
import { DAY_MS } from '../support/durations';
import { startTestServer, type TestServer } from '../support/server';
import { createTestTenant, getReport } from '../support/server/testTenant';
import { ConnectedApp } from './ConnectedApp';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each([
  ['ahead', 365 * DAY_MS],
  ['behind', -365 * DAY_MS],
])(
  'syncs after a restart with the clock a year %s, and stores both times',
  async (_direction, offsetMs) => {
    const { worker } = await createTestTenant(server);
    const startTimeMs = Date.now();
    const app = await ConnectedApp.signIn(worker, new FakeClock(startTimeMs + offsetMs));
    onTestFinished(() => app.phone.killApp());
    await app.restartApp();

    const reportId = await app.submitReport();
    await app.waitUntilSynced(reportId);

    const { record } = (await getReport(worker, reportId)).body;
    expect(Date.parse(record.created_at)).toBe(startTimeMs + offsetMs);
    expect(Date.parse(record.received_at)).toBeGreaterThanOrEqual(startTimeMs);
    expect(Date.parse(record.received_at)).toBeLessThanOrEqual(Date.now());
  },
);
