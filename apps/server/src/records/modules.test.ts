import { moduleSchema, type Module, type RecordTable } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  buildAnswer,
  createRecord,
  postTransition,
  putNewRecord,
  putRecord,
  type RecordReference,
} from '../../../../test/support/server/testRecords';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

const MODULE_DISABLED = { status: 403, body: { error: { code: 'module_disabled' } } };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe.each(['tenant', 'role'])('when the %s', (scope) => {
  describe.each<[Module, RecordTable, string, object]>([
    ['reports', 'reports', 'approve', { likelihood: 1, consequence: 1 }],
    ['actions', 'corrective_actions', 'complete', { title: 'Edited' }],
    ['inspections', 'inspections', 'complete', { scheduled_for: '2026-04-01' }],
  ])('loses the %s module', (module, table, transition, edit) => {
    let supervisor: TestUser;
    let record: RecordReference;
    beforeAll(async () => {
      const { file, addUser } = await createTestTenant(server);
      supervisor = await addUser('supervisor');
      record = await createRecord(supervisor, table);
      const modules = moduleSchema.options.filter((name) => name !== module);
      const change = scope === 'tenant' ? { modules } : { role_modules: { supervisor: modules } };
      await server.applyTenant({ ...file, ...change });
    });

    it('refuses a new record', async () => {
      expect(await putNewRecord(supervisor, table)).toMatchObject(MODULE_DISABLED);
    });

    it('refuses an edit', async () => {
      expect(await putRecord(supervisor, record, edit)).toMatchObject(MODULE_DISABLED);
    });

    it('refuses a transition', async () => {
      expect(await postTransition(supervisor, record, transition)).toMatchObject(MODULE_DISABLED);
    });

    it('hides an existing record', async () => {
      const { status } = await sendRequest(supervisor, 'GET', `/records/${table}/${record.id}`);

      expect(status).toBe(404);
    });
  });
});

describe('with the actions module alone', () => {
  let supervisor: TestUser;
  let report: RecordReference;
  beforeAll(async () => {
    const tenant = await createTestTenant(server, { role_modules: { supervisor: ['actions'] } });
    supervisor = await tenant.addUser('supervisor');
    report = await createRecord(tenant.worker, 'reports');
  });

  it('refuses an action from a report', async () => {
    const source = { source_type: 'report', source_id: report.id };

    expect(await putNewRecord(supervisor, 'corrective_actions', source)).toMatchObject(
      MODULE_DISABLED,
    );
  });

  it('refuses an action from an inspection', async () => {
    const source = { source_type: 'inspection_answer', source_id: buildAnswer().id };

    expect(await putNewRecord(supervisor, 'corrective_actions', source)).toMatchObject(
      MODULE_DISABLED,
    );
  });

  it('accepts an action with no source', async () => {
    expect((await putNewRecord(supervisor, 'corrective_actions')).status).toBe(200);
  });
});
