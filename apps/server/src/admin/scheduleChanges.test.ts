import { beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  buildSchedule,
  createScheduledTenant,
} from '../../../../test/support/server/testSchedules';
import {
  buildMinimalTenantFile,
  createTestTenant,
} from '../../../../test/support/server/testTenant';
import { findTenantId } from '../db/owner/tenantRepository';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('changes nothing when only the case of the e-mail address differs', async () => {
  const { worker, applySchedule } = await createScheduledTenant(server);

  expect(await applySchedule({ assignee: worker.email.toUpperCase() })).toEqual([]);
});

it('lists a changed schedule', async () => {
  const { applySchedule } = await createScheduledTenant(server);

  expect(await applySchedule({ weekdays: ['fri'] })).toEqual([
    'Updated inspection schedule ladders',
  ]);
});

it('treats a new key as another schedule', async () => {
  const { applySchedule } = await createScheduledTenant(server);

  expect(await applySchedule({ key: 'steps' })).toEqual([
    'Created inspection schedule steps',
    'Deactivated inspection schedule ladders',
  ]);
});

it('creates no tenant from a file with schedules, and says what to do', async () => {
  const file = buildMinimalTenantFile({
    inspection_schedules: [buildSchedule({ email: 'a@example.test' })],
  });

  await expect(server.applyTenant(file)).rejects.toThrow(
    /inspection_schedules\[0\].assignee: a@example.test .* without inspection_schedules/,
  );
  expect(await findTenantId(server.database, file.slug)).toBeUndefined();
});

it("refuses another tenant's user as the assignee", async () => {
  const { applySchedule } = await createScheduledTenant(server);
  const { email } = (await createTestTenant(server)).worker;

  await expect(applySchedule({ assignee: email })).rejects.toThrow('is not a user of tenant');
});

it('refuses a disabled assignee', async () => {
  const { worker, applySchedule } = await createScheduledTenant(server);
  await server.setUserActive(worker.email, false);

  await expect(applySchedule()).rejects.toThrow(`[0].assignee: ${worker.email} is disabled`);
});

it('refuses an assignee whose role lacks the inspections module', async () => {
  const { applySchedule } = await createScheduledTenant(server);

  const result = applySchedule({}, { role_modules: { worker: ['reports'] } });

  await expect(result).rejects.toThrow('has role worker, which lacks the inspections module');
});

it('says that the file was applied when only its expansion fails', async () => {
  const { applySchedule } = await createScheduledTenant(server);
  await server.query(`alter table schedule_occurrences add check (date <> '2026-03-07')`);

  await expect(applySchedule({ weekdays: ['sat'] })).rejects.toThrow('The tenant file was applied');
});
