import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { seedAnswer, seedRecord } from '../../../../test/support/server/seedRecords';
import {
  createParentReport,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import { buildSchedule } from '../../../../test/support/server/testSchedules';
import {
  createTestTenant,
  putReport,
  type TestUser,
} from '../../../../test/support/server/testTenant';
import { addWebhook } from '../admin/webhooks';
import { withLockedTenantTransaction, withTenantTransaction } from './tenantTransaction';

let server: TestServer;
let user: TestUser;
let otherTenantUser: TestUser;

/** Creates a tenant that has a row in every table. */
async function createPopulatedTenant() {
  const { file, addUser } = await createTestTenant(server);
  const supervisor = await addUser('supervisor');
  await server.applyTenant({ ...file, inspection_schedules: [buildSchedule(supervisor)] });
  const upload = buildMediaUpload();
  await uploadFile(supervisor, upload, generatePhotoBytes());
  await createParentReport(supervisor, upload);
  await putReport(supervisor, upload.parent_id, { likelihood: 1, consequence: 1 }, 'key');
  await seedAnswer(server, supervisor, await seedRecord(server, 'inspections', supervisor));
  await seedRecord(server, 'corrective_actions', supervisor);
  // Added last, so that nothing is delivered.
  await addWebhook(server.database, { tenant: file.slug, url: server.url });
  return supervisor;
}

function runAsTenant(statement: string) {
  return withTenantTransaction(server.database, user.tenant_id, async (transaction) => {
    return (await sql.raw(statement).execute(transaction)).rows;
  });
}

beforeAll(async () => {
  server = await startTestServer();
  user = await createPopulatedTenant();
  otherTenantUser = await createPopulatedTenant();
  return server.stop;
});

describe('tenant isolation', () => {
  it('is enabled on every table that holds tenant data', async () => {
    const unprotectedTables = await server.query(
      `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
    );

    expect(unprotectedTables).toEqual([{ tablename: 'migrations' }]);
  });

  it("shows an unfiltered query only the tenant's rows, in every readable table", async () => {
    const tables = await server.query<{ table_name: string }>(
      `select table_name from information_schema.columns
       where column_name = 'tenant_id'
         and table_name not in ('sessions', 'api_keys', 'webhook_deliveries')`,
    );

    expect(tables.length).toBeGreaterThan(0);
    for (const { table_name } of tables) {
      const rows = await runAsTenant(`select distinct tenant_id from ${table_name}`);
      expect(rows, table_name).toEqual([{ tenant_id: user.tenant_id }]);
    }
  });

  it('hides the other tenants themselves', async () => {
    expect(await runAsTenant('select id from tenants')).toEqual([{ id: user.tenant_id }]);
  });

  it("limits an unfiltered update to the tenant's rows", async () => {
    const rows = await runAsTenant(`update reports set description = '' returning tenant_id`);

    expect(rows).toEqual([{ tenant_id: user.tenant_id }]);
  });

  it('refuses an insert for another tenant', async () => {
    const insert = runAsTenant(
      `insert into idempotency_keys (tenant_id, user_id, record_type, record_id, key)
       values ('${otherTenantUser.tenant_id}', '${otherTenantUser.id}', 'reports', gen_random_uuid(), 'key')`,
    );

    await expect(insert).rejects.toThrow('row-level security');
  });

  it("refuses a reference to another tenant's site", async () => {
    const siteId = otherTenantUser.config.sites[0]!.id;

    await expect(runAsTenant(`update reports set site_id = '${siteId}'`)).rejects.toThrow(
      'foreign key',
    );
  });

  it('includes tenant_id in every foreign key', async () => {
    const constraints = await server.query(
      `select conname from pg_constraint
       where contype = 'f' and pg_get_constraintdef(oid) not like 'FOREIGN KEY (tenant_id%'`,
    );

    expect(constraints).toEqual([]);
  });

  it('shows no row when no tenant is set', async () => {
    const rows = await withTenantTransaction(server.database, '', (transaction) =>
      transaction.selectFrom('reports').select('id').execute(),
    );

    expect(rows).toEqual([]);
  });

  it('treats quotes and backslashes in a tenant id or lock key as text', async () => {
    const text = `\\'; reset role; --`;
    const query = sql`select current_user, current_setting('app.tenant_id') as tenant_id`;

    const { rows } = await withLockedTenantTransaction(
      server.database,
      { tenantId: text, lockKeys: [text] },
      (transaction) => query.execute(transaction),
    );

    expect(rows).toEqual([{ current_user: 'toeboard_app', tenant_id: text }]);
  });

  it('leaves neither the role nor the tenant on the pooled connection', async () => {
    const { rows } = await server.database.connection().execute(async (connection) => {
      await withTenantTransaction(connection, user.tenant_id, async () => undefined);
      return sql`
        select current_user = session_user as is_owner, get_current_tenant_id() as tenant_id
      `.execute(connection);
    });

    expect(rows).toEqual([{ is_owner: true, tenant_id: null }]);
  });
});

describe("the request role's privileges", () => {
  it.each([
    `update status_events set reason = 'edited'`,
    `delete from status_events`,
    `truncate status_events`,
    `update field_changes set field = 'edited'`,
    `delete from field_changes`,
    `delete from reports`,
    `update media_files set remote_key = 'other'`,
    `update form_templates set fields = '[]'`,
    `update users set role = 'office'`,
    `select password_hash from users`,
    `select id from sessions`,
    `select secret from webhooks`,
    `select payload from webhook_deliveries`,
    `delete from password_failures`,
    `select key_hash from api_keys`,
  ])('exclude: %s', async (statement) => {
    await expect(runAsTenant(statement)).rejects.toThrow('permission denied');
  });
});
