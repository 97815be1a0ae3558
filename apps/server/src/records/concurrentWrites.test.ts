import { randomUUID } from 'node:crypto';
import { recordTableSchema, type RecordTable } from '@toeboard/shared';
import { beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import {
  buildRecordInput,
  createRecord,
  postTransition,
  putRecord,
  readRecord,
  transitionRecord,
} from '../../../../test/support/server/testRecords';
import { createTestTenant, type TestUser } from '../../../../test/support/server/testTenant';

/** One run can miss the interleaving that a missing lock allows. */
const RACE_OPTIONS = { repeats: 9 };

let supervisor: TestUser;
let otherSupervisor: TestUser;
beforeAll(async () => {
  const server = await startTestServer();
  // With two supervisor steps, only status_version can refuse the second approval.
  const { addUser } = await createTestTenant(server, {
    approval_chains: { incident: [], near_miss: ['supervisor', 'supervisor'], observation: [] },
  });
  supervisor = await addUser('supervisor');
  otherSupervisor = await addUser('supervisor');
  return server.stop;
});

it.each<[RecordTable, string, string]>([
  ['reports', 'approve', 'approve'],
  ['reports', 'approve', 'reject'],
  ['corrective_actions', 'complete', 'close'],
  ['inspections', 'complete', 'cancel'],
])(
  'in %s, applies one of %s and %s, and returns 409 with the server copy for the other',
  RACE_OPTIONS,
  async (table, transition, otherTransition) => {
    const record = await createRecord(supervisor, table);

    const responses = await Promise.all([
      postTransition(supervisor, record, transition),
      postTransition(otherSupervisor, record, otherTransition),
    ]);

    const storedRecord = await readRecord(supervisor, record);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(storedRecord.status_events).toHaveLength(2);
    for (const { body } of responses) expect({ table, ...body.record }).toEqual(storedRecord);
  },
);

it('approves once when five copies of one request arrive together', RACE_OPTIONS, async () => {
  const report = await createRecord(supervisor, 'reports');
  const key = randomUUID();

  const copies = await Promise.all(
    Array.from({ length: 5 }, () => transitionRecord(supervisor, report, 'approve', {}, key)),
  );

  expect(copies.map(({ approval_step }) => approval_step)).toEqual([1, 1, 1, 1, 1]);
});

it('creates one record when one id is sent to every table at once', RACE_OPTIONS, async () => {
  const id = randomUUID();

  const responses = await Promise.all(
    recordTableSchema.options.map((table) =>
      putRecord(supervisor, { table, id }, buildRecordInput(supervisor, table)),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
});
