import type { TestResponse } from './httpClient';
import type { RecordReference } from './testRecords';
import type { TestServer } from './testServer';
import { createTestTenant, type TestUser } from './testTenant';

export type Operation = (user: TestUser, record: RecordReference) => Promise<TestResponse>;

/** The users under test, and a colleague in each role who takes every other part in a record. */
export async function createMatrixUsers(server: TestServer) {
  const { addUser } = await createTestTenant(server);
  const addUserPerRole = async () => ({
    worker: await addUser('worker'),
    supervisor: await addUser('supervisor'),
    office: await addUser('office'),
  });
  return { actors: await addUserPerRole(), colleagues: await addUserPerRole() };
}

export type MatrixUsers = Awaited<ReturnType<typeof createMatrixUsers>>;

/** Runs `operation` as worker, supervisor and office, each on a new record. Returns the HTTP statuses. */
export function getStatusPerRole(
  { actors }: MatrixUsers,
  prepareRecord: (actor: TestUser) => Promise<RecordReference>,
  operation: Operation,
) {
  return Promise.all(
    [actors.worker, actors.supervisor, actors.office].map(async (actor) => {
      const response = await operation(actor, await prepareRecord(actor));
      return response.status;
    }),
  );
}
