import {
  actionPatchSchema,
  inspectionPatchSchema,
  mediaUploadSchema,
  recordTableSchema,
  recordTransitionSchema,
  reportPatchSchema,
  type MediaReference,
} from '@toeboard/shared';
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
  /** The draft that the item was submitted from, if any. */
  draft_id: z.string().nullable(),
  /** The number of failed attempts. */
  attempts: z.int(),
  last_error: syncErrorSchema.nullable(),
  /** The device's time, in milliseconds since the epoch. */
  created_at: z.number(),
});

const upsertBaseSchema = queueItemBaseSchema.extend({ op: z.literal('upsert') });
const upsertItemSchema = z.discriminatedUnion('table', [
  upsertBaseSchema.extend({ table: z.literal('reports'), payload: reportPatchSchema }),
  upsertBaseSchema.extend({ table: z.literal('corrective_actions'), payload: actionPatchSchema }),
  upsertBaseSchema.extend({ table: z.literal('inspections'), payload: inspectionPatchSchema }),
]);
export type UpsertItem = z.infer<typeof upsertItemSchema>;

const transitionItemSchema = queueItemBaseSchema.extend({
  op: z.literal('transition'),
  table: recordTableSchema,
  payload: recordTransitionSchema,
  /** On an inspection's completion: what resending it as ad hoc needs, without the cache. */
  run: z
    .object({ checklist_id: z.string(), site_id: z.string(), started_at: z.string() })
    .optional(),
});
export type TransitionItem = z.infer<typeof transitionItemSchema>;

const uploadItemSchema = queueItemBaseSchema.extend({
  op: z.literal('upload_media'),
  table: recordTableSchema,
  payload: mediaUploadSchema.extend({ relative_path: z.string(), size_bytes: z.int() }),
});
export type UploadItem = z.infer<typeof uploadItemSchema>;

export const queueItemSchema = z.discriminatedUnion('op', [
  upsertItemSchema,
  transitionItemSchema,
  uploadItemSchema,
]);
export type QueueItem = z.infer<typeof queueItemSchema>;

/** An item that changes a record, as opposed to an upload. */
export type WriteItem = Exclude<QueueItem, UploadItem>;

/** What a command supplies for an item. `enqueueItems` adds the rest. */
export type QueueOperation<Item extends QueueItem = QueueItem> = Item extends unknown
  ? Pick<Item, Extract<keyof Item, 'op' | 'table' | 'payload' | 'record_id' | 'run'>>
  : never;

export function isUploadItem(item: QueueItem): item is UploadItem {
  return item.op === 'upload_media';
}

export function isWriteItem(item: QueueItem): item is WriteItem {
  return item.op !== 'upload_media';
}

/** The media that `item` uploads or lists. */
export function listItemMedia(item: QueueItem): MediaReference[] {
  if (isUploadItem(item)) return [item.payload];
  if (item.op === 'transition' && 'answers' in item.payload) {
    return item.payload.answers.flatMap(({ media = [] }) => media);
  }
  if (item.op === 'upsert' && item.table === 'reports') {
    const { media = [], added_media = [] } = item.payload;
    return [...media, ...added_media];
  }
  return ('media' in item.payload && item.payload.media) || [];
}
