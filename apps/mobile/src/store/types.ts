import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Manifest, TaggedResponse } from '@toeboard/shared';
import type { Limit } from 'p-limit';
import type { ReminderScheduler } from '../reminders/createReminderScheduler';
import type { TokenManager } from '../sync/tokenManager';
import type { RuntimeDependencies } from './dependencies';
import type { Persistence } from './persistence';
import type { RootState } from './rootReducer';

/** The last manifest is kept, so that the cache can be compared with it after a 304 too. */
export interface ResponseCache {
  manifest: TaggedResponse<Manifest> | null;
}

/** What commands and sagas can use while one user is signed in. */
export interface SessionServices extends RuntimeDependencies {
  persistence: Persistence;
  tokens: TokenManager;
  reminders: ReminderScheduler;
  /** Serialises the calls that return records, so that the latest response always wins. */
  runRecordCall: Limit;
  responseCache: ResponseCache;
  /** Aborts when the session closes. */
  sessionSignal: AbortSignal;
  /** The device's time as an ISO 8601 timestamp. */
  getTimestamp: () => string;
}

export type AppDispatch = ThunkDispatch<RootState, SessionServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  SessionServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface SyncContext extends SessionServices {
  store: AppStore;
}
