import { recordTableSchema, type RecordTable } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  createParentReport,
  createTusUpload,
  downloadFile,
  generatePhotoBytes,
  headTusUpload,
  patchTusUpload,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import {
  buildAnswer,
  buildRecordInput,
  createRecord,
  postTransition,
  putNewRecord,
  putRecord,
  readRecord,
  transitionRecord,
} from '../../../../test/support/server/testRecords';
import {
  createTestTenant,
  getReport,
  type TestUser,
} from '../../../../test/support/server/testTenant';

// Supervisors see their whole tenant, so only the tenant boundary can refuse these requests.
let user: TestUser;
let foreignUser: TestUser;
beforeAll(async () => {
  const server = await startTestServer();
  user = await (await createTestTenant(server)).addUser('supervisor');
  foreignUser = await (await createTestTenant(server)).addUser('supervisor');
  return server.stop;
});

describe.each(recordTableSchema.options)("another tenant's record in %s", (table) => {
  it('is not found by GET', async () => {
    const { id } = await createRecord(foreignUser, table);

    expect((await sendRequest(user, 'GET', `/records/${table}/${id}`)).status).toBe(404);
  });

  it.each(['/mine', '/mine/manifest', '/mine?ids={id}'])('is not listed by %s', async (path) => {
    const { id } = await createRecord(foreignUser, table);

    const { status, bytes } = await sendRequest(user, 'GET', path.replace('{id}', id));

    expect(status).toBe(200);
    expect(bytes.toString()).not.toContain(id);
  });

  it('is not overwritten by PUT', async () => {
    const record = await createRecord(foreignUser, table);

    const { status } = await putRecord(user, record, buildRecordInput(user, table));

    expect(status).toBe(404);
    expect(await readRecord(foreignUser, record)).toEqual(record);
  });
});

it.each<[RecordTable, string]>([
  ['reports', 'approve'],
  ['reports', 'reject'],
  ['reports', 'resubmit'],
  ['reports', 'close'],
  ['corrective_actions', 'complete'],
  ['corrective_actions', 'close'],
  ['corrective_actions', 'reopen'],
  ['inspections', 'complete'],
  ['inspections', 'cancel'],
])("returns 404 without a copy to another tenant's %s %s", async (table, transition) => {
  const record = await createRecord(foreignUser, table);

  const { status, body } = await postTransition(user, record, transition);

  expect(status).toBe(404);
  expect(body).not.toHaveProperty('record');
});

describe("another tenant's configuration", () => {
  const getForeignId = (field: string) =>
    ({
      site_id: foreignUser.config.sites[0]!.id,
      checklist_id: foreignUser.config.checklists[0]!.id,
      owner_id: foreignUser.id,
      assignee_id: foreignUser.id,
    })[field];

  describe.each<[RecordTable, string]>([
    ['reports', 'site_id'],
    ['corrective_actions', 'site_id'],
    ['corrective_actions', 'owner_id'],
    ['inspections', 'site_id'],
    ['inspections', 'checklist_id'],
    ['inspections', 'assignee_id'],
  ])('as %s.%s', (table, field) => {
    it('is refused in a new record', async () => {
      const { body } = await putNewRecord(user, table, { [field]: getForeignId(field) });

      expect(Object.keys(body.error.fields)).toEqual([field]);
    });

    it('is refused in an edit', async () => {
      const record = await createRecord(user, table);
      // A report's site is editable only after a rejection.
      if (table === 'reports') await transitionRecord(user, record, 'reject');

      const { body } = await putRecord(user, record, { [field]: getForeignId(field) });

      expect(Object.keys(body.error.fields)).toEqual([field]);
    });
  });
});

it("refuses another tenant's report as the source of an action", async () => {
  const { id } = await createRecord(foreignUser, 'reports');

  const source = { source_type: 'report', source_id: id };
  const { body } = await putNewRecord(user, 'corrective_actions', source);

  expect(body.error.fields).toEqual({ source_id: `no report with id ${id}` });
});

describe("another tenant's answer", () => {
  async function createForeignAnswer() {
    const inspection = await createRecord(foreignUser, 'inspections');
    return (await transitionRecord(foreignUser, inspection, 'complete')).answers[0];
  }

  it('is refused in a completion', async () => {
    const answers = [buildAnswer({ id: (await createForeignAnswer()).id })];
    const inspection = await createRecord(user, 'inspections');

    const { status } = await postTransition(user, inspection, 'complete', { answers });

    expect(status).toBe(400);
    expect(await readRecord(user, inspection)).toEqual(inspection);
  });

  // Any unknown answer may still arrive, so a refusal would reveal that this one exists.
  it('gives an action that names it nothing from its inspection', async () => {
    const { id } = await createForeignAnswer();

    const source = { source_type: 'inspection_answer', source_id: id };
    const action = await createRecord(user, 'corrective_actions', source);

    expect(action).toMatchObject({ tenant_id: user.tenant_id, site_id: null });
  });
});

describe("another tenant's media", () => {
  it.each(['', '/thumbnail'])('is not found at /media/{id}%s', async (suffix) => {
    const upload = buildMediaUpload();
    await uploadFile(foreignUser, upload, generatePhotoBytes());
    await createParentReport(foreignUser, upload);

    expect((await downloadFile(user, upload.id + suffix)).status).toBe(404);
  });

  it('is not attached to a report that lists it', async () => {
    const upload = buildMediaUpload();
    await uploadFile(foreignUser, upload, generatePhotoBytes());

    const { media } = await createParentReport(user, upload);

    expect(media).toMatchObject([{ upload_state: 'pending', remote_key: null }]);
  });

  it('does not change the 404 for a report that reuses its id and its parent id', async () => {
    const upload = buildMediaUpload();
    const { id } = await createParentReport(foreignUser, upload);

    const input = buildRecordInput(user, 'reports', { media: [upload] });

    expect((await putRecord(user, { table: 'reports', id }, input)).status).toBe(404);
  });

  it('is not attached to an action that lists it', async () => {
    const action = await createRecord(user, 'corrective_actions');
    const upload = buildMediaUpload({ parent_type: 'action', parent_id: action.id });
    await uploadFile(foreignUser, upload, generatePhotoBytes());

    const { media } = await transitionRecord(user, action, 'complete', { media: [upload] });

    expect(media).toMatchObject([{ upload_state: 'pending', remote_key: null }]);
  });

  it('is not attached to an answer that lists it', async () => {
    const inspection = await createRecord(user, 'inspections');
    const upload = buildMediaUpload({ parent_type: 'inspection_answer' });
    await uploadFile(foreignUser, upload, generatePhotoBytes());

    const answers = [buildAnswer({ id: upload.parent_id, media: [upload] })];
    const { media } = await transitionRecord(user, inspection, 'complete', { answers });

    expect(media).toMatchObject([{ upload_state: 'pending', remote_key: null }]);
  });

  it('stays pending when a file is uploaded under its id', async () => {
    const upload = buildMediaUpload();
    const report = await createParentReport(foreignUser, upload);

    await uploadFile(user, upload, generatePhotoBytes());

    expect((await getReport(foreignUser, report.id)).body.record).toEqual(report);
  });

  it('is not found as a resumable upload', async () => {
    const upload = buildMediaUpload();
    const file = generatePhotoBytes();
    await createTusUpload(foreignUser, upload, file.length);

    expect((await headTusUpload(user, upload.id)).status).toBe(404);
    expect((await patchTusUpload(user, upload.id, 0, file)).status).toBe(404);
  });
});
