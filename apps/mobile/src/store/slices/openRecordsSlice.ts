import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordActions } from './recordsSlice';

interface OpenRecordsState {
  /** One entry for each mounted detail screen, so an id can repeat. */
  openIds: string[];
  /** Records that are cached only because a detail screen loaded them. */
  onDemandIds: string[];
}

const initialState: OpenRecordsState = { openIds: [], onDemandIds: [] };

function removeOnDemandIds(state: OpenRecordsState, action: PayloadAction<string[]>): void {
  state.onDemandIds = state.onDemandIds.filter((id) => !action.payload.includes(id));
}

export const { reducer: openRecordsReducer, actions: openRecordActions } = createSlice({
  name: 'openRecords',
  initialState,
  reducers: {
    recordOpened(state, { payload: recordId }: PayloadAction<string>) {
      state.openIds.push(recordId);
    },
    recordClosed(state, { payload: recordId }: PayloadAction<string>) {
      state.openIds.splice(state.openIds.indexOf(recordId), 1);
    },
    recordsLoadedOnDemand(state, { payload: recordIds }: PayloadAction<string[]>) {
      state.onDemandIds.push(...recordIds);
    },
    recordsEnteredWorkingSet: removeOnDemandIds,
  },
  extraReducers(builder) {
    builder.addCase(recordActions.recordsDropped, removeOnDemandIds);
  },
});
