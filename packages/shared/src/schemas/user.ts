import { z } from 'zod';
import { idSchema } from './primitives';

export const roleSchema = z.enum(['worker', 'supervisor', 'office']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  tenant_id: idSchema,
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** A colleague as `/config` lists them, without contact details. */
export const userSummarySchema = userSchema.pick({
  id: true,
  name: true,
  role: true,
  active: true,
});
export type UserSummary = z.infer<typeof userSummarySchema>;
