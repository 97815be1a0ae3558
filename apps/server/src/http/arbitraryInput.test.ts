import { randomUUID } from 'node:crypto';
import {
  actionInputSchema,
  errorResponseSchema,
  inspectionInputSchema,
  reportInputSchema,
  type RecordTable,
} from '@toeboard/shared';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { buildMediaUpload, buildReportInput } from '../../../../test/support/builders';
import { startTestServer } from '../../../../test/support/server';
import { sendRequest, type TestResponse } from '../../../../test/support/server/httpClient';
import {
  createParentReport,
  createTusUpload,
  downloadFile,
  encodeForm,
  encodeTusMetadata,
  generatePhotoBytes,
  postForm,
  uploadFile,
} from '../../../../test/support/server/testMedia';
import {
  buildAnswer,
  createRecord,
  postTransition,
  putNewRecord,
  putRecord,
} from '../../../../test/support/server/testRecords';
import {
  createReport,
  createTestTenant,
  getReport,
  putReport,
  type TestUser,
} from '../../../../test/support/server/testTenant';

const RUN_COUNT = 200;

let worker: TestUser;
let supervisor: TestUser;
beforeAll(async () => {
  const server = await startTestServer();
  const tenant = await createTestTenant(server);
  worker = tenant.worker;
  supervisor = await tenant.addUser('supervisor');
  return server.stop;
});

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom('\u0000', '\uD800', '\uDC00', '🪜', "'", '\\', '%', ' ', 'a'),
  }),
);
const anyTimestamp = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const anyDate = fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d$/);
const anyValue = fc.oneof(
  fc.jsonValue(),
  anyText,
  fc.double(),
  fc.maxSafeInteger(),
  anyTimestamp,
  anyDate,
  fc.uuid(),
);

/** Asserts that every generated input is either accepted or refused with a 4xx in the API's format. */
function assertNoServerError<Input>(
  arbitrary: fc.Arbitrary<Input>,
  sendInput: (input: Input) => Promise<TestResponse>,
) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    const { status, body } = await sendInput(input);
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(errorResponseSchema.safeParse(body).success).toBe(true);
  });
  return fc.assert(property, { numRuns: RUN_COUNT });
}

it('handles any value in any report field', async () => {
  const field = fc.constantFrom(...reportInputSchema.keyof().options);
  const value = fc.oneof(anyValue, fc.dictionary(anyText, anyValue));

  await assertNoServerError(fc.dictionary(field, value, { maxKeys: 2 }), (fields) =>
    putReport(worker, randomUUID(), buildReportInput(worker.config, fields)),
  );
});

function generateFields(...fieldNames: string[]) {
  return fc.dictionary(fc.constantFrom(...fieldNames), anyValue, { minKeys: 1, maxKeys: 2 });
}

it.each([
  ['corrective_actions', actionInputSchema.keyof().options],
  ['inspections', inspectionInputSchema.keyof().options],
] as const)('handles any value in any field of new and existing %s', async (table, fieldNames) => {
  const record = await createRecord(supervisor, table);

  await assertNoServerError(
    fc.tuple(generateFields(...fieldNames), fc.boolean()),
    ([fields, isNew]) =>
      isNew ? putNewRecord(supervisor, table, fields) : putRecord(supervisor, record, fields),
  );
});

it.each<[RecordTable, string, string[]]>([
  ['reports', 'reject', ['table', 'transition', 'status_version', 'reason']],
  ['corrective_actions', 'complete', ['completion_note', 'media']],
  ['inspections', 'complete', ['checklist_version', 'answers']],
])('handles any value in any field of %s %s', async (table, transition, fieldNames) => {
  await assertNoServerError(generateFields('transitioned_at', ...fieldNames), async (fields) =>
    postTransition(supervisor, await createRecord(supervisor, table), transition, fields),
  );
});

it('handles any value in any field of an inspection answer', async () => {
  const answer = generateFields('id', 'item_id', 'result', 'note', 'media').map(buildAnswer);

  await assertNoServerError(fc.tuple(answer), async (answers) =>
    postTransition(worker, await createRecord(worker, 'inspections'), 'complete', { answers }),
  );
});

