import { idSchema, timestampSchema } from '@toeboard/shared';
import { z } from 'zod';
import type { SortKey } from '../db/owner/searchRepository';

const sortKeySchema = z.object({
  // Parsing with `timestampSchema` would drop the microseconds.
  time: z.iso.datetime({ precision: 6 }).refine((time) => timestampSchema.safeParse(time).success),
  id: idSchema,
});

export function encodeSearchCursor({ time, id }: SortKey): string {
  return Buffer.from(`${time}/${id}`).toString('base64url');
}

export const searchCursorSchema = z.string().transform((text, context): SortKey => {
  const [time, id] = Buffer.from(text, 'base64url').toString().split('/');
  const result = sortKeySchema.safeParse({ time, id });
  if (result.success) return result.data;
  context.addIssue('must be the next_cursor of an earlier response');
  return z.NEVER;
});
