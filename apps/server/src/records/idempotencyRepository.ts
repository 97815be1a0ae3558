import { tableRecordSchema, type TableRecord } from '@toeboard/shared';
import { buildInsert, executeBatch, type BatchStatement } from '../db/batches';
import type { Transaction } from '../db/database';
import { PREPARED } from '../db/preparedStatements';
import type { Tables } from '../db/tables';

export type IdempotencyKey = Omit<Tables['idempotency_keys'], 'record'>;

interface AppliedRequest {
  /** The record in the request's response. Undefined if it does not match the current schema. */
  response: TableRecord | undefined;
}

/** Returns undefined when the user has not used the key on this record. */
export async function findAppliedRequest(
  transaction: Transaction,
  key: IdempotencyKey,
): Promise<AppliedRequest | undefined> {
  const row = await transaction
    .selectFrom('idempotency_keys')
    .select(['record_type as table', 'record'])
    .where((expression) => expression.and(key))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return row && { response: tableRecordSchema.safeParse(row).data };
}

export function buildAppliedRequestInsert(
  key: IdempotencyKey,
  record: TableRecord['record'],
): BatchStatement {
  return buildInsert('idempotency_keys', [{ record, ...key }]);
}

export async function insertAppliedRequest(
  transaction: Transaction,
  key: IdempotencyKey,
  record: TableRecord['record'],
): Promise<void> {
  await executeBatch(transaction, { appliedRequest: buildAppliedRequestInsert(key, record) });
}
