import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { requestSync, selectIsSyncIdle, selectQueueItems } from '../../apps/mobile/src/store';
import { FakeClock } from '../../dev/fakes/runtime';
import { HOUR_MS } from '../support/durations';
import { startFaultProxy, type ProxyFault } from '../support/faultProxy';
import { startTestServer, type TestServer } from '../support/server';
import { createTestTenant, getReport } from '../support/server/testTenant';
import { ConnectedApp } from './ConnectedApp';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each([
  { status: 200, requestName: 'upsert', tokenAgeMs: 0 },
  { status: 403, requestName: 'upsert', tokenAgeMs: 0 },
  { status: 403, requestName: 'token refresh', tokenAgeMs: HOUR_MS },
])(
  'keeps the report and the session when a portal answers the $requestName with $status',
  async ({ status, tokenAgeMs }) => {
    const { worker } = await createTestTenant(server);
    let fault: ProxyFault | undefined;
    const proxy = await startFaultProxy(server.url, () => fault);
    onTestFinished(proxy.close);
    const clock = new FakeClock();
    const app = await ConnectedApp.signIn({ ...worker, url: proxy.url }, clock);
    onTestFinished(() => app.phone.killApp());

    fault = { type: 'captive_portal', status };
    clock.shiftDate(tokenAgeMs);
    const reportId = await app.submitReport();
    await app.waitForState(selectIsSyncIdle);
    const itemsBehindPortal = selectQueueItems(app.store.getState());
    fault = undefined;
    app.store.dispatch(requestSync());
    await app.waitUntilSynced(reportId);

    expect(itemsBehindPortal).toMatchObject([{ last_error: { code: 'invalid_response' } }]);
    expect((await getReport(worker, reportId)).status).toBe(200);
  },
);
