import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestEnvironment, type TestEnvironment } from '../../../../test/support/server';

let environment: TestEnvironment;
beforeAll(async () => {
  environment = await createTestEnvironment();
  await environment.query('create table numbers (value integer)');
  return environment.destroy;
});

beforeEach(async () => {
  await environment.query('delete from numbers');
});

describe.each([
  ['without parameters', sql`insert into numbers values (7) returning value`],
  ['with a parameter', sql`insert into numbers values (${7}) returning value`],
])("a transaction's first statement, %s", (_description, statement) => {
  it('returns its own result', async () => {
    const result = await environment.database
      .transaction()
      .execute((transaction) => statement.execute(transaction));

    expect(result).toEqual({ rows: [{ value: 7 }], numAffectedRows: 1n });
  });

  it('is undone by a rollback', async () => {
    const write = environment.database.transaction().execute(async (transaction) => {
      await statement.execute(transaction);
      throw new Error('failure before commit');
    });

    await expect(write).rejects.toThrow('failure before commit');
    expect(await environment.query('select value from numbers')).toEqual([]);
  });
});

it('leaves no transaction open after an empty one', async () => {
  const savepoint = environment.database.connection().execute(async (connection) => {
    await connection.transaction().execute(async () => undefined);
    await sql`savepoint probe`.execute(connection);
  });

  await expect(savepoint).rejects.toThrow('can only be used in transaction blocks');
});

it('rejects the commit of a transaction that ignored a failed first statement', async () => {
  const write = environment.database
    .transaction()
    .execute((transaction) => sql`select 1 / 0`.execute(transaction).catch(() => undefined));

  await expect(write).rejects.toThrow(/aborted|rolled back/i);
});
