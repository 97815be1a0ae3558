import { ApiError, type AuthResponse } from '@toeboard/shared';
import { jwtDecode } from 'jwt-decode';
import type { StoredSession } from '../storage/sessionStorage';

export type SessionEndReason = 'account_disabled' | 'session_expired';

/** A token counts as expired this much early, so that it does not expire in transit. */
const EXPIRY_MARGIN_MS = 60_000;

export function createStoredSession(response: AuthResponse, deviceTimeMs: number): StoredSession {
  const { iat } = jwtDecode(response.refresh_token);
  return {
    user: response.user,
    refresh_token: response.refresh_token,
    clock_offset_ms: iat === undefined ? 0 : iat * 1000 - deviceTimeMs,
  };
}

export function isTokenExpired(
  token: string,
  session: StoredSession,
  deviceTimeMs: number,
): boolean {
  const { exp = 0 } = jwtDecode(token);
  return exp * 1000 - EXPIRY_MARGIN_MS <= deviceTimeMs + session.clock_offset_ms;
}

/** Returns why a token refresh was refused, or null if `error` is not a refusal. */
export function getSessionEndReason(error: unknown): SessionEndReason | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'account_disabled') return 'account_disabled';
  return error.status === 401 ? 'session_expired' : null;
}
