import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import {
  createMatrixUsers,
  getStatusPerRole,
  type MatrixUsers,
  type Operation,
} from '../../../../test/support/server/permissionMatrix';
import {
  createRecord,
  postTransition,
  putNewRecord,
  putRecord,
  transitionRecord,
} from '../../../../test/support/server/testRecords';
import type { TestUser } from '../../../../test/support/server/testTenant';

type State = 'at step 0' | 'at step 1' | 'rejected' | 'approved' | 'closed';

const PHOTO = { id: randomUUID(), kind: 'photo' };
const SECOND_PHOTO = { id: randomUUID(), kind: 'photo' };

const OPERATIONS = {
  approve: (user, report) => postTransition(user, report, 'approve'),
  reject: (user, report) => postTransition(user, report, 'reject'),
  resubmit: (user, report) => postTransition(user, report, 'resubmit'),
  close: (user, report) => postTransition(user, report, 'close'),
  'edit text': (user, report) => putRecord(user, report, { title: 'Edited' }),
  'edit answers': (user, report) => putRecord(user, report, { answers: { days_lost: 3 } }),
  'set severity': (user, report) => putRecord(user, report, { likelihood: 4, consequence: 3 }),
  'add media': (user, report) => putRecord(user, report, { media: [PHOTO, SECOND_PHOTO] }),
  'replace media': (user, report) => putRecord(user, report, { media: [SECOND_PHOTO] }),
  'raise action': (user, { id }) =>
    putNewRecord(user, 'corrective_actions', { source_type: 'report', source_id: id }),
} satisfies Record<string, Operation>;

// The chain is [supervisor, office]. Each list holds the HTTP status for a worker, a supervisor and
// an office user. The values are literal so that they do not depend on the rules under test.
const MATRIX: [State, keyof typeof OPERATIONS, author: number[], otherUser: number[]][] = [
  ['at step 0', 'approve', [403, 200, 403], [404, 200, 403]],
  ['at step 0', 'reject', [403, 200, 403], [404, 200, 403]],
  ['at step 0', 'resubmit', [409, 409, 409], [404, 409, 409]],
  ['at step 0', 'close', [409, 409, 409], [404, 409, 409]],
  ['at step 0', 'edit text', [403, 403, 403], [404, 403, 403]],
  ['at step 0', 'edit answers', [403, 200, 200], [404, 200, 200]],
  ['at step 0', 'set severity', [403, 200, 200], [404, 200, 200]],
  ['at step 0', 'add media', [200, 200, 200], [404, 403, 403]],
  ['at step 0', 'replace media', [403, 403, 403], [404, 403, 403]],
  ['at step 0', 'raise action', [403, 200, 200], [403, 200, 200]],

  ['at step 1', 'approve', [403, 403, 200], [404, 403, 200]],
  ['at step 1', 'reject', [403, 403, 200], [404, 403, 200]],
  ['at step 1', 'resubmit', [409, 409, 409], [404, 409, 409]],
  ['at step 1', 'close', [409, 409, 409], [404, 409, 409]],
  ['at step 1', 'edit text', [403, 403, 403], [404, 403, 403]],
  ['at step 1', 'edit answers', [403, 200, 200], [404, 200, 200]],
  ['at step 1', 'set severity', [403, 200, 200], [404, 200, 200]],
  ['at step 1', 'add media', [200, 200, 200], [404, 403, 403]],
  ['at step 1', 'replace media', [403, 403, 403], [404, 403, 403]],
  ['at step 1', 'raise action', [403, 200, 200], [403, 200, 200]],

  ['rejected', 'approve', [409, 409, 409], [404, 409, 409]],
  ['rejected', 'reject', [409, 409, 409], [404, 409, 409]],
  ['rejected', 'resubmit', [200, 200, 200], [404, 403, 403]],
  ['rejected', 'close', [409, 409, 409], [404, 409, 409]],
  ['rejected', 'edit text', [200, 200, 200], [404, 403, 403]],
  ['rejected', 'edit answers', [200, 200, 200], [404, 200, 200]],
  ['rejected', 'set severity', [403, 200, 200], [404, 200, 200]],
  ['rejected', 'add media', [200, 200, 200], [404, 403, 403]],
  ['rejected', 'replace media', [200, 200, 200], [404, 403, 403]],
  ['rejected', 'raise action', [403, 200, 200], [403, 200, 200]],

  ['approved', 'approve', [409, 409, 409], [404, 409, 409]],
  ['approved', 'reject', [409, 409, 409], [404, 409, 409]],
  ['approved', 'resubmit', [409, 409, 409], [404, 409, 409]],
  ['approved', 'close', [403, 200, 200], [404, 200, 200]],
  ['approved', 'edit text', [403, 403, 403], [404, 403, 403]],
  ['approved', 'edit answers', [403, 200, 200], [404, 200, 200]],
  ['approved', 'set severity', [403, 200, 200], [404, 200, 200]],
  ['approved', 'add media', [200, 200, 200], [404, 403, 403]],
  ['approved', 'replace media', [403, 403, 403], [404, 403, 403]],
  ['approved', 'raise action', [403, 200, 200], [403, 200, 200]],

  ['closed', 'approve', [409, 409, 409], [404, 409, 409]],
  ['closed', 'reject', [409, 409, 409], [404, 409, 409]],
  ['closed', 'resubmit', [409, 409, 409], [404, 409, 409]],
  ['closed', 'close', [409, 409, 409], [404, 409, 409]],
  ['closed', 'edit text', [403, 403, 403], [404, 403, 403]],
  ['closed', 'edit answers', [403, 403, 403], [404, 403, 403]],
  ['closed', 'set severity', [403, 403, 403], [404, 403, 403]],
  ['closed', 'add media', [403, 403, 403], [404, 403, 403]],
  ['closed', 'replace media', [403, 403, 403], [404, 403, 403]],
  ['closed', 'raise action', [403, 200, 200], [403, 200, 200]],
];

let users: MatrixUsers;
beforeAll(async () => {
  const server = await startTestServer();
  users = await createMatrixUsers(server);
  return server.stop;
});

async function prepareReport(state: State, author: TestUser) {
  const { supervisor, office } = users.colleagues;
  const fields = { type: 'incident', answers: { days_lost: 0 }, media: [PHOTO] };
  let report = await createRecord(author, 'reports', fields);
  if (state === 'at step 0') return report;
  if (state === 'rejected') return transitionRecord(supervisor, report, 'reject');
  report = await transitionRecord(supervisor, report, 'approve');
  if (state === 'at step 1') return report;
  report = await transitionRecord(office, report, 'approve');
  return state === 'approved' ? report : transitionRecord(supervisor, report, 'close');
}

describe.each(MATRIX)('a report that is %s: %s', (state, operationName, author, otherUser) => {
  const operation = OPERATIONS[operationName];

  it(`returns ${author} to its author`, async () => {
    const prepareRecord = (actor: TestUser) => prepareReport(state, actor);

    expect(await getStatusPerRole(users, prepareRecord, operation)).toEqual(author);
  });

  it(`returns ${otherUser} to another user`, async () => {
    const prepareRecord = () => prepareReport(state, users.colleagues.worker);

    expect(await getStatusPerRole(users, prepareRecord, operation)).toEqual(otherUser);
  });
});
