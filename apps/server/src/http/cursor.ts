import { z } from 'zod';

/** Encodes the position of a page's last record as its `next_cursor`. */
export function encodeCursor(position: object): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Decodes a cursor from `encodeCursor`, and validates its position with `positionSchema`. */
export function createCursorSchema<Position>(
  positionSchema: z.ZodType<Position>,
): z.ZodType<Position, string> {
  return z.string().transform((cursor, context) => {
    try {
      return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      context.addIssue('must be the next_cursor of an earlier response');
      return z.NEVER;
    }
  });
}
