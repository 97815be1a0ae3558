import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadResult, WriteResult } from '../../storage/entityStorage';

export type PersistedSliceName = 'queue' | 'drafts' | 'records' | 'config' | 'etags' | 'metadata';

/** The slices that hold the only copy of the user's work. */
export const DURABLE_SLICE_NAMES: PersistedSliceName[] = ['queue', 'drafts'];

interface StorageState {
  readResults: Partial<Record<PersistedSliceName, ReadResult>>;
  writeResults: Partial<Record<PersistedSliceName, WriteResult>>;
  isNearlyFull: boolean;
}

type ResultAction<Result> = PayloadAction<{ sliceName: PersistedSliceName; result: Result }>;

const initialState: StorageState = { readResults: {}, writeResults: {}, isNearlyFull: false };

export const { reducer: storageReducer, actions: storageActions } = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    sliceRead(state, { payload }: ResultAction<ReadResult>) {
      state.readResults[payload.sliceName] = payload.result;
    },
    sliceWritten(state, { payload }: ResultAction<WriteResult>) {
      state.writeResults[payload.sliceName] = payload.result;
    },
    freeSpaceChecked(state, action: PayloadAction<{ isNearlyFull: boolean }>) {
      state.isNearlyFull = action.payload.isNearlyFull;
    },
  },
});
