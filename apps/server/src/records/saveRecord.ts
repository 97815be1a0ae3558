import {
  createAnswerIdInUseError,
  type InspectionAnswer,
  type TableRecord,
} from '@toeboard/shared';
import type { Transaction } from '../db/database';
import { notifyRecordChanged } from '../events/notifications';
import { attachStoredFiles } from '../media/attachment';
import { deleteMediaItems, insertMediaItems } from '../media/mediaRepository';
import {
  insertFieldChanges,
  insertInspectionAnswers,
  insertRecordRow,
  insertStatusEvents,
  updateRecordRow,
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
 * stored, with the files that had already arrived for its new media items.
 */
export async function saveRecord(
  transaction: Transaction,
  previous: TableRecord | undefined,
  next: TableRecord,
): Promise<TableRecord['record']> {
  const { table, record } = next;
  if (previous) await updateRecordRow(transaction, next);
  else await insertRecordRow(transaction, next);

  const newAnswers = excludeById(listAnswers(next), listAnswers(previous));
  if (!(await insertInspectionAnswers(transaction, record.tenant_id, newAnswers))) {
    throw createAnswerIdInUseError();
  }

  const link = { tenant_id: record.tenant_id, record_type: table, record_id: record.id };
  const newEvents = excludeById(record.status_events, previous?.record.status_events);
  const newChanges = excludeById(record.field_changes, previous?.record.field_changes);
  await insertStatusEvents(transaction, link, newEvents);
  await insertFieldChanges(transaction, link, newChanges);

  const previousMedia = previous?.record.media ?? [];
  const newMedia = await attachStoredFiles(transaction, excludeById(record.media, previousMedia));
  await deleteMediaItems(transaction, link, excludeById(previousMedia, record.media));
  await insertMediaItems(transaction, link, newMedia);

  await notifyRecordChanged(transaction, next, previous);
  return { ...record, media: [...excludeById(record.media, newMedia), ...newMedia] };
}