it('reads back any valid report exactly as the PUT returned it', async () => {
  const dateRange = {
    min: new Date('1000-01-01'),
    max: new Date('9999-01-01'),
    noInvalidDate: true,
  };
  const input = fc.record({
    description: anyText,
    occurred_at: fc.date(dateRange).map((date) => date.toISOString()),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
    answers: fc.record({ days_lost: fc.double({ noNaN: true, noDefaultInfinity: true }) }),
  });

  await fc.assert(
    fc.asyncProperty(input, async (fields) => {
      const report = await createReport(worker, { ...fields, type: 'incident' });
      expect((await getReport(worker, report.id)).body.record).toEqual(report);
    }),
  );
});

it('handles any body on the auth routes', async () => {
  const route = fc.constantFrom('login', 'refresh', 'logout');
  const body = fc.record({ email: anyValue, password: anyValue, refresh_token: anyValue });

  await assertNoServerError(fc.tuple(route, body), ([name, json]) =>
    sendRequest(worker, 'POST', `/auth/${name}`, { json }),
  );
});

it('handles any text in a path or a query', async () => {
  const prefix = fc.constantFrom('/records/reports/', '/media/', '/mine?cursor=', '/mine?ids=');

  await assertNoServerError(fc.tuple(prefix, anyText), (parts) =>
    sendRequest(worker, 'GET', parts.join('')),
  );
});

it('handles any bytes under any content type', async () => {
  const path = fc.constantFrom('/auth/login', '/media', '/media/uploads');
  const contentType = fc.oneof(
    fc.string(),
    fc.constantFrom('application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'),
  );

  await assertNoServerError(fc.tuple(path, contentType, fc.uint8Array()), ([url, type, body]) =>
    sendRequest(worker, 'POST', url, { body, headers: { 'content-type': type } }),
  );
});

it('handles a multipart form that is cut or corrupted anywhere', async () => {
  const offset = fc.nat(600);
  const edit = fc.tuple(offset, offset, fc.uint8Array());

  await assertNoServerError(edit, ([start, removedCount, inserted]) => {
    const form = encodeForm({ ...buildMediaUpload(), file: generatePhotoBytes(64) });
    const pieces = [form.subarray(0, start), inserted, form.subarray(start + removedCount)];
    return postForm(worker, Buffer.concat(pieces));
  });
});

it('handles any bytes after a known file signature', async () => {
  const signature = fc.constantFrom(
    '89504e470d0a1a0a',
    '1a45dfa3',
    '504b0304',
    '49492a00',
    '494433',
    '1f8b08',
  );

  await assertNoServerError(
    fc.tuple(signature, fc.uint8Array({ size: 'medium' })),
    ([hex, bytes]) =>
      uploadFile(worker, buildMediaUpload(), Buffer.concat([Buffer.from(hex, 'hex'), bytes])),
  );
});

it('handles any tus header', async () => {
  const name = fc.constantFrom(
    'upload-length',
    'upload-metadata',
    'upload-concat',
    'upload-defer-length',
  );
  const metadata = fc
    .dictionary(fc.constantFrom('id', 'kind', 'filename', '__proto__'), anyText)
    .map((values) => encodeTusMetadata({ ...buildMediaUpload(), ...values }));
  const value = fc.oneof(fc.string(), fc.bigInt().map(String), metadata);

  await assertNoServerError(fc.dictionary(name, value), (headers) =>
    createTusUpload(worker, buildMediaUpload(), 100, headers),
  );
});

it('handles any range or precondition on a download', async () => {
  const upload = buildMediaUpload();
  await uploadFile(worker, upload, generatePhotoBytes());
  await createParentReport(worker, upload);
  const name = fc.constantFrom('range', 'if-range', 'if-match', 'if-unmodified-since');
  const range = fc.tuple(fc.bigInt(), fc.bigInt()).map(([start, end]) => `bytes=${start}-${end}`);

  await assertNoServerError(fc.dictionary(name, fc.oneof(fc.string(), range)), (headers) =>
    downloadFile(worker, upload.id, headers),
  );
});
