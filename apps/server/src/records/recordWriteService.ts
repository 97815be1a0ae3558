import { randomUUID } from 'node:crypto';
import {
  canViewRecord,
  createRecordNotFoundError,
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
import { getRecordLockKeys } from '../db/locks';
import { withLockedTenantTransaction } from '../db/tenantTransaction';
import type { Dependencies } from '../dependencies';
import {
  findAppliedRequest,
  insertAppliedRequest,
  type IdempotencyKey,
} from './idempotencyRepository';
import { findActionSource, selectReportActions } from './linkRepository';
import { findRecord } from './recordReadRepository';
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

function buildIdempotencyKey(
  { user }: Session,
  { table, id, idempotencyKey: key }: WriteTarget,
): IdempotencyKey | undefined {
  if (key === undefined) return undefined;
  return { tenant_id: user.tenant_id, user_id: user.id, record_type: table, record_id: id, key };
}

/**
 * The path of every write to a record. The idempotency key is stored in the same transaction as the
 * change, so a refused request leaves its key unused.
 */
function writeRecord(
  { database }: Dependencies,
  session: Session,
  target: WriteTarget,
  applyRule: WriteRule,
): Promise<TableRecord['record']> {
  const scope = { tenantId: session.user.tenant_id, lockKeys: getRecordLockKeys(target.id) };
  return withLockedTenantTransaction(database, scope, async (transaction) => {
    const current = await findRecord(transaction, target.table, target.id);
    const key = buildIdempotencyKey(session, target);
    const appliedRequest = current && key && (await findAppliedRequest(transaction, key));
    if (appliedRequest) {
      if (canViewRecord(session.user, session.config.tenant, current)) return current.record;
      // A retry must succeed, but must not reveal changes made since the user lost access.
      if (appliedRequest.response) return appliedRequest.response.record;
      throw createRecordNotFoundError(target.table, target.id);
    }

    const context = {
      actor: session.user,
      config: session.config,
      now: new Date().toISOString(),
      generateId: randomUUID,
    };
    const next = await applyRule(current, context, transaction);
    if (next.record !== current?.record) return saveRecord(transaction, current, next, key);
    if (key) await insertAppliedRequest(transaction, key, next.record);
    return next.record;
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
