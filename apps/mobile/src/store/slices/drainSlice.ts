import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { isOnlineConfirmation } from './connectionSlice';
import { queueActions } from './queueSlice';

/** The queue's transient state. It is not persisted, so a restart skips every back-off. */
interface DrainState {
  activeItemId: string | null;
  activeSentBytes: number;
  /** A reconnect, foreground or Sync now during an attempt skips the back-off that follows it. */
  hasReconnectedDuringAttempt: boolean;
  /** The device time of the next attempt, for each item that is in back-off. */
  retryTimeMsByItemId: Record<string, number>;
  /** Items whose first write has not finished. They are neither shown nor sent. */
  uncommittedItemIds: string[];
}

const initialState: DrainState = {
  activeItemId: null,
  activeSentBytes: 0,
  hasReconnectedDuringAttempt: false,
  retryTimeMsByItemId: {},
  uncommittedItemIds: [],
};

export const { reducer: drainReducer, actions: drainActions } = createSlice({
  name: 'drain',
  initialState,
  reducers: {
    enqueueFinished(state, { payload: itemIds }: PayloadAction<string[]>) {
      state.uncommittedItemIds = state.uncommittedItemIds.filter((id) => !itemIds.includes(id));
    },
    attemptStarted(state, action: PayloadAction<string>) {
      state.activeItemId = action.payload;
      state.hasReconnectedDuringAttempt = false;
    },
    uploadProgressed(state, action: PayloadAction<{ itemId: string; sentBytes: number }>) {
      if (action.payload.itemId === state.activeItemId)
        state.activeSentBytes = action.payload.sentBytes;
    },
    attemptFinished(state) {
      state.activeItemId = null;
      state.activeSentBytes = 0;
    },
    backOffStarted(state, action: PayloadAction<{ itemId: string; retryTimeMs: number }>) {
      if (state.hasReconnectedDuringAttempt) return;
      state.retryTimeMsByItemId[action.payload.itemId] = action.payload.retryTimeMs;
    },
    backOffEnded(state, { payload: itemIds }: PayloadAction<string[]>) {
      for (const itemId of itemIds) delete state.retryTimeMsByItemId[itemId];
    },
  },
  extraReducers(builder) {
    builder.addCase(queueActions.itemsEnqueued, (state, { payload: items }) => {
      state.uncommittedItemIds.push(...items.map((item) => item.id));
    });
    builder.addMatcher(
      isAnyOf(queueActions.itemsRemoved, queueActions.itemsRetried),
      (state, { payload: itemIds }) => {
        for (const itemId of itemIds) delete state.retryTimeMsByItemId[itemId];
      },
    );
    builder.addMatcher(isOnlineConfirmation, (state) => {
      state.retryTimeMsByItemId = {};
      state.hasReconnectedDuringAttempt = state.activeItemId !== null;
    });
  },
});
