import { randomUUID } from 'node:crypto';
import type { JWT } from '@fastify/jwt';
import { createApiError, idSchema, TOKEN_LIFETIME_SECONDS, type TokenType } from '@toeboard/shared';
import { z } from 'zod';

const claimsSchema = z.object({
  token_type: z.enum(['access', 'refresh']),
  /** The user's id. */
  sub: idSchema,
  /** The session's id. */
  sid: idSchema,
  exp: z.number(),
});
export type TokenClaims = z.infer<typeof claimsSchema>;

export function signToken(jwt: JWT, claims: Omit<TokenClaims, 'exp'>): string {
  const expiresIn = TOKEN_LIFETIME_SECONDS[claims.token_type];
  return jwt.sign({ ...claims, jti: randomUUID() }, { expiresIn });
}

function readClaims(jwt: JWT, token: string): TokenClaims | undefined {
  try {
    return claimsSchema.parse(jwt.verify(token));
  } catch {
    return undefined;
  }
}

export function verifyToken(jwt: JWT, token: string, expectedType: TokenType): TokenClaims {
  const claims = readClaims(jwt, token);
  if (claims?.token_type === expectedType) return claims;
  throw createApiError('invalid_token', `${expectedType} token is invalid or expired`);
}
