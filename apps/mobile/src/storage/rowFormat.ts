import { z } from 'zod';

/**
 * Every stored row names its format. A change that makes rows of a released format fail their
 * schema raises this number and converts the earlier formats in `decodeRow`.
 */
export const FORMAT_VERSION = 1;

const rowSchema = z.object({ format_version: z.literal(FORMAT_VERSION), entity: z.unknown() });

export function encodeRow(entity: unknown): string {
  return JSON.stringify({ format_version: FORMAT_VERSION, entity });
}

/** Throws when `row` is corrupt or has a format that this release does not know. */
export function decodeRow<Entity>(row: string, entitySchema: z.ZodType<Entity>): Entity {
  return entitySchema.parse(rowSchema.parse(JSON.parse(row)).entity);
}
