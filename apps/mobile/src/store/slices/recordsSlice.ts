import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TableRecord } from '@toeboard/shared';
import type { EntityState } from '../../storage/entityStorage';

/** Server copies only. Selectors apply the queue on top. */
const initialState: EntityState<TableRecord> = { entities: {} };

export const { reducer: recordsReducer, actions: recordActions } = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsReceived(state, action: PayloadAction<TableRecord[]>) {
      for (const tableRecord of action.payload) state.entities[tableRecord.record.id] = tableRecord;
    },
    recordsDropped(state, action: PayloadAction<string[]>) {
      for (const recordId of action.payload) delete state.entities[recordId];
    },
  },
});
