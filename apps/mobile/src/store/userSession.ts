import { configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import createSagaMiddleware from 'redux-saga';
import { createReminderScheduler } from '../reminders/createReminderScheduler';
import type { SessionStorage, StoredSession } from '../storage/sessionStorage';
import { getMediaDirectory } from '../storage/userPaths';
import { runSyncSagas } from '../sync/rootSaga';
import { createTokenManager } from '../sync/tokenManager';
import { removeSubmittedDrafts } from './commands/draftCommands';
import type { RuntimeDependencies } from './dependencies';
import { createPersistence } from './persistence';
import { createRootReducer } from './rootReducer';
import { localMediaActions } from './slices/localMediaSlice';
import { reminderActions } from './slices/remindersSlice';
import { sessionActions } from './slices/sessionSlice';
import { DURABLE_SLICE_NAMES } from './slices/storageSlice';
import type { AppStore, SessionServices, SyncContext } from './types';

/** One user's store, persistor and sagas. */
export interface UserSession extends SyncContext {
  /** Stops the sagas, aborts their requests and stores the final state. */
  close: () => Promise<void>;
}

async function loadUserState({ store, persistence, files }: SyncContext): Promise<void> {
  await persistence.rehydrateStore(store);
  const { storage, session } = store.getState();
  // An empty queue in memory over a full one on disk would hide the user's unsent work.
  const failedSliceName = DURABLE_SLICE_NAMES.find((name) => storage.readResults[name]?.hasFailed);
  if (failedSliceName) throw new Error(`could not list the rows of slice ${failedSliceName}`);
  store.dispatch(
    localMediaActions.filesAdded(await files.listFiles(getMediaDirectory(session.user.id))),
  );
  store.dispatch(removeSubmittedDrafts());
}

/** Loads the user's state and starts syncing. Rejects when their unsent work cannot be listed. */
export async function openUserSession(
  session: StoredSession,
  sessionStorage: SessionStorage,
  dependencies: RuntimeDependencies,
): Promise<UserSession> {
  const { backend, clock, logError } = dependencies;
  const abortController = new AbortController();
  const persistence = createPersistence(session.user.id, dependencies);
  const services: SessionServices = {
    ...dependencies,
    persistence,
    tokens: createTokenManager({
      backend,
      clock,
      session,
      signal: abortController.signal,
      // The stored refresh token stays valid, so a failed save does not end the session.
      onRefreshed: (refreshedSession) =>
        sessionStorage.saveSession(refreshedSession).catch(logError),
      onEnded: (reason) => store.dispatch(sessionActions.sessionEnded(reason)),
    }),
    reminders: createReminderScheduler({
      userId: session.user.id,
      dependencies,
      signal: abortController.signal,
      onPermissionChanged: (permission) =>
        store.dispatch(reminderActions.permissionChecked(permission)),
    }),
    runRecordCall: pLimit(1),
    responseCache: { manifest: null },
    sessionSignal: abortController.signal,
    getTimestamp: () => new Date(clock.getTimeMs()).toISOString(),
  };

  const sagaMiddleware = createSagaMiddleware({ onError: (error) => logError(error) });
  const store: AppStore = configureStore({
    reducer: createRootReducer(session.user, persistence),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk every cached record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  const context: SyncContext = { ...services, store };

  try {
    await loadUserState(context);
  } catch (error) {
    await persistence.close();
    throw error;
  }
  const sagaTask = sagaMiddleware.run(runSyncSagas, context);

  async function close(): Promise<void> {
    sagaTask.cancel();
    abortController.abort();
    await persistence.close();
    await services.reminders.waitUntilIdle();
  }

  return { ...context, close };
}
