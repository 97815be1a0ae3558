export type TokenType = 'access' | 'refresh';

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
  token_type: TokenType;
  iat: number;
  exp: number;
}

export const TOKEN_LIFETIME_SECONDS: Record<TokenType, number> = {
  access: 15 * 60,
  refresh: 90 * 24 * 60 * 60,
};

function encodeSegment(value: object): string {
  return btoa(JSON.stringify(value)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Encodes an unsigned JWT. */
export function encodeToken(claims: TokenClaims): string {
  return `${encodeSegment({ alg: 'none', typ: 'JWT' })}.${encodeSegment(claims)}.`;
}

/** Returns null when `token` is not a JWT. */
export function decodeToken(token: string): TokenClaims | null {
  const [, payload = ''] = token.split('.');
  try {
    return JSON.parse(atob(payload.replaceAll('-', '+').replaceAll('_', '/')));
  } catch {
    return null;
  }
}
