import { randomUUID } from 'node:crypto';
import {
  transitionRecord,
  upsertRecord,
  type RecordTable,
  type RuleContext,
  type TableRecord,
  type TransitionRequest,
  type UpsertRequest,
} from '@toeboard/shared';
import type { Session } from '../auth/session';
import type { Transaction } from '../db/database';
import { lockRecord } from '../db/locks';
import { withTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import { findActionSource, selectReportActions } from './linkRepository';
import { findRecord } from './recordReadRepository';
import { insertIdempotencyKey } from './recordWriteRepository';
import { saveRecord } from './saveRecord';

interface WriteTarget {
  table: RecordTable;
  id: string;
  idempotencyKey?: string;
}

/** Returns the record to store, or `current.record` itself to change nothing. Throws to refuse. */
type WriteRule = (
  current: TableRecord | undefined,
  context: RuleContext,
  transaction: Transaction,
) => Promise<TableRecord>;

/** Stores the request's key. Returns false when an earlier request stored it. */
async function claimIdempotencyKey(
  transaction: Transaction,
  { user }: Session,
  { table, id, idempotencyKey }: WriteTarget,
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
function writeRecord(
  { database }: Dependencies,
  session: Session,
  target: WriteTarget,
  applyRule: WriteRule,
): Promise<TableRecord['record']> {
  return withTenantTransaction(database, session.user.tenant_id, async (transaction) => {
    await lockRecord(transaction, target.id);
    const current = await findRecord(transaction, target.table, target.id);
    const isFirstAttempt = await claimIdempotencyKey(transaction, session, target);
    if (current && !isFirstAttempt) return current.record;

    const context = {
      actor: session.user,
      config: session.config,
      now: new Date().toISOString(),
      generateId: randomUUID,
    };
    const next = await applyRule(current, context, transaction);
    if (next.record === current?.record) return next.record;
    return saveRecord(transaction, current, next);
  });
}

export function putRecord(
  dependencies: Dependencies,
  session: Session,
  request: UpsertRequest,
): Promise<TableRecord['record']> {
  return writeRecord(dependencies, session, request, async (current, context, transaction) => {
    const isNewAction = request.table === 'corrective_actions' && !current;
    const actionSource = isNewAction
      ? await findActionSource(transaction, request.fields)
      : undefined;
    return upsertRecord(current, request, { ...context, actionSource });
  });
}

export function postTransition(
  dependencies: Dependencies,
  session: Session,
  { id, body, idempotencyKey }: TransitionRequest,
): Promise<TableRecord['record']> {
  const target = { table: body.table, id, idempotencyKey };
  return writeRecord(dependencies, session, target, async (current, context, transaction) => {
    const isReportClose = body.table === 'reports' && body.transition === 'close';
    const linkedActions = isReportClose ? await selectReportActions(transaction, id) : [];
    return transitionRecord(id, current, body, { ...context, linkedActions });
  });
}
