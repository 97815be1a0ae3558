import { mediaUploadSchema, recordTableSchema, reportPatchSchema } from '@toeboard/shared';
import { z } from 'zod';

const syncErrorSchema = z.object({
  /** An `ApiError` code, a `TransportError` code, `file_missing` or `unexpected`. */
  code: z.string(),
  /** Technical text. Screens derive the user's text from `code` and `fields`. */
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** False for a refusal, which is sent again only when the user asks. */
  is_retryable: z.boolean(),
});
export type SyncError = z.infer<typeof syncErrorSchema>;

const queueItemBaseSchema = z.object({
  /** Also the request's `Idempotency-Key`. */
  id: z.string(),
  /** The FIFO position, independent of the clock. */
  sequence_number: z.int(),
  record_id: z.string(),
  /** Upserts and transitions with the same key reach the server in order. */
  partition_key: z.string(),
  /** The number of failed attempts. */
  attempts: z.int(),
  last_error: syncErrorSchema.nullable(),
  /** The device's time, in milliseconds since the epoch. */
  created_at: z.number(),
});

const upsertItemSchema = queueItemBaseSchema.extend({
  op: z.literal('upsert'),
  table: z.literal('reports'),
  payload: reportPatchSchema,
});
export type UpsertItem = z.infer<typeof upsertItemSchema>;

const uploadItemSchema = queueItemBaseSchema.extend({
  op: z.literal('upload_media'),
  table: recordTableSchema,
  payload: mediaUploadSchema.extend({ relative_path: z.string(), size_bytes: z.int() }),
});
export type UploadItem = z.infer<typeof uploadItemSchema>;

export const queueItemSchema = z.discriminatedUnion('op', [upsertItemSchema, uploadItemSchema]);
export type QueueItem = z.infer<typeof queueItemSchema>;

/** An item that changes a record, as opposed to an upload. */
export type WriteItem = Exclude<QueueItem, UploadItem>;

/** What a command supplies for an item. `enqueueItems` adds the rest. */
export type QueueOperation<Item extends QueueItem = QueueItem> = Item extends unknown
  ? Pick<Item, 'op' | 'table' | 'payload' | 'record_id' | 'partition_key'>
  : never;

export function isUploadItem(item: QueueItem): item is UploadItem {
  return item.op === 'upload_media';
}

export function isWriteItem(item: QueueItem): item is WriteItem {
  return item.op !== 'upload_media';
}
