import { z } from 'zod';
import { LIMITS } from '../limits';
import { createRequiredTextSchema } from './primitives';
import { userSchema } from './user';

export const credentialsSchema = z.object({
  email: createRequiredTextSchema(1, LIMITS.textLength).toLowerCase(),
  password: z.string().min(1).max(LIMITS.textLength),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenRequestSchema = z.object({
  refresh_token: z.string().min(1).max(LIMITS.textLength),
});

/** Both tokens are JWTs with `iat` and `exp` claims. */
export const authResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  user: userSchema,
});
export type AuthResponse = z.infer<typeof authResponseSchema>;
