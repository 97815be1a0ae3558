import { z } from 'zod';
import { LIMITS } from '../limits';
import { createRequiredTextSchema } from './primitives';
import { userSchema } from './user';

export const credentialsSchema = z.object({
  email: createRequiredTextSchema(1, LIMITS.textLength).toLowerCase(),
  password: z.string().min(1).max(LIMITS.textLength),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const newPasswordSchema = z.string().min(LIMITS.passwordMinLength).max(LIMITS.textLength);

export const passwordChangeSchema = z
  .object({ current_password: credentialsSchema.shape.password, new_password: newPasswordSchema })
  .refine((change) => change.new_password !== change.current_password, {
    path: ['new_password'],
    error: 'must differ from current_password',
  });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const refreshTokenRequestSchema = z.object({
  refresh_token: z.string().min(1).max(LIMITS.textLength),
});

export const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 90 * 24 * 60 * 60 } as const;
export type TokenType = keyof typeof TOKEN_LIFETIME_SECONDS;

/** Both tokens are JWTs with `iat` and `exp` claims. */
export const authResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  user: userSchema,
});
export type AuthResponse = z.infer<typeof authResponseSchema>;
