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
  readRecord,
  transitionRecord,
} from '../../../../test/support/server/testRecords';
import type { TestUser } from '../../../../test/support/server/testTenant';

type State = 'planned' | 'overdue' | 'completed' | 'cancelled';

const OPERATIONS = {
  complete: (user, inspection) => postTransition(user, inspection, 'complete'),
  cancel: (user, inspection) => postTransition(user, inspection, 'cancel'),
  reschedule: (user, inspection) => putRecord(user, inspection, { scheduled_for: '2099-06-01' }),
  reassign: (user, inspection) =>
    putRecord(user, inspection, { assignee_id: users.colleagues.office.id }),
  'raise action': async (user, inspection) => {
    const { answers } = await readRecord(users.colleagues.office, inspection);
    const source = { source_type: 'inspection_answer', source_id: answers[0].id };
    return putNewRecord(user, 'corrective_actions', source);
  },
} satisfies Record<string, Operation>;

// Each list holds the HTTP status for a worker, a supervisor and an office user. The values are
// literal so that they do not depend on the rules under test.
const MATRIX: [State, keyof typeof OPERATIONS, assignee: number[], otherUser: number[]][] = [
  ['planned', 'complete', [200, 200, 200], [404, 403, 403]],
  ['planned', 'cancel', [403, 200, 200], [404, 200, 200]],
  ['planned', 'reschedule', [403, 200, 200], [404, 200, 200]],
  ['planned', 'reassign', [403, 200, 200], [404, 200, 200]],

  ['overdue', 'complete', [200, 200, 200], [404, 403, 403]],
  ['overdue', 'cancel', [403, 200, 200], [404, 200, 200]],
  ['overdue', 'reschedule', [403, 200, 200], [404, 200, 200]],
  ['overdue', 'reassign', [403, 200, 200], [404, 200, 200]],

  ['completed', 'complete', [409, 409, 409], [404, 409, 409]],
  ['completed', 'cancel', [409, 409, 409], [404, 409, 409]],
  ['completed', 'reschedule', [403, 403, 403], [404, 403, 403]],
  ['completed', 'reassign', [403, 403, 403], [404, 403, 403]],
  ['completed', 'raise action', [200, 200, 200], [403, 200, 200]],

  ['cancelled', 'complete', [409, 409, 409], [404, 409, 409]],
  ['cancelled', 'cancel', [409, 409, 409], [404, 409, 409]],
  ['cancelled', 'reschedule', [403, 403, 403], [404, 403, 403]],
  ['cancelled', 'reassign', [403, 403, 403], [404, 403, 403]],
];

let users: MatrixUsers;
beforeAll(async () => {
  const server = await startTestServer();
  users = await createMatrixUsers(server);
  return server.stop;
});

async function prepareInspection(state: State, assignee: TestUser) {
  const { supervisor } = users.colleagues;
  const inspection = await createRecord(supervisor, 'inspections', {
    kind: 'scheduled',
    scheduled_for: state === 'overdue' ? '2020-03-15' : '2099-03-15',
    assignee_id: assignee.id,
  });
  if (state === 'completed') return transitionRecord(assignee, inspection, 'complete');
  return state === 'cancelled' ? transitionRecord(supervisor, inspection, 'cancel') : inspection;
}

describe.each(MATRIX)('an inspection that is %s: %s', (state, name, assignee, otherUser) => {
  it(`returns ${assignee} to its assignee`, async () => {
    const prepareRecord = (actor: TestUser) => prepareInspection(state, actor);

    expect(await getStatusPerRole(users, prepareRecord, OPERATIONS[name])).toEqual(assignee);
  });

  it(`returns ${otherUser} to another user`, async () => {
    const prepareRecord = () => prepareInspection(state, users.colleagues.worker);

    expect(await getStatusPerRole(users, prepareRecord, OPERATIONS[name])).toEqual(otherUser);
  });
});

it.each([
  ['ad_hoc', 'the sender', [200, 200, 200]],
  ['ad_hoc', 'a colleague', [403, 200, 200]],
  ['scheduled', 'the sender', [403, 200, 200]],
  ['scheduled', 'a colleague', [403, 200, 200]],
])(
  'for a new %s inspection assigned to %s returns %j',
  async (kind, assigneeName, expectedStatuses) => {
    const responses = await Promise.all(
      Object.values(users.actors).map((actor) => {
        const assignee = assigneeName === 'the sender' ? actor : users.colleagues.worker;
        const fields = { kind, scheduled_for: '2099-03-15', assignee_id: assignee.id };
        return putNewRecord(actor, 'inspections', fields);
      }),
    );

    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  },
);
