import { randomUUID } from 'node:crypto';
import {
  upsertReport,
  type RecordByTable,
  type Report,
  type RuleContext,
  type UpsertRequest,
} from '@toeboard/shared';
import type { Session } from '../auth/session';
import type { Transaction } from '../db/database';
import { lockRecord } from '../db/locks';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { findRecord } from './recordReadRepository';
import { insertIdempotencyKey, type WritableTable } from './recordWriteRepository';
import { saveRecord } from './saveRecord';

interface WriteTarget<Table extends WritableTable> {
  table: Table;
  id: string;
  idempotencyKey?: string;
}

/** Returns the record to store, or `existingRecord` itself to change nothing. Throws to refuse. */
type WriteRule<Table extends WritableTable> = (
  existingRecord: RecordByTable[Table] | undefined,
  context: RuleContext,
) => RecordByTable[Table];

/** Stores the request's key. Returns false when an earlier request stored it. */
async function claimIdempotencyKey(
  transaction: Transaction,
  { user }: Session,
  { table, id, idempotencyKey }: WriteTarget<WritableTable>,
): Promise<boolean> {
  if (idempotencyKey === undefined) return true;
  return insertIdempotencyKey(transaction, {
    tenant_id: user.tenant_id,
    user_id: user.id,
    record_type: table,
    record_id: id,
    key: idempotencyKey,
  });
}

/**
 * The path of every write to a record. It is one transaction, so a refusal also rolls back the
 * idempotency key, and a corrected request can use that key again.
 */
function writeRecord<Table extends WritableTable>(
  { database }: Dependencies,
  session: Session,
  target: WriteTarget<Table>,
  applyRule: WriteRule<Table>,
): Promise<RecordByTable[Table]> {
  const { table, id } = target;
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => {
    await lockRecord(transaction, id);
    const existing = await findRecord(transaction, table, id);
    const isFirstAttempt = await claimIdempotencyKey(transaction, session, target);
    if (existing && !isFirstAttempt) return existing.record;

    const record = applyRule(existing?.record, {
      actor: session.user,
      config: session.config,
      now: new Date().toISOString(),
      generateId: randomUUID,
    });
    if (record === existing?.record) return record;
    return saveRecord<Table>(transaction, existing, { table, record });
  });
}

export function putReport(
  dependencies: Dependencies,
  session: Session,
  request: UpsertRequest,
): Promise<Report> {
  return writeRecord(dependencies, session, request, (existingReport, context) =>
    upsertReport(request.id, existingReport, request.fields, context),
  );
}
