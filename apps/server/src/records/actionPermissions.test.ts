import { beforeAll, expect, it } from 'vitest';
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
  putRecord,
  transitionRecord,
  updateRecord,
} from '../../../../test/support/server/testRecords';
import type { TestUser } from '../../../../test/support/server/testTenant';

type State = 'open' | 'done' | 'reopened' | 'closed';
type Relationship = 'owner' | 'raiser' | 'owner and raiser' | 'other user';

const OPERATIONS = {
  complete: (user, action) => postTransition(user, action, 'complete'),
  close: (user, action) => postTransition(user, action, 'close'),
  reopen: (user, action) => postTransition(user, action, 'reopen'),
  edit: (user, action) =>
    putRecord(user, action, {
      title: 'Edited',
      due_date: '2026-04-01',
      owner_id: users.colleagues.office.id,
    }),
} satisfies Record<string, Operation>;

// Each list holds the HTTP status for a worker, a supervisor and an office user. The values are
// literal so that they do not depend on the rules under test.
const MATRIX: [State, keyof typeof OPERATIONS, Relationship, number[]][] = [
  ['open', 'complete', 'owner', [200, 200, 200]],
  ['open', 'complete', 'raiser', [403, 403, 403]],
  ['open', 'complete', 'owner and raiser', [200, 200, 200]],
  ['open', 'complete', 'other user', [404, 403, 403]],
  ['open', 'close', 'owner', [403, 403, 403]],
  ['open', 'close', 'raiser', [200, 200, 200]],
  ['open', 'close', 'owner and raiser', [403, 403, 403]],
  ['open', 'close', 'other user', [404, 200, 200]],
  ['open', 'reopen', 'owner', [409, 409, 409]],
  ['open', 'reopen', 'raiser', [409, 409, 409]],
  ['open', 'reopen', 'owner and raiser', [409, 409, 409]],
  ['open', 'reopen', 'other user', [404, 409, 409]],
  ['open', 'edit', 'owner', [403, 200, 200]],
  ['open', 'edit', 'raiser', [200, 200, 200]],
  ['open', 'edit', 'owner and raiser', [200, 200, 200]],
  ['open', 'edit', 'other user', [404, 200, 200]],

  ['done', 'complete', 'owner', [409, 409, 409]],
  ['done', 'complete', 'raiser', [409, 409, 409]],
  ['done', 'complete', 'owner and raiser', [409, 409, 409]],
  ['done', 'complete', 'other user', [404, 409, 409]],
  ['done', 'close', 'owner', [403, 403, 403]],
  ['done', 'close', 'raiser', [200, 200, 200]],
  ['done', 'close', 'owner and raiser', [403, 403, 403]],
  ['done', 'close', 'other user', [404, 200, 200]],
  ['done', 'reopen', 'owner', [403, 200, 200]],
  ['done', 'reopen', 'raiser', [200, 200, 200]],
  ['done', 'reopen', 'owner and raiser', [200, 200, 200]],
  ['done', 'reopen', 'other user', [404, 200, 200]],
  ['done', 'edit', 'owner', [403, 200, 200]],
  ['done', 'edit', 'raiser', [200, 200, 200]],
  ['done', 'edit', 'owner and raiser', [200, 200, 200]],
  ['done', 'edit', 'other user', [404, 200, 200]],

  ['reopened', 'complete', 'owner', [200, 200, 200]],
  ['reopened', 'complete', 'raiser', [403, 403, 403]],
  ['reopened', 'complete', 'owner and raiser', [200, 200, 200]],
  ['reopened', 'complete', 'other user', [404, 403, 403]],
  ['reopened', 'close', 'owner', [403, 403, 403]],
  ['reopened', 'close', 'raiser', [200, 200, 200]],
  ['reopened', 'close', 'owner and raiser', [403, 403, 403]],
  ['reopened', 'close', 'other user', [404, 200, 200]],
  ['reopened', 'reopen', 'owner', [409, 409, 409]],
  ['reopened', 'reopen', 'raiser', [409, 409, 409]],
  ['reopened', 'reopen', 'owner and raiser', [409, 409, 409]],
  ['reopened', 'reopen', 'other user', [404, 409, 409]],
  ['reopened', 'edit', 'owner', [403, 200, 200]],
  ['reopened', 'edit', 'raiser', [200, 200, 200]],
  ['reopened', 'edit', 'owner and raiser', [200, 200, 200]],
  ['reopened', 'edit', 'other user', [404, 200, 200]],

  ['closed', 'complete', 'owner', [409, 409, 409]],
  ['closed', 'complete', 'raiser', [409, 409, 409]],
  ['closed', 'complete', 'owner and raiser', [409, 409, 409]],
  ['closed', 'complete', 'other user', [404, 409, 409]],
  ['closed', 'close', 'owner', [409, 409, 409]],
  ['closed', 'close', 'raiser', [409, 409, 409]],
  ['closed', 'close', 'owner and raiser', [409, 409, 409]],
  ['closed', 'close', 'other user', [404, 409, 409]],
  ['closed', 'reopen', 'owner', [409, 409, 409]],
  ['closed', 'reopen', 'raiser', [409, 409, 409]],
  ['closed', 'reopen', 'owner and raiser', [409, 409, 409]],
  ['closed', 'reopen', 'other user', [404, 409, 409]],
  ['closed', 'edit', 'owner', [403, 403, 403]],
  ['closed', 'edit', 'raiser', [403, 403, 403]],
  ['closed', 'edit', 'owner and raiser', [403, 403, 403]],
  ['closed', 'edit', 'other user', [404, 403, 403]],
];

let users: MatrixUsers;
beforeAll(async () => {
  const server = await startTestServer();
  users = await createMatrixUsers(server);
  return server.stop;
});

async function prepareAction(state: State, relationship: Relationship, actor: TestUser) {
  const { worker, supervisor } = users.colleagues;
  const owner = relationship.includes('owner') ? actor : worker;
  const raiser = relationship.includes('raiser') ? actor : supervisor;
  let action = await createRecord(raiser, 'corrective_actions', { owner_id: owner.id });
  if (state === 'open') return action;
  action = await transitionRecord(owner, action, 'complete');
  if (state === 'done') return action;
  return transitionRecord(supervisor, action, state === 'closed' ? 'close' : 'reopen');
}

it.each(MATRIX)(
  'an action that is %s: %s by its %s gets %j',
  async (state, operationName, relationship, expectedStatuses) => {
    const prepareRecord = (actor: TestUser) => prepareAction(state, relationship, actor);

    const statuses = await getStatusPerRole(users, prepareRecord, OPERATIONS[operationName]);

    expect(statuses).toEqual(expectedStatuses);
  },
);

it('refuses close by the user who marked the action done and then reassigned it', async () => {
  const prepareRecord = async (actor: TestUser) => {
    const action = await prepareAction('done', 'owner and raiser', actor);
    return updateRecord(actor, action, { owner_id: users.colleagues.worker.id });
  };

  expect(await getStatusPerRole(users, prepareRecord, OPERATIONS.close)).toEqual([403, 403, 403]);
});
