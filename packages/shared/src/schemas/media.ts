import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from './primitives';

export const mediaKindSchema = z.enum(['photo', 'video']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

const mediaParentTypeSchema = z.enum(['report', 'inspection_answer', 'action']);
export type MediaParentType = z.infer<typeof mediaParentTypeSchema>;

/** One entry of the `media` list in a request. */
const mediaReferenceSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  duration_ms: z.int32().min(0).nullish(),
});
export type MediaReference = z.infer<typeof mediaReferenceSchema>;

export const mediaReferenceListSchema = z
  .array(mediaReferenceSchema)
  .max(LIMITS.mediaPerParent)
  .refine((references) => new Set(references.map(({ id }) => id)).size === references.length, {
    error: 'each id must appear once',
  });

/** One entry of a record's `media` list. `remote_key` and `size_bytes` are null while pending. */
export const mediaSchema = z.object({
  id: idSchema,
  parent_type: mediaParentTypeSchema,
  parent_id: idSchema,
  kind: mediaKindSchema,
  duration_ms: z.int().nullable(),
  uploader_id: idSchema,
  /** True for a file that was added when its action was marked done. */
  is_completion_evidence: z.boolean().default(false),
  remote_key: z.string().nullable(),
  size_bytes: z.int().nullable(),
  upload_state: z.enum(['pending', 'uploaded', 'failed']),
});
export type Media = z.infer<typeof mediaSchema>;

/** The four values that accompany a file, as multipart fields or as tus metadata. */
export const mediaUploadSchema = mediaSchema.pick({
  id: true,
  parent_type: true,
  parent_id: true,
  kind: true,
});
export type MediaUpload = z.infer<typeof mediaUploadSchema>;

export const mediaUploadResultSchema = z.object({
  id: idSchema,
  remote_key: z.string().min(1),
  size_bytes: z.int(),
});
export type MediaUploadResult = z.infer<typeof mediaUploadResultSchema>;
