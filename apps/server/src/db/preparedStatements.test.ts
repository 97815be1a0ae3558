import { sql, type RawBuilder } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import {
  createParentReport,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';
import { PREPARED } from './preparedStatements';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function isPreparedAfterExecution(statement: RawBuilder<unknown>) {
  return server.database.connection().execute(async (connection) => {
    await statement.execute(connection);
    const { rows } = await sql`
      select name from pg_prepared_statements where statement = ${statement.compile(connection).sql}
    `.execute(connection);
    return rows.length > 0;
  });
}

async function createReportWithPhoto(user: TestUser) {
  const upload = buildMediaUpload();
  await uploadFile(user, upload, generatePhotoBytes());
  return createParentReport(user, upload);
}

it('prepares a marked statement', async () => {
  expect(await isPreparedAfterExecution(sql`select ${1}::int ${PREPARED}`)).toBe(true);
});

it('does not prepare an unmarked statement', async () => {
  expect(await isPreparedAfterExecution(sql`select ${1}::int`)).toBe(false);
});

it.each(['users', 'reports', 'media', 'media_files'])(
  'stores a report and its photo after a migration adds a column to %s',
  async (table) => {
    const { worker } = await createTestTenant(server);
    await createReportWithPhoto(worker);

    await server.query(`alter table ${table} add column added_column text`);

    const report = await createReportWithPhoto(worker);
    expect(report.media).toMatchObject([{ upload_state: 'uploaded' }]);
  },
);
