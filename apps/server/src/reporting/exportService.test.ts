import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { createHttpBackendClient } from '@toeboard/shared';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { buildMediaUpload } from '../../../../test/support/builders';
import { parseCsv } from '../../../../test/support/parseCsv';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import {
  getTimestampDaysAgo,
  seedRecord,
  seedRecords,
} from '../../../../test/support/server/seedRecords';
import {
  createParentReport,
  generatePhotoBytes,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';
import { POOL_SIZE } from '../db/database';
import { createExportStream } from './exportService';

/** Several batches. */
const REPORT_COUNT = 1000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ logLevel: 'silent' });
  return server.stop;
});

/** Reads the header and one batch, and leaves the rest unread. */
async function startExport(user: TestUser) {
  const session = { id: user.id, user, config: user.config };
  const stream = createExportStream(server, session, { table: 'reports', filter: {}, baseUrl: '' });
  onTestFinished(() => void stream.destroy());
  const chunks = stream[Symbol.asyncIterator]();
  const start: string = (await chunks.next()).value + (await chunks.next()).value;
  return { readAll: async () => start + (await text(chunks)) };
}

it('sends a UTF-8 attachment that starts with a byte-order mark', async () => {
  const { worker } = await createTestTenant(server);

  const { headers, bytes } = await sendRequest(worker, 'GET', '/exports/reports.csv');

  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toBe('attachment; filename="reports.csv"');
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
});

it('gives the address of a media file', async () => {
  const { worker } = await createTestTenant(server);
  const upload = buildMediaUpload();
  await uploadFile(worker, upload, generatePhotoBytes());
  await createParentReport(worker, upload);

  const { bytes } = await sendRequest(worker, 'GET', '/exports/reports.csv');

  expect(parseCsv(bytes)).toMatchObject([{ media_urls: `${server.url}/media/${upload.id}` }]);
});

it('lists each record once when the records are edited midway', async () => {
  const { worker } = await createTestTenant(server);
  const ids = await seedRecords(server, 'reports', worker, REPORT_COUNT);
  const { readAll } = await startExport(worker);

  await server.query(`update reports set occurred_at = '2001-01-01' where id = any($1)`, [ids]);

  expect(
    parseCsv(await readAll())
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.sort());
});

it('leaves the pool usable while more readers stall than it has connections', async () => {
  const { worker } = await createTestTenant(server);
  await seedRecords(server, 'reports', worker, REPORT_COUNT);

  await Promise.all(Array.from({ length: POOL_SIZE + 2 }, () => startExport(worker)));

  expect(await server.query('select 1 as value')).toEqual([{ value: 1 }]);
});

describe('a failure after the first batch', () => {
  let worker: TestUser;
  beforeAll(async () => {
    ({ worker } = await createTestTenant(server));
    await seedRecords(server, 'reports', worker, 250);
    const unreadableColumns = { answers: [], received_at: getTimestampDaysAgo(1) };
    await seedRecord(server, 'reports', worker, unreadableColumns);
  });

  it('rejects the download', async () => {
    const client = createHttpBackendClient({ baseUrl: server.url });

    await expect(client.exportCsv('reports', {}, worker)).rejects.toMatchObject({
      code: 'no_response',
    });
  });

  it('marks the part that was received as incomplete', async () => {
    const headers = { authorization: `Bearer ${worker.accessToken}` };
    const [response] = await once(
      get(`${server.url}/exports/reports.csv`, { headers }),
      'response',
    );
    let csv = '';
    response.on('data', (chunk: Buffer) => (csv += chunk));

    await once(response, 'error');

    expect(csv.slice(-100)).toContain('EXPORT FAILED');
    expect(() => parseCsv(csv)).toThrow('Quote Not Closed');
  });
});
