import { randomUUID } from 'node:crypto';
import { addMedia } from '@toeboard/shared';
import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  downloadFile,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import {
  buildAnswer,
  createRecord,
  readRecord,
  transitionRecord,
} from '../../../../test/support/server/testRecords';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';
import { withTenantTransaction } from '../db/tenantTransaction';
import { attachStoredFiles } from '../media/attachStoredFiles';

const ITEMS = Array.from({ length: 500 }, (_, index) => ({ id: `item-${index}`, text: 'Sound' }));

let server: TestServer;
let worker: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  const tenant = await createTestTenant(server, {
    checklists: [{ key: 'plant', name: 'Plant', items: ITEMS }],
  });
  worker = tenant.worker;
  return server.stop;
});

function buildAnswersWithTenPhotos() {
  return ITEMS.map((item) => ({
    ...buildAnswer({ item_id: item.id, result: 'fail', note: `Cracked at ${item.id}` }),
    media: Array.from({ length: 10 }, () => ({ id: randomUUID(), kind: 'photo' as const })),
  }));
}

it('stores 500 answers with ten photos each, in their order', async () => {
  const inspection = await createRecord(worker, 'inspections');
  const answers = buildAnswersWithTenPhotos();

  await transitionRecord(worker, inspection, 'complete', { answers });

  const storedInspection = await readRecord(worker, inspection);
  const listIds = (items: { id: string }[]) => items.map(({ id }) => id);
  expect(listIds(storedInspection.answers)).toEqual(listIds(answers));
  expect(listIds(storedInspection.media)).toEqual(answers.flatMap(({ media }) => listIds(media)));
});

it('attaches files that arrive before, during and after the completion', async () => {
  const inspection = await createRecord(worker, 'inspections');
  const answers = buildAnswersWithTenPhotos();
  const uploads = answers
    .slice(-8)
    .map(({ id, media }) =>
      buildMediaUpload({ id: media[0]!.id, parent_type: 'inspection_answer', parent_id: id }),
    );
  const file = generatePhotoBytes();

  await uploadFile(worker, uploads[0]!, file);
  const completion = transitionRecord(worker, inspection, 'complete', { answers });
  for (const upload of uploads.slice(1, -1)) await uploadFile(worker, upload, file);
  await completion;
  await uploadFile(worker, uploads.at(-1)!, file);

  for (const { id } of uploads) expect((await downloadFile(worker, id)).bytes).toEqual(file);
});

// PostgreSQL's lock table is shared, and sized for 64 locks per connection by default.
it('takes one lock to attach the 5,000 photos of a run', async () => {
  const owner = { parent_type: 'inspection_answer', uploader_id: worker.id } as const;
  const items = buildAnswersWithTenPhotos().flatMap(({ id, media }) =>
    addMedia([], media, { ...owner, parent_id: id }),
  );

  const { rows } = await withTenantTransaction(
    server.database,
    worker.tenant_id,
    async (transaction) => {
      await attachStoredFiles(transaction, items);
      return sql`
      select count(*)::int from pg_locks where locktype = 'advisory' and pid = pg_backend_pid()
    `.execute(transaction);
    },
  );

  expect(rows).toEqual([{ count: 1 }]);
});
