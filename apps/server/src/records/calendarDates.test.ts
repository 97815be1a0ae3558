import { beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  createRecord,
  readRecord,
  transitionRecord,
} from '../../../../test/support/server/testRecords';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

// The last three dates are daylight-saving changes. Santiago's skips midnight.
describe.each([
  ['Pacific/Pago_Pago', '2026-03-15'],
  ['Pacific/Kiritimati', '2026-03-15'],
  ['Asia/Kathmandu', '2026-03-15'],
  ['Europe/London', '2026-03-29'],
  ['America/New_York', '2026-11-01'],
  ['America/Santiago', '2026-09-06'],
])('with the server and the tenant in %s', (timeZone, date) => {
  let worker: TestUser;
  beforeAll(async () => {
    // The test server runs in this process, and Node applies a change of TZ at once.
    vi.stubEnv('TZ', timeZone);
    ({ worker } = await createTestTenant(server, { time_zone: timeZone }));
    return () => vi.unstubAllEnvs();
  });

  it.each([
    ['corrective_actions', 'due_date'],
    ['inspections', 'scheduled_for'],
  ] as const)(`keeps %s.%s at ${date} through a later write`, async (table, field) => {
    const record = await createRecord(worker, table, { [field]: date });

    await transitionRecord(worker, record, 'complete');

    expect((await readRecord(worker, record))[field]).toBe(date);
  });
});
