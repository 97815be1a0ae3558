import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EntityState } from '../../storage/entityStorage';
import type { QueueItem, SyncError } from '../../sync/queueItem';

const initialState: EntityState<QueueItem> = { entities: {} };

function setItems(state: EntityState<QueueItem>, action: PayloadAction<QueueItem[]>): void {
  for (const item of action.payload) state.entities[item.id] = item;
}

export const { reducer: queueReducer, actions: queueActions } = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    itemsEnqueued: setItems,
    itemsReplaced: setItems,
    itemsRemoved(state, action: PayloadAction<string[]>) {
      for (const itemId of action.payload) delete state.entities[itemId];
    },
    itemFailed(state, action: PayloadAction<{ itemId: string; error: SyncError }>) {
      const item = state.entities[action.payload.itemId];
      if (!item) return;
      item.attempts += 1;
      item.last_error = action.payload.error;
    },
    itemsRetried(state, action: PayloadAction<string[]>) {
      for (const itemId of action.payload) {
        const item = state.entities[itemId];
        if (item?.last_error) item.last_error.is_retryable = true;
      }
    },
  },
});
