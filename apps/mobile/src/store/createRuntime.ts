import { credentialsSchema, parseInput, type Credentials } from '@toeboard/shared';
import pLimit from 'p-limit';
import { isUnsentWorkNotification } from '../reminders/reminder';
import {
  removeAllNotifications,
  removeNotificationsExcept,
} from '../reminders/removeNotifications';
import { removeUserData } from '../storage/removeUserData';
import { createSessionStorage, type StoredSession } from '../storage/sessionStorage';
import { syncUntilIdle } from '../sync/backgroundSync';
import { logUnexpectedError } from '../sync/logUnexpectedError';
import { refreshConfig } from '../sync/refreshConfig';
import { createStoredSession, isTokenExpired, type SessionEndReason } from '../sync/sessionTokens';
import type { RuntimeDependencies, Unsubscribe } from './dependencies';
import type { AppStore } from './types';
import { openUserSession, type UserSession } from './userSession';

/** Why the user must sign in again. Their unsent work is still on the phone. */
export interface EndedSession {
  reason: SessionEndReason;
  email: string;
}

export type RuntimeSnapshot =
  | { status: 'starting' }
  | { status: 'storage_error' }
  | { status: 'signed_out'; endedSession: EndedSession | null }
  | { status: 'signed_in'; userId: string; store: AppStore };

/** Owns the signed-in user's store and sagas. `App` and the background task share one runtime. */
export interface Runtime {
  getSnapshot: () => RuntimeSnapshot;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Opens the cached session, if any. A later call only retries after `storage_error`. */
  start: () => Promise<void>;
  /** Rejects with an `ApiError`, a `TransportError`, or the error of a failed storage call. */
  signIn: (credentials: Credentials) => Promise<void>;
  /** Deletes the user's records, queue, drafts and media from the phone. */
  signOut: () => Promise<void>;
  /** Returns to sign-in after the server ended the session, and keeps the user's data. */
  leaveEndedSession: () => Promise<void>;
  /** Resolves when nothing more can be sent now, or when `signal` aborts. */
  syncInBackground: (signal?: AbortSignal) => Promise<void>;
  /** Stops all activity and keeps the session, as when the app exits. */
  stop: () => Promise<void>;
}

export function createRuntime(dependencies: RuntimeDependencies): Runtime {
  const { backend, clock, notifications, logError } = dependencies;
  const sessionStorage = createSessionStorage(dependencies);
  const runExclusive = pLimit(1);
  const listeners = new Set<() => void>();
  let snapshot: RuntimeSnapshot = { status: 'starting' };
  let userSession: UserSession | null = null;

  function publishSnapshot(nextSnapshot: RuntimeSnapshot): void {
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener());
  }

  function publishUserSession({ store }: UserSession): void {
    publishSnapshot({ status: 'signed_in', userId: store.getState().session.user.id, store });
  }

  /** An ended session leaves its queue on the phone, so the reminder for unsent work stays. */
  async function publishSignedOut(endedSession: EndedSession | null): Promise<void> {
    publishSnapshot({ status: 'signed_out', endedSession });
    await removeNotificationsExcept(notifications, isUnsentWorkNotification).catch(logError);
  }

  async function closeUserSession(): Promise<void> {
    await userSession?.close();
    userSession = null;
  }

  /** A token also looks expired after the device clock jumps ahead, so the server has the last word. */
  async function validateSession(session: StoredSession): Promise<StoredSession | null> {
    if (!isTokenExpired(session.refresh_token, session, clock.getTimeMs())) return session;
    const response = await backend.refreshSession(session.refresh_token).catch(() => null);
    return response && createStoredSession(response, clock.getTimeMs());
  }

  async function restoreSession(): Promise<void> {
    try {
      const storedSession = await sessionStorage.loadSession();
      if (!storedSession) return await publishSignedOut(null);
      const session = await validateSession(storedSession);
      if (!session) {
        const { email } = storedSession.user;
        return await publishSignedOut({ reason: 'session_expired', email });
      }
      userSession = await openUserSession(session, sessionStorage, dependencies);
      publishUserSession(userSession);
    } catch (error) {
      logError(error);
      publishSnapshot({ status: 'storage_error' });
    }
  }

  function start(): Promise<void> {
    return runExclusive(async () => {
      if (snapshot.status === 'starting' || snapshot.status === 'storage_error')
        await restoreSession();
    });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    if (userSession) return;
    const response = await backend.signIn(parseInput(credentialsSchema, credentials));
    const session = createStoredSession(response, clock.getTimeMs());
    await sessionStorage.saveSession(session);
    userSession = await openUserSession(session, sessionStorage, dependencies);
    // The app opens without a configuration too, and its forms then ask for a connection.
    await refreshConfig(userSession).catch((error: unknown) =>
      logUnexpectedError(dependencies, error),
    );
    publishUserSession(userSession);
  }

  async function signOut(): Promise<void> {
    if (!userSession) return;
    const { user } = userSession.store.getState().session;
    const refreshToken = userSession.tokens.getRefreshToken();
    await closeUserSession();
    await removeAllNotifications(notifications).catch(logError);
    try {
      await removeUserData(user.id, dependencies);
      await sessionStorage.removeSession();
    } finally {
      // After a failed removal this reopens the session, so that the user can try again.
      await restoreSession();
    }
    // Offline, the server's session is left to expire. The phone no longer holds its token.
    backend
      .signOut(refreshToken)
      .catch((error: unknown) => logUnexpectedError(dependencies, error));
  }

  async function leaveEndedSession(): Promise<void> {
    const session = userSession?.store.getState().session;
    if (!session?.endReason) return;
    await closeUserSession();
    await sessionStorage.removeSession().catch(logError);
    await publishSignedOut({ reason: session.endReason, email: session.user.email });
  }

  async function syncInBackground(signal?: AbortSignal): Promise<void> {
    await start();
    if (userSession) await syncUntilIdle(userSession, signal);
  }

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getSnapshot: () => snapshot,
    subscribe,
    start,
    signIn: (credentials) => runExclusive(() => signIn(credentials)),
    signOut: () => runExclusive(signOut),
    leaveEndedSession: () => runExclusive(leaveEndedSession),
    syncInBackground,
    stop: () => runExclusive(closeUserSession),
  };
}
