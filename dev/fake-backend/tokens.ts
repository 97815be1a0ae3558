import type { TokenType } from '@toeboard/shared';
import { jwtDecode } from 'jwt-decode';

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
  token_type: TokenType;
  iat: number;
  exp: number;
}

function encodeSegment(value: object): string {
  return btoa(JSON.stringify(value)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Encodes an unsigned JWT. */
export function encodeToken(claims: TokenClaims): string {
  return `${encodeSegment({ alg: 'none', typ: 'JWT' })}.${encodeSegment(claims)}.`;
}

/** Returns null when `token` is not a JWT. */
export function decodeToken(token: string): TokenClaims | null {
  try {
    return jwtDecode<TokenClaims>(token);
  } catch {
    return null;
  }
}
