import { userSchema } from '@toeboard/shared';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { RuntimeDependencies } from '../store/dependencies';
import { decodeRow, encodeRow } from './rowFormat';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  user: userSchema,
  refresh_token: z.string(),
  /** Server time minus device time, as seen when `refresh_token` was issued. */
  clock_offset_ms: z.number(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionStorage {
  /** Resolves to null when nobody is signed in. Rejects when the secure store cannot be read. */
  loadSession: () => Promise<StoredSession | null>;
  saveSession: (session: StoredSession) => Promise<void>;
  removeSession: () => Promise<void>;
}

export function createSessionStorage({
  secureStore,
  logError,
}: RuntimeDependencies): SessionStorage {
  const runExclusive = pLimit(1);

  async function loadSession(): Promise<StoredSession | null> {
    const row = await secureStore.getItem(SESSION_KEY);
    try {
      return row === null ? null : decodeRow(row, storedSessionSchema);
    } catch (error) {
      logError(error);
      return null;
    }
  }

  return {
    loadSession: () => runExclusive(loadSession),
    saveSession: (session) =>
      runExclusive(() => secureStore.setItem(SESSION_KEY, encodeRow(session))),
    removeSession: () => runExclusive(() => secureStore.removeItem(SESSION_KEY)),
  };
}
