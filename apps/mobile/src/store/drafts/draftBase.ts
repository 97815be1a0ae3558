import { mediaKindSchema } from '@toeboard/shared';
import { z } from 'zod';

const draftMediaSchema = z.object({
  id: z.string(),
  kind: mediaKindSchema,
  duration_ms: z.int().nullable(),
  relative_path: z.string(),
  size_bytes: z.int(),
});
export type DraftMedia = z.infer<typeof draftMediaSchema>;

export const draftBaseSchema = z.object({
  id: z.string(),
  /** The record that the draft changes. Equal to `id` exactly when the draft creates it. */
  record_id: z.string(),
  media: z.array(draftMediaSchema),
  /** Marks the draft that receives a gallery pick recovered after Android killed the app. */
  is_gallery_open: z.boolean(),
  updated_at: z.string(),
});
type DraftBase = z.infer<typeof draftBaseSchema>;

export function buildDraftBase(id: string, recordId: string, now: string): DraftBase {
  return { id, record_id: recordId, media: [], is_gallery_open: false, updated_at: now };
}
