import {
  createAnswerIdInUseError,
  createRecordNotFoundError,
  type InspectionAnswer,
  type TableRecord,
} from '@toeboard/shared';
import { executeBatch } from '../db/batches';
import type { Transaction } from '../db/database';
import { buildRecordNotification } from '../events/notifications';
import { attachStoredFiles } from '../media/attachStoredFiles';
import { buildMediaDelete, buildMediaInsert } from '../media/mediaRepository';
import { ACTIVE_WEBHOOKS_QUERY, enqueueEvent } from '../webhooks/enqueueEvent';
import { buildAppliedRequestInsert, type IdempotencyKey } from './idempotencyRepository';
import {
  buildAnswerInsert,
  buildFieldChangeInsert,
  buildRecordInsert,
  buildRecordUpdate,
  buildSameIdQuery,
  buildStatusEventInsert,
} from './recordWriteRepository';

function excludeById<Item extends { id: string }>(items: Item[], excluded: Item[] = []): Item[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id));
}

function listAnswers(tableRecord: TableRecord | undefined): InspectionAnswer[] {
  return tableRecord?.table === 'inspections' ? tableRecord.record.answers : [];
}

/**
 * Writes the difference between `previous` and `next`, and announces it. Returns the record as
 * stored, with the files that had already arrived for its new media items. `idempotencyKey` is
 * stored with that result.
 */
export async function saveRecord(
  transaction: Transaction,
  previous: TableRecord | undefined,
  next: TableRecord,
  idempotencyKey?: IdempotencyKey,
): Promise<TableRecord['record']> {
  const { table, record } = next;
  const link = { tenant_id: record.tenant_id, record_type: table, record_id: record.id };
  const newAnswers = excludeById(listAnswers(next), listAnswers(previous));
  const newEvents = excludeById(record.status_events, previous?.record.status_events);
  const newChanges = excludeById(record.field_changes, previous?.record.field_changes);
  const previousMedia = previous?.record.media ?? [];
  const newMedia = await attachStoredFiles(transaction, excludeById(record.media, previousMedia));
  const storedRecord = { ...record, media: [...excludeById(record.media, newMedia), ...newMedia] };

  const rowCounts = await executeBatch(transaction, {
    recordsWithSameId: previous ? undefined : buildSameIdQuery(record.id),
    record: previous ? buildRecordUpdate(next) : buildRecordInsert(next),
    answers: buildAnswerInsert(link, newAnswers),
    statusEvents: buildStatusEventInsert(link, newEvents),
    fieldChanges: buildFieldChangeInsert(link, newChanges),
    addedMedia: buildMediaInsert(link, newMedia),
    removedMedia: buildMediaDelete(link, excludeById(previousMedia, record.media)),
    appliedRequest: idempotencyKey && buildAppliedRequestInsert(idempotencyKey, storedRecord),
    notification: buildRecordNotification(next, previous),
    activeWebhooks: ACTIVE_WEBHOOKS_QUERY,
  });
  if (rowCounts.recordsWithSameId || !rowCounts.record) {
    throw createRecordNotFoundError(table, record.id);
  }
  if ((rowCounts.answers ?? 0) < newAnswers.length) throw createAnswerIdInUseError();

  const eventType = previous ? 'record.updated' : 'record.created';
  if (rowCounts.activeWebhooks) await enqueueEvent(transaction, eventType, table, record.id);
  return storedRecord;
}
