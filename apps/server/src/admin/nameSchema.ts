import { createRequiredTextSchema } from '@toeboard/shared';
import type { z } from 'zod';

/** Commands print names, and a terminal would execute a control character in one. */
export function createNameSchema(maxLength: number): z.ZodString {
  return createRequiredTextSchema(1, maxLength).regex(/^\P{Cc}*$/u, {
    error: 'must not contain a control character',
  });
}
