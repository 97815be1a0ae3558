import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildReportInput } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { getTimestampDaysAgo } from '../../../../test/support/server/seedRecords';
import {
  createReport,
  createTestTenant,
  getReport,
  putReport,
} from '../../../../test/support/server/testTenant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe('creating a report', () => {
  it('returns the same record that a later read returns', async () => {
    const { worker } = await createTestTenant(server);
    const media = Array.from({ length: 10 }, () => ({ id: randomUUID(), kind: 'photo' as const }));

    const report = await createReport(worker, {
      type: 'incident',
      answers: { days_lost: 1.5 },
      lat: 53.480759,
      lng: -2.242631,
      media,
    });

    expect((await getReport(worker, report.id)).body.record).toEqual(report);
  });

  it('drops only the characters that PostgreSQL cannot store', async () => {
    const { worker } = await createTestTenant(server);
    const text = "سقالة 🪜\u0000 '); --\uD800";

    const { id } = await createReport(worker, { description: text, answers: { cause: text } });

    const { record } = (await getReport(worker, id)).body;
    const expectedText = "سقالة 🪜 '); --";
    expect([record.description, record.answers.cause]).toEqual([expectedText, expectedText]);
  });

  it.each([
    ['ahead', -365],
    ['behind', 365],
  ])("stores both times when the device's clock is a year %s", async (_direction, dayCount) => {
    const { worker } = await createTestTenant(server);
    const deviceTime = getTimestampDaysAgo(dayCount);

    const { id } = await createReport(worker, { created_at: deviceTime, occurred_at: deviceTime });

    const { record } = (await getReport(worker, id)).body;
    expect(record).toMatchObject({
      created_at: deviceTime,
      occurred_at: deviceTime,
      status_events: [{ at: deviceTime, received_at: record.received_at }],
    });
    expect(Math.abs(Date.now() - Date.parse(record.received_at))).toBeLessThan(60_000);
  });

  it('is refused when the role lacks the reports module', async () => {
    const { worker } = await createTestTenant(server, { role_modules: { worker: ['actions'] } });

    const { status, body } = await putReport(worker, randomUUID(), buildReportInput(worker.config));

    expect([status, body.error.code]).toEqual([403, 'module_disabled']);
  });
});

describe('updating a report', () => {
  it('stores the changed fields with their history', async () => {
    const { worker, addUser } = await createTestTenant(server);
    const supervisor = await addUser('supervisor');
    const { id } = await createReport(worker);

    await putReport(supervisor, id, { likelihood: 4, consequence: 3, answers: { cause: 'null' } });

    expect((await getReport(worker, id)).body.record).toMatchObject({
      risk_score: 12,
      severity_label: 'High',
      field_changes: [
        { field: 'likelihood', old_value: null, new_value: 4, actor_id: supervisor.id },
        { field: 'consequence', old_value: null, new_value: 3 },
        { field: 'answers.cause', old_value: null, new_value: 'null' },
      ],
    });
  });

  it('keeps both of two parallel edits to different fields', async () => {
    const { worker, addUser } = await createTestTenant(server);
    const supervisor = await addUser('supervisor');
    const { id } = await createReport(worker);

    await Promise.all([
      putReport(supervisor, id, { likelihood: 2, consequence: 2 }),
      putReport(supervisor, id, { answers: { cause: 'Wind' } }),
    ]);

    const { record } = (await getReport(worker, id)).body;
    expect(record).toMatchObject({ risk_score: 4, answers: { cause: 'Wind' } });
  });

  it("removes a media item from a rejected report at its author's request", async () => {
    const { worker } = await createTestTenant(server);
    const { id } = await createReport(worker, { media: [{ id: randomUUID(), kind: 'photo' }] });
    await server.query(`update reports set status = 'rejected' where id = $1`, [id]);

    await putReport(worker, id, { media: [] });

    expect((await getReport(worker, id)).body.record.media).toEqual([]);
  });

  it.each(['the same', 'another'])(
    'returns 404 to a worker of %s tenant and changes nothing',
    async (relationship) => {
      const tenant = await createTestTenant(server);
      const report = await createReport(tenant.worker);
      const senderTenant = relationship === 'another' ? await createTestTenant(server) : tenant;
      const sender = await senderTenant.addUser('worker');

      const response = await putReport(sender, report.id, buildReportInput(sender.config), 'key');

      expect(response.status).toBe(404);
      expect((await getReport(tenant.worker, report.id)).body.record).toEqual(report);
    },
  );
});
