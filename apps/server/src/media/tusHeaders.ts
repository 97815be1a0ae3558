import { mediaUploadSchema } from '@toeboard/shared';
import { Metadata, TUS_RESUMABLE } from '@tus/server';
import { z } from 'zod';

// @tus/server refuses an invalid header in plain text, so it receives only headers validated here.

const byteCountSchema = z.string().regex(/^(0|[1-9]\d{0,14})$/, {
  error: 'must be a non-negative integer of at most 15 digits',
});

export const headHeadersSchema = z.object({ 'tus-resumable': z.literal(TUS_RESUMABLE) });

export const patchHeadersSchema = headHeadersSchema.extend({
  'content-type': z.literal('application/offset+octet-stream'),
  'content-length': z.string().optional(),
  'upload-offset': byteCountSchema,
});

export const postHeadersSchema = headHeadersSchema.extend({
  'upload-length': byteCountSchema.refine((text) => text !== '0', { error: 'must be at least 1' }),
  'upload-metadata': z.string(),
});

/** Decodes an Upload-Metadata header into the four values that accompany a file. */
export const uploadMetadataSchema = z
  .string()
  .transform((header, context): unknown => {
    try {
      return Metadata.parse(header);
    } catch {
      context.addIssue({
        code: 'custom',
        path: ['upload-metadata'],
        message: 'must be comma-separated pairs of a unique key and a base64 value',
      });
      return z.NEVER;
    }
  })
  .pipe(mediaUploadSchema);
