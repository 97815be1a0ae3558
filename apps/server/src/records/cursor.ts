import { manifestEntrySchema } from '@toeboard/shared';
import { z } from 'zod';

const positionSchema = manifestEntrySchema.pick({ table: true, id: true });

/** The last record of the previous page. */
export type Cursor = z.infer<typeof positionSchema>;

export function encodeCursor({ table, id }: Cursor): string {
  return Buffer.from(`${table}:${id}`).toString('base64url');
}

export const cursorSchema = z.string().transform((text, context): Cursor => {
  const [table, id] = Buffer.from(text, 'base64url').toString().split(':');
  const result = positionSchema.safeParse({ table, id });
  if (result.success) return result.data;
  context.addIssue('must be the next_cursor of an earlier response');
  return z.NEVER;
});
