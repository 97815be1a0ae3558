import { z } from 'zod';
import { mediaSchema } from './media';
import { idSchema, timestampSchema } from './primitives';

export const recordTableSchema = z.enum(['reports', 'inspections', 'corrective_actions']);
export type RecordTable = z.infer<typeof recordTableSchema>;

const statusEventSchema = z.object({
  id: idSchema,
  record_type: recordTableSchema,
  record_id: idSchema,
  /** The operation, such as `submit`. A step approval has equal `from_status` and `to_status`. */
  transition: z.string(),
  from_status: z.string().nullable(),
  to_status: z.string(),
  /** Null when the server acted on its own. */
  actor_id: idSchema.nullable(),
  reason: z.string().nullable(),
  /** The device's time. */
  at: timestampSchema,
  received_at: timestampSchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

const fieldChangeSchema = z.object({
  id: idSchema,
  /** A field name, `answers.<key>` for a template answer, or `media` with a media id as value. */
  field: z.string(),
  old_value: fieldValueSchema,
  new_value: fieldValueSchema,
  actor_id: idSchema.nullable(),
  at: timestampSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** The fields that reports, inspections and corrective actions share. Histories are oldest first. */
export const recordBaseSchema = z.object({
  id: idSchema,
  tenant_id: idSchema,
  status_version: z.int(),
  /** The device's time. */
  created_at: timestampSchema,
  received_at: timestampSchema,
  updated_at: timestampSchema,
  media: z.array(mediaSchema),
  status_events: z.array(statusEventSchema),
  field_changes: z.array(fieldChangeSchema),
});
export type RecordBase = z.infer<typeof recordBaseSchema>;
