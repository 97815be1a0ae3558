import { randomUUID } from 'node:crypto';
import type { RecordTable, TableRecord } from '@toeboard/shared';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import { PREPARED } from '../db/preparedStatements';
import { findRecord } from '../records/recordReadRepository';

/** The body of a webhook request. */
export interface WebhookEvent {
  type: 'record.created' | 'record.updated';
  timestamp: string;
  data: { record_type: RecordTable; record: TableRecord['record'] };
}

/** Row-level security limits it to the transaction's tenant. */
export const ACTIVE_WEBHOOKS_QUERY = sql`select id from webhooks where active`;

/** Adds a delivery of the record, as `transaction` has stored it, for each webhook of its tenant. */
export async function enqueueEvent(
  transaction: Transaction,
  type: WebhookEvent['type'],
  table: RecordTable,
  recordId: string,
): Promise<void> {
  const stored = await findRecord(transaction, table, recordId);
  if (!stored) throw new Error(`no record with id ${recordId} in ${table}`);
  const { record } = stored;
  const event: WebhookEvent = {
    type,
    timestamp: record.updated_at,
    data: { record_type: table, record },
  };
  await sql`${PREPARED}
    insert into webhook_deliveries (tenant_id, webhook_id, event_id, record_type, record_id, payload)
    select tenant_id, id, ${randomUUID()}, ${table}, ${recordId}, ${JSON.stringify(event)}
    from webhooks
    where tenant_id = ${record.tenant_id} and active
  `.execute(transaction);
}
