import type { Reducer, Store } from '@reduxjs/toolkit';
import { tableRecordSchema } from '@toeboard/shared';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { z } from 'zod';
import {
  createEntityStorage,
  type EntityStorage,
  type WriteListener,
  type WriteResult,
} from '../storage/entityStorage';
import { getUserKeyPrefix } from '../storage/userPaths';
import { queueItemSchema } from '../sync/queueItem';
import type { RuntimeDependencies } from './dependencies';
import { draftSchema } from './drafts';
import { configPartSchema } from './slices/configSlice';
import { storedEtagSchema } from './slices/etagsSlice';
import {
  DURABLE_SLICE_NAMES,
  storageActions,
  type PersistedSliceName,
} from './slices/storageSlice';

/** Batches keystrokes into one write. Whatever must be durable at once calls `flushSlice`. */
const WRITE_THROTTLE_MS = 250;

export interface Persistence {
  persistSlice: <State extends object>(
    sliceName: PersistedSliceName,
    reducer: Reducer<State>,
  ) => Reducer<State>;
  /** Loads every persisted slice into `store`, and starts saving their changes. */
  rehydrateStore: (store: Store) => Promise<void>;
  /** Writes the slice's current state now. Unlike `persistor.flush`, it reports a failure. */
  flushSlice: (sliceName: PersistedSliceName) => Promise<WriteResult>;
  /**
   * Flushes a change that must be undone if it cannot be stored. No write starts between this one
   * and `onResult`, so a change that `onResult` undoes never reaches the disk.
   */
  commitSlice: (sliceName: PersistedSliceName, onResult: WriteListener) => Promise<WriteResult>;
  flushAllSlices: () => Promise<void>;
  /** Flushes every slice, then stops writing. */
  close: () => Promise<void>;
}

export function createPersistence(userId: string, dependencies: RuntimeDependencies): Persistence {
  const { durableStore, cacheStore, logError } = dependencies;
  let reduxStore: Store | undefined;
  let persistor: Persistor | undefined;

  function createSliceStorage(
    sliceName: PersistedSliceName,
    entitySchema: z.ZodType,
  ): EntityStorage<unknown> {
    return createEntityStorage({
      store: DURABLE_SLICE_NAMES.includes(sliceName) ? durableStore : cacheStore,
      keyPrefix: `${getUserKeyPrefix(userId)}${sliceName}/`,
      entitySchema,
      onRead: (result) => reduxStore?.dispatch(storageActions.sliceRead({ sliceName, result })),
      onWrite: (result) => reduxStore?.dispatch(storageActions.sliceWritten({ sliceName, result })),
      logError,
    });
  }

  const storages: Record<PersistedSliceName, EntityStorage<unknown>> = {
    queue: createSliceStorage('queue', queueItemSchema),
    drafts: createSliceStorage('drafts', draftSchema),
    records: createSliceStorage('records', tableRecordSchema),
    config: createSliceStorage('config', configPartSchema),
    etags: createSliceStorage('etags', storedEtagSchema),
    metadata: createSliceStorage('metadata', z.string()),
  };

  function persistSlice<State extends object>(
    sliceName: PersistedSliceName,
    reducer: Reducer<State>,
  ): Reducer<State> {
    const config = {
      key: sliceName,
      storage: storages[sliceName],
      serialize: false,
      deserialize: false,
      // With a timeout, redux-persist starts from an empty state after a slow read.
      timeout: 0,
      throttle: WRITE_THROTTLE_MS,
    };
    // The cast hides redux-persist's `_persist` key, which nothing else reads.
    return persistReducer(config, reducer) as Reducer as Reducer<State>;
  }

  function rehydrateStore(store: Store): Promise<void> {
    reduxStore = store;
    return new Promise((resolve) => {
      persistor = persistStore(store, null, resolve);
    });
  }

  // `persistor.flush` hands each changed slice to its storage synchronously. It is not awaited,
  // so that a slow cache write cannot delay the queue.
  function flushSlice(sliceName: PersistedSliceName): Promise<WriteResult> {
    void persistor?.flush();
    return storages[sliceName].flush();
  }

  function commitSlice(
    sliceName: PersistedSliceName,
    onResult: WriteListener,
  ): Promise<WriteResult> {
    void persistor?.flush();
    return storages[sliceName].flush((result) => {
      onResult(result);
      void persistor?.flush();
    });
  }

  async function flushAllSlices(): Promise<void> {
    void persistor?.flush();
    await Promise.all(Object.values(storages).map((storage) => storage.flush()));
  }

  async function close(): Promise<void> {
    await flushAllSlices();
    persistor?.pause();
    await Promise.all(Object.values(storages).map((storage) => storage.close()));
  }

  return { persistSlice, rehydrateStore, flushSlice, commitSlice, flushAllSlices, close };
}
