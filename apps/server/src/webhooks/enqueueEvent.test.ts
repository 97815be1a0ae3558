import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload, buildReportInput } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  createParentReport,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import { createRecord, transitionRecord } from '../../../../test/support/server/testRecords';
import { buildSchedule } from '../../../../test/support/server/testSchedules';
import {
  createReport,
  createTestTenant,
  getReport,
  putReport,
} from '../../../../test/support/server/testTenant';
import { addTestWebhook } from '../../../../test/support/server/testWebhooks';
import { withTenantTransaction } from '../db/tenantTransaction';
import { saveRecord } from '../records/saveRecord';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function createTenantWithWebhook() {
  const tenant = await createTestTenant(server);
  return { ...tenant, webhook: await addTestWebhook(server, tenant.file.slug) };
}

it.each(['reports', 'inspections', 'corrective_actions'] as const)(
  'sends a signed event with a new record of %s',
  async (recordType) => {
    const { worker, webhook } = await createTenantWithWebhook();

    const { table, ...record } = await createRecord(worker, recordType);

    expect(await webhook.waitForEvents(1)).toEqual([
      {
        id: expect.any(String),
        type: 'record.created',
        timestamp: record.updated_at,
        data: { record_type: table, record },
      },
    ]);
  },
);

it('signs text outside ASCII', async () => {
  const { worker, webhook } = await createTenantWithWebhook();

  await createReport(worker, { title: 'سقالة 足場 🚧' });

  const [event] = await webhook.waitForEvents(1);
  expect(event!.data.record).toMatchObject({ title: 'سقالة 足場 🚧' });
});

it('sends each change with the record as it was then', async () => {
  const { worker, addUser, webhook } = await createTenantWithWebhook();
  const supervisor = await addUser('supervisor');

  await transitionRecord(supervisor, await createRecord(worker, 'reports'), 'approve');

  expect(await webhook.waitForEvents(2)).toMatchObject([
    { type: 'record.created', data: { record: { status: 'in_review' } } },
    { type: 'record.updated', data: { record: { status: 'approved' } } },
  ]);
});

it('sends the updated record when a listed file arrives', async () => {
  const { worker, webhook } = await createTenantWithWebhook();
  const upload = buildMediaUpload();
  await createParentReport(worker, upload);

  await uploadFile(worker, upload, generatePhotoBytes());

  const [, event] = await webhook.waitForEvents(2);
  expect(event!.data.record).toEqual((await getReport(worker, upload.parent_id)).body.record);
});

it('enqueues each inspection that a schedule creates', async () => {
  const { file, worker, webhook } = await createTenantWithWebhook();

  await server.applyTenant({ ...file, inspection_schedules: [buildSchedule(worker)] });

  const recordTypes = (await webhook.listDeliveries()).map(({ record_type }) => record_type);
  expect(recordTypes).toEqual(Array(15).fill('inspections'));
});

it('gives every webhook of the tenant the same event', async () => {
  const { file, worker, webhook } = await createTenantWithWebhook();
  const secondWebhook = await addTestWebhook(server, file.slug);

  await createReport(worker);

  expect(await secondWebhook.waitForEvents(1)).toEqual(await webhook.waitForEvents(1));
});

it('enqueues one event for a request and its replay', async () => {
  const { worker, webhook } = await createTenantWithWebhook();
  const id = randomUUID();

  await putReport(worker, id, buildReportInput(worker.config), 'key');
  await putReport(worker, id, buildReportInput(worker.config), 'key');

  expect(await webhook.listDeliveries()).toHaveLength(1);
});

it('enqueues nothing for a change that is rolled back', async () => {
  const { file, worker } = await createTestTenant(server);
  const report = { table: 'reports', record: await createReport(worker) } as const;
  const webhook = await addTestWebhook(server, file.slug);

  const write = withTenantTransaction(server.database, worker.tenant_id, async (transaction) => {
    await saveRecord(transaction, report, report);
    throw new Error('failure before commit');
  });

  await expect(write).rejects.toThrow('failure before commit');
  expect(await webhook.listDeliveries()).toEqual([]);
});

it('enqueues nothing for a tenant without webhooks when another tenant has one', async () => {
  await createTenantWithWebhook();
  const { worker } = await createTestTenant(server);

  const { id } = await createReport(worker);

  expect(await server.query('select from webhook_deliveries where record_id = $1', [id])).toEqual(
    [],
  );
});
