import { TransportError } from '@toeboard/shared';
import type { StoredSession } from '../storage/sessionStorage';
import type { RuntimeDependencies } from '../store/dependencies';
import {
  createStoredSession,
  getSessionEndReason,
  isTokenExpired,
  type SessionEndReason,
} from './sessionTokens';

/** The server ended the session. No call can succeed until the user signs in again. */
export class SessionEndedError extends Error {
  override readonly name = 'SessionEndedError';
}

export interface TokenManagerOptions extends Pick<RuntimeDependencies, 'backend' | 'clock'> {
  session: StoredSession;
  /** Aborts when the session closes. */
  signal: AbortSignal;
  onRefreshed: (session: StoredSession) => Promise<void>;
  onEnded: (reason: SessionEndReason) => void;
}

export interface TokenManager {
  getRefreshToken: () => string;
  /** Resolves to an unexpired access token other than `rejectedToken`, refreshing if necessary. */
  getAccessToken: (rejectedToken?: string) => Promise<string>;
  /** Runs `request`. After a 401, refreshes the token once and runs it again. */
  callWithToken: <Result>(request: (accessToken: string) => Promise<Result>) => Promise<Result>;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { backend, clock, signal, onRefreshed, onEnded } = options;
  let session = options.session;
  let accessToken: string | null = null;
  let pendingRefresh: Promise<string> | null = null;

  function endSession(reason: SessionEndReason): never {
    onEnded(reason);
    throw new SessionEndedError(`the server ended the session: ${reason}`);
  }

  function assertSessionOpen(): void {
    if (signal.aborted) throw new TransportError('aborted', 'the session is closed');
  }

  async function refreshTokens(): Promise<string> {
    const response = await backend.refreshSession(session.refresh_token).catch((error: unknown) => {
      const reason = getSessionEndReason(error);
      if (reason) endSession(reason);
      throw error;
    });
    // A late response must not store the tokens of a user who has signed out.
    assertSessionOpen();
    session = createStoredSession(response, clock.getTimeMs());
    accessToken = response.access_token;
    await onRefreshed(session);
    return response.access_token;
  }

  async function getAccessToken(rejectedToken?: string): Promise<string> {
    assertSessionOpen();
    if (accessToken === rejectedToken) accessToken = null;
    if (accessToken && !isTokenExpired(accessToken, session, clock.getTimeMs())) return accessToken;
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function callWithToken<Result>(
    request: (token: string) => Promise<Result>,
  ): Promise<Result> {
    let rejectedToken: string | undefined;
    while (true) {
      const token = await getAccessToken(rejectedToken);
      try {
        return await request(token);
      } catch (error) {
        const reason = getSessionEndReason(error);
        if (reason === null) throw error;
        if (reason === 'account_disabled') endSession(reason);
        // A slow upload outlives several tokens, so the expiry of a refreshed one is no failure.
        if (rejectedToken && !isTokenExpired(token, session, clock.getTimeMs())) throw error;
        rejectedToken = token;
      }
    }
  }

  return { getRefreshToken: () => session.refresh_token, getAccessToken, callWithToken };
}
